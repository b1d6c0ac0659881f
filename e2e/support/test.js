import { expect, test as baseTest } from '@playwright/test';
import { collectPageErrors } from './previewPage';
import { servePreview } from './previewServer';

/**
 * Playwright's test, with the served preview as baseURL. A console error or a request to any other
 * host fails the test.
 */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  async baseURL({}, provide) {
    const server = await servePreview();
    await provide(server.baseURL);
    server.close();
  },

  async page({ page, baseURL }, provide) {
    const errorMessages = collectPageErrors(page);
    const requestUrls = [];
    page.on('request', (request) => requestUrls.push(request.url()));
    await provide(page);
    const isExternalUrl = (url) => url.startsWith('http') && new URL(url).origin !== baseURL;
    expect(requestUrls.filter(isExternalUrl)).toEqual([]);
    expect(errorMessages).toEqual([]);
  },
});

export { expect };
