import { createCameraView } from './createCameraView';
import { createHeadlessServices } from './createHeadlessServices';
import { createPdfPage } from './createPdfPage';
import { createWebView } from './createWebView';

/**
 * Returns in-memory stand-ins for all device services. Rendering a second App with the same
 * result simulates a restart.
 *
 * @param {object} options Those of createHeadlessServices, plus createWebViewPage.
 */
export function createStandInServices({ createWebViewPage = createPdfPage, ...options } = {}) {
  const services = createHeadlessServices(options);
  const { faults, disk } = services;
  return {
    ...services,
    CameraView: createCameraView({ faults, disk }),
    WebView: createWebView({ faults, createPage: createWebViewPage }),
  };
}
