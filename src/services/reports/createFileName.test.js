import { createFileName } from './createFileName';

const date = new Date(2027, 0, 9);

describe('createFileName', () => {
  it('joins the non-empty title parts and the local date', () => {
    expect(createFileName(['Voltage drop', undefined, 'Roof A'], date, 'pdf')).toBe(
      'Voltage drop - Roof A - 2027-01-09.pdf',
    );
  });

  it('replaces reserved characters', () => {
    expect(createFileName(['<b>Roof & "A"/1'], date, 'pdf')).toBe('b Roof & A 1 - 2027-01-09.pdf');
  });

  it('removes relative path segments', () => {
    expect(createFileName(['../../roof'], date, 'pdf')).toBe('roof - 2027-01-09.pdf');
  });

  it('stays within 255 bytes', () => {
    expect(Buffer.byteLength(createFileName(['🌞'.repeat(120)], date, 'pdf'))).toBeLessThanOrEqual(
      255,
    );
  });
});
