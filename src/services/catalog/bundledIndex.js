/** Returns the index of the bundled catalog. The first call loads it. */
export function getBundledIndex() {
  return require('./generated/catalogIndex.json');
}
