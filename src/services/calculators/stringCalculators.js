export const STRING_CALCULATORS = {};
