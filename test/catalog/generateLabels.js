import { createRandom } from './createRandom';

const MODEL_CAPTIONS = [
  'Model: ',
  'Model No.: ',
  'MODEL TYPE ',
  'Modultyp: ',
  'Modelo: ',
  'Type\n',
  '',
];
const MODULE_CAPTION_SETS = [
  [
    'Maximum Power (Pmax)',
    'Open Circuit Voltage (Voc)',
    'Voltage at Pmax (Vmp)',
    'Short Circuit Current (Isc)',
    'Current at Pmax (Imp)',
  ],
  [
    'Nennleistung (Pmpp)',
    'Leerlaufspannung (Uoc)',
    'Nennspannung (Umpp)',
    'Kurzschlussstrom (Isc)',
    'Nennstrom (Impp)',
  ],
  [
    'Potencia máxima',
    'Tensión de circuito abierto',
    'Voltaje nominal',
    'Corriente de cortocircuito',
    'Corriente nominal',
  ],
  ['Pmax:', 'Voc:', 'Vmp:', 'Isc:', 'Imp:'],
];
const TITLES_BY_KIND = {
  module: 'PHOTOVOLTAIC MODULE',
  inverter: 'Grid-tied PV Inverter',
  optimizer: 'Power Optimizer',
};
const BOILERPLATE_LINES = [
  'All technical data at standard test conditions: 1000 W/m², AM 1.5, 25 °C',
  'IP65, IEC 61215, IEC 61730, UL 1703, Application Class A',
  'WARNING: Electrical hazard. Do not disconnect under load.',
];
const HOMOGLYPHS = {
  0: 'O',
  O: '0',
  1: 'Il',
  I: '1l',
  l: '1I',
  5: 'S',
  S: '5',
  8: 'B',
  B: '8',
  Z: '2',
};
const MISREAD_CHARACTERS = 'ABCDEFGHKMNPRTUVWaceimnrt0123456789';
/** Probability per character of a homoglyph, a spacing error, and a misread or lost character. */
const NOISE_LEVELS = [
  { degradation: 'mild', homoglyphRate: 0.03, spacingRate: 0.01, misreadRate: 0.002 },
  { degradation: 'moderate', homoglyphRate: 0.1, spacingRate: 0.02, misreadRate: 0.015 },
  { degradation: 'severe', homoglyphRate: 0.2, spacingRate: 0.04, misreadRate: 0.06 },
];
const DROPPED_SPACE_RATE = 0.3;

function getRatingLines({ kind, specs }, random) {
  if (kind === 'inverter') {
    return [
      'MPPT voltage range 100-480 V',
      `Nominal AC power ${specs.acPowerW ?? 5500} W`,
      'Frequency 50/60 Hz',
    ];
  }
  if (kind === 'optimizer') {
    return [`Rated Input Power ${specs.maxInputW ?? 600} W`, 'Max System Voltage 1000 Vdc'];
  }
  const separator = random.pickItem('.,');
  const values = [
    `${specs.pmaxW} W`,
    `${specs.vocV} V`,
    `${specs.vmpV} V`,
    `${specs.iscA} A`,
    `${specs.impA} A`,
  ];
  return [
    ...random
      .pickItem(MODULE_CAPTION_SETS)
      .map((caption, index) => `${caption} ${values[index].replace('.', separator)}`),
    'Maximum System Voltage 1000 V',
    'Maximum Series Fuse 20 A',
  ];
}

function getPrintedText(entry, random) {
  const options =
    entry.kind === 'optimizer' && entry.manufacturer === 'SolarEdge' ? '-5RM4MRM' : '';
  const modelLine = `${random.pickItem(MODEL_CAPTIONS)}${entry.model}${options}`;
  const title = TITLES_BY_KIND[entry.kind];
  return [
    ...random.pickItem([
      [`${entry.manufacturer} ${title}`, modelLine],
      [entry.manufacturer.toUpperCase(), `${modelLine} ${title}`],
      [title, entry.manufacturer, modelLine],
      // The manufacturer is a logo that OCR does not read.
      [title, modelLine],
    ]),
    ...getRatingLines(entry, random),
    ...BOILERPLATE_LINES,
    `Serial No. KX${random.getInteger(1e9)}${random.getInteger(1e3)}`,
  ].join('\n');
}

function addOcrNoise(text, noise, random) {
  return text.replace(/./g, (character) => {
    if (character === ' ') {
      return random.getFraction() < DROPPED_SPACE_RATE ? '' : ' ';
    }
    if (random.getFraction() < noise.misreadRate) {
      return random.pickItem([
        '',
        random.pickItem(MISREAD_CHARACTERS),
        random.pickItem(MISREAD_CHARACTERS),
      ]);
    }
    if (character in HOMOGLYPHS && random.getFraction() < noise.homoglyphRate) {
      return random.pickItem(HOMOGLYPHS[character]);
    }
    return random.getFraction() < noise.spacingRate ? `${character} ` : character;
  });
}

/** Returns one record per entry, with simulated OCR noise, in the format of labels.json. */
export function generateLabels(entries, seed) {
  const random = createRandom(seed);
  return entries.map((entry) => {
    const { pmaxW: pmax, vocV: voc, vmpV: vmp, iscA: isc, impA: imp } = entry.specs;
    const noise = random.pickItem(NOISE_LEVELS);
    return {
      id: entry.id,
      kind: entry.kind === 'module' ? 'panel' : entry.kind,
      manufacturer: entry.manufacturer,
      model: entry.model,
      expectedSpecs: { pmax, voc, vmp, isc, imp },
      degradation: noise.degradation,
      ocrText: addOcrNoise(getPrintedText(entry, random), noise, random),
    };
  });
}

/** Returns count random entries: 60% modules, 30% inverters and 10% optimizers. */
export function sampleEntries(entries, count, seed) {
  const random = createRandom(seed);
  const getPools = (kind, weight) =>
    Array(weight).fill(entries.filter((entry) => entry.kind === kind));
  const pools = [...getPools('module', 6), ...getPools('inverter', 3), ...getPools('optimizer', 1)];
  return Array.from({ length: count }, () => random.pickItem(random.pickItem(pools)));
}
