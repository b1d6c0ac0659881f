const DEFAULT_OPTIONS = {
  /** 'panel' shows the phone frame and its controls; 'app' fills the window with the app. */
  view: 'panel',
  locale: navigator.language,
  /** A key of SAMPLE_LABELS: what the camera shows and the text recognizer reads. */
  label: 'module',
  faults: [],
  /** Sample data areas, which are added on a fresh install. */
  samples: [],
};

/**
 * Returns the preview options from the URL query. Playwright passes its options, which can be too
 * large for a URL, in window.previewOptions.
 */
export function readPreviewOptions() {
  const options = { ...DEFAULT_OPTIONS };
  for (const [name, value] of new URLSearchParams(window.location.search)) {
    const isList = Array.isArray(DEFAULT_OPTIONS[name]);
    options[name] = isList ? value.split(',').filter(Boolean) : value;
  }
  return { ...options, ...window.previewOptions };
}

export function formatPreviewUrl(options) {
  return `?${new URLSearchParams(options)}`;
}
