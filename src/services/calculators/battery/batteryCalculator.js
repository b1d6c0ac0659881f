import {
  DAYS_PER_YEAR,
  DEFAULT_BATTERY_ASSUMPTIONS,
  roundBatteryKwh,
  sizeBattery,
} from '../../calculations/battery';
import { drawBatteryFill } from '../../drawings/drawBatteryFill';
import { getPaybackLink } from '../payback/getPaybackLink';
import { getBatteryFields } from './getBatteryFields';

const CAPACITY_FORMAT = { decimals: 1 };

function getDefaultValues() {
  return {
    billingPeriod: 'day',
    dailyKwh: 10,
    ...DEFAULT_BATTERY_ASSUMPTIONS,
    generationInputs: null,
  };
}

function getResultRows(inputs, result, { t, formatQuantityParts }) {
  const formatCapacity = (capacityKwh) => formatQuantityParts(capacityKwh, 'kWh', CAPACITY_FORMAT);
  return [
    { role: 'primary', label: t('climate.battery.nominal'), ...formatCapacity(result.nominalKwh) },
    { role: 'stat', label: t('climate.battery.usable'), ...formatCapacity(result.usableKwh) },
    {
      role: 'stat',
      label: t('climate.battery.wholeDays'),
      ...formatCapacity(result.wholeDayNominalKwh),
    },
  ];
}

function getPicture({ depthOfDischargePercent }, result, { t, formatQuantity }) {
  const usableLabel = t('climate.battery.usableShare', {
    share: formatQuantity(depthOfDischargePercent, '%'),
  });
  const reserveLabel = t('climate.battery.reserveShare', {
    share: formatQuantity(100 - depthOfDischargePercent, '%'),
  });
  const usableFraction = depthOfDischargePercent / 100;
  return {
    description: `${t('common.tools.battery')}: ${usableLabel}, ${reserveLabel}`,
    draw: (frame) => drawBatteryFill({ usableFraction, usableLabel, reserveLabel }, frame),
  };
}

function getFormulaSteps(inputs, result, { t, formatNumber, formatQuantity }) {
  const formatCapacity = (capacityKwh) => formatQuantity(capacityKwh, 'kWh', CAPACITY_FORMAT);
  const dailyKwh = formatNumber(inputs.dailyKwh);
  const autonomyDays = formatNumber(inputs.autonomyDays);
  const nightShare = formatQuantity(inputs.nightSharePercent, '%');
  const depthOfDischarge = formatQuantity(inputs.depthOfDischargePercent, '%');
  return [
    {
      label: t('climate.battery.usable'),
      formula: t('climate.battery.usableFormula'),
      substitution: `${dailyKwh} × ${nightShare} × ${autonomyDays} = ${formatCapacity(result.usableKwh)}`,
    },
    {
      label: t('climate.battery.nominal'),
      formula: t('climate.battery.nominalFormula'),
      substitution: `${formatNumber(result.usableKwh)} / ${depthOfDischarge} = ${formatCapacity(result.nominalKwh)}`,
    },
    {
      label: t('climate.battery.wholeDays'),
      formula: t('climate.battery.wholeDaysFormula'),
      substitution: `${dailyKwh} × ${autonomyDays} / ${depthOfDischarge} = ${formatCapacity(result.wholeDayNominalKwh)}`,
    },
  ];
}

/** generationInputs are the panels of Quick PV Advice if it opened this tool, and otherwise null. */
function getNextTools({ billingPeriod, dailyKwh, generationInputs }, { usableKwh }, i18n) {
  const { t, formatQuantity } = i18n;
  const paybackInputs = {
    ...generationInputs,
    billingPeriod: billingPeriod === 'month' ? 'month' : 'year',
    annualKwh: Math.round(dailyKwh * DAYS_PER_YEAR),
    batteryKwh: roundBatteryKwh(usableKwh),
  };
  const description = generationInputs
    ? t('climate.battery.withAdvisedPanels', {
        power: formatQuantity(generationInputs.arrayKwp, 'kWp'),
      })
    : t('climate.battery.addPanels');
  return [{ ...getPaybackLink(paybackInputs, i18n), description }];
}

export const batteryCalculator = {
  id: 'battery',
  getDefaultValues,
  getFields: getBatteryFields,
  calculateResult: sizeBattery,
  getResultRows,
  getPicture,
  getFormulaSteps,
  getNextTools,
};
