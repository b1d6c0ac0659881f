import { getCalculator } from '../calculators/getCalculator';
import { getTool } from '../calculators/tools';

/** Returns the title and subtitle of a calculation in a list, from its stored outputs. */
export function describeCalculation({ tool, name, inputs, outputs }, i18n) {
  const toolName = i18n.t(getTool(tool).nameKey);
  const rows = getCalculator(tool).getResultRows(inputs, outputs, i18n);
  const resultText = i18n.joinQuantityParts(rows.find((row) => row.role === 'primary'));
  return name
    ? { title: name, subtitle: `${toolName} · ${resultText}` }
    : { title: toolName, subtitle: resultText };
}
