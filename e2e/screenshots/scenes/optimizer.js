import { enterText, pressButton } from '../../support/controls';
import { enableFault } from '../../support/previewPage';

function enterQuery(page, query) {
  return page.getByRole('searchbox').fill(query);
}

export const scenes = [
  {
    name: 'lookup',
    async run({ page, t, capture, captureReport }) {
      await pressButton(page, t('common.tools.optimizer'));
      await capture('1-first-use', { isFullHeight: false });
      const queriesByState = {
        '2-autocomplete': 'p4',
        '3-unknown': 'P404I',
        '4-no-replacement': 'P401I',
        '5-current-model': 'S500B',
        '6-tigo': 'TS4-R-O-Duo',
        '7-derived': 'p300',
        '8-result': 'P370-5RM4MRM',
      };
      for (const [stateName, query] of Object.entries(queriesByState)) {
        await enterQuery(page, query);
        await capture(stateName);
      }
      await pressButton(page, t('common.actions.pdf'));
      await captureReport();
    },
  },
  {
    name: 'module',
    async run({ page, t, capture, captureReport }) {
      await pressButton(page, t('common.tools.optimizer'));
      await enterQuery(page, 'P400');
      await pressButton(page, t('optimizer.module.check'));
      await capture('1-form');
      await enterText(page, t('strings.fields.pmax.label'), '327');
      await enterText(page, t('strings.fields.voc.label'), '64.9');
      await pressButton(page, t('optimizer.module.submit'));
      await capture('2-incomplete');
      await enterText(page, t('strings.fields.isc.label'), '6.46');
      await enterText(page, t('catalog.specs.vocCoefficientPercentPerC'), '0.27');
      await pressButton(page, t('optimizer.module.submit'));
      await pressButton(page, t('optimizer.moreConditions', { conditionCount: 2 }));
      await capture('3-checked');
      await pressButton(page, t('common.actions.pdf'));
      await captureReport();
    },
  },
  {
    name: 'scan',
    options: { label: 'optimizer' },
    async run({ page, t, capture }) {
      await pressButton(page, t('common.tools.optimizer'));
      await pressButton(page, t('catalog.picker.scan.optimizer'));
      await pressButton(page, t('scan.takePhoto'));
      await page.getByText(t('optimizer.scan.found')).waitFor();
      await capture('1-recognized');
      await enableFault(page, 'cameraDenied');
      await enterQuery(page, '');
      await pressButton(page, t('catalog.picker.scan.optimizer'));
      await capture('2-denied', { isFullHeight: false });
    },
  },
];
