import { getWorstStatus } from '../../calculations/status';
import { calculateStringVoltage } from '../../calculations/stringVoltage';
import { isAtMost, roundUp } from '../../calculations/tolerance';
import { getFuseInputsOfInverter, getFuseInputsOfModule } from '../strings/equipmentInputs';
import { findSiteMinTempC } from '../strings/temperatureFields';
import { describeVoltageFinding } from './describeVoltageFinding';
import { getVoltageFormulaSteps } from './getVoltageFormulaSteps';
import { getVoltagePicture } from './getVoltagePicture';
import { getVoltageResultRows } from './getVoltageResultRows';
import { getDefaultValues, getFields, validateInputs } from './stringVoltageForm';

const STATUS_LABEL_KEYS_BY_FINDING_CODE = {
  coldVocAboveInverterMax: 'strings.status.tooHigh',
  coldVocAboveModuleMax: 'strings.status.tooHigh',
  hotVmpBelowMpptMin: 'strings.status.belowMppt',
  coldVmpAboveMpptMax: 'strings.status.aboveMppt',
  minTempAboveSiteMinimum: 'common.status.warning',
};

/** Returns a warning if minTempC was raised above the design minimum of the chosen location. */
function getSiteFindings({ location, minTempC }) {
  const siteMinTempC = findSiteMinTempC(location);
  if (siteMinTempC === null || isAtMost(minTempC, siteMinTempC)) {
    return [];
  }
  return [
    {
      code: 'minTempAboveSiteMinimum',
      severity: 'warning',
      values: { siteMinTempC },
      fix: { minTempC: siteMinTempC },
    },
  ];
}

function calculateResult(inputs) {
  const result = calculateStringVoltage(inputs);
  const siteFindings = getSiteFindings(inputs);
  // Beside an overvoltage, the MPPT maximum would only repeat that the string is too long.
  const isRedundant = ({ code }) => result.status === 'fail' && code === 'coldVmpAboveMpptMax';
  return {
    ...result,
    status: getWorstStatus([result.status, ...siteFindings.map((finding) => finding.severity)]),
    findings: [...result.findings.filter((finding) => !isRedundant(finding)), ...siteFindings],
  };
}

function getStatusLabel(inputs, { status, findings }, { t }) {
  if (status === null) {
    return t('common.status.notChecked');
  }
  if (status === 'ok') {
    return inputs.maxDcVoltageV === null
      ? t('strings.status.partlyChecked')
      : t('strings.status.withinLimit');
  }
  const { code } = findings.find((finding) => finding.severity === status);
  return t(STATUS_LABEL_KEYS_BY_FINDING_CODE[code]);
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
