const BYPASS_DIODES_PER_MODULE = 3;

// Thresholds in units of one module's Voc.
const MAX_OPEN_CIRCUIT_READING = 0.25;
const MIN_DIODE_DEFICIT = 0.25;
const MIN_MODULE_DEVIATION = 0.75;
const MIN_MATCH_TOLERANCE = 0.1;
const MATCH_TOLERANCE_PER_MODULE = 0.03;

/** Returns the fault whose voltage is nearest to deficit, or null for a negligible deficit. */
function findNearestFault(deficit) {
  if (Math.abs(deficit) >= MIN_MODULE_DEVIATION) {
    const count = Math.round(Math.abs(deficit));
    if (deficit < 0) {
      return { code: 'extraModules', count, deficit: -count };
    }
    // A reversed module subtracts its voltage instead of adding it.
    return { code: count === 2 ? 'reversedModule' : 'missingModules', count, deficit: count };
  }
  if (deficit >= MIN_DIODE_DEFICIT) {
    const count = Math.round(deficit * BYPASS_DIODES_PER_MODULE);
    return { code: 'bypassDiodes', count, deficit: count / BYPASS_DIODES_PER_MODULE };
  }
  return null;
}

/** Returns { code, values } of the fault that explains measuredV, or null if none does. */
export function findVocCause(measuredV, expectedV, moduleCount) {
  const moduleVocV = expectedV / moduleCount;
  if (measuredV / moduleVocV < MAX_OPEN_CIRCUIT_READING) {
    return { code: 'openCircuit', values: {} };
  }
  const deficit = (expectedV - measuredV) / moduleVocV;
  const fault = findNearestFault(deficit);
  const matchTolerance = Math.max(MIN_MATCH_TOLERANCE, MATCH_TOLERANCE_PER_MODULE * moduleCount);
  if (fault === null || Math.abs(deficit - fault.deficit) > matchTolerance) {
    return null;
  }
  return { code: fault.code, values: { count: fault.count } };
}
