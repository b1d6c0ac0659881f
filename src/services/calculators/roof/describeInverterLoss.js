const MESSAGE_KEYS = {
  inverterTooSmall: 'climate.yield.inverterTooSmall',
  inverterTooLarge: 'climate.yield.inverterTooLarge',
};

/** Describes a finding of checkInverterLoss. */
export function describeInverterLoss({ code, values }, { t, formatQuantity }) {
  return {
    title: t('climate.yield.inverterLoss', {
      loss: formatQuantity(values.lossPercent, '%', { decimals: 0 }),
    }),
    message: t(MESSAGE_KEYS[code]),
    fixLabel: t('climate.yield.useInverter', { power: formatQuantity(values.inverterKw, 'kW') }),
  };
}
