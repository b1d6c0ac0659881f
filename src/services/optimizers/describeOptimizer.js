const NOTE_KEYS_BY_CODE = {
  capsModuleVoltage: 'optimizer.notes.capsModuleVoltage',
  distinctVariant: 'optimizer.notes.distinctVariant',
  lowerPowerVersionExists: 'optimizer.notes.lowerPowerVersionExists',
  lowestRevisionShown: 'optimizer.notes.lowestRevisionShown',
  ratingsNotFromDatasheet: 'optimizer.notes.ratingsNotFromDatasheet',
  ratingsPerInput: 'optimizer.notes.ratingsPerInput',
  requiredOnEveryModule: 'optimizer.notes.requiredOnEveryModule',
};

/** Returns, for example, "SolarEdge P-series" for the series P-residential. */
export function formatFamily({ manufacturer, series }, { t }) {
  const seriesName = series.replace(/-(residential|commercial|integrated)$/, '');
  return t('optimizer.family', { manufacturer, series: seriesName });
}

/** Returns the model, family, rating rows and notes of an optimizer. */
export function describeOptimizer(optimizer, i18n) {
  const { t, formatQuantityParts } = i18n;

  function createRatingRow(label, value, unit) {
    const parts =
      value === null ? { value: t('common.values.unknown') } : formatQuantityParts(value, unit);
    return { label, ...parts };
  }

  return {
    model: optimizer.model,
    manufacturer: optimizer.manufacturer,
    family: formatFamily(optimizer, i18n),
    ratingRows: [
      createRatingRow(t('optimizer.ratings.power'), optimizer.ratedInputPowerW, 'W'),
      createRatingRow(t('optimizer.ratings.voltage'), optimizer.maxInputVoltageV, 'V'),
      createRatingRow(t('catalog.specs.maxIscA'), optimizer.maxShortCircuitCurrentA, 'A'),
    ],
    notes: optimizer.noteCodes.map((code) => t(NOTE_KEYS_BY_CODE[code])),
  };
}

/** Returns the title of a source with its date, if known. */
export function formatSource({ title, date }, { formatCalendarDate }) {
  // Without spaces, a list of models such as P320/P340/P370 would break inside a name.
  const name = title.replace(/\//g, ' / ');
  return date === null ? name : `${name} (${formatCalendarDate(date)})`;
}
