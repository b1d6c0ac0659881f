import fc from 'fast-check';
import * as v from 'valibot';
import { formatLocationName } from './formatLocation';
import { locationSchema } from './locationSchema';
import { MAX_TOWN_RESULT_COUNT, searchTowns } from './townSearch';

describe('searchTowns', () => {
  it.each([
    ['München', 'München, Bayern, DE'],
    ['munchen', 'München, Bayern, DE'],
    ['MUENCHEN ', 'München, Bayern, DE'],
    ['Munich', 'München, Bayern, DE'],
    ['80331 München', 'München, Bayern, DE'],
    ['Lisboa', 'Lisboa, PT'],
    ['Lissabon', 'Lisboa, PT'],
    ['Den Haag', 'Den Haag, Zuid-Holland, NL'],
    ['’s-Gravenhage', 'Den Haag, Zuid-Holland, NL'],
    ['3511 AB Utrecht', 'Utrecht, NL'],
    ['sao paulo - sp', 'São Paulo, BR'],
    ['Giessen', 'Gießen, Hessen, DE'],
    ['Tromso', 'Tromsø, NO'],
    ['Saint Louis', 'St. Louis, Missouri, US'],
    ['St. Pölten', 'Sankt Pölten, Niederösterreich, AT'],
    ['San Sebastián', 'Donostia / San Sebastián, País Vasco, ES'],
    ['Frankfurt/Oder', 'Frankfurt (Oder), Brandenburg, DE'],
    ['Portland', 'Portland, Oregon, US'],
    ['Portland, ME', 'Portland, Maine, US'],
    ['Valencia Spanien', 'Valencia, Comunidad Valenciana, ES'],
    ['amst', 'Amsterdam, Noord-Holland, NL'],
    ['Sta. Maria RS', 'Santa Maria, Rio Grande do Sul, BR'],
    ['Tangara da Serra', 'Tangará da Serra, Mato Grosso, BR'],
  ])('ranks first for "%s": %s', (query, expectedName) => {
    expect(formatLocationName(searchTowns(query)[0])).toBe(expectedName);
  });

  it.each([
    ['Hauptstraße 5, D-80331 München', 'München, Bayern, DE'],
    ['Köln-Porz', 'Köln, Nordrhein-Westfalen, DE'],
    ['Frankfurt an der Oder', 'Frankfurt (Oder), Brandenburg, DE'],
    ['Marbella, Málaga', 'Marbella, Andalucía, ES'],
    ['123 Main St, Springfield, IL', 'Springfield, Illinois, US'],
  ])('finds the town in the address "%s": %s', (query, expectedName) => {
    expect(formatLocationName(searchTowns(query)[0])).toBe(expectedName);
  });

  it('lists a town that is in both source packages once', () => {
    expect(searchTowns('Amersfoort')).toHaveLength(1);
  });

  it('ranks a town in homeCountryCode above a larger one of the same name', () => {
    expect(searchTowns('Córdoba', { homeCountryCode: 'ES' })[0].countryCode).toBe('ES');
  });

  it('limits the number of results', () => {
    expect(searchTowns('san')).toHaveLength(MAX_TOWN_RESULT_COUNT);
  });

  it.each(['', ' ', 'a', '12345', 'qqqq', '.*'])('returns no town for "%s"', (query) => {
    expect(searchTowns(query)).toEqual([]);
  });

  it('returns only valid locations for arbitrary text', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z]{2,3}$/)),
        (query) => {
          expect(v.is(v.array(locationSchema), searchTowns(query))).toBe(true);
        },
      ),
      { seed: 1 },
    );
  });
});
