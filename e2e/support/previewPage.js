export const PHONE_VIEWPORT = { width: 390, height: 844 };

/**
 * Starts the app as a fresh install. page.reload() restarts it with its stored data.
 *
 * @param {object} options Preview options; see docs/development.md.
 */
export async function openApp(page, options = {}) {
  await page.addInitScript(
    (previewOptions) => {
      window.previewOptions = previewOptions;
    },
    { view: 'app', locale: 'en-GB', ...options },
  );
  await page.goto('/');
  await page.getByRole('button').first().waitFor({ timeout: 60000 });
}

export function enableFault(page, faultName) {
  return page.evaluate((name) => window.previewServices.faults.enable(name), faultName);
}

export function disableFault(page, faultName) {
  return page.evaluate((name) => window.previewServices.faults.disable(name), faultName);
}

/**
 * Presses the control that opens a picker and chooses a file.
 *
 * @param {string | { name: string, mimeType: string, buffer: Buffer }} file A path or a payload.
 */
export async function pickFile(control, file) {
  const [fileChooser] = await Promise.all([
    control.page().waitForEvent('filechooser'),
    control.click(),
  ]);
  await fileChooser.setFiles(file);
}

/** Returns an array that receives the page's console errors and uncaught exceptions. */
export function collectPageErrors(page) {
  const errorMessages = [];
  page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') {
      errorMessages.push(`${message.text()} (${message.location().url})`);
    }
  });
  return errorMessages;
}
