import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { DARK_THEME, LIGHT_THEME } from '../theme/themes';
import { ThemeContext } from '../theme/useTheme';
import { useServices, useSettings } from './ServicesProvider';

export function ThemeProvider({ children }) {
  const { application } = useServices();
  const { appearance } = useSettings();
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  // The keyboard, pickers and share sheet follow the native color scheme.
  useEffect(() => {
    application.setColorScheme(appearance);
  }, [application, appearance]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={theme.paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
