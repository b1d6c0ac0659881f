const METRES_PER_FOOT = 0.3048;

export function createScaledUnit(symbol, metricPerUnit, inputDecimals) {
  return {
    symbol,
    inputDecimals,
    convertFromMetric: (value) => value / metricPerUnit,
    convertToMetric: (value) => value * metricPerUnit,
  };
}

const FEET = createScaledUnit('ft', METRES_PER_FOOT, 2);
const SQUARE_FEET = createScaledUnit('ft²', METRES_PER_FOOT ** 2, 1);
const FAHRENHEIT = {
  symbol: '°F',
  inputDecimals: 2,
  convertFromMetric: (tempC) => (tempC * 9) / 5 + 32,
  convertToMetric: (tempF) => ((tempF - 32) * 5) / 9,
};

/** Returns the descriptor of a unit. A symbol alone denotes a unit that needs no conversion. */
export function resolveUnit(unit = '') {
  return typeof unit === 'string' ? createScaledUnit(unit, 1, 6) : unit;
}

export function getLengthUnit(standard) {
  return standard === 'nec' ? FEET : 'm';
}

export function getAreaUnit(standard) {
  return standard === 'nec' ? SQUARE_FEET : 'm²';
}

export function getTemperatureUnit(standard) {
  return standard === 'nec' ? FAHRENHEIT : '°C';
}
