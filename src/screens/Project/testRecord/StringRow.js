import { useLayout } from '../../../components/hooks/useLayout';
import { useOpenRoute } from '../../../components/hooks/useOpenRoute';
import { ListRow } from '../../../components/ListRow';
import { useI18n } from '../../../components/providers/ServicesProvider';
import { StatusBadge } from '../../../components/StatusBadge';
import { describeTestedString } from '../../../services/testRecords/describeTestedString';
import { describeTestStatus } from '../../../services/testRecords/describeTests';

const MIN_WIDTH_FOR_TRAILING_BADGE = 340;

/** An entry of evaluateTestRecord that opens its measurements. */
export function StringRow({ projectId, entry }) {
  const i18n = useI18n();
  const openRoute = useOpenRoute();
  const { contentWidth } = useLayout();
  const { string, status } = entry;
  return (
    <ListRow
      icon="solar-panel"
      tone="solar"
      {...describeTestedString(string, i18n)}
      trailing={<StatusBadge status={status} label={describeTestStatus(status, [entry], i18n)} />}
      isTrailingBelow={contentWidth < MIN_WIDTH_FOR_TRAILING_BADGE}
      onPress={() => openRoute('StringTest', { projectId, stringId: string.id })}
    />
  );
}
