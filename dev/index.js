import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// require() keeps the native adapters from loading in a browser, and the DOM code on a phone.
registerRootComponent(
  Platform.OS === 'web'
    ? require('./browser/BrowserRoot').BrowserRoot
    : require('./phone/PhoneRoot').PhoneRoot,
);
