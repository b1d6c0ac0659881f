import { addCalculation } from '../../../dev/sampleData/calculations';
import { startContext } from '../../../test/storageContext';
import { TOOLS } from '../calculators/tools';
import { getI18n } from '../i18n/getI18n';
import { renderCalculations } from './renderCalculations';

const i18n = getI18n('en');
const CALCULATOR_TOOLS = TOOLS.filter((tool) => tool.id !== 'optimizer');

function renderMarkup(calculation) {
  return renderCalculations([calculation], i18n).markup.join('');
}

describe('renderCalculations', () => {
  it.each(CALCULATOR_TOOLS)('prints a stored $id calculation', async ({ id, nameKey }) => {
    const { stores } = await startContext();

    const markup = renderMarkup(await addCalculation(stores, { tool: id, name: 'Roof A' }));

    expect(markup.replace('&amp;', '&')).toContain(`${i18n.t(nameKey)} · Roof A`);
    expect(markup).not.toMatch(/NaN|undefined/);
  });

  it('prints the replacements of a saved optimizer lookup', () => {
    const markup = renderMarkup({
      tool: 'optimizer',
      name: '',
      updatedAt: '2026-06-15T09:00:00.000Z',
      inputs: { query: 'p370', moduleInputs: null },
      outputs: { model: 'P370' },
    });

    expect(markup).toContain('S440');
  });
});
