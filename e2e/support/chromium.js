import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is unset`,
    );
  }
  return executablePath;
}

/** Returns Playwright's launch options for the installed Chromium. */
export function getLaunchOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath(),
    args: ['--disable-gpu', '--disable-quic'],
  };
}
