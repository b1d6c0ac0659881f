import { WARNING_LIMIT_RATIO } from '../../calculations/cableDrop';
import { drawLimitGauge } from '../../drawings/drawLimitGauge';
import { describeCheck, formatCheckValueParts } from './describeCheck';

/** Returns the props of a ResultCard. A value with only an upper limit is drawn on a gauge. */
export function describeCheckResult(check, system, i18n) {
  const { status, value, min, max, unit } = check;
  const { title, valueText, limitText, statusLabel } = describeCheck(check, system, i18n);
  const hasGauge = status !== null && value !== null && min === null && max > 0;
  const gauge = {
    value,
    limit: max,
    warningLimit: unit === '%' ? max * WARNING_LIMIT_RATIO : undefined,
    status,
    limitLabel: limitText,
  };
  return {
    primaryRow: {
      label: title,
      ...formatCheckValueParts(check, i18n),
      note: hasGauge ? null : limitText,
    },
    status,
    statusLabel,
    picture: hasGauge
      ? { description: `${valueText}, ${limitText}`, draw: (frame) => drawLimitGauge(gauge, frame) }
      : null,
  };
}
