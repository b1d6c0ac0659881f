import { getBundledIndex } from './bundledIndex';
import { getEditorParams } from './editorParams';
import { searchCatalog } from './typedSearch';

function getParamsForQuery(text) {
  const request = { text, isScan: false, kind: null };
  return getEditorParams({ ...searchCatalog([getBundledIndex()], text), request });
}

describe('getEditorParams', () => {
  it('splits a typed manufacturer from the model', () => {
    expect(getParamsForQuery('jinko JKM430N-54HL4R-V')).toMatchObject({
      manufacturer: 'Jinko Solar',
      model: 'JKM430N-54HL4R-V',
    });
  });

  it('does not take the manufacturer from a similar model', () => {
    expect(getParamsForQuery('SUN2000-5KTL-L1').manufacturer).toBeNull();
  });

  it('suggests the kind of the nearest model', () => {
    expect(getParamsForQuery('SUN2000-5KTL-L1').suggestedKind).toBe('inverter');
  });
});
