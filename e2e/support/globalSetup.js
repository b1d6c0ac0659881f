import { buildPreview } from './previewServer';

/** Builds the preview once for all journeys. SKIP_BUILD=1 reuses the last build. */
export default function setUpJourneys() {
  if (!process.env.SKIP_BUILD) {
    buildPreview();
  }
}
