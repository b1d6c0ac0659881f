import { App } from '../../src/App';
import { createDeviceServices } from '../../src/services/device/createDeviceServices';
import { isTextRecognizerAvailable } from '../../src/services/device/textRecognizer';
import { SAMPLE_LABELS } from '../sampleData/labels';
import { createFaults } from '../standIns/createFaults';
import { createTextRecognizer } from '../standIns/createTextRecognizer';

function createPhoneServices() {
  const deviceServices = createDeviceServices();
  if (isTextRecognizerAvailable()) {
    return deviceServices;
  }
  console.info('Expo Go has no text recognizer: every scan returns the text of a sample label.');
  const recognizedText = SAMPLE_LABELS.module.text;
  return {
    ...deviceServices,
    recognizeText: createTextRecognizer({ faults: createFaults(), recognizedText }),
  };
}

const services = createPhoneServices();

export function PhoneRoot() {
  return <App services={services} />;
}
