import { enterText, pressButton, selectOption } from '../../support/controls';
import { enableFault } from '../../support/previewPage';

export const scenes = [
  {
    name: 'wizard',
    options: { settings: { companyName: 'Zonnewerk Installaties' } },
    async run({ page, t, capture, captureReport }) {
      await pressButton(page, t('common.home.start'));
      await selectOption(page, t('advice.households.large'));
      for (const stepName of ['1-use', '2-panel', '3-yield']) {
        await capture(stepName);
        await pressButton(page, t('common.actions.next'));
      }
      await selectOption(page, t('advice.steps.battery.yes'));
      await capture('4-battery');
      await pressButton(page, t('advice.steps.showAdvice'));
      await capture('5-result');
      await pressButton(page, t('common.actions.help'));
      await capture('6-help');
      await pressButton(page, t('common.actions.back'));
      await pressButton(page, t('common.actions.pdf'));
      await captureReport();
    },
  },
  {
    name: 'inverter',
    async run({ page, t, capture }) {
      const ratioLabel = t('advice.fields.dcAcRatio.label');
      await pressButton(page, t('common.tools.inverterAdvice'));
      await capture('1-result');
      await enterText(page, t('advice.fields.panelCount.label'), '116');
      await pressButton(page, t('common.calculator.howCalculated'));
      await capture('2-finding');
      await enableFault(page, 'printFails');
      await pressButton(page, t('common.actions.pdf'));
      await enterText(page, ratioLabel, '2');
      await capture('3-invalid-and-toast');
      await pressButton(page, t('common.form.about', { label: ratioLabel }));
      await capture('4-tooltip', { isFullHeight: false });
    },
  },
];
