import { getTool } from '../../services/calculators/tools';
import { useOpenTool } from '../hooks/useOpenTool';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { useI18n } from '../providers/ServicesProvider';

/** @param {{ toolId: string, title?: string, description: string, inputs: object }[]} props.nextTools */
export function NextToolList({ nextTools }) {
  const { t } = useI18n();
  const openTool = useOpenTool();
  return (
    <ListCard>
      {nextTools.map(({ toolId, title, description, inputs }) => {
        const { icon, tone, nameKey } = getTool(toolId);
        return (
          <ListRow
            key={toolId}
            icon={icon}
            tone={tone}
            title={title ?? t('common.calculator.openIn', { tool: t(nameKey) })}
            subtitle={description}
            onPress={() => openTool(toolId, { inputs })}
          />
        );
      })}
    </ListCard>
  );
}
