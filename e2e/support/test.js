import { expect, test as baseTest } from '@playwright/test';
import { collectPageErrors } from './previewPage';
import { servePreview } from './previewServer';

/** Playwright's test, with the served preview as baseURL. A console error fails the test. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  async baseURL({}, provide) {
    const server = await servePreview();
    await provide(server.baseURL);
    server.close();
  },

  async page({ page }, provide) {
    const errorMessages = collectPageErrors(page);
    await provide(page);
    expect(errorMessages).toEqual([]);
  },
});

export { expect };
