import { requireNativeModule, requireOptionalNativeModule } from 'expo';

// Importing the expo-mlkit-ocr package throws where its native module is absent, as in Expo Go.
const NATIVE_MODULE_NAME = 'ExpoMlkitOcr';

export function isTextRecognizerAvailable() {
  return requireOptionalNativeModule(NATIVE_MODULE_NAME) !== null;
}

/** Reads an upright image file with Vision on iOS and the bundled ML Kit model on Android. */
export async function recognizeText(imageUri) {
  const { text } = await requireNativeModule(NATIVE_MODULE_NAME).recognizeText(imageUri);
  return { text };
}
