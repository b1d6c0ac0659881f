import { getLocales } from 'expo-localization';
import { locale } from './locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

describe('locale.getDeviceLocale', () => {
  it('returns the first preferred locale', () => {
    getLocales.mockReturnValue([
      { languageTag: 'pt-BR', languageCode: 'pt', regionCode: 'BR' },
      { languageTag: 'en-US', languageCode: 'en', regionCode: 'US' },
    ]);

    expect(locale.getDeviceLocale()).toEqual({ languageCode: 'pt', regionCode: 'BR' });
  });
});
