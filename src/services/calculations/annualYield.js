/**
 * Returns the annual yield for a known specific yield.
 *
 * @param {object} inputs
 * @param {number} inputs.arrayKwp
 * @param {number} inputs.specificYieldKwhPerKwp Includes the usual system losses.
 * @param {number | null} [inputs.lossPercent] In addition to those losses.
 */
export function calculateAnnualYield({ arrayKwp, specificYieldKwhPerKwp, lossPercent }) {
  const annualKwh = arrayKwp * specificYieldKwhPerKwp * (1 - (lossPercent ?? 0) / 100);
  return { annualKwh, status: null, findings: [] };
}
