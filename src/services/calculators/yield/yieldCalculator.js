import { getPaybackLink } from '../payback/getPaybackLink';
import {
  completeGenerationInputs,
  getDefaultGenerationInputs,
  getGenerationFields,
} from '../roof/generationFields';
import { isRoofMode, validateClimateSite } from '../roof/yieldMode';
import { manualMode } from './manualMode';
import { describeRoofFinding, roofMode } from './roofMode';

function getMode(inputs) {
  return isRoofMode(inputs) ? roofMode : manualMode;
}

export const yieldCalculator = {
  id: 'yield',
  getDefaultValues: getDefaultGenerationInputs,
  completeInputs: completeGenerationInputs,
  getFields: getGenerationFields,
  validateInputs: validateClimateSite,
  calculateResult: (inputs) => getMode(inputs).calculateResult(inputs),
  getResultRows: (inputs, result, i18n) => getMode(inputs).getResultRows(inputs, result, i18n),
  getPicture: (inputs, result, i18n) => getMode(inputs).getPicture(inputs, result, i18n),
  getCharts: (inputs, result, i18n) => getMode(inputs).getCharts(inputs, result, i18n),
  getFormulaSteps: (inputs, result, i18n) => getMode(inputs).getFormulaSteps(inputs, result, i18n),
  describeFinding: describeRoofFinding,
  getNextTools: (inputs, result, i18n) => [getPaybackLink(inputs, i18n)],
};
