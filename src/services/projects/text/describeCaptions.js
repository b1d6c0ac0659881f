/** The captions of the cards that offer cable sizes and breaker ratings. */
import { getWorstStatus } from '../../calculations/status';

export const UNKNOWN_CAPTION = { text: '–', status: null };

/** Returns the drop or rise of a size, in the color of the worst of its checks. */
export function describeSizeCaption(checks, { formatQuantity }) {
  const { value, max } = checks.find(({ unit }) => unit === '%');
  return {
    text:
      value === null
        ? UNKNOWN_CAPTION.text
        : formatQuantity(value, '%', { decimals: value < 10 ? 2 : 0, upperLimit: max }),
    status: getWorstStatus(checks.map(({ status }) => status)),
  };
}

export function describeBreakerCaption({ isTooSmall, isTooLarge }, { t }) {
  if (isTooSmall || isTooLarge) {
    return {
      text: t(isTooSmall ? 'projects.values.tooSmall' : 'projects.values.tooLarge'),
      status: 'fail',
    };
  }
  return { text: t('common.status.ok'), status: 'ok' };
}
