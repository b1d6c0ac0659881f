/**
 * Tables of the NEC (NFPA 70, 2020 and 2023 editions), compiled from the secondary sources listed
 * in docs/calculations.md. null marks a combination that a table does not permit.
 */

/** Chapter 9 Table 8. */
export const NEC_SIZES = [
  { name: '14', unit: 'AWG', areaMm2: 2.083, circularMils: 4110 },
  { name: '12', unit: 'AWG', areaMm2: 3.309, circularMils: 6530 },
  { name: '10', unit: 'AWG', areaMm2: 5.26, circularMils: 10380 },
  { name: '8', unit: 'AWG', areaMm2: 8.366, circularMils: 16510 },
  { name: '6', unit: 'AWG', areaMm2: 13.3, circularMils: 26240 },
  { name: '4', unit: 'AWG', areaMm2: 21.15, circularMils: 41740 },
  { name: '3', unit: 'AWG', areaMm2: 26.66, circularMils: 52620 },
  { name: '2', unit: 'AWG', areaMm2: 33.63, circularMils: 66360 },
  { name: '1', unit: 'AWG', areaMm2: 42.41, circularMils: 83690 },
  { name: '1/0', unit: 'AWG', areaMm2: 53.51, circularMils: 105600 },
  { name: '2/0', unit: 'AWG', areaMm2: 67.44, circularMils: 133100 },
  { name: '3/0', unit: 'AWG', areaMm2: 85.03, circularMils: 167800 },
  { name: '4/0', unit: 'AWG', areaMm2: 107.2, circularMils: 211600 },
  { name: '250', unit: 'kcmil', areaMm2: 126.7, circularMils: 250000 },
  { name: '300', unit: 'kcmil', areaMm2: 152, circularMils: 300000 },
  { name: '350', unit: 'kcmil', areaMm2: 177.3, circularMils: 350000 },
  { name: '400', unit: 'kcmil', areaMm2: 202.7, circularMils: 400000 },
  { name: '500', unit: 'kcmil', areaMm2: 253.4, circularMils: 500000 },
];

/** Table 310.16, indexed by conductor, temperature rating in °C and NEC_SIZES index. */
export const NEC_AMPACITIES_A = {
  Cu: {
    60: [15, 20, 30, 40, 55, 70, 85, 95, 110, 125, 145, 165, 195, 215, 240, 260, 280, 320],
    75: [20, 25, 35, 50, 65, 85, 100, 115, 130, 150, 175, 200, 230, 255, 285, 310, 335, 380],
    90: [25, 30, 40, 55, 75, 95, 115, 130, 145, 170, 195, 225, 260, 290, 320, 350, 380, 430],
  },
  Al: {
    60: [null, 15, 25, 35, 40, 55, 65, 75, 85, 100, 115, 130, 150, 170, 195, 210, 225, 260],
    75: [null, 20, 30, 40, 50, 65, 75, 90, 100, 120, 135, 155, 180, 205, 230, 250, 270, 310],
    90: [null, 25, 35, 45, 55, 75, 85, 100, 115, 135, 150, 175, 205, 230, 260, 280, 305, 350],
  },
};

/** Table 310.15(B)(1), 90 °C column. */
export const NEC_TEMPERATURE_FACTORS = {
  upperBoundsC: [10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 65, 70, 75, 80, 85],
  factors: [
    1.15, 1.12, 1.08, 1.04, 1, 0.96, 0.91, 0.87, 0.82, 0.76, 0.71, 0.65, 0.58, 0.5, 0.41, 0.29,
  ],
};

/** Table 310.15(C)(1), by the number of current-carrying conductors. */
export const NEC_CONDUCTOR_COUNT_FACTORS = {
  upperBounds: [3, 6, 9, 20, 30, 40, Infinity],
  factors: [1, 0.8, 0.7, 0.5, 0.45, 0.4, 0.35],
};

/** 240.4(D): the largest overcurrent device, by conductor and size name. */
export const NEC_SMALL_CONDUCTOR_LIMITS_A = {
  Cu: { 14: 15, 12: 20, 10: 30 },
  Al: { 12: 15, 10: 25 },
};

/** Table 250.122: size names by the rating of the overcurrent device. */
export const NEC_GROUNDING_SIZES = {
  upperBoundsA: [15, 20, 60, 100, 200, 300, 400, 500, 600, 800, 1000, 1200],
  Cu: ['14', '12', '10', '8', '6', '4', '3', '2', '1', '1/0', '2/0', '3/0'],
  Al: ['12', '10', '8', '6', '4', '2', '1', '1/0', '2/0', '3/0', '4/0', '250'],
};
