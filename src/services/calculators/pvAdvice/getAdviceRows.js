import { YIELD_UNCERTAINTY_PERCENT } from '../../climate/roofYield';
import { getAreaUnit } from '../../i18n/units';
import { isRoofMode } from '../roof/yieldMode';

function getRoofRows(result, { t, formatQuantity, formatQuantityParts }) {
  const uncertainty = formatQuantity(YIELD_UNCERTAINTY_PERCENT, '%');
  return [
    {
      label: t('climate.payback.selfSufficiency'),
      ...formatQuantityParts(result.selfSufficiencyPercent, '%', { decimals: 0 }),
    },
    {
      label: `${t('advice.fields.specificYield.label')} (±${uncertainty})`,
      ...formatQuantityParts(result.specificYieldKwhPerKwp, 'kWh/kWp', { decimals: 0 }),
    },
  ];
}

export function getAdviceRows(inputs, result, i18n) {
  const { t, formatQuantity, formatQuantityParts } = i18n;
  const areaUnit = getAreaUnit(inputs.standard);
  const batteryParts =
    result.batteryKwh === null
      ? { value: t('advice.result.noBattery') }
      : formatQuantityParts(result.batteryKwh, 'kWh', { decimals: 1 });
  return [
    {
      role: 'primary',
      label: t('advice.result.toCover', {
        energy: formatQuantity(inputs.annualKwh, 'kWh', { decimals: 0 }),
      }),
      ...formatQuantityParts(
        result.panelCount,
        t('advice.result.panelUnit', { count: result.panelCount }),
      ),
      note: t('advice.result.note', {
        arrayPower: formatQuantity(result.installedKwp, 'kWp'),
        panelPower: formatQuantity(inputs.panelWp, 'Wp'),
      }),
    },
    {
      role: 'stat',
      label: t('advice.result.inverter'),
      ...formatQuantityParts(result.inverterKw ?? result.requiredInverterKw, 'kW', { decimals: 1 }),
    },
    { role: 'stat', label: t('advice.result.battery'), ...batteryParts },
    {
      role: 'stat',
      label: t('advice.result.annualYield'),
      ...formatQuantityParts(result.annualYieldKwh, 'kWh', { decimals: 0 }),
    },
    ...(isRoofMode(inputs) ? getRoofRows(result, i18n) : []),
    { label: t('advice.result.requiredPower'), ...formatQuantityParts(result.requiredKwp, 'kWp') },
    {
      label: t('advice.result.installedPower'),
      ...formatQuantityParts(result.installedKwp, 'kWp'),
    },
    {
      label: t('advice.result.roofArea'),
      ...formatQuantityParts(result.roofAreaM2, areaUnit, { decimals: 0, rounding: 'up' }),
    },
  ];
}
