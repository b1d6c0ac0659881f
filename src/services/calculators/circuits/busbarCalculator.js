import { CONTINUOUS_LOAD_FACTOR } from '../../calculations/breakers';
import { BUSBAR_LIMIT_RATIO, checkBusbar } from '../../calculations/busbar';
import { getCountry } from '../../calculations/countries';
import { isAtMost } from '../../calculations/tolerance';
import { drawBusbarLoad } from '../../drawings/drawBusbarLoad';
import { getDerivedCurrentRows } from './cableRows';
import { describeBusbarFinding } from './describeBusbarFinding';
import { DEFAULT_INVERTER_INPUTS, getInverterFields, validateInverterLoad } from './inverterFields';
import { getLoadCount, getLoadCurrent, getLoadField } from './loadFields';
import { omitRepeatedFixes } from './omitRepeatedFixes';
import { getLoadFormulaSteps } from './powerFormulaStep';
import { getDefaultVoltage, getSystemFields, getVoltageField } from './supplyFields';

const RATING_FIELD = { type: 'number', unit: 'A', min: 15, max: 6000, allowsGrouping: true };

function getDefaultValues(settings) {
  const isNecCountry = getCountry(settings.countryCode)?.wiringRules === 'nec';
  const region = { standard: 'nec', countryCode: isNecCountry ? settings.countryCode : null };
  return {
    ...region,
    ...DEFAULT_INVERTER_INPUTS,
    busbarA: 200,
    mainBreakerA: 200,
    system: 'ac1',
    voltageV: getDefaultVoltage('ac1', region),
    powerFactor: 1,
    loadInput: 'current',
    currentA: 32,
    powerW: null,
  };
}

function getInverterLoadField(inputs, i18n) {
  const { t } = i18n;
  const field = getLoadField(inputs, i18n);
  if (getLoadCount(inputs) > 1) {
    return field;
  }
  return {
    ...field,
    label:
      inputs.loadInput === 'power'
        ? t('circuits.fields.inverterLoad.powerLabel')
        : t('circuits.fields.inverterLoad.currentLabel'),
    tooltip: t('circuits.fields.inverterLoad.tooltip'),
  };
}

function getFields(inputs, i18n) {
  const { t } = i18n;
  const [systemField, presetsField] = getSystemFields(inputs, i18n);
  return [
    {
      ...RATING_FIELD,
      id: 'busbarA',
      label: t('circuits.fields.busbar.label'),
      tooltip: t('circuits.fields.busbar.tooltip'),
    },
    {
      ...RATING_FIELD,
      id: 'mainBreakerA',
      label: t('circuits.fields.mainBreaker.label'),
      tooltip: t('circuits.fields.mainBreaker.tooltip'),
    },
    ...getInverterFields(inputs, i18n),
    getInverterLoadField(inputs, i18n),
    getVoltageField(inputs, i18n),
    { ...systemField, options: systemField.options.filter((option) => option.value !== 'dc') },
    presetsField,
  ];
}

function calculateResult(inputs) {
  return omitRepeatedFixes(checkBusbar({ ...inputs, inverterCurrentA: getLoadCurrent(inputs) }));
}

function getRatingRow(label, ratingA, { t, formatQuantity }) {
  return {
    label,
    value: ratingA === null ? t('circuits.busbar.noRating') : formatQuantity(ratingA, 'A'),
  };
}

