import { getMinBreakerRating } from './breakers';
import { rateCable } from './cableRating';
import { hasSuitableCable, selectCable } from './cableSelection';
import { listPermittedSizes } from './circuitCriteria';
import { getCountry } from './countries';
import { isSolarCableTabulated, SOLAR_INSULATION } from './iecRating';
import { getLoadedConductorCount } from './supplies';
import { isAtLeast, isAtMost, roundUp } from './tolerance';

/** The last row of the IEC grouping table. */
export const MAX_CIRCUIT_COUNT = 20;

function createFinding(code, severity, values = {}, fix = null) {
  return { code, severity, values, fix };
}

/** Returns the inputs of one of partCount equal circuits that share the original route. */
function splitCircuit({ system, currentA, circuitCount, conductorCount }, partCount) {
  const addedCount = partCount - 1;
  const part = {
    currentA: roundUp((currentA / partCount) * 10) / 10,
    circuitCount: circuitCount + addedCount,
  };
  if (conductorCount !== null) {
    part.conductorCount = conductorCount + addedCount * getLoadedConductorCount(system);
  }
  return part;
}

function createSplitFinding(circuit) {
  const maxPartCount = MAX_CIRCUIT_COUNT - circuit.circuitCount + 1;
  for (let partCount = 2; partCount <= maxPartCount; partCount += 1) {
    const fix = splitCircuit(circuit, partCount);
    if (hasSuitableCable({ ...circuit, ...fix })) {
      return createFinding('splitCircuit', 'fail', { partCount }, fix);
    }
  }
  return createFinding('splitCircuit', 'fail', { partCount: null });
}

function isTemperaturePermitted(circuit) {
  const [crossSectionMm2] = listPermittedSizes(circuit);
  return rateCable({ ...circuit, crossSectionMm2 }).temperatureFactor !== null;
}

/** Returns the finding that explains why no cable is suitable. */
function explainMissingCable(circuit) {
  const isIec = circuit.standard === 'iec';
  if (isIec && circuit.insulation === SOLAR_INSULATION && !isSolarCableTabulated(circuit)) {
    return createFinding('solarCableNotTabulated', 'fail', {}, { insulation: 'XLPE' });
  }
  if (!isTemperaturePermitted(circuit)) {
    const change = isIec ? { insulation: 'XLPE' } : { isOnRoof: false };
    const fix = isTemperaturePermitted({ ...circuit, ...change }) ? change : null;
    return createFinding('temperatureTooHigh', 'fail', {}, fix);
  }
  return createSplitFinding(circuit);
}

function getNecFindings(circuit, { breakerA, selected }) {
  const findings = [];
  const minBreakerA = getMinBreakerRating(circuit.currentA, 'us125');
  if (!isAtLeast(breakerA, minBreakerA)) {
    findings.push(
      createFinding(
        'continuousFactorMissing',
        'warning',
        { minBreakerA },
        { breakerRule: 'us125' },
      ),
    );
  }
  if (circuit.terminalTempC === null) {
    const fix = { terminalTempC: 75 };
    const { crossSectionMm2 } = selectCable({ ...circuit, ...fix }).selected;
    if (crossSectionMm2 < selected.crossSectionMm2) {
      findings.push(createFinding('smallerWith75CTerminals', 'info', { crossSectionMm2 }, fix));
    }
  }
  const { ampacityA } = selected.rating;
  if (!isAtMost(breakerA, ampacityA)) {
    findings.push(createFinding('nextRatingUp', 'info', { breakerA, ampacityA }));
  }
  return findings;
}

function getIecFindings({ insulation, countryCode }) {
  const findings = [];
  // The other tables let the conductor exceed the 70 °C that most terminals are rated for.
  if (insulation !== 'PVC') {
    findings.push(createFinding('terminalsMayOverheat', 'info'));
  }
  if (getCountry(countryCode)?.maxBreakerAByMm2) {
    findings.push(createFinding('countryCapsUnconfirmed', 'info'));
  }
  return findings;
}

function getCableFindings(circuit, selection) {
  if (selection.selected === null) {
    return [explainMissingCable(circuit)];
  }
  return circuit.standard === 'nec' ? getNecFindings(circuit, selection) : getIecFindings(circuit);
}

/** Returns the findings of a selectCable result. Without a cable, the first one gives the reason. */
export function getSizingFindings(circuit, selection) {
  const findings = getCableFindings(circuit, selection);
  return circuit.system === 'dc' ? [...findings, createFinding('dcRatedDevice', 'info')] : findings;
}
