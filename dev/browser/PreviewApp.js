import { useEffect, useState } from 'react';
import { App } from '../../src/App';
import { addInitialData } from '../sampleData/addInitialData';
import { applyFontScale } from './applyFontScale';
import { openBrowserStorage } from './browserStorage';
import { createBrowserServices } from './createBrowserServices';

async function prepareServices(options) {
  if (options.fontScale) {
    applyFontScale(Number(options.fontScale));
  }
  const storage = await openBrowserStorage();
  const isFreshInstall = storage.valuesByKey.keys().next().done;
  if (isFreshInstall) {
    await addInitialData(createBrowserServices({ ...options, faults: [] }, storage), options);
  }
  // The control panel and Playwright reach the stand-ins through this global.
  window.previewServices = createBrowserServices(options, storage);
  return window.previewServices;
}

/** The app on browser stand-ins, filling the window. */
export function PreviewApp({ options }) {
  const [services, setServices] = useState(null);
  useEffect(() => {
    prepareServices(options).then(setServices);
  }, [options]);
  return services ? <App services={services} /> : null;
}
