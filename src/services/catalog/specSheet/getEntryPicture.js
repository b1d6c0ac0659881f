import { drawInputRange } from '../../drawings/drawInputRange';
import { drawIvCurve } from '../../drawings/drawIvCurve';

function getIvCurvePicture(specs, { t, formatQuantity }) {
  const { vocV, vmpV, iscA, impA } = specs;
  const hasCurve = vmpV > 0 && vmpV < vocV && impA > 0 && impA < iscA;
  if (!hasCurve) {
    return null;
  }
  const mpp = `${formatQuantity(vmpV, 'V')} · ${formatQuantity(impA, 'A')}`;
  const isc = formatQuantity(iscA, 'A');
  const voc = formatQuantity(vocV, 'V');
  const labels = {
    isc: `${t('catalog.keySpecs.iscA')} ${isc}`,
    mpp: `MPP ${mpp}`,
    voc: `${t('catalog.keySpecs.vocV')} ${voc}`,
  };
  return {
    description: t('catalog.sheet.ivCurve', { isc, mpp, voc }),
    draw: (frame) => drawIvCurve({ specs, labels }, frame),
  };
}

function getInputRangePicture(
  { mpptMinV, mpptMaxV },
  maxVoltageV,
  { t, formatNumber, formatQuantity },
) {
  if ([mpptMinV, mpptMaxV, maxVoltageV].includes(null)) {
    return null;
  }
  const range = `${formatNumber(mpptMinV)}–${formatQuantity(mpptMaxV, 'V')}`;
  const labels = { mppt: `MPPT ${range}`, max: formatQuantity(maxVoltageV, 'V') };
  return {
    description: t('catalog.sheet.inputRange', { range, max: labels.max }),
    draw: (frame) => drawInputRange({ mpptMinV, mpptMaxV, maxVoltageV, labels }, frame),
  };
}

/** Returns a module's I-V curve or another entry's input range; null if a value is unknown. */
export function getEntryPicture({ kind, specs }, i18n) {
  if (kind === 'module') {
    return getIvCurvePicture(specs, i18n);
  }
  return getInputRangePicture(
    specs,
    kind === 'inverter' ? specs.maxDcVoltageV : specs.maxInputVoltageV,
    i18n,
  );
}
