/** Returns the texts of a finding of recommendInverter. */
export function describeInverterFinding({ code, values }, { t, formatQuantity }) {
  if (code === 'aboveSinglePhaseLimit') {
    return {
      title: t('advice.inverter.singlePhase.title'),
      message: t('advice.inverter.singlePhase.message', {
        limit: formatQuantity(values.singlePhaseLimitKva, 'kVA'),
      }),
    };
  }
  if (code === 'belowSmallestInverter') {
    return {
      title: t('advice.inverter.belowList.title'),
      message: t('advice.inverter.belowList.message', {
        power: formatQuantity(values.requiredKw, 'kW'),
      }),
    };
  }
  return {
    title: t('advice.inverter.aboveList.title'),
    message: t('advice.inverter.aboveList.message', {
      unitCount: values.unitCount,
      power: formatQuantity(values.unitKw, 'kW'),
    }),
    fixLabel: t('advice.inverter.aboveList.fix', { unitCount: values.unitCount }),
  };
}
