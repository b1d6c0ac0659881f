import { MAX_CURRENT_FACTOR } from '../../calculations/inputCurrent';
import { STRING_FUSE_RULES } from '../../calculations/stringFuse';
import { formatFuseCurrents } from './formatFuseCurrents';

const CLAUSES_BY_STANDARD = { iec: 'IEC 62548', nec: 'NEC 690.9' };

export function getFuseFormulaSteps(inputs, result, i18n) {
  const { t, formatNumber, formatQuantity, joinQuantityParts } = i18n;
  const { standard, stringCount } = inputs;
  const { reverseCurrentFactor, minFuseFactor, maxFuseFactor, minAmpacityFactor } =
    STRING_FUSE_RULES[standard];
  const { reverseCurrent, minFuse, maxFuse, minCableAmpacity } = formatFuseCurrents(
    inputs,
    result,
    i18n,
  );
  const symbols = { isc: 'Isc', count: 'N', maxSeriesFuse: t('catalog.specs.maxSeriesFuseA') };
  const numbers = {
    isc: formatNumber(inputs.iscA, { decimals: 3 }),
    count: stringCount,
    maxSeriesFuse: formatQuantity(inputs.maxSeriesFuseA, 'A'),
  };

  function formatProduct(factor, operand) {
    return factor === 1 ? operand : `${formatNumber(factor, { decimals: 4 })} × ${operand}`;
  }

  /** formatExpression is called once with the symbols and once with the user's numbers. */
  function createStep(label, formatExpression, resultParts) {
    return {
      label,
      formula: formatExpression(symbols),
      substitution: `${formatExpression(numbers)} = ${joinQuantityParts(resultParts)}`,
    };
  }

  const reverseCurrentStep = createStep(
    `${t('strings.fuse.reverseCurrent')} (${CLAUSES_BY_STANDARD[standard]})`,
    ({ count, isc }) => `(${count} − 1) × ${formatProduct(reverseCurrentFactor, isc)}`,
    reverseCurrent,
  );
  if (!result.isFuseRequired) {
    const formatAmpacity = ({ count, isc }) =>
      `max(${formatProduct(minAmpacityFactor, isc)}; (${count} − 1) × ${formatProduct(MAX_CURRENT_FACTOR, isc)})`;
    return [
      reverseCurrentStep,
      createStep(t('strings.fuse.minCableAmpacity'), formatAmpacity, minCableAmpacity),
    ];
  }

  const formatMinFuse = ({ isc }) => formatProduct(minFuseFactor, isc);
  if (standard === 'nec') {
    return [
      reverseCurrentStep,
      createStep(t('strings.fuse.ratingAtLeast'), formatMinFuse, minFuse),
    ];
  }
  const formatMaxFuse = ({ isc, maxSeriesFuse }) =>
    `min(${formatProduct(maxFuseFactor, isc)}; ${maxSeriesFuse})`;
  return [
    reverseCurrentStep,
    createStep(t('strings.fuse.ratingAbove'), formatMinFuse, minFuse),
    createStep(t('strings.fuse.ratingAtMost'), formatMaxFuse, maxFuse),
  ];
}