function getResultRows(inputs, result, i18n) {
  const { t, formatQuantityParts } = i18n;
  const isOppositeEndRequired = result.findings.some(({ code }) => code === 'oppositeEndRequired');
  return [
    {
      role: 'primary',
      label: t('circuits.busbar.sum'),
      note: isOppositeEndRequired ? t('circuits.busbar.condition') : null,
      ...formatQuantityParts(result.sourceSumA, 'A', { upperLimit: result.limitA }),
    },
    {
      role: 'stat',
      label: t('circuits.busbar.largestInverter'),
      ...formatQuantityParts(result.maxInverterPowerW / 1000, 'kW', { rounding: 'down' }),
    },
    {
      role: 'stat',
      label: t('circuits.busbar.maxCurrent'),
      ...formatQuantityParts(result.maxInverterCurrentA, 'A', { decimals: 1, rounding: 'down' }),
    },
    { role: 'stat', ...getRatingRow(t('circuits.busbar.pvBreaker'), result.pvBreakerA, i18n) },
    ...getDerivedCurrentRows(inputs, i18n),
    {
      label: t('circuits.busbar.limit'),
      ...formatQuantityParts(result.limitA, 'A', { rounding: 'down' }),
    },
    {
      label: t('circuits.busbar.allowance'),
      ...formatQuantityParts(result.allowanceA, 'A', { rounding: 'down' }),
    },
    getRatingRow(t('circuits.busbar.maxMain'), result.maxMainBreakerA, i18n),
  ];
}

function getStatusLabel(inputs, { status }, { t }) {
  return status === 'ok' ? t('circuits.status.withinLimit') : t('circuits.status.overLimit');
}

function getPicture({ mainBreakerA }, { backfeedA, sourceSumA, limitA }, { t, formatQuantity }) {
  const createPart = (value, labelKey) => ({
    value,
    label: t(labelKey, { current: formatQuantity(value, 'A') }),
  });
  const main = createPart(mainBreakerA, 'circuits.pictures.main');
  const backfeed = createPart(backfeedA, 'circuits.pictures.backfeed');
  const limit = createPart(limitA, 'circuits.pictures.busbarLimit');
  const isExceeded = !isAtMost(sourceSumA, limitA);
  return {
    description: t('circuits.pictures.busbar', {
      main: main.label,
      backfeed: backfeed.label,
      limit: limit.label,
    }),
    draw: (frame) => drawBusbarLoad({ main, backfeed, limit, isExceeded }, frame),
  };
}

function getFormulaSteps(inputs, result, i18n) {
  const { t, formatNumber, formatQuantity } = i18n;
  const { sourceSumA, limitA, maxInverterCurrentA } = result;
  const [factor, ratio, current, main, busbar] = [
    CONTINUOUS_LOAD_FACTOR,
    BUSBAR_LIMIT_RATIO,
    getLoadCurrent(inputs),
    inputs.mainBreakerA,
    inputs.busbarA,
  ].map((operand) => formatNumber(operand));
  const sum = formatQuantity(sourceSumA, 'A', { upperLimit: limitA });
  const comparison = isAtMost(sourceSumA, limitA) ? '≤' : '>';
  const maxCurrentStep = {
    label: t('circuits.busbar.maxCurrent'),
    formula: t('circuits.formulas.busbarMaxRule', { factor, ratio }),
    substitution: `Imax = (${ratio} × ${busbar} − ${main}) / ${factor} → ${formatQuantity(maxInverterCurrentA, 'A', { decimals: 1, rounding: 'down' })}`,
  };
  return [
    {
      label: 'NEC 705.12(B)',
      formula: t('circuits.formulas.busbarRule', { factor, ratio }),
      substitution: `${factor} × ${current} + ${main} = ${sum} ${comparison} ${formatQuantity(limitA, 'A')}`,
    },
    ...(maxInverterCurrentA > 0 ? [maxCurrentStep] : []),
    ...getLoadFormulaSteps(inputs, i18n),
  ];
}

export const busbarCalculator = {
  id: 'busbar',
  getDefaultValues,
  getKeptInputs: ({ busbarA, mainBreakerA }) => ({ busbarA, mainBreakerA }),
  getFields,
  validateInputs: validateInverterLoad,
  calculateResult,
  getResultRows,
  getStatusLabel,
  getPicture,
  describeFinding: describeBusbarFinding,
  getFormulaSteps,
};
