/** Loads the PDF page as a phone does: from file://, with the messages of react-native-webview. */
import { pathToFileURL } from 'node:url';
import { resolveProjectPath } from '../scripts/projectFiles';
import { createPdfSession } from '../src/services/documents/pdf/createPdfSession';
import { createPdfPayload, printManual } from './support/documentSteps';
import { doubleTapPoint, pinchAroundPoint } from './support/gestures';
import { expect, test } from './support/test';

const PAGE_PATH = resolveProjectPath('src/services/documents/generated/pdfViewer.html');
const EVENT_TARGETS_BY_PLATFORM = { Android: 'document', iOS: 'window' };
const CHINESE_FONT = `<</Type/Font /Subtype/Type0 /BaseFont/SimSun /Encoding/GBK-EUC-H
  /DescendantFonts [<</Type/Font /Subtype/CIDFontType2 /BaseFont/SimSun /DW 500
  /CIDSystemInfo <</Registry (Adobe) /Ordering (GB1) /Supplement 2>>
  /FontDescriptor <</FontName/SimSun /Flags 6>> >>] >>`;

let manual;

test.use({ hasTouch: true, isMobile: true, offline: true });

test.beforeAll(async ({ browser }) => {
  manual = await printManual(browser);
});

async function openManual(page, { eventTarget = 'document', file = manual } = {}) {
  const { buffer, mimeType } = file;
  const files = {
    getStoredUri: (name) => name,
    readBytes: async (uri, offset, length) => buffer.subarray(offset, offset + length),
  };
  const view = {};
  const session = createPdfSession(
    files,
    { id: 'manual', mimeType, sizeBytes: buffer.length },
    { onViewChange: (changes) => Object.assign(view, changes) },
  );
  session.attachWebView({
    postMessage: (data) =>
      page.evaluate(
        `${eventTarget}.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`,
      ),
  });
  await page.exposeFunction('postToApp', session.receiveMessage);
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: (data) => postToApp(data) }',
  );
  await page.goto(pathToFileURL(PAGE_PATH).href);
  await session.openDocument();
  return { session, view };
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

for (const [platform, eventTarget] of Object.entries(EVENT_TARGETS_BY_PLATFORM)) {
  test(`extracts text with the message events of ${platform}`, async ({ page }) => {
    const { session } = await openManual(page, { eventTarget });

    expect(await session.getPageText(27)).toContain('Zulässige Klemmbereiche für CS6K-300MS');
  });
}

test('extracts Latin text that is set in a Chinese font', async ({ page }) => {
  const file = createPdfPayload('Datasheet.pdf', ['Max. 550 V'], { font: CHINESE_FONT });

  const { session } = await openManual(page, { file });

  expect(await session.getPageText(1)).toBe('Max. 550 V');
});

test('a pinch zooms around the point between the fingers', async ({ page }) => {
  const { session, view } = await openManual(page);
  await session.showDocument(5);
  const heading = page.getByText('Section 6', { exact: true });
  const focus = await getCenter(heading);

  await pinchAroundPoint(page, focus, { startRadius: 10, endRadius: 30 });

  await expect.poll(() => view.zoom).toBeCloseTo(3, 1);
  await heading.waitFor();
  const { x, y } = await getCenter(heading);
  expect(Math.hypot(x - focus.x, y - focus.y)).toBeLessThan(5);
});

test('a zoom without a focus keeps the selected match in view', async ({ page }) => {
  const { session, view } = await openManual(page);
  await session.showDocument(27);
  await session.highlightQuery('Zulässige');
  await page.locator('.highlight.selected').waitFor();

  session.setZoom(4);

  await expect.poll(() => view.zoom).toBe(4);
  await expect(page.locator('.highlight.selected')).toBeInViewport();
});

test('a double tap zooms in', async ({ page }) => {
  const { session, view } = await openManual(page);
  await session.showDocument(5);

  await doubleTapPoint(page, { x: 200, y: 300 });

  await expect.poll(() => view.zoom).toBe(2.5);
});

test('an internal link opens its page', async ({ page }) => {
  const { session, view } = await openManual(page);
  await session.showDocument(1);

  await page.locator('a[href^="#"]').tap();

  await expect.poll(() => view.pageNumber).toBe(27);
});

test('an external link has no target', async ({ page }) => {
  const { session } = await openManual(page);

  await session.showDocument(1);

  await expect(page.locator('a[title*="example.invalid"]')).toHaveAttribute('href', '');
});
