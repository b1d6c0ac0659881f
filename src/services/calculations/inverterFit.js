import { MAX_DC_AC_RATIO } from './inverter';
import { getStatusFromFindings } from './status';
import { isAtLeast, isAtMost, roundDown } from './tolerance';

/** Below this DC/AC ratio the user is told that a smaller inverter would do. */
const LOW_DC_AC_RATIO = 0.8;

/** Returns the STC power in W that one inverter takes; null if its power ratings are unknown. */
export function getMaxArrayPowerW({ maxPvPowerW, acPowerW }) {
  return maxPvPowerW ?? (acPowerW === null ? null : acPowerW * MAX_DC_AC_RATIO);
}

function getFindings({ arrayKwp, acPowerW, maxPvPowerW }, dcAcRatio) {
  const values = { dcAcRatio, maxPvPowerW };
  const maxArrayPowerW = getMaxArrayPowerW({ maxPvPowerW, acPowerW });
  if (!isAtMost(arrayKwp * 1000, maxArrayPowerW)) {
    const fix = { arrayKwp: roundDown(maxArrayPowerW) / 1000 };
    return maxPvPowerW === null
      ? [{ code: 'dcAcRatioHigh', severity: 'warning', values, fix }]
      : [{ code: 'arrayAboveMaxPvPower', severity: 'fail', values, fix }];
  }
  return isAtLeast(dcAcRatio, LOW_DC_AC_RATIO)
    ? []
    : [{ code: 'dcAcRatioLow', severity: 'info', values, fix: null }];
}

/**
 * Checks an array's power against one inverter. Exceeding the manufacturer's PV power fails;
 * where that is unknown, exceeding MAX_DC_AC_RATIO is a warning.
 *
 * @param {{ arrayKwp: number, acPowerW: number, maxPvPowerW: ?number }} inputs
 */
export function checkInverterFit(inputs) {
  const dcAcRatio = (inputs.arrayKwp * 1000) / inputs.acPowerW;
  const findings = getFindings(inputs, dcAcRatio);
  return { dcAcRatio, status: getStatusFromFindings(findings), findings };
}
