import { useRef, useState } from 'react';
import { SAMPLE_AREAS } from '../sampleData/addInitialData';
import { SAMPLE_LABELS } from '../sampleData/labels';
import { FAULT_NAMES } from '../standIns/createFaults';
import { clearBrowserStorage } from './browserStorage';
import { formatPreviewUrl } from './previewOptions';

const DEVICE_LOCALES = ['en-GB', 'en-US', 'nl-NL', 'de-DE', 'es-ES', 'pt-PT', 'pt-BR', 'fr-FR'];

function Select({ label, value, choices, onChange }) {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value)}>
        {[...new Set([...choices, value])].map((choice) => (
          <option key={choice}>{choice}</option>
        ))}
      </select>
    </label>
  );
}

/** The phone frame and the stand-ins' controls. An iframe gives the app a phone-sized window. */
export function ControlPanel({ initialOptions }) {
  const iframeRef = useRef(null);
  const [options, setOptions] = useState(initialOptions);

  function restartApp(changes) {
    window.location.replace(formatPreviewUrl({ ...options, ...changes }));
  }

  async function reinstallApp(samples) {
    await clearBrowserStorage();
    restartApp({ samples });
  }

  function setFault(name, isEnabled) {
    const { faults } = iframeRef.current.contentWindow.previewServices;
    if (isEnabled) {
      faults.enable(name);
    } else {
      faults.disable(name);
    }
    const nextOptions = { ...options, faults: FAULT_NAMES.filter(faults.isEnabled) };
    setOptions(nextOptions);
    window.history.replaceState(null, '', formatPreviewUrl(nextOptions));
  }

  return (
    <main className="preview">
      <iframe
        ref={iframeRef}
        title="Kilopeak"
        src={formatPreviewUrl({ ...initialOptions, view: 'app' })}
      />
      <aside>
        <h2>Device</h2>
        <Select
          label="Locale"
          value={options.locale}
          choices={DEVICE_LOCALES}
          onChange={(locale) => restartApp({ locale })}
        />
        <Select
          label="Scanned label"
          value={options.label}
          choices={Object.keys(SAMPLE_LABELS)}
          onChange={(label) => restartApp({ label })}
        />
        <button onClick={() => restartApp({})}>Restart</button>
        <button onClick={() => reinstallApp([])}>Reinstall</button>
        <button onClick={() => reinstallApp(SAMPLE_AREAS)}>Reinstall with sample data</button>
        <h2>Faults</h2>
        {FAULT_NAMES.map((name) => (
          <label key={name}>
            {name}
            <input
              type="checkbox"
              checked={options.faults.includes(name)}
              onChange={(event) => setFault(name, event.target.checked)}
            />
          </label>
        ))}
      </aside>
    </main>
  );
}
