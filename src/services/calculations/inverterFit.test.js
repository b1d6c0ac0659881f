import { checkInverterFit } from './inverterFit';

const inverter = { acPowerW: 5000, maxPvPowerW: 6500 };

describe('checkInverterFit', () => {
  it('accepts an array of exactly maxPvPowerW', () => {
    expect(checkInverterFit({ ...inverter, arrayKwp: 6.5 })).toEqual({
      dcAcRatio: 1.3,
      status: 'ok',
      findings: [],
    });
  });

  it('fails an array above maxPvPowerW and offers that power as the fix', () => {
    expect(checkInverterFit({ ...inverter, arrayKwp: 6.6 })).toMatchObject({
      status: 'fail',
      findings: [{ fix: { arrayKwp: 6.5 } }],
    });
  });

  it('warns above a ratio of 1.5 when maxPvPowerW is unknown', () => {
    expect(checkInverterFit({ ...inverter, maxPvPowerW: null, arrayKwp: 7.6 }).status).toBe(
      'warning',
    );
  });

  it('accepts a ratio above 1.5 that the manufacturer allows', () => {
    expect(checkInverterFit({ ...inverter, maxPvPowerW: 10000, arrayKwp: 9 }).status).toBe('ok');
  });

  it('notes an oversized inverter without changing the status', () => {
    expect(checkInverterFit({ ...inverter, arrayKwp: 3 })).toMatchObject({
      status: 'ok',
      findings: [{ code: 'dcAcRatioLow' }],
    });
  });
});
