import { memo } from 'react';
import { CalculationRow } from './CalculationRow';
import { IconButton } from '../IconButton';
import { useI18n } from '../providers/ServicesProvider';
import { SwipeToDelete } from '../SwipeToDelete';
import { getTool } from '../../services/calculators/tools';

export const SavedCalculationRow = memo(function SavedCalculationRow({
  calculation,
  onShowMenu,
  onDelete,
}) {
  const { t } = useI18n();
  const name = calculation.name || t(getTool(calculation.tool).nameKey);
  return (
    <SwipeToDelete onDelete={() => onDelete(calculation.id, name)}>
      <CalculationRow
        calculation={calculation}
        action={
          <IconButton
            icon="dots-vertical"
            size={22}
            color="textSecondary"
            label={t('common.actions.actionsFor', { name })}
            onPress={() => onShowMenu(calculation.id, name)}
          />
        }
      />
    </SwipeToDelete>
  );
});
