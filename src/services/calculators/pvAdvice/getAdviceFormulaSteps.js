import { DAYS_PER_YEAR, DEFAULT_BATTERY_ASSUMPTIONS } from '../../calculations/battery';
import { DEFAULT_DC_AC_RATIO } from '../../calculations/inverter';
import { ROOF_WP_PER_M2 } from '../../calculations/pvAdvice';

export function getAdviceFormulaSteps(inputs, result, { t, formatNumber, formatQuantity }) {
  const { nightSharePercent, depthOfDischargePercent } = DEFAULT_BATTERY_ASSUMPTIONS;
  const annualKwh = formatNumber(inputs.annualKwh);
  const specificYield = formatNumber(result.specificYieldKwhPerKwp, { decimals: 1 });
  const installedKwp = formatNumber(result.installedKwp);
  const panelWp = formatNumber(inputs.panelWp);
  const steps = [
    {
      label: t('advice.result.requiredPower'),
      formula: t('advice.formulas.requiredPower'),
      substitution: `${annualKwh} / ${specificYield} = ${formatQuantity(result.requiredKwp, 'kWp')}`,
    },
    {
      label: t('advice.fields.panelCount.label'),
      formula: t('advice.formulas.panelCount'),
      substitution: `${formatNumber(result.requiredKwp * 1000, { decimals: 0 })} × ${formatNumber(1 + inputs.reservePercent / 100)} / ${panelWp} → ${result.panelCount}`,
    },
    {
      label: t('advice.result.inverter'),
      formula: t('advice.formulas.inverter'),
      substitution: `${installedKwp} / ${formatNumber(DEFAULT_DC_AC_RATIO)} → ${formatQuantity(result.inverterKw ?? result.requiredInverterKw, 'kW')}`,
    },
    {
      label: t('advice.result.annualYield'),
      formula: t('advice.formulas.annualYield'),
      substitution: `${installedKwp} × ${specificYield} = ${formatQuantity(result.annualYieldKwh, 'kWh', { decimals: 0 })}`,
    },
    {
      label: t('advice.result.roofArea'),
      formula: t('advice.formulas.roofArea'),
      substitution: `${result.panelCount} × ${panelWp} / ${ROOF_WP_PER_M2} = ${formatQuantity(result.roofAreaM2, 'm²', { decimals: 1 })}`,
    },
  ];
  if (result.batteryKwh !== null) {
    steps.push({
      label: t('advice.result.battery'),
      formula: t('advice.formulas.battery'),
      substitution: `${annualKwh} / ${DAYS_PER_YEAR} × ${formatQuantity(nightSharePercent, '%')} / ${formatQuantity(depthOfDischargePercent, '%')} = ${formatQuantity(result.batteryKwh, 'kWh', { decimals: 1 })}`,
    });
  }
  return steps;
}
