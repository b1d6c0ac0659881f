import { getBreakerRatings } from '../../calculations/breakers';
import { evaluateCircuit } from '../../calculations/circuitCriteria';
import { getStandardSizes } from '../../calculations/conductorSizes';
import { SOLAR_INSULATION } from '../../calculations/iecRating';
import {
  getConductorField,
  getLengthField,
  getSizeField,
} from '../../calculators/circuits/cableFields';
import {
  getInstallationFields,
  getTerminalField,
} from '../../calculators/circuits/installationFields';
import { checkAcCircuit, getAcCircuit } from '../checks/acCircuitChecks';
import { checkSelectivity } from '../checks/selectivityCheck';
import { updateInverter } from '../systemEdits';
import {
  describeBreakerCaption,
  describeSizeCaption,
  UNKNOWN_CAPTION,
} from '../text/describeCaptions';
import { includeValue } from './includeValue';

const MAX_OFFERED_BREAKER_A = 400;

/** Returns the fields for how an AC cable is installed. inputs also has standard and system. */
export function getAcConditionFields(inputs, i18n) {
  const fields = getInstallationFields(inputs, i18n).map((field) =>
    field.id === 'insulation'
      ? { ...field, options: field.options.filter(({ value }) => value !== SOLAR_INSULATION) }
      : field,
  );
  return [
    getConductorField(i18n),
    ...(inputs.standard === 'nec' ? [getTerminalField(i18n)] : []),
    ...fields,
  ];
}

function getSizeCaption(circuit, i18n) {
  const cableChecks = evaluateCircuit(circuit).checks.filter(
    ({ code }) => code !== 'breakerRating',
  );
  return describeSizeCaption(
    cableChecks.map(({ code, status, value, limit }) => ({
      status,
      value,
      max: limit,
      unit: code === 'voltageDrop' ? '%' : 'A',
    })),
    i18n,
  );
}

function getBreakerCaption(circuit, maxBreakerA, i18n) {
  const unmetCodes = evaluateCircuit(circuit).unmetChecks.map(({ code }) => code);
  return describeBreakerCaption(
    {
      isTooSmall: unmetCodes.includes('breakerRating'),
      isTooLarge: unmetCodes.includes('protection') || circuit.breakerA > (maxBreakerA ?? Infinity),
    },
    i18n,
  );
}

function getFields({ breakerA, ...acCable }, { system, inverter }, i18n) {
  const { standard } = system;
  const circuit = getAcCircuit({ system, inverter: { ...inverter, acCable, breakerA } });
  const hasCurrent = circuit.currentA !== null;
  const ratingsA = getBreakerRatings(standard).filter(
    (ratingA) => ratingA <= MAX_OFFERED_BREAKER_A,
  );
  const hintKey =
    inverter.topology === 'micro'
      ? 'projects.fields.branchLengthHint'
      : 'projects.fields.acLengthHint';
  return [
    { ...getLengthField(system, i18n), isOptional: true, hint: i18n.t(hintKey) },
    {
      ...getSizeField(circuit, getStandardSizes(standard, acCable.conductor), i18n),
      isOptional: true,
      getCaption: (crossSectionMm2) =>
        hasCurrent ? getSizeCaption({ ...circuit, crossSectionMm2 }, i18n) : UNKNOWN_CAPTION,
    },
    {
      id: 'breakerA',
      type: 'cards',
      label: i18n.t('projects.fields.breaker'),
      tooltip: i18n.t('projects.checks.breakerRating.rule'),
      isOptional: true,
      options: includeValue(ratingsA, breakerA).map((value) => ({
        value,
        label: i18n.formatQuantity(value, 'A'),
      })),
      getCaption: (ratingA) =>
        hasCurrent && circuit.crossSectionMm2 !== null
          ? getBreakerCaption({ ...circuit, breakerA: ratingA }, inverter.maxBreakerA, i18n)
          : UNKNOWN_CAPTION,
    },
    ...getAcConditionFields(circuit, i18n),
  ];
}

export const acCircuitEditor = {
  headlineCodes: ['acRise'],
  getTitle: (_context, { t }) => t('projects.parts.acCircuit'),
  getInputs: ({ inverter }) => ({ ...inverter.acCable, breakerA: inverter.breakerA }),
  getFields,
  applyInputs: (system, { inverterId }, { breakerA, ...acCable }) =>
    updateInverter(system, inverterId, () => ({ acCable, breakerA })),
  listChecks: (context) => [...checkAcCircuit(context), ...checkSelectivity(context)],
};
