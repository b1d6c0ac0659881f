import { getOptimizerTables } from './optimizerTables';

/** Matches SE14.4KUS, SUN2000-20KTL-M5, and the ranges SUN2000-12~25KTL-M5 and SE15K and larger. */
const INVERTER_NAME_PATTERN = /^(SE|SUN\d000)([\d.]+)(?:~([\d.]+))?K(.*?)(ANDLARGER)?$/;

function parseInverterName(name) {
  const match = INVERTER_NAME_PATTERN.exec(name.toUpperCase().replace(/[\s-]/g, ''));
  if (match === null) {
    return null;
  }
  const [, family, minKw, maxKw = minKw, suffix, openEndMarker] = match;
  return { family, minKw: Number(minKw), maxKw: openEndMarker ? Infinity : Number(maxKw), suffix };
}

function isInverterInRange(inverterModel, rangeName) {
  const inverter = parseInverterName(inverterModel);
  const range = parseInverterName(rangeName);
  return (
    inverter !== null &&
    inverter.family === range.family &&
    inverter.minKw >= range.minKw &&
    inverter.maxKw <= range.maxKw &&
    inverter.suffix.startsWith(range.suffix)
  );
}

/** Returns the inverterClass of the rule table, or null if the inputs do not determine it. */
function getInverterClass({ phaseCount, gridVoltageV, region }) {
  if (phaseCount !== 3) {
    return phaseCount === 1 ? 'singlePhase' : null;
  }
  if (gridVoltageV === null) {
    return region === 'US' ? null : 'threePhase';
  }
  if (gridVoltageV <= 240) {
    return 'threePhase208V';
  }
  return gridVoltageV >= 460 ? 'threePhase480V' : 'threePhase';
}

function isRuleForInverter(rule, inverterModel, inverterClass) {
  if (rule.inverterModels.length === 0) {
    return rule.inverterClass === inverterClass;
  }
  // A North American model has one grid voltage; other models exist for 400 V and for 480 V.
  const isClassImplied = rule.region === 'northAmerica' || rule.inverterClass === null;
  return (
    (isClassImplied || rule.inverterClass === inverterClass) &&
    rule.inverterModels.some((rangeName) => isInverterInRange(inverterModel, rangeName))
  );
}

/**
 * Returns the most specific row of the string rule table, or null: a rule for the optimizer model
 * precedes one for its series, and a rule that names the inverter precedes one for its class.
 *
 * @param {object} inputs
 * @param {object} inputs.optimizer Row of the optimizer table.
 * @param {string} inputs.inverterModel
 * @param {1|3|null} inputs.phaseCount
 * @param {number|null} inputs.gridVoltageV Line-to-line.
 * @param {'EU'|'US'} inputs.region
 */
export function findStringRule({ optimizer, inverterModel, phaseCount, gridVoltageV, region }) {
  const inverterClass = getInverterClass({ phaseCount, gridVoltageV, region });
  const rules = getOptimizerTables()
    .stringRules.filter((rule) => rule.region === null || region === 'US')
    .filter((rule) => rule.manufacturer === optimizer.manufacturer);
  const modelRules = rules.filter((rule) => rule.optimizerModels.includes(optimizer.model));
  const rulesBySpecificity = [
    ...modelRules.filter((rule) => rule.inverterModels.length > 0),
    ...modelRules.filter((rule) => rule.inverterModels.length === 0),
    ...rules.filter((rule) => rule.optimizerSeries === optimizer.series),
  ];
  return (
    rulesBySpecificity.find((rule) => isRuleForInverter(rule, inverterModel, inverterClass)) ?? null
  );
}
