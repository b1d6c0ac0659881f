import { pressButton } from './renderApp';

/** Opens the camera with the button named buttonName and takes the photo. */
export async function scanLabel(buttonName = 'Scan') {
  await pressButton(buttonName);
  await pressButton('Take photo');
}

export async function pickLabelPhoto(services) {
  services.pickers.queueFile({ name: 'label.jpg', mimeType: 'image/jpeg', content: 'pixels' });
  await pressButton('From photos');
}
