import { resolveProjectPath } from '../../../scripts/projectFiles';
import { enterText, getButton, pressButton } from '../../support/controls';
import { createPdfPayload, getPdfViewer, suspendFileOperation } from '../../support/documentSteps';
import { disableFault, enableFault, pickFile } from '../../support/previewPage';

const LABEL_PHOTO_PATH = resolveProjectPath('dev/sampleData/labels/module.jpg');
const VIEWPORT_ONLY = { isFullHeight: false };

export const scenes = [
  {
    name: 'library',
    options: { samples: ['documents'] },
    async run({ page, t, capture }) {
      const menuLabel = t('common.actions.actionsFor', { name: 'Installation manual' });
      await pressButton(page, t('common.home.documents'));
      await capture('1-list');
      await page.getByRole('searchbox').fill('firmware');
      await capture('2-no-match');
      await page.getByRole('searchbox').fill('voltage');
      await capture('3-results');
      await pressButton(page, menuLabel);
      await pressButton(page, t('common.actions.rename'));
      await capture('4-rename');
      await pressButton(page, t('common.actions.back'));
      await pressButton(page, menuLabel);
      await pressButton(page, t('common.actions.delete'));
      await capture('5-delete', VIEWPORT_ONLY);
    },
  },
  {
    name: 'viewer',
    options: { samples: ['documents'] },
    async run({ page, t, capture }) {
      await pressButton(page, t('common.home.documents'));
      await page.getByRole('searchbox').fill('clamp zones');
      await page.getByText(t('documents.page', { pageNumber: 14 })).click();
      await getPdfViewer(page).locator('.highlight.selected').waitFor();
      await capture('1-match');
      await pressButton(
        page,
        t('documents.viewer.pagePosition', { pageNumber: 14, pageCount: 28 }),
      );
      await enterText(page, t('documents.viewer.goToPage'), '99');
      await pressButton(page, t('documents.viewer.zoomIn'));
      await capture('2-page-number');
      await pressButton(page, t('common.actions.back'));
      await pickFile(getButton(page, t('documents.import')), LABEL_PHOTO_PATH);
      await page.getByText(t('documents.imported')).waitFor();
      await pressButton(page, 'module');
      await page.getByText(t('documents.imported')).waitFor({ state: 'hidden' });
      await capture('3-image');
      await pressButton(page, t('documents.viewer.zoomIn'));
      await pressButton(page, t('documents.viewer.zoomIn'));
      await capture('4-image-zoomed');
    },
  },
  {
    name: 'import',
    async run({ page, t, capture }) {
      async function importFile(file, expectedText) {
        await pickFile(getButton(page, t('documents.import')), file);
        await page.getByText(expectedText).first().waitFor();
      }

      await pressButton(page, t('common.home.documents'));
      await capture('1-empty');
      const encryptedPdf = createPdfPayload('Warranty.pdf', ['Cover'], { isEncrypted: true });
      await importFile(encryptedPdf, t('documents.errors.encrypted'));
      await enableFault(page, 'ocrEmpty');
      await importFile(LABEL_PHOTO_PATH, t('documents.status.noImageText'));
      await enableFault(page, 'webViewFails');
      await importFile(
        createPdfPayload('Datasheet.pdf', ['Cover']),
        t('documents.status.interrupted'),
      );
      await disableFault(page, 'webViewFails');
      await suspendFileOperation(page, 'writeText', 2);
      await importFile(
        createPdfPayload('SG3.0-6.0RS_UEN_Ver15_202209_User_Manual.pdf', Array(112).fill('Safety')),
        t('documents.status.progress', { extractedPageCount: 40, pageCount: 112 }),
      );
      await importFile(
        { ...encryptedPdf, name: 'Manual.pdf', buffer: encryptedPdf.buffer.subarray(0, 200) },
        t('documents.errors.truncated', { name: 'Manual.pdf' }),
      );
      await capture('2-states');
      await getButton(page, 'Warranty').press('Enter');
      await page.getByText(t('documents.viewer.failedTitle')).waitFor();
      await capture('3-viewer-failed');
    },
  },
];
