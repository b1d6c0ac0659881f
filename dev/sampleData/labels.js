import recognizedTexts from './labels/recognizedTexts.json';

/** Synthetic rating labels, each with the uncorrected text that PaddleOCR v4 read from it. */
export const SAMPLE_LABELS = {
  module: { image: require('./labels/module.jpg'), text: recognizedTexts.module },
  skewedModule: { image: require('./labels/skewedModule.jpg'), text: recognizedTexts.skewedModule },
  inverter: { image: require('./labels/inverter.jpg'), text: recognizedTexts.inverter },
  optimizer: { image: require('./labels/optimizer.jpg'), text: recognizedTexts.optimizer },
};
