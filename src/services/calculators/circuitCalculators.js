export const CIRCUIT_CALCULATORS = {};
