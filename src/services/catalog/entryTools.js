import { getCalculator } from '../calculators/getCalculator';
import { getInitialInputs } from '../calculators/getInitialInputs';
import { getTool } from '../calculators/tools';

/** The first tool of each kind is the one offered beside a best match. */
export const TOOL_IDS_BY_KIND = {
  module: ['stringVoltage', 'stringFuse', 'inverterAdvice'],
  inverter: ['stringVoltage', 'stringFuse', 'voltageRise', 'inverterAdvice'],
  optimizer: ['optimizer'],
};

export function getToolActionLabel(toolId, { t }) {
  return toolId === 'optimizer'
    ? t('catalog.findReplacements')
    : t('catalog.useIn', { tool: t(getTool(toolId).nameKey) });
}

/** Returns the route params that open a tool as if the user had opened it and chosen entry. */
export function getToolParams(toolId, entry, { settings, drafts, i18n }) {
  if (toolId === 'optimizer') {
    return { query: entry.model };
  }
  const calculator = getCalculator(toolId);
  const inputs = getInitialInputs(calculator, { settings, drafts });
  const field = calculator.getFields(inputs, i18n).find(({ id }) => id === entry.kind);
  return { inputs: { ...inputs, ...field.getChanges(entry) } };
}
