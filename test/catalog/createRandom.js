const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Returns a seeded Park-Miller generator. Unlike fast-check, it also runs in the Hermes CLI. */
export function createRandom(seed) {
  let state = seed;
  const getFraction = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  const getInteger = (limit) => Math.floor(getFraction() * limit);
  return { getFraction, getInteger, pickItem: (items) => items[getInteger(items.length)] };
}
