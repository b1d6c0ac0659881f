import { enterText, pressButton } from '../../support/controls';
import { selectTown } from '../../support/selectTown';

async function enterValues(page, t, textsByLabelKey) {
  for (const [labelKey, text] of Object.entries(textsByLabelKey)) {
    await enterText(page, t(labelKey), text);
  }
}

async function chooseEquipment(page, t, titleKey, model) {
  await pressButton(page, t(titleKey));
  await page.getByRole('searchbox').fill(model);
  await pressButton(page, t('catalog.picker.choose'));
}

export const scenes = [
  {
    name: 'voltage',
    async run({ page, t, capture, captureReport }) {
      await pressButton(page, t('common.tools.stringVoltage'));
      await capture('1-first-use');
      await enterValues(page, t, {
        'strings.fields.minTemp.label': '-10',
        'strings.fields.maxDcVoltage.label': '550',
        'strings.fields.mpptMin.label': '120',
        'strings.fields.mpptMax.label': '480',
        'strings.fields.moduleCount.label': '11',
      });
      await capture('2-too-high');
      await pressButton(page, t('strings.useValue', { value: 10 }));
      await pressButton(page, t('common.form.moreOptions'));
      await pressButton(page, t('common.calculator.howCalculated'));
      await capture('3-fixed');
      await pressButton(page, t('common.actions.pdf'));
      await captureReport();
      await enterText(page, t('catalog.specs.vocCoefficientPercentPerC'), '0.0028');
      await capture('4-invalid');
      await enterText(page, t('catalog.specs.vocCoefficientPercentPerC'), '0.139');
      await capture('5-volts-per-degree');
    },
  },
  {
    name: 'scanned-module',
    options: { label: 'module' },
    async run({ page, t, capture }) {
      await pressButton(page, t('common.tools.stringVoltage'));
      await pressButton(page, t('catalog.picker.scan.module'));
      await pressButton(page, t('scan.takePhoto'));
      await pressButton(page, t('catalog.picker.choose'));
      await chooseEquipment(page, t, 'catalog.picker.titles.inverter', 'SB7.0-1SP-US-40');
      await capture('1-cec-inverter');
      await pressButton(page, 'SB7.0-1SP-US-40');
      await page.getByRole('searchbox').fill('SE5000H-US');
      await pressButton(page, t('catalog.picker.choose'));
      await enterText(page, t('strings.fields.minTemp.label'), '15');
      await capture('2-solaredge-positive-minimum');
    },
  },
  {
    name: 'us-equipment',
    options: { settings: { region: 'US' } },
    async run({ page, t, capture, captureReport }) {
      await pressButton(page, t('common.tools.stringVoltage'));
      await chooseEquipment(page, t, 'catalog.picker.titles.module', 'CS6W-530MS');
      await chooseEquipment(page, t, 'catalog.picker.titles.inverter', 'SUN-5K-SG04LP3');
      await selectTown(page, t, 'Dallas');
      await enterText(page, t('strings.fields.moduleCount.label'), '4');
      await capture('1-below-mppt');
      await enterText(page, t('strings.fields.moduleCount.label'), '14');
      await capture('2-above-mppt');
      await pressButton(page, t('common.actions.pdf'));
      await captureReport();
    },
  },
  {
    name: 'fuse',
    async run({ page, t, capture, captureReport }) {
      await pressButton(page, t('common.tools.stringFuse'));
      await pressButton(page, t('common.calculator.howCalculated'));
      await capture('1-required');
      await pressButton(page, t('common.actions.pdf'));
      await captureReport();
      await enterText(page, t('strings.fields.stringCount.label'), '2');
      await capture('2-not-required');
      await enterText(page, t('strings.fields.stringCount.label'), '1');
      await capture('3-single-string');
      await enterValues(page, t, {
        'strings.fields.stringCount.label': '8',
        'catalog.specs.maxSeriesFuseA': '20',
        'strings.fields.maxInverterIsc.label': '40',
      });
      await capture('4-no-rating');
    },
  },
  {
    name: 'us-fuse',
    options: { settings: { region: 'US' } },
    async run({ page, t, capture }) {
      await pressButton(page, t('common.tools.stringFuse'));
      await capture();
      await pressButton(page, t('common.actions.help'));
      await capture('help');
    },
  },
];
