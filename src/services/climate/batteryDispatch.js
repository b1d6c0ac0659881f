import { DAYS_IN_MONTH, DAY_TYPE, HOURS_PER_DAY, getMonthStartIndex } from './typicalYear';

export const ROUND_TRIP_EFFICIENCY = 0.85;

const MAX_KW_PER_KWH = 0.5;
const { overcast, average, clear } = DAY_TYPE;
const DAY_SEQUENCE = [clear, clear, average, overcast, overcast, average];

/**
 * Returns what one day asks of a battery with power limit maxPowerKw: demandKwh in total, and
 * netChangesKwh, the requested changes of its charge. Consecutive hours of the same sign are merged,
 * which gives the same result because the charge reaches a limit at most once among them.
 */
function summarizeDay({ surplusKwh, deficitKwh }, startIndex, maxPowerKw) {
  const endIndex = startIndex + HOURS_PER_DAY;
  const netChangesKwh = [];
  let pendingChangeKwh = 0;
  let demandKwh = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    const surplus = surplusKwh[index];
    const deficit = deficitKwh[index];
    // Comparisons are faster than Math.min on Hermes, and this loop runs for every battery size.
    const charge = ROUND_TRIP_EFFICIENCY * (surplus < maxPowerKw ? surplus : maxPowerKw);
    const demand = deficit < maxPowerKw ? deficit : maxPowerKw;
    const change = charge - demand;
    if (change * pendingChangeKwh < 0) {
      netChangesKwh.push(pendingChangeKwh);
      pendingChangeKwh = 0;
    }
    pendingChangeKwh += change;
    demandKwh += demand;
  }
  netChangesKwh.push(pendingChangeKwh);
  return { demandKwh, netChangesKwh };
}

/**
 * Returns the energy in kWh that a battery delivers in a year. It starts empty, runs DAY_SEQUENCE
 * in each month and carries its charge over.
 *
 * @param {object} directUse Result of simulateDirectUse.
 * @param {number} usableKwh
 */
export function simulateBatteryDischarge(directUse, usableKwh) {
  const maxPowerKw = MAX_KW_PER_KWH * usableKwh;
  let storedKwh = 0;
  let annualDischargeKwh = 0;

  DAYS_IN_MONTH.forEach((dayCount, monthIndex) => {
    const monthStartIndex = getMonthStartIndex(monthIndex);
    const days = [overcast, average, clear].map((dayType) =>
      summarizeDay(directUse, monthStartIndex + dayType * HOURS_PER_DAY, maxPowerKw),
    );
    let dischargeKwh = 0;
    for (const dayType of DAY_SEQUENCE) {
      dischargeKwh += days[dayType].demandKwh;
      for (const changeKwh of days[dayType].netChangesKwh) {
        storedKwh += changeKwh;
        if (storedKwh < 0) {
          // The grid supplies the part of the demand that the empty battery cannot.
          dischargeKwh += storedKwh;
          storedKwh = 0;
        } else if (storedKwh > usableKwh) {
          storedKwh = usableKwh;
        }
      }
    }
    annualDischargeKwh += (dischargeKwh * dayCount) / DAY_SEQUENCE.length;
  });
  return annualDischargeKwh;
}
