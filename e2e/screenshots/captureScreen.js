const TRANSITION_DURATION_MS = 600;
const MAX_HEIGHT_PX = 5000;

/** Runs in the page. Returns the largest height that a visible scroll view hides. */
function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('#root div')].filter(
    (element) =>
      element.scrollHeight > element.clientHeight &&
      getComputedStyle(element).overflowY === 'auto' &&
      !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}

async function growViewport(page) {
  const hiddenHeight = await page.evaluate(measureHiddenHeight);
  if (hiddenHeight > 0) {
    const { width, height } = page.viewportSize();
    await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, MAX_HEIGHT_PX) });
    await page.waitForTimeout(TRANSITION_DURATION_MS);
  }
}

/** Writes a PNG of the page. With isFullHeight the window grows until its content fits. */
export async function captureScreen(page, outputPath, { isFullHeight = true } = {}) {
  const viewport = page.viewportSize();
  // A phone has no pointer, so no control may show its hover state.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  if (isFullHeight) {
    await growViewport(page);
    // A virtualized list or a debounced message can add content meanwhile.
    await growViewport(page);
  }
  await page.screenshot({ path: outputPath, timeout: 60000 });
  await page.setViewportSize(viewport);
}
