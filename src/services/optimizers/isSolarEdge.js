/** Returns whether an equipment entry is made by SolarEdge, in any spelling of that name. */
export function isSolarEdge({ manufacturer }) {
  return /solar[\s-]*edge/i.test(manufacturer);
}
