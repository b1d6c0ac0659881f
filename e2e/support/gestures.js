/** Touch gestures through the DevTools protocol, because Playwright has only a single tap. */
const MOVE_STEP_COUNT = 10;

/** @param {(fraction: number) => { x, y }[]} getTouchPoints The fingers from 0 (start) to 1. */
async function moveTouchPoints(page, getTouchPoints) {
  const devTools = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= MOVE_STEP_COUNT; stepIndex += 1) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(stepIndex / MOVE_STEP_COUNT),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function pinchAroundPoint(page, { x, y }, { startRadius, endRadius }) {
  return moveTouchPoints(page, (fraction) => {
    const radius = startRadius + fraction * (endRadius - startRadius);
    return [
      { x: x - radius, y },
      { x: x + radius, y },
    ];
  });
}

export function dragHorizontally(page, { x, y }, distancePx) {
  return moveTouchPoints(page, (fraction) => [{ x: x + fraction * distancePx, y }]);
}

export async function doubleTapPoint(page, { x, y }) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.synthesizeTapGesture', {
    x,
    y,
    tapCount: 2,
    gestureSourceType: 'touch',
  });
}
