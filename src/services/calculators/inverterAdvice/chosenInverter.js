import { MAX_DC_AC_RATIO } from '../../calculations/inverter';
import { roundDown } from '../../calculations/tolerance';
import { createEquipmentField } from '../../catalog/equipmentField';
import { SPEC_LIMITS } from '../../equipment/specRules';

export const FIT_STATUS_LABEL_KEYS = {
  ok: 'catalog.inverterFit.status.ok',
  warning: 'catalog.inverterFit.status.warning',
  fail: 'catalog.inverterFit.status.fail',
};
export const RATIO_FORMAT = { minDecimals: 2, upperLimit: MAX_DC_AC_RATIO };

const getEntryInputs = ({ acPowerW, maxPvPowerW }) => ({ acPowerW, maxPvPowerW });

/** Returns the inverter picker, followed by the ratings to check once an inverter is chosen. */
export function getChosenInverterFields(inputs, i18n) {
  const { t } = i18n;
  const pickerField = createEquipmentField({ kind: 'inverter', inputs, getEntryInputs }, i18n);
  if (inputs.inverter === null) {
    return [pickerField];
  }
  return [
    pickerField,
    {
      id: 'acPowerW',
      type: 'number',
      label: t('catalog.specs.acPowerW'),
      tooltip: t('catalog.inverterFit.acPowerTooltip'),
      unit: 'W',
      ...SPEC_LIMITS.acPowerW,
    },
    {
      id: 'maxPvPowerW',
      type: 'number',
      label: t('catalog.specs.maxPvPowerW'),
      tooltip: t('catalog.inverterFit.maxPvPowerTooltip'),
      unit: 'W',
      isOptional: true,
      placeholder: t('common.status.notChecked'),
      ...SPEC_LIMITS.maxPvPowerW,
    },
  ];
}

/** Expresses the largest permitted array in the unit that the user entered it in. */
function describeFix({ arrayKwp }, { arrayInput, panelWp }, { t, formatQuantity }) {
  if (arrayInput === 'kwp') {
    const amount = formatQuantity(arrayKwp, 'kWp', { decimals: 3 });
    return { fix: { arrayKwp }, fixLabel: t('catalog.inverterFit.fix', { amount }) };
  }
  const panelCount = roundDown((arrayKwp * 1000) / panelWp);
  return panelCount === 0
    ? { fix: null }
    : { fix: { panelCount }, fixLabel: t('catalog.inverterFit.fixPanels', { count: panelCount }) };
}

/** Returns the texts of a finding of checkInverterFit. */
export function describeFitFinding({ code, values, fix }, inputs, i18n) {
  const { t, formatNumber, formatQuantity } = i18n;
  const { model } = inputs.inverter;
  const title =
    code === 'arrayAboveMaxPvPower'
      ? t('catalog.inverterFit.aboveMaxPvPower', {
          model,
          limit: formatQuantity(values.maxPvPowerW, 'W'),
        })
      : t('catalog.inverterFit.ratioFinding', {
          model,
          ratio: formatNumber(values.dcAcRatio, RATIO_FORMAT),
        });
  return fix === null
    ? { title, message: t('catalog.inverterFit.oversized') }
    : { title, message: t('catalog.inverterFit.tooSmall'), ...describeFix(fix, inputs, i18n) };
}
