import { memo } from 'react';
import { useLayout } from '../../components/hooks/useLayout';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { joinParts } from '../../services/i18n/joinParts';
import { describeCheck } from '../../services/projects/text/describeCheck';
import { isBadgeBelow } from './isBadgeBelow';

/** Returns the props of a CheckRow as primitives, so that an unchanged row does not render. */
export function getCheckRowProps(check, system, i18n) {
  const { title, valueText, limitText, statusLabel, message } = describeCheck(check, system, i18n);
  const isChecked = check.status !== null;
  return {
    checkId: check.id,
    status: check.status,
    statusLabel,
    title,
    subtitle: joinParts(
      isChecked ? [valueText, limitText] : [check.value !== null && valueText, message],
    ),
  };
}

export const CheckRow = memo(function CheckRow({
  checkId,
  status,
  statusLabel,
  title,
  subtitle,
  onPress,
}) {
  const layout = useLayout();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<StatusBadge status={status} />}
      isTrailingBelow={isBadgeBelow(statusLabel, layout)}
      onPress={() => onPress(checkId)}
    />
  );
});
