import { memo } from 'react';
import { ListCardItem } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useI18n } from '../../components/providers/ServicesProvider';
import { formatFamily } from '../../services/optimizers/describeOptimizer';

export const OptimizerRow = memo(function OptimizerRow({ optimizer, isFirst, isLast, onSelect }) {
  const i18n = useI18n();
  const { model, ratedInputPowerW } = optimizer;
  const family = formatFamily(optimizer, i18n);
  return (
    <ListCardItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        icon="swap-horizontal"
        tone="electrical"
        title={model}
        subtitle={
          ratedInputPowerW === null
            ? family
            : `${family} · ${i18n.formatQuantity(ratedInputPowerW, 'W')}`
        }
        onPress={() => onSelect(model)}
      />
    </ListCardItem>
  );
});
