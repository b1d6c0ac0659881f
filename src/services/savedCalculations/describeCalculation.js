import { getCalculator } from '../calculators/getCalculator';
import { getTool } from '../calculators/tools';

function getResultText({ tool, inputs, outputs }, i18n) {
  try {
    const rows = getCalculator(tool).getResultRows(inputs, outputs, i18n);
    return i18n.joinQuantityParts(rows.find((row) => row.role === 'primary'));
  } catch {
    // The schema does not cover the shape of outputs, and one damaged record must not crash Home.
    return i18n.t('common.saved.unreadableResult');
  }
}

/** Returns the title and subtitle of a calculation in a list, from its stored outputs. */
export function describeCalculation(calculation, i18n) {
  const { tool, name } = calculation;
  const toolName = i18n.t(getTool(tool).nameKey);
  const resultText = getResultText(calculation, i18n);
  return name
    ? { title: name, subtitle: `${toolName} · ${resultText}` }
    : { title: toolName, subtitle: resultText };
}
