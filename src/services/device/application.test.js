import { Appearance } from 'react-native';
import { application } from './application';

describe('application.setColorScheme', () => {
  it.each([
    ['light', 'light'],
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('maps %s to the native scheme %s', async (colorScheme, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

    await application.setColorScheme(colorScheme);

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });
});
