import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../components/theme/useTheme';
import { CATALOG_ROUTES } from './routes/catalogRoutes';
import { CIRCUITS_ROUTES } from './routes/circuitsRoutes';
import { CLIMATE_ROUTES } from './routes/climateRoutes';
import { DOCUMENTS_ROUTES } from './routes/documentsRoutes';
import { EQUIPMENT_ROUTES } from './routes/equipmentRoutes';
import { PLATFORM_ROUTES } from './routes/platformRoutes';
import { PROJECTS_ROUTES } from './routes/projectsRoutes';
import { STRINGS_ROUTES } from './routes/stringsRoutes';

// Each screen's modules are evaluated when it first opens, which keeps them out of startup.
const SCREEN_LOADERS = {
  Home: () => require('./Home/HomeScreen').HomeScreen,
  Calculator: () => require('./Calculator/CalculatorScreen').CalculatorScreen,
  AdviceStep: () => require('./AdviceStep/AdviceStepScreen').AdviceStepScreen,
  AdviceResult: () => require('./AdviceResult/AdviceResultScreen').AdviceResultScreen,
  Help: () => require('./Help/HelpScreen').HelpScreen,
  SaveCalculation: () => require('./SaveCalculation/SaveCalculationScreen').SaveCalculationScreen,
  Saved: () => require('./Saved/SavedScreen').SavedScreen,
  Settings: () => require('./Settings/SettingsScreen').SettingsScreen,
  About: () => require('./About/AboutScreen').AboutScreen,
  ...CATALOG_ROUTES,
  ...CIRCUITS_ROUTES,
  ...CLIMATE_ROUTES,
  ...DOCUMENTS_ROUTES,
  ...EQUIPMENT_ROUTES,
  ...PLATFORM_ROUTES,
  ...PROJECTS_ROUTES,
  ...STRINGS_ROUTES,
};

const Stack = createStackNavigator();

export function RootNavigator() {
  const { navigationTheme } = useTheme();
  const animation = useReducedMotion() ? 'none' : undefined;
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, animation }}>
        {Object.entries(SCREEN_LOADERS).map(([name, loadScreen]) => (
          <Stack.Screen key={name} name={name} getComponent={loadScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
