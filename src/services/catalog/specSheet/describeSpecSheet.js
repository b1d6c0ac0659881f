import { joinParts } from '../../i18n/joinParts';
import { isUserEntry } from '../entry';
import { formatSpec, SPEC_FIELDS } from '../specFields';
import { getEntryPicture } from './getEntryPicture';

const SECTIONS_BY_KIND = {
  module: [
    { titleKey: 'catalog.sheet.stc', keys: ['pmaxW', 'vocV', 'vmpV', 'iscA', 'impA'] },
    {
      titleKey: 'catalog.sheet.coefficients',
      keys: [
        'vocCoefficientPercentPerC',
        'iscCoefficientPercentPerC',
        'pmaxCoefficientPercentPerC',
      ],
    },
    {
      titleKey: 'catalog.sheet.limits',
      keys: ['maxSeriesFuseA', 'maxSystemVoltageV', 'lengthMm', 'widthMm'],
    },
  ],
  inverter: [
    {
      titleKey: 'catalog.sheet.dcInput',
      keys: [
        'maxDcVoltageV',
        'mpptMinV',
        'mpptMaxV',
        'startVoltageV',
        'mpptCount',
        'maxInputCurrentPerMpptA',
        'maxIscPerMpptA',
        'maxPvPowerW',
      ],
    },
    {
      titleKey: 'catalog.sheet.acOutput',
      keys: ['inverterType', 'phaseCount', 'acPowerW', 'maxAcCurrentA'],
    },
  ],
  optimizer: [
    {
      titleKey: 'catalog.sheet.dcInput',
      keys: [
        'maxInputW',
        'maxInputVoltageV',
        'mpptMinV',
        'mpptMaxV',
        'maxIscA',
        'modulesPerOptimizer',
      ],
    },
    { titleKey: 'catalog.sheet.output', keys: ['maxOutputCurrentA', 'maxOutputVoltageV'] },
  ],
};
const SOURCE_LABEL_KEYS = {
  cec: 'catalog.sources.cec',
  cecImport: 'catalog.sources.cecImport',
  datasheet: 'catalog.sources.datasheet',
  listing: 'catalog.sources.listing',
  document: 'catalog.sources.document',
  user: 'catalog.sources.user',
  label: 'catalog.sources.label',
  pvsyst: 'catalog.sources.pvsyst',
};

function getSpecRow({ specs, source }, key, i18n) {
  const value = formatSpec(key, specs[key], i18n);
  return {
    label: i18n.t(SPEC_FIELDS[key].labelKey),
    value: source.inferredSpecKeys?.includes(key)
      ? i18n.t('catalog.sheet.inferred', { value })
      : value,
    isMuted: specs[key] === null,
  };
}

function formatSourceDate({ date }, i18n) {
  if (date === null) {
    return i18n.t('catalog.sheet.undated');
  }
  const isTimestamp = date.includes('T');
  return isTimestamp ? i18n.formatDate(date) : i18n.formatCalendarDate(date);
}

function getNote(entry, { t }) {
  if (isUserEntry(entry)) {
    return null;
  }
  const isCecInverter = entry.kind === 'inverter' && entry.source.type === 'cec';
  return isCecInverter ? t('catalog.sheet.cecInverterNote') : t('catalog.sheet.compareWithLabel');
}

/** Returns the content that the spec sheet's screen and PDF share. */
export function describeSpecSheet(entry, i18n) {
  return {
    picture: getEntryPicture(entry, i18n),
    note: getNote(entry, i18n),
    sections: SECTIONS_BY_KIND[entry.kind].map(({ titleKey, keys }) => ({
      title: i18n.t(titleKey),
      rows: keys.map((key) => getSpecRow(entry, key, i18n)),
    })),
    sourceName: i18n.t(SOURCE_LABEL_KEYS[entry.source.type]),
    sourceDetails: joinParts([entry.source.title, formatSourceDate(entry.source, i18n)]),
  };
}
