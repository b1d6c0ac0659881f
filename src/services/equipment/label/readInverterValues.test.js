import labels from '../../../../test/fixtures/labels.json';
import { readInverterValues } from './readInverterValues';

const VALUES = ['1100 V', '160-950 V', '2 x 16 A', '20/20 A', '400 V', '8000 W', '13.3 A'];
const LIMITS = {
  maxDcVoltageV: 1100,
  mpptMinV: 160,
  mpptMaxV: 950,
  maxInputCurrentPerMpptA: 16,
  maxIscPerMpptA: 20,
  acPowerW: 8000,
  maxAcCurrentA: 13.3,
};
const CAPTIONS_BY_LANGUAGE = {
  nl: 'Max. ingangsspanning|MPPT-spanningsbereik|Max. ingangsstroom|Max. kortsluitstroom|Nominale AC-spanning|Nominaal AC-vermogen|Max. uitgangsstroom',
  en: 'Max. input voltage|MPPT voltage range|Max. input current|Isc PV|Nominal AC voltage|Rated output power|Max. output current',
  de: 'Max. Eingangsspannung|MPP-Spannungsbereich|Max. Eingangsstrom|Max. Kurzschlussstrom|AC-Nennspannung|AC-Nennleistung|Max. Ausgangsstrom',
  es: 'Tensión máx. de entrada|Rango de tensión MPPT|Corriente máx. de entrada|Corriente de cortocircuito|Tensión nominal CA|Potencia nominal CA|Corriente máx. de salida',
  pt: 'Tensão máx. de entrada|Faixa de tensão MPPT|Corrente máx. de entrada|Corrente de curto-circuito|Tensão nominal CA|Potência nominal CA|Corrente máx. de saída',
};

function createLabel(language, values = VALUES) {
  const captions = CAPTIONS_BY_LANGUAGE[language].split('|');
  return values.map((value, index) => `${captions[index] ?? ''} ${value}`).join('\n');
}

describe('readInverterValues', () => {
  it.each(Object.keys(CAPTIONS_BY_LANGUAGE))('reads a label with %s captions', (language) => {
    expect(readInverterValues(createLabel(language))).toMatchObject(LIMITS);
  });

  it('reads a label whose values are one row too low', () => {
    expect(readInverterValues(createLabel('en', ['', ...VALUES]))).toMatchObject(LIMITS);
  });

  it('reads text that has all captions before all values', () => {
    const text = [...CAPTIONS_BY_LANGUAGE.en.split('|'), ...VALUES].join('\n');

    expect(readInverterValues(text)).toMatchObject(LIMITS);
  });

  it.each(['8 kW', '8,0 kW', '8,000 W', '8.000 W'])('reads %s as 8000 W', (power) => {
    expect(readInverterValues(createLabel('en').replace('8000 W', power)).acPowerW).toBe(8000);
  });

  it.each(['13.3 Aa.c.', '13.3 a.c.A', '13.3Aac'])('reads %s as 13.3 A', (current) => {
    const text = createLabel('en').replace('13.3 A', current);

    expect(readInverterValues(text).maxAcCurrentA).toBe(13.3);
  });

  it('confirms the maximum DC voltage by the PV range on a label without an MPPT range', () => {
    const values = readInverterValues('Max. PV voltage 550 d.c.V\nPV voltage range 80-550 d.c.V');

    expect(values).toMatchObject({ maxDcVoltageV: 550, mpptMaxV: null });
  });

  it('ignores the battery section of a hybrid inverter', () => {
    const text = `${createLabel('en')}\nBattery voltage range 80-460 V\nMax. charge current 30 A`;

    expect(readInverterValues(text)).toMatchObject(LIMITS);
  });

  it.each([
    ['maxDcVoltageV', 'is below the MPPT range', '1100 V', '100 V'],
    ['maxDcVoltageV', 'is far above the MPPT range', '1100 V', '1400 V'],
    ['maxAcCurrentA', 'contradicts the AC power', '13.3 A', '133 A'],
    ['maxInputCurrentPerMpptA', 'may be the total of all inputs', '2 x 16 A', '16 A'],
    ['maxIscPerMpptA', 'differs between inputs', '20/20 A', '40/20 A'],
  ])('returns null for %s when it %s', (key, description, printed, recognized) => {
    expect(readInverterValues(createLabel('en').replace(printed, recognized))[key]).toBeNull();
  });

  it('offers no wrong value on recorded OCR output', () => {
    const wrongLabels = labels
      .filter(({ kind }) => kind === 'inverter')
      .filter(({ ocrText, expectedSpecs }) => {
        const expected = {
          acPowerW: expectedSpecs.acPower,
          maxDcVoltageV: expectedSpecs.maxDcVoltage,
          mpptMinV: expectedSpecs.mpptMin,
          mpptMaxV: expectedSpecs.mpptMax,
        };
        const values = Object.entries(readInverterValues(ocrText));
        return values.some(([key, value]) => value !== null && value !== expected[key]);
      });

    expect(wrongLabels).toEqual([]);
  });
});
