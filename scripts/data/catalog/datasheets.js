import { createEntry, SPEC_KEYS_BY_KIND } from '../../../src/services/catalog/entry';

/** Every other column has the name of its spec. */
const COLUMNS_BY_SPEC_KEY = {
  vocCoefficientPercentPerC: 'tempCoeffVocPctPerC',
  iscCoefficientPercentPerC: 'tempCoeffIscPctPerC',
  pmaxCoefficientPercentPerC: 'tempCoeffPmaxPctPerC',
  inverterType: 'type',
  phaseCount: 'phases',
};
/** Matches a revision note that the label does not print, as in 'X1-Hybrid-3.0-D (G4)'. */
const REVISION_NOTE_PATTERN = / \(.+\)$/;

/** Sources that are not a document of the manufacturer. */
const LISTING_SOURCE_KINDS = ['reseller', 'directory'];

function getSpecValue(row, key) {
  const text = row[COLUMNS_BY_SPEC_KEY[key] ?? key];
  if (text === '') {
    return null;
  }
  return key === 'inverterType' ? text : Number(text);
}

function getAliases({ model, aliases }) {
  return [...aliases.split('|'), model.replace(REVISION_NOTE_PATTERN, '')].filter(
    (alias) => alias !== '' && alias !== model,
  );
}

/** Converts a row of data/catalog/datasheet-*.csv to an entry of kind. */
export function convertDatasheetRow(row, kind) {
  return createEntry({
    kind,
    manufacturer: row.manufacturer,
    model: row.model,
    aliases: getAliases(row),
    specs: Object.fromEntries(SPEC_KEYS_BY_KIND[kind].map((key) => [key, getSpecValue(row, key)])),
    source: {
      type: LISTING_SOURCE_KINDS.includes(row.sourceKind) ? 'listing' : 'datasheet',
      date: row.sourceDate || null,
    },
  });
}
