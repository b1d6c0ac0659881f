/** Each group holds characters that OCR reads for each other. Every other edit costs 1. */
const CONFUSIONS = [
  { cost: 0.1, groups: ['0o', '1il', '2z', '5s', '8b'] },
  {
    cost: 0.6,
    groups: [
      '0odq',
      '0oc',
      '6gc',
      '9gq',
      '4a',
      '17t',
      '7z',
      'ij',
      'ef',
      'mnh',
      'uvy',
      'kx',
      'pr',
      '38',
      '68',
      '58',
      '6b',
    ],
  },
];
const ASCII_COUNT = 128;

let substitutionCosts = null;

function getSubstitutionCosts() {
  if (substitutionCosts === null) {
    substitutionCosts = new Float64Array(ASCII_COUNT * ASCII_COUNT).fill(1);
    for (const { cost, groups } of CONFUSIONS) {
      const cells = groups.flatMap((group) => {
        const codes = [...group].map((character) => character.charCodeAt(0));
        return codes.flatMap((row) => codes.map((column) => row * ASCII_COUNT + column));
      });
      cells.forEach((cell) => (substitutionCosts[cell] = Math.min(substitutionCosts[cell], cost)));
    }
  }
  return substitutionCosts;
}

/**
 * Returns the substring of text with the lowest weighted edit distance to key, as
 * { cost, start, end } (Sellers' algorithm). Both arguments are search keys.
 */
export function alignKey(key, text) {
  const costTable = getSubstitutionCosts();
  const textCodes = text.split('').map((character) => character.charCodeAt(0));
  // One row of the distance matrix, and the start in text of the alignment that each cell ends.
  const costs = new Array(text.length + 1).fill(0);
  const starts = costs.map((_, column) => column);

  for (let row = 1; row <= key.length; row++) {
    const keyCode = key.charCodeAt(row - 1);
    let diagonalCost = costs[0];
    let diagonalStart = 0;
    let cost = row;
    let start = 0;
    costs[0] = row;
    for (let column = 1; column <= textCodes.length; column++) {
      const textCode = textCodes[column - 1];
      const upperCost = costs[column];
      const upperStart = starts[column];
      const substitutedCost =
        keyCode === textCode
          ? diagonalCost
          : diagonalCost + costTable[keyCode * ASCII_COUNT + textCode];
      if (upperCost < cost) {
        cost = upperCost;
        start = upperStart;
      }
      cost += 1;
      if (substitutedCost <= cost) {
        cost = substitutedCost;
        start = diagonalStart;
      }
      costs[column] = cost;
      starts[column] = start;
      diagonalCost = upperCost;
      diagonalStart = upperStart;
    }
  }

  const cost = Math.min(...costs);
  const end = costs.lastIndexOf(cost);
  return { cost, start: starts[end], end };
}
