import { createApplication } from './createApplication';
import { createCamera } from './createCamera';
import { createClock } from './createClock';
import { createDisk } from './createDisk';
import { createFaults } from './createFaults';
import { createFiles } from './createFiles';
import { createHaptics } from './createHaptics';
import { createImages } from './createImages';
import { createKeyValueStorage } from './createKeyValueStorage';
import { createPickers } from './createPickers';
import { createPrinting } from './createPrinting';
import { createSharing } from './createSharing';
import { createTextRecognizer } from './createTextRecognizer';

/**
 * Returns every stand-in except the two views, so it runs without React Native.
 * The result also exposes faults and disk, which are for tests and the preview only.
 */
export function createHeadlessServices({
  deviceLocale = { languageCode: 'en', regionCode: 'GB' },
  now,
  enabledFaults,
  valuesByKey,
  bytesByUri,
  readAsset,
  cameraPermission,
  canAskAgainAfterDenial,
  recognizedText,
  pickedFiles,
  chooseFile,
  showShareSheet,
} = {}) {
  const faults = createFaults(enabledFaults);
  const disk = createDisk(bytesByUri);
  return {
    faults,
    disk,
    keyValueStorage: createKeyValueStorage({ faults, valuesByKey }),
    files: createFiles({ faults, disk, readAsset }),
    camera: createCamera({ faults, permission: cameraPermission, canAskAgainAfterDenial }),
    pickers: createPickers({ faults, disk, pickedFiles, chooseFile }),
    images: createImages({ faults, disk }),
    recognizeText: createTextRecognizer({ faults, recognizedText }),
    printing: createPrinting({ faults, disk }),
    sharing: createSharing({ faults, disk, showShareSheet }),
    haptics: createHaptics(),
    locale: { getDeviceLocale: () => deviceLocale },
    clock: createClock(now),
    application: createApplication(),
  };
}
