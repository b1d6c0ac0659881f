import { formatConductorSizeParts } from '../../calculators/circuits/formatConductorSize';
import { joinParts } from '../../i18n/joinParts';
import { getArrayPowerW, getUnitCount } from '../systemModel';
import { CHECK_TEXT_KEYS } from './checkTextKeys';
import { describeMissingFields, describeProblem } from './describeCheck';
import { summarizeChecks } from './describeFindings';
import { describeStrings, formatStringLengths } from './describeParts';

const PROBLEM_KEYS = {
  tooManyModules: 'projects.problems.tooManyModules',
  ratioTooHigh: 'projects.problems.ratioTooHigh',
  tooFewModules: 'projects.problems.tooFewModules',
  tooManyFaces: 'projects.problems.tooManyFaces',
  noSplit: 'projects.problems.noSplit',
  noLengthFits: 'projects.problems.noLengthFits',
  noDcCable: 'projects.problems.noDcCable',
  noAcCable: 'projects.problems.noAcCable',
  breakerAboveMax: 'projects.problems.breakerAboveMax',
};

/** Returns the ResultCard props of suggested inverters. Of several branches it shows the largest. */
export function describeLayout(inverters, checks, i18n) {
  const { t } = i18n;
  const [inverter] = inverters;
  const isMicro = inverter.topology === 'micro';
  const inputs = inverters.flatMap((branch) => branch.inputs);
  const branches = inverters.map((branch) => ({
    moduleCount: getUnitCount(branch),
    stringCount: 1,
  }));
  const fuseA = inputs.find((input) => input.fuseA !== null)?.fuseA;
  const createCableRow = (labelKey, cable) => ({
    label: t(labelKey),
    ...formatConductorSizeParts(cable.crossSectionMm2, i18n),
  });
  return {
    ...summarizeChecks(checks, i18n),
    primaryRow: {
      label: isMicro ? t('projects.layout.branches') : describeStrings(inverter, inputs, i18n),
      value: formatStringLengths(isMicro ? branches : inputs),
      note: joinParts([
        i18n.formatQuantity(getArrayPowerW(inputs) / 1000, 'kWp'),
        !isMicro && t('projects.layout.inputs', { count: inputs.length }),
        fuseA && `${t('projects.checks.stringFuse.title')} ${i18n.formatQuantity(fuseA, 'A')}`,
      ]),
    },
    statRows: [
      ...(isMicro ? [] : [createCableRow('projects.parts.dcCable', inverter.dcCable)]),
      createCableRow('projects.parts.acCable', inverter.acCable),
      { label: t('projects.fields.breaker'), ...i18n.formatQuantityParts(inverter.breakerA, 'A') },
    ],
  };
}

function describeCause({ code, values }, standard, i18n) {
  const { t } = i18n;
  if (code === 'equipmentMismatch') {
    return `${describeProblem(values.check, i18n)} ${t(CHECK_TEXT_KEYS[values.check.code].advice)}`;
  }
  if (code === 'missingValues') {
    return t('projects.problems.missingValues', {
      fields: describeMissingFields(values.missing, standard, i18n),
    });
  }
  return t(PROBLEM_KEYS[code], values);
}

/** Returns the ResultCard props that say why no layout is valid. */
export function describeLayoutProblem(problem, standard, i18n) {
  const { t } = i18n;
  return {
    status: null,
    primaryRow: {
      label: t('projects.layout.title'),
      isLabelHidden: true,
      value: t(
        problem.code === 'missingValues' ? 'projects.layout.valuesNeeded' : 'projects.layout.none',
      ),
      note: describeCause(problem, standard, i18n),
    },
  };
}
