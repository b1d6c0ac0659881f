import { MIN_DWELLING_SERVICE_A } from '../../calculations/busbar';
import { roundDown } from '../../calculations/tolerance';
import { getLoadCount, getLoadCurrent } from './loadFields';

/** Converts a lower inverterCurrentA to form inputs: fewer inverters, or else a smaller one. */
function describeInverterFix({ inverterCurrentA }, inputs, { t, formatQuantity }) {
  const currentPerInverterA = getLoadCurrent(inputs) / getLoadCount(inputs);
  const inverterCount = roundDown(inverterCurrentA / currentPerInverterA);
  if (inverterCount > 0) {
    return {
      fix: { inverterCount },
      fixLabel: t('circuits.busbar.useCount', { count: inverterCount }),
    };
  }
  return {
    fix: { inverter: null, loadInput: 'current', currentA: inverterCurrentA },
    fixLabel: t('circuits.busbar.useInverter', { current: formatQuantity(inverterCurrentA, 'A') }),
  };
}

function getMainFixLabel({ mainBreakerA }, { t, formatQuantity }) {
  return t('circuits.busbar.useMain', { rating: formatQuantity(mainBreakerA, 'A') });
}

function describeExceededBusbar({ values, fix }, inputs, i18n) {
  const { t, formatQuantity } = i18n;
  const excess = formatQuantity(values.sourceSumA - values.limitA, 'A', { rounding: 'up' });
  const title = t('circuits.busbar.exceeded.title', { excess });
  if (fix?.mainBreakerA) {
    return {
      title,
      message: t('circuits.busbar.exceeded.smallerMain'),
      fixLabel: getMainFixLabel(fix, i18n),
    };
  }
  return {
    title,
    message: t('circuits.busbar.exceeded.smallerInverter', {
      minimum: formatQuantity(MIN_DWELLING_SERVICE_A, 'A'),
    }),
    ...(fix ? describeInverterFix(fix, inputs, i18n) : {}),
  };
}

/** Returns the texts of a finding of checkBusbar. */
export function describeBusbarFinding(finding, inputs, result, i18n) {
  const { t } = i18n;
  if (finding.code === 'busbarExceeded') {
    return describeExceededBusbar(finding, inputs, i18n);
  }
  if (finding.code === 'mainExceedsBusbar') {
    return {
      title: t('circuits.busbar.mainTooLarge.title'),
      message: t('circuits.busbar.mainTooLarge.message'),
      fixLabel: finding.fix ? getMainFixLabel(finding.fix, i18n) : null,
    };
  }
  return {
    title: t('circuits.busbar.oppositeEnd.title'),
    message: t('circuits.busbar.oppositeEnd.message'),
  };
}
