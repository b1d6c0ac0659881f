import AsyncStorage from '@react-native-async-storage/async-storage';
import { application } from './application';
import { camera } from './camera';
import { CameraView } from './CameraView';
import { files } from './files';
import { haptics } from './haptics';
import { images } from './images';
import { locale } from './locale';
import { pickers } from './pickers';
import { printing } from './printing';
import { sharing } from './sharing';
import { recognizeText } from './textRecognizer';
import { WebView } from './WebView';

/** Returns the adapters over the phone's native modules, which an entry point passes to App. */
export function createDeviceServices() {
  return {
    keyValueStorage: AsyncStorage,
    files,
    camera,
    pickers,
    images,
    recognizeText,
    printing,
    sharing,
    haptics,
    locale,
    clock: { getNow: () => new Date() },
    application,
    CameraView,
    WebView,
  };
}
