import { getWorstStatus } from '../../calculations/status';
import { calculateStringVoltage } from '../../calculations/stringVoltage';
import { roundUp } from '../../calculations/tolerance';
import { getFuseInputsOfInverter, getFuseInputsOfModule } from '../strings/equipmentInputs';
import { describeVoltageFinding } from './describeVoltageFinding';
import { getInputFindings } from './getInputFindings';
import { getVoltageFormulaSteps } from './getVoltageFormulaSteps';
import { getVoltagePicture } from './getVoltagePicture';
import { getVoltageResultRows } from './getVoltageResultRows';
import { getDefaultValues, getFields, validateInputs } from './stringVoltageForm';

const STATUS_LABEL_KEYS_BY_FINDING_CODE = {
  coldVocAboveInverterMax: 'strings.status.tooHigh',
  coldVocAboveModuleMax: 'strings.status.tooHigh',
  hotVmpBelowMpptMin: 'strings.status.belowMppt',
  coldVmpAboveMpptMax: 'strings.status.aboveMppt',
};

function calculateResult(inputs) {
  const result = calculateStringVoltage(inputs);
  const inputFindings = getInputFindings(inputs);
  // Beside an overvoltage, the MPPT maximum would only repeat that the string is too long.
  const isRedundant = ({ code }) => result.status === 'fail' && code === 'coldVmpAboveMpptMax';
  // A string within the other limits can still exceed an unknown maxDcVoltageV.
  const limitStatus =
    result.status === 'ok' && inputs.maxDcVoltageV === null ? null : result.status;
  return {
    ...result,
    status: getWorstStatus([limitStatus, ...inputFindings.map((finding) => finding.severity)]),
    findings: [...result.findings.filter((finding) => !isRedundant(finding)), ...inputFindings],
  };
}

function getStatusLabel(inputs, { status, findings }, { t }) {
  if (status === null) {
    const limitsV = [inputs.maxSystemVoltageV, inputs.mpptMinV, inputs.mpptMaxV];
    const hasLimit = limitsV.some((limitV) => limitV !== null);
    return hasLimit ? t('strings.status.partlyChecked') : t('common.status.notChecked');
  }
  if (status === 'ok') {
    return t('strings.status.withinLimit');
  }
  const { code } = findings.find((finding) => finding.severity === status);
  return t(STATUS_LABEL_KEYS_BY_FINDING_CODE[code] ?? 'common.status.warning');
}

/** A current that is not known here is handed over as null, so that the next tool asks for it. */
function getNextTools({ standard, module, inverter }, { stcVmpV, coldVocV }, { t }) {
  return [
    {
      toolId: 'voltageDrop',
      description: t('strings.voltage.next.voltageDrop'),
      inputs: {
        standard,
        system: 'dc',
        voltageV: stcVmpV,
        loadInput: 'current',
        currentA: module?.specs.impA ?? null,
      },
    },
    {
      toolId: 'stringFuse',
      description: t('strings.voltage.next.stringFuse'),
      inputs: {
        standard,
        stringCount: 1,
        module,
        ...getFuseInputsOfModule(module?.specs),
        inverter,
        ...getFuseInputsOfInverter(inverter?.specs),
        coldVocV: roundUp(coldVocV),
      },
    },
  ];
}

export const stringVoltageCalculator = {
  id: 'stringVoltage',
  getDefaultValues,
  getFields,
  validateInputs,
  calculateResult,
  getResultRows: getVoltageResultRows,
  getStatusLabel,
  getPicture: getVoltagePicture,
  describeFinding: describeVoltageFinding,
  getFormulaSteps: getVoltageFormulaSteps,
  getNextTools,
};
