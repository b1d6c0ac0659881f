import { Asset } from 'expo-asset';
import { loadAsync } from 'expo-font';
import { SAMPLE_LABELS } from '../sampleData/labels';
import { createCameraView } from '../standIns/createCameraView';
import { createHeadlessServices } from '../standIns/createHeadlessServices';
import { chooseFile } from './chooseFile';
import { createCanvasImages } from './createCanvasImages';
import { createIframeWebView } from './createIframeWebView';
import { showShareSheet } from './showShareSheet';

async function readAssetBytes(assetModule) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Returns the stand-ins, with browser features in place of the parts that a user sees. */
export function createBrowserServices(options, { valuesByKey, bytesByUri }) {
  const label = SAMPLE_LABELS[options.label];
  const { language, region } = new Intl.Locale(options.locale);
  const services = createHeadlessServices({
    deviceLocale: { languageCode: language, regionCode: region ?? null },
    now: options.now,
    enabledFaults: options.faults,
    recognizedText: options.recognizedText ?? label.text,
    valuesByKey,
    bytesByUri,
    readAsset: readAssetBytes,
    chooseFile,
    showShareSheet: (sharedFile) =>
      showShareSheet(sharedFile, services.printing.findPrintJob(sharedFile.bytes)),
  });
  const { faults, disk } = services;

  return {
    ...services,
    files: {
      ...services.files,
      getDisplayUri: async (uri) =>
        disk.hasFile(uri) ? URL.createObjectURL(new Blob([disk.readFile(uri)])) : uri,
    },
    images: createCanvasImages({ faults, disk }),
    application: { ...services.application, loadFonts: loadAsync },
    CameraView: createCameraView({
      faults,
      disk,
      previewSource: label.image,
      readPhoto: () => readAssetBytes(label.image),
    }),
    WebView: createIframeWebView(services),
  };
}
