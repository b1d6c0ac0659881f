import { isAtMost } from '../../calculations/tolerance';
import { isSolarEdge } from '../../optimizers/isSolarEdge';
import { findUnitMismatch } from '../strings/coefficientField';
import { findSiteMinTempC } from '../strings/temperatureFields';

function createWarning(code, values, fix) {
  return { code, severity: 'warning', values, fix };
}

function checkCoefficientUnit({ vocCoefficientPercentPerC, vocV }) {
  const mismatch = findUnitMismatch(vocCoefficientPercentPerC, vocV);
  // A mismatch that overstates cold Voc is safe, and its fix would lower a possibly correct value.
  if (mismatch === null || mismatch.percentPerC > vocCoefficientPercentPerC) {
    return null;
  }
  return createWarning('coefficientUnit', {}, { vocCoefficientPercentPerC: mismatch.percentPerC });
}

function checkSiteMinimum({ location, minTempC }) {
  const siteMinTempC = findSiteMinTempC(location);
  if (siteMinTempC === null || isAtMost(minTempC, siteMinTempC)) {
    return null;
  }
  return createWarning('minTempAboveSiteMinimum', { siteMinTempC }, { minTempC: siteMinTempC });
}

function checkInverterType({ inverter }) {
  return inverter !== null && isSolarEdge(inverter)
    ? createWarning('inverterNeedsOptimizers', {}, null)
    : null;
}

/** Returns the warnings on inputs that are valid, but make the module count range unreliable. */
export function getInputFindings(inputs) {
  return [checkCoefficientUnit(inputs), checkSiteMinimum(inputs), checkInverterType(inputs)].filter(
    (finding) => finding !== null,
  );
}
