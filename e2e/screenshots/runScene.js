import { resolveProjectPath, writeProjectFile } from '../../scripts/projectFiles';
import { getI18n } from '../../src/services/i18n/getI18n';
import { LANGUAGE_DETAILS } from '../../src/services/i18n/languages';
import { collectPageErrors, openApp } from '../support/previewPage';
import { receiveSharedReport } from '../support/sharedFiles';
import { captureScreen } from './captureScreen';
import { findBrokenWords } from './findBrokenWords';
import { VARIANTS } from './variants';

const ACTION_TIMEOUT_MS = 15000;

/**
 * Runs one scene in one variant on a fresh install and returns its error messages.
 *
 * A scene is { name, options, run({ page, t, i18n, capture, captureReport }) }. capture(suffix)
 * writes a screenshot and captureReport(suffix) the shared report. A scene that calls neither is
 * captured when it ends.
 */
export async function runScene({ browser, baseURL }, scene, variantName) {
  const { language, fontScale, colorScheme, viewport } = VARIANTS[variantName];
  const page = await browser.newPage({
    baseURL,
    colorScheme,
    viewport,
    deviceScaleFactor: 1.5,
    isMobile: true,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const errorMessages = collectPageErrors(page);
  let outputCount = 0;

  function reserveOutputPath(suffix, extension) {
    outputCount += 1;
    return `screenshots/${scene.name}${suffix ? `-${suffix}` : ''}.${variantName}.${extension}`;
  }

  async function capture(suffix, options) {
    const outputPath = reserveOutputPath(suffix, 'png');
    await captureScreen(page, resolveProjectPath(outputPath), options);
    const brokenWords = await page.evaluate(findBrokenWords);
    console.log(outputPath, ...brokenWords.map((word) => `(broken word: ${word})`));
  }

  async function captureReport(suffix) {
    const outputPath = reserveOutputPath(suffix, 'pdf');
    const { name, pdf, pageCount } = await receiveSharedReport(page);
    writeProjectFile(outputPath, pdf);
    console.log(`${outputPath} (pages: ${pageCount}, shared as "${name}")`);
  }

  try {
    const i18n = getI18n(language);
    const locale = LANGUAGE_DETAILS[language].localeTag;
    await openApp(page, { locale, fontScale, ...scene.options });
    await scene.run?.({ page, t: i18n.t, i18n, capture, captureReport });
    if (outputCount === 0) {
      await capture();
    }
  } catch (error) {
    errorMessages.push(error.message);
    await capture('FAILED');
  } finally {
    await page.close();
  }
  return errorMessages;
}
