import fc from 'fast-check';

export const RATING_KEYS = ['pmaxW', 'vocV', 'vmpV', 'iscA', 'impA'];
const UNITS = ['W', 'V', 'V', 'A', 'A', 'V', 'A'];

/** The captions of RATING_KEYS, the system voltage and the series fuse. */
const CAPTION_SETS = [
  'Maximaal vermogen|Open klemspanning|Spanning bij Pmax|Kortsluitstroom|Stroom bij Pmax|Max. systeemspanning|Max. zekering',
  'Rated Power|Open Circuit Voltage|Voltage at Pmax|Short Circuit Current|Current at Pmax|Maximum System Voltage|Series Fuse',
  'Nennleistung|Leerlaufspannung|Nennspannung|Kurzschlussstrom|Nennstrom|Max. Systemspannung|Rückstrombelastbarkeit',
  'Potencia máxima|Tensión de circuito abierto|Tensión nominal|Corriente de cortocircuito|Corriente nominal|Tensión máxima del sistema|Fusible',
  'Potência máxima|Tensão de circuito aberto|Tensão nominal|Corrente de curto-circuito|Corrente nominal|Tensão máxima do sistema|Fusível',
  'Pmax:|Voc:|Vmpp:|Isc:|Impp:|System:|Fuse:',
].map((captions) => captions.split('|'));

const LAYOUTS = {
  rows: (captions, values) => captions.map((caption, index) => `${caption} ${values[index]}`),
  skewedUp: (captions, values) => [values[0], ...LAYOUTS.rows(captions, [...values.slice(1), ''])],
  skewedDown: (captions, values) => [
    captions[0],
    ...LAYOUTS.rows([...captions.slice(1), ''], values),
  ],
  columns: (captions, values) => [captions.join(' '), values.join(' | ')],
  blocks: (captions, values) => [...captions, ...values],
};

const VALUE_FAULTS = [
  () => '',
  (text) => text.replace(/[.,]/, ''),
  (text) => text.replace('0', 'O'),
  (text) => text.replace('1', 'l'),
  (text) => text.replace('5', 'S'),
  (text) => text.replace('8', 'B'),
];

const keepText = (text) => text;

/**
 * Returns an arbitrary `{ specs, text }`: the label of one of modules in any language, row order
 * and layout. One value in (1 + intactWeight) is lost or has a character fault.
 */
export function createModuleLabelArbitrary(modules, { intactWeight }) {
  const faultArbitrary = fc.oneof(
    { arbitrary: fc.constant(keepText), weight: intactWeight },
    { arbitrary: fc.constantFrom(...VALUE_FAULTS), weight: 1 },
  );
  return fc
    .record({
      entry: fc.nat(modules.length - 1).map((index) => modules[index]),
      captions: fc.constantFrom(...CAPTION_SETS),
      ratingOrder: fc.shuffledSubarray([1, 2, 3, 4], { minLength: 4 }),
      layOut: fc.constantFrom(...Object.values(LAYOUTS)),
      separator: fc.constantFrom('.', ','),
      faults: fc.array(faultArbitrary, { minLength: UNITS.length, maxLength: UNITS.length }),
    })
    .map(({ entry: { model, specs }, captions, ratingOrder, layOut, separator, faults }) => {
      const rowOrder = [0, ...ratingOrder, 5, 6];
      const values = [...RATING_KEYS.map((key) => specs[key]), 1000, 20].map((value, index) =>
        faults[index](`${value}${UNITS[index]}`.replace('.', separator)),
      );
      const lines = layOut(
        rowOrder.map((index) => captions[index]),
        rowOrder.map((index) => values[index]),
      );
      const smallPrint = 'STC: 1000 W/m², AM 1.5, 25 °C. IEC 61215, UL 1703';
      return { specs, text: [`Model: ${model}`, ...lines, smallPrint].join('\n') };
    });
}
