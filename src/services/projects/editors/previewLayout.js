import { getSupplyLabel, listSupplies } from '../../calculators/circuits/supplyFields';
import { checkSystem } from '../checkSystem';
import { suggestLayout } from '../layout/suggestLayout';
import { addInverters, replaceInverter } from '../systemEdits';
import { sumModuleCounts } from '../systemModel';
import { describeFindings } from '../text/describeFindings';
import { describeFix } from '../text/describeFix';
import { describeLayout, describeLayoutProblem } from '../text/describeLayout';
import { readLayoutRequest } from './layoutForm';
import { applySupplyInputs } from './supplyEditor';

const MAX_FINDING_COUNT = 2;
const COUNT_OFFSETS = [0, -1, 1, -2, 2];

/** Returns a total near the requested one that has a layout, or null. */
function findNearestModuleCount(system, inputs, { code, values }) {
  const startCount = {
    tooManyModules: values.maxModuleCount,
    ratioTooHigh: values.maxModuleCount,
    tooFewModules: inputs.moduleCount,
    noSplit: inputs.moduleCount,
  }[code];
  if (startCount === undefined) {
    return null;
  }
  const hasLayout = (moduleCount) =>
    moduleCount > sumModuleCounts(inputs.otherFaces) &&
    suggestLayout(system, readLayoutRequest({ ...inputs, moduleCount })).problem === null;
  return COUNT_OFFSETS.map((offset) => startCount + offset).find(hasLayout) ?? null;
}

/** Returns { label, changes } for the change of the form that resolves problem, or null. */
function findFormFix(system, inputs, problem, i18n) {
  if (problem.values.check?.code === 'supplyPhases') {
    const supply = listSupplies(inputs).find((candidate) => candidate.system === 'ac3');
    return {
      label: i18n.t('projects.layout.useThreePhase', { voltage: getSupplyLabel(supply, i18n) }),
      changes: { supplyId: supply.id },
    };
  }
  const changes = { moduleCount: findNearestModuleCount(system, inputs, problem) };
  return changes.moduleCount === null
    ? null
    : { label: describeFix({ code: 'setModuleCount', values: changes }, i18n), changes };
}

/** Each input keeps the id of the one at its position, so its measurements stay in the record. */
function inheritIds([first, ...others], previous) {
  const inputs = first.inputs.map((input, index) => ({
    ...input,
    id: previous.inputs[index]?.id ?? input.id,
  }));
  return [{ ...first, id: previous.id, inputs }, ...others];
}

/**
 * Evaluates valid inputs of the layout form. The layout replaces inverterId if that is given.
 *
 * @returns {object} system has the layout in it, or is null if none is valid; formFix may then
 *   offer a change. view and findings are for ResultCard and FindingBanner.
 */
export function previewLayout({ system: storedSystem, inverterId }, inputs, i18n) {
  const baseSystem = applySupplyInputs(storedSystem, inputs);
  const { inverters, problem } = suggestLayout(baseSystem, readLayoutRequest(inputs));
  if (problem !== null) {
    const view = describeLayoutProblem(problem, inputs.standard, i18n);
    return {
      system: null,
      view,
      findings: [],
      formFix: findFormFix(baseSystem, inputs, problem, i18n),
    };
  }
  const system = inverterId
    ? replaceInverter(baseSystem, inverterId, (previous) => inheritIds(inverters, previous))
    : addInverters(baseSystem, inverters);
  const otherIds = baseSystem.inverters.map(({ id }) => id).filter((id) => id !== inverterId);
  const checks = checkSystem(system).checks.filter(
    (check) => check.stage === 'supply' || !otherIds.includes(check.inverterId),
  );
  // A fix changes a stored system, so it is offered once the layout is in the project.
  const checksWithoutFixes = checks.map((check) => ({ ...check, fix: null }));
  return {
    system,
    view: describeLayout(inverters, checks, i18n),
    findings: describeFindings(
      { checks: checksWithoutFixes, system, maxCount: MAX_FINDING_COUNT },
      i18n,
    ),
    formFix: null,
  };
}
