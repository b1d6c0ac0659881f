import { enterText, pressButton, selectOption } from '../../support/controls';
import { selectTown } from '../../support/selectTown';

const OPTIONS = { settings: { companyName: 'Zonnewerk Installaties' } };

async function selectRoofMode(page, t, townName) {
  await selectOption(page, t('climate.fields.yieldMode.roof'));
  await selectTown(page, t, townName);
}

export const scenes = [
  {
    name: 'battery',
    options: OPTIONS,
    async run({ page, t, capture, captureReport }) {
      await pressButton(page, t('common.tools.battery'));
      await capture();
      await pressButton(page, t('common.actions.pdf'));
      await captureReport();
    },
  },
  {
    name: 'location',
    async run({ page, t, capture }) {
      const searchbox = page.getByRole('searchbox', { name: t('climate.picker.search') });
      await pressButton(page, t('common.tools.yield'));
      await selectOption(page, t('climate.fields.yieldMode.roof'));
      await capture('1-prompt');
      await pressButton(page, t('climate.location.choose'));
      await capture('2-first-use');
      await searchbox.fill('Xyzzy');
      await capture('3-no-match');
      await searchbox.fill('Tama');
      await capture('4-matches', { isFullHeight: false });
      await pressButton(page, 'Tamanrasset');
      await capture('5-no-data');
      await pressButton(page, 'Tamanrasset');
      await capture('6-recent');
    },
  },
  {
    name: 'yield',
    options: OPTIONS,
    async run({ page, t, capture, captureReport }) {
      await pressButton(page, t('common.tools.yield'));
      await capture('1-manual');
      await selectRoofMode(page, t, 'München');
      await selectOption(page, t('climate.compass.southWest'));
      await capture('2-roof');
      await pressButton(page, t('climate.fields.roofFace.add'));
      await pressButton(page, t('common.form.moreOptions'));
      await enterText(page, t('advice.result.inverter'), '1.5');
      await capture('3-two-faces');
      await pressButton(page, t('common.actions.pdf'));
      await captureReport();
    },
  },
  {
    name: 'payback',
    options: OPTIONS,
    async run({ page, t, capture, captureReport }) {
      await pressButton(page, t('common.tools.payback'));
      await capture('1-examples');
      await selectRoofMode(page, t, 'Berlin');
      await enterText(page, t('climate.payback.batteryPrice.label'), '6500');
      await pressButton(page, t('common.form.moreOptions'));
      await pressButton(page, t('common.calculator.howCalculated'));
      await capture('2-does-not-pay');
      await pressButton(page, t('common.actions.pdf'));
      await captureReport();
    },
  },
  {
    name: 'net-metering',
    options: { settings: { countryCode: 'BR' } },
    async run({ page, t, capture }) {
      await pressButton(page, t('common.tools.payback'));
      await selectRoofMode(page, t, 'São Paulo');
      await selectOption(page, t('climate.payback.exportScheme.netMetering'));
      await capture();
      await pressButton(page, t('common.actions.help'));
      await capture('help');
    },
  },
  {
    name: 'advice',
    options: OPTIONS,
    async run({ page, t, capture, captureReport }) {
      await pressButton(page, t('common.home.start'));
      await selectOption(page, t('advice.households.large'));
      await pressButton(page, t('common.actions.next'));
      await pressButton(page, t('common.actions.next'));
      await selectRoofMode(page, t, 'Utrecht');
      await capture('1-roof');
      await pressButton(page, t('common.actions.next'));
      await selectOption(page, t('advice.steps.battery.yes'));
      await pressButton(page, t('advice.steps.showAdvice'));
      await capture('2-result');
      await pressButton(page, t('common.actions.pdf'));
      await captureReport();
    },
  },
];
