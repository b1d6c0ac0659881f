import { isSolarEdge } from '../../optimizers/isSolarEdge';
import { checkOptimizerString } from '../../optimizers/stringCheck';
import { getOptimizerRuleInputs, getRegulatedStringLimits } from '../layout/stringLimits';
import { getStringCount, scaleValue } from '../systemModel';
import { createCheck, listMissingFields } from './createCheck';
import { findLengthFix } from './stringFixes';

const RATING_CHECKS_BY_QUANTITY = {
  power: { code: 'optimizerPower', moduleFields: ['pmaxW'], optimizerField: 'maxInputW' },
  coldVoc: {
    code: 'optimizerVoltage',
    moduleFields: ['vocV', 'vocCoefficientPercentPerC'],
    optimizerField: 'maxInputVoltageV',
  },
  isc: { code: 'optimizerIsc', moduleFields: ['iscA'], optimizerField: 'maxIscA' },
};

const INVERTER_FINDING_CODES = ['optimizerInverterMismatch', 'optimizerNeedsThreePhase'];

function checkInputString(context) {
  return checkOptimizerString({
    ...getOptimizerRuleInputs(context),
    module: context.input.module,
    moduleCount: context.input.moduleCount,
    minTempC: context.system.minTempC,
  });
}

/** Checks the module of one input against the optimizer's input ratings. */
export function checkOptimizerRatings(context) {
  const { inverter, input } = context;
  return checkInputString(context).moduleCheck.checks.map(({ quantity, value, limit, status }) => {
    const { code, moduleFields, optimizerField } = RATING_CHECKS_BY_QUANTITY[quantity];
    const missing = [
      ...listMissingFields('module', input.module.specs, moduleFields),
      ...listMissingFields('optimizer', inverter.optimizer.specs, [optimizerField]),
    ];
    return createCheck(code, context, { value, max: limit, status, missing });
  });
}

/** Warns of a string that still spans roof faces after its optimizers were removed. */
export function checkRoofFaces(context) {
  const faceCount = 1 + context.input.otherFaces.length;
  return faceCount === 1
    ? []
    : [createCheck('roofFaces', context, { value: faceCount, max: 1, severity: 'warning' })];
}

/** Checks the length and the power of the regulated strings on one input. */
export function checkRegulatedString(context) {
  const { inverter, input } = context;
  const limits = getRegulatedStringLimits(context, getStringCount(inverter.inputs));
  const findFix = () => findLengthFix(context);
  return [
    createCheck('stringLength', context, {
      value: input.moduleCount,
      min: limits.minStringModuleCount,
      max: limits.maxStringModuleCount,
      missing: listMissingFields('setup', limits, ['minStringModuleCount', 'maxStringModuleCount']),
      findFix,
    }),
    createCheck('stringPower', context, {
      value: scaleValue(input.module.specs.pmaxW, input.moduleCount),
      max: limits.maxStringPowerW,
      missing: [
        ...listMissingFields('module', input.module.specs, ['pmaxW']),
        ...listMissingFields('setup', limits, ['maxStringPowerW']),
      ],
      findFix,
    }),
  ];
}

/**
 * Returns a failed check if the inverter lacks optimizers that it needs, or is known not to work
 * with them. It returns no passed check: the tables list conflicts and do not prove compatibility.
 */
export function checkOptimizerInverter(context) {
  const { inverter, isRegulated } = context;
  if (isSolarEdge(inverter.equipment) && !isRegulated) {
    return [createCheck('optimizersRequired', context, { status: 'fail' })];
  }
  if (inverter.optimizer === null) {
    return [];
  }
  const { findings } = checkInputString({ ...context, input: inverter.inputs[0] });
  return findings
    .filter(({ code }) => INVERTER_FINDING_CODES.includes(code))
    .map((finding) =>
      createCheck('optimizerInverter', context, { status: 'fail', values: { finding } }),
    );
}
