import { createQueryHighlighter } from './createQueryHighlighter';

function getHighlightedTexts(query, pageText) {
  return createQueryHighlighter(query)(pageText).map(({ start, end }) =>
    pageText.slice(start, end),
  );
}

describe('createQueryHighlighter', () => {
  it('highlights every spelling of a model', () => {
    expect(getHighlightedTexts('sb50', 'SB5.0 or SB 5.0')).toEqual(['SB5.0', 'SB 5.0']);
  });

  it('highlights only the phrase in a page that has it', () => {
    expect(getHighlightedTexts('clamp zones', 'A clamp in clamp zones')).toEqual(['clamp zones']);
  });

  it('highlights separate words in page order', () => {
    expect(getHighlightedTexts('clamp zones', 'Zones for a clamp')).toEqual(['Zones', 'clamp']);
  });

  it('returns no overlapping ranges', () => {
    expect(getHighlightedTexts('overvoltage voltage', 'Overvoltage')).toEqual(['Overvoltage']);
  });
});
