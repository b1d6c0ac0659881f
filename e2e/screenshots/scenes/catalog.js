import { enterText, pressButton, selectOption } from '../../support/controls';
import { disableFault, enableFault, pickFile } from '../../support/previewPage';
import { resolveProjectPath } from '../../../scripts/projectFiles';

const UNLISTED_LABEL =
  'Jinko Solar\nModel: JKM430N-54HL4R-V\nPmax 430 W\nVmp 32.58 V\nImp 13.20 A\nVoc 39.16 V\nIsc 13.65 A';
const REVISED_LABEL =
  'Canadian Solar\nModel: CS6K-300MS\nPmax 300 W\nVmp 32.6 V\nImp 9.20 A\nVoc 40.9 V\nIsc 9.70 A';

function typeQuery(page, query) {
  return page.getByRole('searchbox').fill(query);
}

async function scanFromHome(page, t) {
  await pressButton(page, t('common.home.scan'));
  await pressButton(page, t('scan.takePhoto'));
  await page.getByText(t('catalog.search.bestMatch'), { exact: true }).waitFor();
}

export const scenes = [
  {
    name: 'typed',
    options: { samples: ['documents'] },
    async run({ page, t, capture }) {
      await pressButton(page, t('common.home.search'));
      await capture('1-first-use');
      await typeQuery(page, 'huawei');
      await capture('2-results');
      await typeQuery(page, 'SUN2000-5KTL-L1');
      await capture('3-similar');
      await typeQuery(page, 'P370-5RM4MRM');
      await capture('4-best-match');
      await selectOption(page, t('catalog.search.filters.inverter'));
      await capture('5-filtered');
      await typeQuery(page, 'QX-9000');
      await capture('6-no-match');
    },
  },
  {
    name: 'scan',
    options: { samples: ['documents'] },
    async run({ page, t, capture }) {
      async function replaceText(text) {
        await enterText(page, t('catalog.search.recognizedText'), text);
        await pressButton(page, t('catalog.search.finishEditing'));
      }
      await scanFromHome(page, t);
      await capture('1-match');
      await pressButton(page, t('catalog.search.editText'));
      await capture('2-editing');
      await replaceText(REVISED_LABEL);
      await capture('3-other-values');
      await pressButton(page, t('catalog.search.editText'));
      await replaceText(UNLISTED_LABEL);
      await capture('4-unlisted');
      await pressButton(page, t('catalog.search.editText'));
      await replaceText('SolaX\nModel: X1-Hybrid-3.0-D');
      await capture('5-revisions');
    },
  },
  {
    name: 'scan-problem',
    options: { faults: ['cameraDenied'] },
    async run({ page, t, capture }) {
      await pressButton(page, t('common.home.scan'));
      await capture('1-denied');
      await disableFault(page, 'cameraDenied');
      await enableFault(page, 'ocrEmpty');
      await pickFile(
        page.getByRole('button', { name: t('scan.fromPhotos') }),
        resolveProjectPath('assets/icon.png'),
      );
      await page.getByText(t('scan.errors.noText')).first().waitFor();
      await capture('2-no-text');
    },
  },
  {
    name: 'spec-sheet',
    options: { samples: ['documents'], settings: { companyName: 'Zonnewerk Installaties' } },
    async run({ page, t, capture, captureReport }) {
      await pressButton(page, t('common.home.search'));
      for (const model of ['SE6000H-US', 'SB3.6-1AV-41', 'P404']) {
        await typeQuery(page, model);
        await pressButton(page, model);
        await capture(model);
        await pressButton(page, t('common.actions.back'));
      }
      await typeQuery(page, '');
      await capture('recent');
      await typeQuery(page, 'CS6K-300MS');
      await pressButton(page, 'CS6K-300MS');
      await capture('CS6K-300MS');
      await pressButton(page, t('common.actions.pdf'));
      await captureReport();
    },
  },
  {
    name: 'picker',
    options: { samples: ['equipment'] },
    async run({ page, t, capture, captureReport }) {
      await pressButton(page, t('common.tools.inverterAdvice'));
      await pressButton(page, t('catalog.picker.titles.module'));
      await capture('1-start');
      await typeQuery(page, 'CS6W-545MS');
      await capture('2-match');
      await pressButton(page, t('catalog.picker.choose'));
      await pressButton(page, t('catalog.picker.titles.inverter'));
      await typeQuery(page, 'SUN-5K-SG04LP3');
      await pressButton(page, t('catalog.picker.choose'));
      await capture('3-inverter-advice');
      await pressButton(page, t('common.actions.pdf'));
      await captureReport();
    },
  },
];
