import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardToolbar } from './components/KeyboardToolbar';
import { DialogProvider } from './components/providers/DialogProvider';
import { DocumentLibraryProvider } from './components/providers/DocumentLibraryProvider';
import { LayoutProvider } from './components/providers/LayoutProvider';
import { SelectionProvider } from './components/providers/SelectionProvider';
import { ServicesProvider } from './components/providers/ServicesProvider';
import { ThemeProvider } from './components/providers/ThemeProvider';
import { ToastProvider } from './components/providers/ToastProvider';
import { RootNavigator } from './screens/RootNavigator';
import { CrashBoundary } from './screens/Startup/CrashBoundary';
import { StartupLoader } from './screens/Startup/StartupLoader';

/** @param {object} props.services The device adapters, or their stand-ins. */
export function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <LayoutProvider>
              <ThemeProvider>
                <CrashBoundary>
                  <StartupLoader>
                    <ToastProvider>
                      <DialogProvider>
                        <SelectionProvider>
                          <DocumentLibraryProvider>
                            <RootNavigator />
                          </DocumentLibraryProvider>
                        </SelectionProvider>
                      </DialogProvider>
                    </ToastProvider>
                    <KeyboardToolbar />
                  </StartupLoader>
                </CrashBoundary>
              </ThemeProvider>
            </LayoutProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
