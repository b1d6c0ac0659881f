import { COUNTRY_CODES, getCountry } from '../calculations/countries';
import { getSpecificYieldField } from '../calculators/systemFields';
import { LANGUAGE_DETAILS, LANGUAGES } from '../i18n/languages';
import { normalizeSearchText } from '../i18n/normalizeSearchText';
import { completeRegionChanges } from './completeRegionChanges';
import { MAX_COMPANY_NAME_LENGTH } from './settingsSchema';

const COUNTRY_NAME_KEYS = {
  AT: 'common.countries.AT',
  BE: 'common.countries.BE',
  BR: 'common.countries.BR',
  DE: 'common.countries.DE',
  ES: 'common.countries.ES',
  GB: 'common.countries.GB',
  MX: 'common.countries.MX',
  NL: 'common.countries.NL',
  PT: 'common.countries.PT',
  US: 'common.countries.US',
};

function getCountryRegion(countryCode) {
  return getCountry(countryCode)?.wiringRules === 'nec' ? 'US' : 'EU';
}

export function getCountryOptions(t) {
  const options = COUNTRY_CODES.map((value) => ({ value, label: t(COUNTRY_NAME_KEYS[value]) }));
  options.sort((first, second) =>
    normalizeSearchText(first.label) < normalizeSearchText(second.label) ? -1 : 1,
  );
  return [{ value: null, label: t('common.settings.noCountry') }, ...options];
}

function getFields(settings, i18n) {
  const { t } = i18n;
  const { countryCode } = settings;
  return [
    {
      id: 'language',
      type: 'select',
      label: t('common.settings.language'),
      options: LANGUAGES.map((value) => ({ value, label: LANGUAGE_DETAILS[value].name })),
    },
    {
      id: 'appearance',
      type: 'choice',
      label: t('common.settings.appearance'),
      options: [
        { value: 'system', label: t('common.settings.appearanceSystem') },
        { value: 'light', label: t('common.settings.appearanceLight') },
        { value: 'dark', label: t('common.settings.appearanceDark') },
      ],
    },
    { id: 'defaultsHeading', type: 'heading', label: t('common.settings.defaults') },
    {
      id: 'region',
      type: 'choice',
      label: t('common.settings.region'),
      tooltip: t('common.settings.regionTooltip'),
      options: [
        { value: 'EU', label: t('common.settings.regionEu') },
        { value: 'US', label: t('common.settings.regionUs') },
      ],
      // A country of the other region would combine its voltages with the wrong tables.
      getChanges: (region) =>
        completeRegionChanges(settings, {
          region,
          countryCode: getCountryRegion(countryCode) === region ? countryCode : null,
        }),
    },
    {
      id: 'countryCode',
      type: 'select',
      label: t('common.settings.country'),
      tooltip: t('common.settings.countryTooltip'),
      options: getCountryOptions(t),
      getChanges: (code) =>
        completeRegionChanges(settings, {
          countryCode: code,
          region: code ? getCountryRegion(code) : settings.region,
        }),
    },
    {
      id: 'defaultConductor',
      type: 'choice',
      label: t('common.settings.conductor'),
      options: [
        { value: 'Cu', label: t('common.values.copper') },
        { value: 'Al', label: t('common.values.aluminium') },
      ],
    },
    { ...getSpecificYieldField(i18n), id: 'specificYieldDefault' },
    { id: 'reportsHeading', type: 'heading', label: t('common.settings.reports') },
    {
      id: 'companyName',
      type: 'text',
      label: t('common.settings.companyName'),
      placeholder: t('common.values.optional'),
      maxLength: MAX_COMPANY_NAME_LENGTH,
      isOptional: true,
    },
  ];
}

export const settingsForm = { getFields };

/** Returns the valid values among the evaluated fields that differ from settings. */
export function getChangedSettings(fields, settings) {
  const changedFields = fields.filter(
    ({ id, value, error }) => id in settings && !error && value !== settings[id],
  );
  return Object.fromEntries(changedFields.map(({ id, value }) => [id, value]));
}
