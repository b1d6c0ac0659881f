import { enterText, pressButton, selectOption } from './support/controls';
import { openApp } from './support/previewPage';
import { receiveSharedReport } from './support/sharedFiles';
import { expect, test } from './support/test';

async function swipeLeft(page, startX, y) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [{ x: startX, y }]);
  for (let x = startX; x > startX - 200; x -= 20) {
    await sendTouch('touchMove', [{ x, y }]);
  }
  await sendTouch('touchEnd', []);
}

test('a new user gets advice, saves it, restarts, reopens it and shares the PDF', async ({
  page,
}) => {
  await openApp(page);
  await pressButton(page, 'Start');
  await enterText(page, 'Yearly use', '4.000');
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await selectOption(page, 'Yes, include a battery');
  await pressButton(page, 'Show my advice');
  await pressButton(page, 'Save');
  await enterText(page, 'Name', 'Roof A');
  await pressButton(page, 'Save');
  await expect(page.getByText('Calculation saved')).toBeVisible();

  await page.reload();
  await pressButton(page, 'Roof A');
  await expect(page.getByLabel(/a year: 12\spanels/)).toBeVisible();
  await pressButton(page, 'PDF');

  expect(await receiveSharedReport(page)).toMatchObject({
    name: expect.stringContaining('Roof A'),
    pageCount: 1,
  });
});

test('swiping a saved calculation reveals Delete', async ({ page }) => {
  await openApp(page, { samples: ['calculations'] });
  await pressButton(page, 'Saved');
  const rowBox = await page
    .getByRole('button', { name: /^Actions for/ })
    .first()
    .boundingBox();
  const rowY = rowBox.y + rowBox.height / 2;

  await swipeLeft(page, rowBox.x, rowY);
  await page.getByText('Delete', { exact: true }).first().click();

  await expect(page.getByText('Delete this calculation?')).toBeVisible();
});
