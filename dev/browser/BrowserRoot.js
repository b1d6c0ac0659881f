import { ControlPanel } from './ControlPanel';
import { PreviewApp } from './PreviewApp';
import { readPreviewOptions } from './previewOptions';
import './preview.css';

const options = readPreviewOptions();

export function BrowserRoot() {
  return options.view === 'app' ? (
    <PreviewApp options={options} />
  ) : (
    <ControlPanel initialOptions={options} />
  );
}
