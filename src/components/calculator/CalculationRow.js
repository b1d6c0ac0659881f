import { getTool } from '../../services/calculators/tools';
import { describeCalculation } from '../../services/savedCalculations/describeCalculation';
import { useLayout } from '../hooks/useLayout';
import { useOpenTool } from '../hooks/useOpenTool';
import { ListRow } from '../ListRow';
import { useI18n } from '../providers/ServicesProvider';
import { StatusBadge } from '../StatusBadge';

const MIN_WIDTH_FOR_TRAILING_BADGE = 340;

/** A saved calculation that reopens in its tool. */
export function CalculationRow({ calculation, action }) {
  const i18n = useI18n();
  const openTool = useOpenTool();
  const { contentWidth } = useLayout();
  const { icon, tone } = getTool(calculation.tool);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      {...describeCalculation(calculation, i18n)}
      trailing={calculation.status ? <StatusBadge status={calculation.status} /> : undefined}
      isTrailingBelow={contentWidth < MIN_WIDTH_FOR_TRAILING_BADGE}
      action={action}
      onPress={() => openTool(calculation.tool, { calculationId: calculation.id })}
    />
  );
}
