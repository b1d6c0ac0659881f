import { resolveProjectPath } from '../scripts/projectFiles';
import { DOUBLE_TAP_ZOOM, ZOOM_STEP } from '../src/services/documents/zoom';
import { getButton, pressButton } from './support/controls';
import { doubleTapPoint, dragHorizontally, pinchAroundPoint } from './support/gestures';
import { openApp, PHONE_VIEWPORT, pickFile } from './support/previewPage';
import { expect, test } from './support/test';

const PHOTO_PATH = resolveProjectPath('dev/sampleData/labels/module.jpg');
const FOCUS = { x: 140, y: 400 };

test.use({ hasTouch: true, isMobile: true });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Documents');
  await pickFile(getButton(page, 'Import photo'), PHOTO_PATH);
  await pressButton(page, 'module');
  // A trial tap waits until the screen transition has ended.
  await getImage(page).tap({ trial: true });
});

function getImage(page) {
  return page.getByRole('img', { name: 'module' }).first();
}

async function getImagePlacement(page) {
  const { x, width } = await getImage(page).boundingBox();
  return { left: x, zoom: width / PHONE_VIEWPORT.width };
}

test('a pinch zooms around the point between the fingers', async ({ page }) => {
  await pinchAroundPoint(page, FOCUS, { startRadius: 20, endRadius: 130 });

  await expect.poll(async () => (await getImagePlacement(page)).zoom).toBeGreaterThan(1.5);
  const { left, zoom } = await getImagePlacement(page);
  expect(Math.abs(left + FOCUS.x * zoom - FOCUS.x)).toBeLessThan(10);
});

test('a drag stops at the edge of the image', async ({ page }) => {
  await pressButton(page, 'Zoom in');
  await expect.poll(() => getImagePlacement(page)).toMatchObject({ zoom: ZOOM_STEP });

  await dragHorizontally(page, FOCUS, 240);

  await expect.poll(() => getImagePlacement(page)).toMatchObject({ left: 0 });
});

test('a double tap zooms in', async ({ page }) => {
  await doubleTapPoint(page, FOCUS);

  await expect.poll(() => getImagePlacement(page)).toMatchObject({ zoom: DOUBLE_TAP_ZOOM });
});
