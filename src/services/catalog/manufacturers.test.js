import {
  getManufacturerKeys,
  getTradeName,
  removeManufacturerPrefix,
  splitManufacturerAndModel,
} from './manufacturers';

describe('getTradeName', () => {
  it.each([
    ['Canadian Solar Inc.', 'Canadian Solar'],
    ['CSI Solar Co. Ltd.', 'Canadian Solar'],
    ['Huawei Technologies Co - Ltd ', 'Huawei'],
    ['Hanwha Q CELLS (Qidong) Co._ Ltd.', 'Hanwha Q CELLS'],
    ['Kyocera Solar', 'Kyocera'],
  ])('maps %s to %s', (companyName, expected) => {
    expect(getTradeName(companyName)).toBe(expected);
  });

  it('removes the legal form of an unknown company', () => {
    expect(getTradeName('Nova Cell Co., Ltd.')).toBe('Nova Cell');
  });
});

describe('splitManufacturerAndModel', () => {
  it('splits at the longest known prefix', () => {
    expect(
      splitManufacturerAndModel('SolarWorld Industries GmbH Sunmodule Plus SW 240 poly'),
    ).toEqual({ manufacturer: 'SolarWorld', model: 'Sunmodule Plus SW 240 poly' });
  });

  it('ends an unknown manufacturer before the first word with a digit', () => {
    expect(splitManufacturerAndModel('Nova Cell Ltd. NC-400 Black')).toEqual({
      manufacturer: 'Nova Cell',
      model: 'NC-400 Black',
    });
  });
});

describe('removeManufacturerPrefix', () => {
  it('removes a repeated manufacturer', () => {
    expect(removeManufacturerPrefix('Fronius Primo 5.0-1', 'Fronius')).toBe('Primo 5.0-1');
  });

  it('keeps the manufacturer when the remainder is too short to identify a model', () => {
    expect(removeManufacturerPrefix('Delta 15 TL', 'Delta')).toBe('Delta 15 TL');
  });
});

describe('getManufacturerKeys', () => {
  it('returns the full name and the name without generic words', () => {
    expect(getManufacturerKeys('Trina Solar')).toEqual(['trinasolar', 'trina']);
  });

  it('returns no key for an empty manufacturer', () => {
    expect(getManufacturerKeys('')).toEqual([]);
  });
});
