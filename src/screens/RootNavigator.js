import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../components/theme/useTheme';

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
  LocationPicker: () => require('./LocationPicker/LocationPickerScreen').LocationPickerScreen,
  Optimizer: () => require('./Optimizer/OptimizerScreen').OptimizerScreen,
  OptimizerModule: () => require('./OptimizerModule/OptimizerModuleScreen').OptimizerModuleScreen,
  Search: () => require('./Search/SearchScreen').SearchScreen,
  SpecSheet: () => require('./SpecSheet/SpecSheetScreen').SpecSheetScreen,
  EquipmentPicker: () => require('./EquipmentPicker/EquipmentPickerScreen').EquipmentPickerScreen,
  Scan: () => require('./Scan/ScanScreen').ScanScreen,
  MyEquipment: () => require('./MyEquipment/MyEquipmentScreen').MyEquipmentScreen,
  EquipmentEditor: () => require('./EquipmentEditor/EquipmentEditorScreen').EquipmentEditorScreen,
  Documents: () => require('./Documents/DocumentsScreen').DocumentsScreen,
  DocumentViewer: () => require('./DocumentViewer/DocumentViewerScreen').DocumentViewerScreen,
  RenameDocument: () => require('./RenameDocument/RenameDocumentScreen').RenameDocumentScreen,
  Backup: () => require('./Backup/BackupScreen').BackupScreen,
  Restore: () => require('./Restore/RestoreScreen').RestoreScreen,
  Projects: () => require('./Projects/ProjectsScreen').ProjectsScreen,
  NewProject: () => require('./ProjectDetails/NewProjectScreen').NewProjectScreen,
  ProjectDetails: () => require('./ProjectDetails/ProjectDetailsScreen').ProjectDetailsScreen,
  Project: () => require('./Project/ProjectScreen').ProjectScreen,
  SystemChecks: () => require('./SystemChecks/SystemChecksScreen').SystemChecksScreen,
  CheckDetail: () => require('./CheckDetail/CheckDetailScreen').CheckDetailScreen,
  InverterInputs: () => require('./InverterInputs/InverterInputsScreen').InverterInputsScreen,
  SystemEditor: () => require('./SystemEditor/SystemEditorScreen').SystemEditorScreen,
  SuggestLayout: () => require('./SuggestLayout/SuggestLayoutScreen').SuggestLayoutScreen,
  StringTest: () => require('./StringTest/StringTestScreen').StringTestScreen,
  TestDetails: () => require('./TestDetails/TestDetailsScreen').TestDetailsScreen,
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
