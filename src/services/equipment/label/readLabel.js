import { normalizeSearchText } from '../../i18n/normalizeSearchText';
import { readInverterValues } from './readInverterValues';
import { findModelByPower, readModelName } from './readModelName';
import { readModuleValues } from './readModuleValues';

const OPTIMIZER_PATTERN = /optimi[sz]er|optimierer|op?timizador/;
// The last alternative matches the caption "Vdc max", but not "1500 VDC Maximum series fuse".
const INVERTER_PATTERN = /inverter|wechselrichter|omvormer|inversor|mppt|[56]0 ?hz|^\W*vd[ce] ?m/m;

function detectKind(text) {
  const normalizedText = normalizeSearchText(text);
  if (OPTIMIZER_PATTERN.test(normalizedText)) {
    return 'optimizer';
  }
  return INVERTER_PATTERN.test(normalizedText) ? 'inverter' : 'module';
}

function readSpecs(text, kind) {
  if (kind === 'module') {
    return readModuleValues(text);
  }
  return kind === 'inverter' ? readInverterValues(text) : {};
}

/**
 * Returns `{ kind, model, specs }` from the OCR text of a rating label. A label of another kind
 * than expectedKind yields no specs.
 */
export function readLabel(text, expectedKind = null) {
  const detectedKind = detectKind(text);
  const kind = expectedKind ?? detectedKind;
  // 'module' is also the result of detectKind for a label whose keywords are illegible.
  const isOtherKind = detectedKind !== 'module' && detectedKind !== kind;
  const specs = isOtherKind ? {} : readSpecs(text, kind);
  return { kind, model: readModelName(text) ?? findModelByPower(text, specs.pmaxW), specs };
}
