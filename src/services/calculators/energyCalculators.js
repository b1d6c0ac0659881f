export const ENERGY_CALCULATORS = {};
