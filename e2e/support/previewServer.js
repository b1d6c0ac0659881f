import { once } from 'node:events';
import { createServer } from 'node:http';
import { chromium } from '@playwright/test';
import serveStaticFile from 'serve-handler';
import { resolveProjectPath } from '../../scripts/projectFiles';
import { runExpo } from '../../scripts/runExpo';
import { getLaunchOptions } from './chromium';

// Expo CLI exports only to a directory inside the project root.
const OUTPUT_DIRECTORY = resolveProjectPath('dev/.expo/preview');

/** Exports dev/ as a production web build. Metro's cache limits the work to changed files. */
export function buildPreview() {
  runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY, 'dev']);
}

/** Serves the last build on a free loopback port. */
export async function servePreview() {
  const server = createServer((request, response) =>
    serveStaticFile(request, response, { public: OUTPUT_DIRECTORY, etag: true }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { baseURL: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}

/** Calls task({ browser, baseURL }) with Chromium and the served preview, then stops both. */
export async function runWithPreview({ shouldBuild }, task) {
  if (shouldBuild) {
    buildPreview();
  }
  const browser = await chromium.launch(getLaunchOptions());
  const server = await servePreview();
  try {
    return await task({ browser, baseURL: server.baseURL });
  } finally {
    await browser.close();
    server.close();
  }
}
