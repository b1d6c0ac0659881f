/** Result rows that the cable calculators share. */
import { getLimitStatus, HOT_CONDUCTOR_TEMP_C } from '../../calculations/cableDrop';
import { getLengthUnit, getTemperatureUnit } from '../../i18n/units';
import { formatDropPercent, formatDropPercentParts } from './formatDropPercent';
import { getLoadCount, getLoadCurrent } from './loadFields';

function formatTemperature(tempC, { standard }, { formatQuantity }) {
  return formatQuantity(tempC, getTemperatureUnit(standard));
}

/** Returns the primary row: the percentage, with its conductor temperature as the note. */
export function getPercentRow({ label, percent, hotPercent, conductorTempC }, inputs, i18n) {
  const temperature = formatTemperature(conductorTempC, inputs, i18n);
  const notes = [i18n.t('circuits.fields.conductorTemp.summary', { temperature })];
  if (hotPercent !== null) {
    notes.push(
      i18n.t('circuits.results.atTemperature', {
        subject: formatDropPercent(hotPercent, inputs.limitPercent, i18n),
        temperature: formatTemperature(HOT_CONDUCTOR_TEMP_C, inputs, i18n),
      }),
    );
  }
  return {
    role: 'primary',
    label,
    isLabelHidden: true,
    note: notes.join(' · '),
    ...formatDropPercentParts(percent, inputs.limitPercent, i18n),
  };
}

/** Returns the row for a fully loaded conductor, or no row if hotPercent is null. */
export function getHotConductorRows({ label, hotV, hotPercent }, inputs, i18n) {
  if (hotPercent === null) {
    return [];
  }
  const temperature = formatTemperature(HOT_CONDUCTOR_TEMP_C, inputs, i18n);
  return [
    {
      label: i18n.t('circuits.results.atTemperature', { subject: label, temperature }),
      value: `${i18n.formatQuantity(hotV, 'V')} · ${formatDropPercent(hotPercent, inputs.limitPercent, i18n)}`,
      status: getLimitStatus(hotPercent, inputs.limitPercent),
    },
  ];
}

export function getLossRow({ lossW }, { t, formatQuantityParts }) {
  return {
    label: t('circuits.results.loss'),
    ...formatQuantityParts(lossW, 'W', { decimals: lossW < 1000 ? 1 : 0 }),
  };
}

/** An overloaded cable is acceptable at no length, so it gets no figure. */
export function getMaxLengthRow({ standard }, { maxLengthM, findings }, i18n) {
  const label = i18n.t('circuits.results.maxLength');
  if (findings.some(({ code }) => code === 'overloaded')) {
    return { label, value: '–' };
  }
  const options = { decimals: maxLengthM < 10 ? 1 : 0, rounding: 'down' };
  return { label, ...i18n.formatQuantityParts(maxLengthM, getLengthUnit(standard), options) };
}

/** Returns the row for the circuit's current, or no row if that is the entered value. */
export function getDerivedCurrentRows(inputs, { t, formatQuantityParts }) {
  if (inputs.loadInput === 'current' && getLoadCount(inputs) === 1) {
    return [];
  }
  return [
    {
      label: t('circuits.results.circuitCurrent'),
      ...formatQuantityParts(getLoadCurrent(inputs), 'A'),
    },
  ];
}

export function getLimitLabel({ limitPercent }, { t, formatQuantity }) {
  return t('circuits.results.limit', { limit: formatQuantity(limitPercent, '%') });
}
