/** Returns `{ value, unit }` of each current. A minimum is rounded up and a maximum down. */
export function formatFuseCurrents({ maxSeriesFuseA }, result, { formatQuantityParts }) {
  const formatCurrent = (currentA, options) =>
    currentA === null ? { value: '–' } : formatQuantityParts(currentA, 'A', options);
  return {
    reverseCurrent: formatCurrent(result.reverseCurrentA, { upperLimit: maxSeriesFuseA }),
    minFuse: formatCurrent(result.minFuseA, { rounding: 'up' }),
    maxFuse: formatCurrent(result.maxFuseA, { rounding: 'down' }),
    minCableAmpacity: formatCurrent(result.minCableAmpacityA, { rounding: 'up' }),
  };
}
