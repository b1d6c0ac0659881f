import { formatConductorSizeParts } from '../../calculators/circuits/formatConductorSize';
import { getStatusName } from '../../calculators/getStatusName';
import { SPEC_FIELDS } from '../../catalog/specFields';
import { joinParts } from '../../i18n/joinParts';
import { findSystemPart } from '../systemModel';
import { CHECK_TEXT_KEYS } from './checkTextKeys';
import { describeFix } from './describeFix';
import { getInputName, getInverterName, getMainFuseName } from './describeParts';

const FIELD_NAME_KEYS = {
  crossSectionMm2: 'projects.fields.cableSize',
  breakerA: 'projects.fields.breaker',
  busbarA: 'projects.fields.busbar',
  maxUnitsPerBranch: 'projects.fields.maxUnitsPerBranch',
  minStringModuleCount: 'projects.fields.minStringModuleCount',
  maxStringModuleCount: 'projects.fields.maxStringModuleCount',
  maxStringPowerW: 'projects.fields.maxStringPower',
  stringVoltageV: 'projects.fields.stringVoltage',
};

const STAGE_NAME_KEYS = {
  dcCable: 'projects.parts.dcCable',
  inverter: 'catalog.kinds.inverter',
  acCable: 'projects.parts.acCircuit',
  breaker: 'projects.parts.acCircuit',
  supply: 'projects.parts.supply',
};

export const UNKNOWN_VALUE_PARTS = { value: '–', unit: '' };

function getMissingFieldName({ target, field }, standard, i18n) {
  if (field === 'mainFuseA') {
    return getMainFuseName(standard, i18n);
  }
  if (field === 'lengthM') {
    return i18n.t(target === 'dcCable' ? 'projects.fields.dcLength' : 'projects.fields.acLength');
  }
  return i18n.t(FIELD_NAME_KEYS[field] ?? SPEC_FIELDS[field].labelKey);
}

/** Returns the names of the missing values as one list. */
export function describeMissingFields(missing, standard, i18n) {
  return missing.map((item) => getMissingFieldName(item, standard, i18n)).join(', ');
}

function formatParts({ code, unit }, number, options, i18n) {
  if (unit === 'mm²') {
    return formatConductorSizeParts(number, i18n);
  }
  const precision =
    unit === '%' || code === 'dcAcRatio' || unit === 'kW' ? { decimals: 2 } : { decimals: 1 };
  return i18n.formatQuantityParts(number, unit, { ...precision, ...options });
}

/** Returns `{ value, unit }` as text. A value beyond a limit never reads as equal to it. */
export function formatCheckValueParts(check, i18n) {
  if (check.value !== null) {
    return formatParts(check, check.value, { lowerLimit: check.min, upperLimit: check.max }, i18n);
  }
  return check.code === 'stringFuse'
    ? { value: i18n.t('projects.values.noFuse'), unit: '' }
    : UNKNOWN_VALUE_PARTS;
}

/** A limit rounds inward, unless a value that meets it would then appear to exceed it. */
function formatLimit(check, limit, inwardRounding, i18n) {
  const format = (number, rounding) =>
    i18n.joinQuantityParts(formatParts(check, number, { rounding }, i18n));
  const isShownAsEqual =
    check.status === 'ok' && format(check.value, 'nearest') === format(limit, 'nearest');
  return format(limit, isShownAsEqual ? 'nearest' : inwardRounding);
}

function describeLimit(check, i18n) {
  const { t } = i18n;
  // The unknown one of several limits can be far below check.max.
  if (check.code === 'coldVoc' && check.status === null) {
    return null;
  }
  const min = check.min === null ? null : formatLimit(check, check.min, 'up', i18n);
  const max = check.max === null ? null : formatLimit(check, check.max, 'down', i18n);
  if (min !== null && max !== null) {
    return t('projects.limits.range', { min, max });
  }
  if (min !== null || max !== null) {
    return min === null ? t('projects.limits.max', { max }) : t('projects.limits.min', { min });
  }
  return check.values.isFuseRequired === false ? t('projects.limits.notRequired') : null;
}

function getProblemKey({ code, status, value, values }, isAboveMax) {
  if (code === 'breakerRating' && isAboveMax) {
    return 'projects.checks.breakerRating.aboveMaxProblem';
  }
  if (code === 'inputIsc' && status === 'warning') {
    return 'projects.checks.inputIsc.marginProblem';
  }
  if (code === 'stringFuse' && !values.hasFittingRating) {
    return 'projects.checks.stringFuse.noRatingProblem';
  }
  if (code === 'stringFuse' && value === null) {
    return 'projects.checks.stringFuse.absentProblem';
  }
  return CHECK_TEXT_KEYS[code].problem;
}

/** Returns the sentence that says what is wrong with a violated check. */
export function describeProblem(check, i18n) {
  const isAboveMax = check.min === null || (check.max !== null && check.value > check.max);
  const limit = isAboveMax ? check.max : check.min;
  return i18n.t(getProblemKey(check, isAboveMax), {
    limit: limit === null ? '' : formatLimit(check, limit, isAboveMax ? 'down' : 'up', i18n),
  });
}

function describeUncheckedCause({ code, missing }, system, i18n) {
  if (missing.length > 0) {
    return i18n.t('projects.unchecked.missing', {
      fields: describeMissingFields(missing, system.standard, i18n),
    });
  }
  return i18n.t(
    code === 'stringFuse' ? 'projects.unchecked.seeManual' : 'projects.unchecked.supplyMismatch',
  );
}

function describeStatus(check, system, i18n) {
  if (check.status === null) {
    return describeUncheckedCause(check, system, i18n);
  }
  return check.status === 'ok' ? null : describeProblem(check, i18n);
}

/**
 * Returns the texts of a check, for the screen and the report. subject, limitText, message (the
 * problem, or why it is not checked) and fixLabel are null where they do not apply.
 */
export function describeCheck(check, system, i18n) {
  const { inverter, input } = findSystemPart(system, check);
  return {
    title: i18n.t(CHECK_TEXT_KEYS[check.code].title),
    subject: input === null ? null : getInputName(inverter, input, i18n),
    valueText: i18n.joinQuantityParts(formatCheckValueParts(check, i18n)),
    limitText: describeLimit(check, i18n),
    statusLabel: getStatusName(check.status, i18n),
    message: describeStatus(check, system, i18n),
    fixLabel: check.fix === null ? null : describeFix(check.fix, i18n),
  };
}

/** Names the part of the system that a check belongs to, such as "Inverter 2 · MPPT 1". */
export function describeCheckGroup(check, system, i18n) {
  const { stage } = check;
  const { inverter, input } = findSystemPart(system, check);
  const partName =
    stage === 'array' ? getInputName(inverter, input, i18n) : i18n.t(STAGE_NAME_KEYS[stage]);
  if (stage === 'supply' || system.inverters.length === 1) {
    return partName;
  }
  return joinParts([getInverterName(system, inverter, i18n), stage !== 'inverter' && partName]);
}

/** Returns a condition or an assumption that belongs to the result of a check, or null. */
export function describeCheckNote({ status, values }, { t }) {
  if (status === null) {
    return null;
  }
  if (values.isOppositeEndRequired) {
    return t('projects.notes.oppositeEnd');
  }
  if (values.limitSource === 'site') {
    return t('projects.tooltips.siteType');
  }
  return values.isCurrentDerived ? t('projects.notes.derivedCurrent') : null;
}
