import { convertCecModuleRow } from './cecModules';

const source = { type: 'cec', date: '2019-03-05' };
const baseRow = {
  Name: 'Canadian Solar Inc. CS6K-300MS',
  STC: '299.92',
  Length: '1.644',
  Width: '0.986',
  I_sc_ref: '9.7',
  V_oc_ref: '39.7',
  I_mp_ref: '9.2',
  V_mp_ref: '32.6',
  alpha_sc: '0.00485',
  beta_oc: '-0.1191',
  gamma_r: '-0.4',
};

function convertRow(changes) {
  return convertCecModuleRow({ ...baseRow, ...changes }, source);
}

describe('convertCecModuleRow', () => {
  it('splits Name into trade name and model', () => {
    expect(convertRow()).toMatchObject({ manufacturer: 'Canadian Solar', model: 'CS6K-300MS' });
  });

  it('splits Name at the Manufacturer column of a newer list', () => {
    const entry = convertRow({
      Name: 'Nova Cell (Europe) GmbH Black 400',
      Manufacturer: 'Nova Cell (Europe) GmbH',
    });

    expect(entry).toMatchObject({ manufacturer: 'Nova Cell', model: 'Black 400' });
  });

  it('keeps an underscore that is part of the model', () => {
    expect(convertRow({ Name: 'AU Optronics PM060MB2_300' }).model).toBe('PM060MB2_300');
  });

  it('converts V/K and A/K to %/°C', () => {
    expect(convertRow().specs).toMatchObject({
      vocCoefficientPercentPerC: -0.3,
      iscCoefficientPercentPerC: 0.05,
      pmaxCoefficientPercentPerC: -0.4,
    });
  });

  it.each([
    ['vocCoefficientPercentPerC', { beta_oc: '-0.001191' }],
    ['iscCoefficientPercentPerC', { alpha_sc: '-0.00485' }],
    ['pmaxCoefficientPercentPerC', { gamma_r: '-0.7' }],
  ])('treats an implausible %s as unknown', (key, changes) => {
    expect(convertRow(changes).specs[key]).toBeNull();
  });

  it('takes pmaxW from the model when it is within 3% of STC', () => {
    expect(convertRow({ STC: '305.4' }).specs.pmaxW).toBe(300);
  });

  it('rounds STC when no number in the model is within 3%', () => {
    expect(convertRow({ STC: '314.6' }).specs.pmaxW).toBe(315);
  });

  it('converts dimensions to millimeters', () => {
    expect(convertRow().specs).toMatchObject({ lengthMm: 1644, widthMm: 986 });
  });

  it('treats empty cells as unknown', () => {
    expect(convertRow({ Length: '', alpha_sc: '' }).specs).toMatchObject({
      lengthMm: null,
      iscCoefficientPercentPerC: null,
    });
  });

  it.each([
    ['the unit header line', { Name: 'Units', STC: '', V_oc_ref: 'V' }],
    ['a row without Voc', { V_oc_ref: '' }],
    ['a row without a model', { Name: 'Sharp' }],
  ])('returns null for %s', (_, changes) => {
    expect(convertRow(changes)).toBeNull();
  });
});
