import { getSearchKey } from '../../src/services/catalog/searchKey';
import { createRandom } from './createRandom';

/** Returns key with one substitution, deletion, insertion or transposition. */
export function addTypo(key, random) {
  const position = random.getInteger(key.length - 1);
  const character = random.pickItem('abcdefghijklmnopqrstuvwxyz0123456789');
  const [first, second] = key.slice(position);
  const replacement = random.pickItem([
    character + second,
    second,
    first + character + second,
    second + first,
  ]);
  return key.slice(0, position) + replacement + key.slice(position + 2);
}

/** Returns the text of the search field after each keystroke of one query per entry. */
export function generateKeystrokes(entries, seed) {
  const random = createRandom(seed);
  return entries.flatMap(({ manufacturer, model }) => {
    const key = getSearchKey(model);
    const query = random.pickItem([model, key, `${manufacturer} ${model}`, addTypo(key, random)]);
    return Array.from(query, (_, position) => query.slice(0, position + 1));
  });
}
