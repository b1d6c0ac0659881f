import { formatConductorSizeParts } from '../../calculators/circuits/formatConductorSize';
import { listSupplies } from '../../calculators/circuits/supplyFields';
import { getArrayPowerW, getUnitCount } from '../systemModel';
import { CHECK_TEXT_KEYS } from './checkTextKeys';
import { describeMissingFields, describeProblem } from './describeCheck';
import { summarizeChecks } from './describeFindings';
import { describeStrings, formatStringLengths, joinParts } from './describeParts';

const PROBLEM_KEYS = {
  tooManyModules: 'projects.problems.tooManyModules',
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

/** Returns the ResultCard props that stand in for a layout. */
export function describeMissingLayout({ code }, { t }) {
  const value = t(
    code === 'missingValues' ? 'projects.layout.valuesNeeded' : 'projects.layout.none',
  );
  return {
    primaryRow: { label: t('projects.layout.title'), isLabelHidden: true, value },
    status: null,
  };
}

function describeMismatch(check, inputs, i18n) {
  const { t } = i18n;
  const finding = {
    severity: 'fail',
    title: describeProblem(check, i18n),
    message: t(CHECK_TEXT_KEYS[check.code].advice),
  };
  if (check.code !== 'supplyPhases') {
    return finding;
  }
  const supplyId = listSupplies(inputs).find(({ system }) => system === 'ac3').id;
  return { ...finding, fix: { supplyId }, fixLabel: t('projects.layout.useThreePhase') };
}

/** Returns why no layout is valid, as a finding whose fix changes the inputs of the layout form. */
export function describeLayoutProblem({ code, values }, inputs, i18n) {
  const { t } = i18n;
  if (code === 'equipmentMismatch') {
    return describeMismatch(values.check, inputs, i18n);
  }
  if (code === 'missingValues') {
    const fields = describeMissingFields(values.missing, inputs.standard, i18n);
    return {
      severity: 'info',
      title: t('projects.unchecked.missing', { fields }),
      message: t('projects.problems.missingValues'),
    };
  }
  const finding = { severity: 'fail', message: t(PROBLEM_KEYS[code], values) };
  const count = values.nearestModuleCount;
  return count
    ? {
        ...finding,
        fix: { moduleCount: count },
        fixLabel: t('projects.fixes.use', { value: t('projects.parts.modules', { count }) }),
      }
    : finding;
}
