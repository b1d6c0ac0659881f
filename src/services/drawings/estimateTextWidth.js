/** Advance widths of Inter SemiBold in em, rounded up. */
const CHARACTERS_BY_WIDTH = [
  [0.28, ' \u00a0Iijlí'],
  [0.34, ",.:;·!'"],
  [0.4, 'frt()/'],
  [0.48, '-²°'],
  [0.58, 'sJLakxzáãä'],
  [0.61, 'cevyFé'],
  [0.62, 'hnouEóöü'],
  [0.76, 'ACDGHKNOQUVXY'],
  [0.94, 'mwM'],
  [1.04, 'W%@'],
];
const DEFAULT_WIDTH_EM = 0.65;

const WIDTH_BY_CHARACTER = new Map(
  CHARACTERS_BY_WIDTH.flatMap(([widthEm, characters]) =>
    [...characters].map((character) => [character, widthEm]),
  ),
);

/** Returns the approximate width of one line of text, without a layout pass. */
export function estimateTextWidth(text, fontSize) {
  let widthEm = 0;
  for (let index = 0; index < text.length; index += 1) {
    widthEm += WIDTH_BY_CHARACTER.get(text[index]) ?? DEFAULT_WIDTH_EM;
  }
  return widthEm * fontSize;
}
