import { joinParts } from '../i18n/joinParts';
import { formatSpec, getKindLabel, SPEC_FIELDS } from './specFields';

const POWER_KEYS = { module: 'pmaxW', inverter: 'acPowerW', optimizer: 'maxInputW' };
const KEY_SPEC_LABEL_KEYS = {
  module: {
    pmaxW: 'catalog.keySpecs.pmaxW',
    vocV: 'catalog.keySpecs.vocV',
    iscA: 'catalog.keySpecs.iscA',
  },
  inverter: {
    acPowerW: 'catalog.keySpecs.acPowerW',
    maxDcVoltageV: 'catalog.keySpecs.maxDcVoltageV',
    mpptMinV: 'catalog.keySpecs.mpptMinV',
  },
  optimizer: {
    maxInputW: 'catalog.keySpecs.maxInputW',
    maxInputVoltageV: 'catalog.keySpecs.maxInputVoltageV',
    maxIscA: 'catalog.specs.maxIscA',
  },
};

/** Returns the three figures that an installer compares with the label, as { label, value }. */
export function getKeySpecRows({ kind, specs }, i18n) {
  return Object.entries(KEY_SPEC_LABEL_KEYS[kind]).map(([key, labelKey]) => ({
    label: i18n.t(labelKey),
    value: formatSpec(key, specs[key], i18n),
  }));
}

export function hasUnknownKeySpec({ kind, specs }) {
  return Object.keys(KEY_SPEC_LABEL_KEYS[kind]).some((key) => specs[key] === null);
}

/** Returns the rated power as { label, value }. */
export function getPowerRow({ kind, specs }, i18n) {
  const key = POWER_KEYS[kind];
  return { label: i18n.t(SPEC_FIELDS[key].labelKey), value: formatSpec(key, specs[key], i18n) };
}

/** Returns 'Canadian Solar · Module'. */
export function getEntryCaption({ kind, manufacturer }, i18n) {
  return joinParts([manufacturer, getKindLabel(kind, i18n)]);
}

/** Returns 'Canadian Solar · 300 W', or the caption if the power is unknown. */
export function getEntrySummary(entry, i18n) {
  const isPowerKnown = entry.specs[POWER_KEYS[entry.kind]] !== null;
  return isPowerKnown
    ? joinParts([entry.manufacturer, getPowerRow(entry, i18n).value])
    : getEntryCaption(entry, i18n);
}
