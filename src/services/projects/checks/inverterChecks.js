import { getMaxArrayPowerW } from '../../calculations/inverterFit';
import { getAcOutput, getArrayPowerW, getModuleCount, getUnitCount } from '../systemModel';
import { createCheck, isViolated, listMissingFields } from './createCheck';
import { checkOptimizerInverter } from './optimizerChecks';

/** Inverters for both 240 V and 208 V keep their current at 208 V, which is a ratio of 1.15. */
const MAX_RATED_TO_MAX_CURRENT_RATIO = 1.2;

/** Returns the STC power in W on the inverter, or on the fullest microinverter of a branch. */
function getUnitArrayPowerW({ topology, inputs, modulesPerUnit }) {
  if (topology !== 'micro') {
    return getArrayPowerW(inputs);
  }
  const modulePowerW = Math.max(...inputs.map((input) => input.module.specs.pmaxW));
  return modulePowerW * Math.min(modulesPerUnit, getModuleCount(inputs));
}

/** Exceeding the manufacturer's PV power fails; exceeding the customary ratio is a warning. */
function checkDcAcRatio({ inverter }) {
  const { specs } = inverter.equipment;
  const input = inverter.inputs.find(({ module }) => module.specs.pmaxW === null);
  const missing = [
    ...(input ? listMissingFields('module', input.module.specs, ['pmaxW']) : []),
    ...listMissingFields('inverter', specs, ['acPowerW']),
  ];
  if (missing.length > 0) {
    return createCheck('dcAcRatio', { inverter, input }, { missing });
  }
  return createCheck(
    'dcAcRatio',
    { inverter },
    {
      value: getUnitArrayPowerW(inverter) / specs.acPowerW,
      max: getMaxArrayPowerW(specs) / specs.acPowerW,
      severity: specs.maxPvPowerW === null ? 'warning' : 'fail',
    },
  );
}

function checkBranchSize(context) {
  const { inverter } = context;
  const unitCount = getUnitCount(inverter);
  return createCheck('branchSize', context, {
    value: unitCount,
    max: inverter.maxUnitsPerBranch,
    missing: listMissingFields('setup', inverter, ['maxUnitsPerBranch']),
    findFix: () => ({
      code: 'splitBranch',
      values: { branchCount: Math.ceil(unitCount / inverter.maxUnitsPerBranch) },
    }),
  });
}

function checkInputCount(context) {
  const { inputs, equipment } = context.inverter;
  return createCheck('inputCount', context, {
    value: inputs.length,
    max: equipment.specs.mpptCount,
    missing: listMissingFields('inverter', equipment.specs, ['mpptCount']),
  });
}

function checkSupplyPhases(context) {
  return createCheck('supplyPhases', context, {
    value: context.inverter.equipment.specs.phaseCount,
    max: context.system.supply.phaseCount,
  });
}

/**
 * Equipment has no AC voltage rating. An inverter whose rated power would need far more than its
 * maximum current on this supply is built for a higher voltage.
 */
function checkSupplyVoltage(context) {
  const { currentA, ratedPowerCurrentA } = getAcOutput(context.inverter, context.system.supply);
  if (
    currentA === null ||
    ratedPowerCurrentA === null ||
    ratedPowerCurrentA <= currentA * MAX_RATED_TO_MAX_CURRENT_RATIO
  ) {
    return [];
  }
  return [createCheck('supplyVoltage', context, { value: ratedPowerCurrentA, max: currentA })];
}

/** Checks an inverter, or a microinverter branch, against its array and its supply. */
export function checkInverter(context) {
  const { topology, inputs } = context.inverter;
  const checks = [
    checkDcAcRatio(context),
    ...[checkSupplyPhases(context)].filter(isViolated),
    ...checkSupplyVoltage(context),
    ...checkOptimizerInverter(context),
  ];
  if (topology === 'micro') {
    checks.push(checkBranchSize(context));
  } else if (inputs.length > 1) {
    checks.push(checkInputCount(context));
  }
  return checks;
}
