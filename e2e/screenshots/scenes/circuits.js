import { enterText, pressButton, selectOption } from '../../support/controls';

const US_OPTIONS = { settings: { region: 'US', countryCode: 'US' } };

async function expandSections(page, t) {
  await pressButton(page, t('common.form.moreOptions'));
  await pressButton(page, t('common.calculator.howCalculated'));
}

async function captureReportAndHelp({ page, t, capture, captureReport }) {
  await pressButton(page, t('common.actions.help'));
  await capture('help');
  await pressButton(page, t('common.actions.back'));
  await pressButton(page, t('common.actions.pdf'));
  await captureReport();
}

export const scenes = [
  {
    name: 'voltage-drop',
    async run(context) {
      const { page, t, capture } = context;
      const currentLabel = t('circuits.fields.current.label');
      await pressButton(page, t('common.tools.voltageDrop'));
      await capture('1-within-limit');
      await enterText(page, currentLabel, '16');
      await capture('2-just-over-limit', { isFullHeight: false });
      await enterText(page, currentLabel, '1200');
      await capture('3-invalid', { isFullHeight: false });
      await selectOption(page, t('circuits.systems.ac3'));
      await enterText(page, currentLabel, '100');
      await expandSections(page, t);
      await capture('4-overloaded');
      await captureReportAndHelp(context);
    },
  },
  {
    name: 'voltage-rise',
    async run(context) {
      const { page, t, capture } = context;
      const gridVoltageLabel = t('circuits.fields.gridVoltage.label');
      await pressButton(page, t('common.tools.voltageRise'));
      await capture('1-within-limit');
      await enterText(page, gridVoltageLabel, '254');
      await capture('2-grid-trip');
      await enterText(page, gridVoltageLabel, '249');
      await enterText(page, t('circuits.fields.length.label'), '40');
      await expandSections(page, t);
      await capture('3-cable-trip');
      await captureReportAndHelp(context);
    },
  },
  {
    name: 'voltage-rise-nec',
    options: US_OPTIONS,
    async run({ page, t, capture, captureReport }) {
      await pressButton(page, t('common.tools.voltageRise'));
      await pressButton(page, t('catalog.picker.titles.inverter'));
      await page.getByRole('searchbox').fill('IQ7PLUS-72-x-US');
      await pressButton(page, t('catalog.picker.choose'));
      await enterText(page, t('circuits.fields.inverterCount.label'), '13');
      await expandSections(page, t);
      await capture();
      await pressButton(page, t('common.actions.pdf'));
      await captureReport();
    },
  },
  {
    name: 'cable-breaker',
    async run(context) {
      const { page, t, capture } = context;
      const currentLabel = t('circuits.fields.continuousCurrent.label');
      await pressButton(page, t('common.tools.cableBreaker'));
      await enterText(page, currentLabel, '21');
      await selectOption(page, t('circuits.fields.breakerRule.us125'));
      await capture('1-result');
      await enterText(page, currentLabel, '150');
      await capture('2-split-circuit');
      await enterText(page, currentLabel, '32');
      await selectOption(page, t('circuits.systems.dc'));
      await expandSections(page, t);
      await pressButton(page, t('circuits.fields.method.label'));
      await capture('3-methods', { isFullHeight: false });
      await page.getByText(t('circuits.methods.C.description')).click();
      await enterText(page, t('circuits.fields.circuitCount.label'), '3');
      await capture('4-options');
      await captureReportAndHelp(context);
    },
  },
  {
    name: 'cable-breaker-nec',
    options: US_OPTIONS,
    async run({ page, t, capture, captureReport }) {
      await pressButton(page, t('common.tools.cableBreaker'));
      await enterText(page, t('circuits.fields.continuousCurrent.label'), '48');
      await expandSections(page, t);
      await capture();
      await pressButton(page, t('common.actions.pdf'));
      await captureReport();
    },
  },
  {
    name: 'power-current',
    async run(context) {
      const { page, t, capture } = context;
      await pressButton(page, t('common.tools.powerCurrent'));
      await capture('1-current');
      await selectOption(page, t('circuits.fields.power.label'));
      await selectOption(page, t('circuits.systems.ac3'));
      await enterText(page, t('circuits.fields.voltage.lineLabel'), '230');
      await capture('2-three-phase');
      await captureReportAndHelp(context);
    },
  },
  {
    name: 'busbar',
    options: US_OPTIONS,
    async run(context) {
      const { page, t, capture } = context;
      await pressButton(page, t('common.tools.busbar'));
      await capture('1-fits');
      await enterText(page, t('circuits.fields.inverterLoad.currentLabel'), '48');
      await capture('2-exceeded');
      await captureReportAndHelp(context);
    },
  },
];
