import { getButton, pressButton } from './support/controls';
import {
  createPdfPayload,
  getPdfViewer,
  printManual,
  suspendFileOperation,
} from './support/documentSteps';
import { openApp, pickFile } from './support/previewPage';
import { expect, test } from './support/test';

let manual;

test.beforeAll(async ({ browser }) => {
  manual = await printManual(browser);
});

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Documents');
});

function importFile(page, file) {
  return pickFile(getButton(page, 'Import document'), file);
}

test('an imported manual is found in Search and opens at the highlighted match', async ({
  page,
}) => {
  await importFile(page, manual);
  await page.getByText('PDF · 30 pages').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Search models and manuals');

  await page.getByRole('searchbox').fill('cs6k300ms');
  await page.getByText('Page 27 · ').click();

  await expect(getButton(page, 'Page 27 of 30')).toBeVisible();
  const highlights = getPdfViewer(page).locator('.highlight.selected');
  await expect(highlights).toHaveText(['CS6K-', '300MS']);
  await expect(highlights.first()).toBeInViewport();
});

test('typing in the viewer counts each match once', async ({ page }) => {
  await importFile(page, manual);
  await page.getByText('PDF · 30 pages').click();
  await getButton(page, 'Page 1 of 30').waitFor();
  await pressButton(page, 'Find');

  await page
    .getByRole('searchbox', { name: 'Find in document' })
    .pressSequentially('section', { delay: 280 });

  await expect(page.getByText('Match 1 of 30')).toBeVisible();
});

test('text extraction resumes after a restart', async ({ page }) => {
  await suspendFileOperation(page, 'writeText', 1);
  await importFile(page, manual);
  await page.getByText('20 of 30 pages read').waitFor();

  await page.reload();
  await pressButton(page, 'Documents');
  await page.getByRole('searchbox').fill('zulassige klemmbereiche');

  await expect(page.getByText('Page 27 · ')).toBeVisible();
});

test('an encrypted PDF is reported as needing a password', async ({ page }) => {
  await importFile(page, createPdfPayload('Warranty.pdf', ['Cover'], { isEncrypted: true }));

  await expect(page.getByText('Warranty: This PDF needs a password.')).toBeVisible();
});

test('a truncated PDF is refused as incomplete', async ({ page }) => {
  await importFile(page, {
    ...manual,
    buffer: manual.buffer.subarray(0, manual.buffer.length / 2),
  });

  await expect(page.getByText('“Manual.pdf” is incomplete.')).toBeVisible();
});

test('a PDF with an overwritten body is reported as damaged', async ({ page }) => {
  const buffer = Buffer.from(manual.buffer).fill(0, 20, manual.buffer.length - 20);

  await importFile(page, { ...manual, buffer });

  await expect(page.getByText('Manual: This PDF is damaged.')).toBeVisible();
});
