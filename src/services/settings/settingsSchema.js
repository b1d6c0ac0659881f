import * as v from 'valibot';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../i18n/languages';

export const MAX_COMPANY_NAME_LENGTH = 80;

export const storedSettingsSchema = v.partial(
  v.object({
    language: v.picklist(LANGUAGES),
    region: v.picklist(['EU', 'US']),
    countryCode: v.nullable(v.string()),
    defaultConductor: v.picklist(['Cu', 'Al']),
    companyName: v.pipe(v.string(), v.maxLength(MAX_COMPANY_NAME_LENGTH)),
    companyLogo: v.nullable(v.pipe(v.string(), v.startsWith('data:image/'))),
    specificYieldDefault: v.number(),
    appearance: v.picklist(['system', 'light', 'dark']),
    isRegionOfferAnswered: v.boolean(),
  }),
);

export function getDefaultSettings({ languageCode } = {}) {
  return {
    language: LANGUAGES.includes(languageCode) ? languageCode : DEFAULT_LANGUAGE,
    region: 'EU',
    countryCode: null,
    defaultConductor: 'Cu',
    companyName: '',
    companyLogo: null,
    specificYieldDefault: 900,
    appearance: 'system',
    isRegionOfferAnswered: false,
  };
}
