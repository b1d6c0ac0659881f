import { getLocales } from 'expo-localization';

export const locale = {
  getDeviceLocale() {
    const [{ languageCode, regionCode }] = getLocales();
    return { languageCode, regionCode };
  },
};
