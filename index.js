import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';

// App hides the splash screen once the fonts and the stored data are loaded.
preventAutoHideAsync();

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
