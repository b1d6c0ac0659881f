import { View } from 'react-native';
import { Picture } from '../../components/charts/Picture';
import { useLayout } from '../../components/hooks/useLayout';
import { useI18n } from '../../components/providers/ServicesProvider';
import { RESULT_CARD_PADDING, ResultSurface } from '../../components/results/ResultCard';
import { StatRow } from '../../components/results/StatRow';
import { Text } from '../../components/Text';
import { getEntryCaption, getKeySpecRows } from '../../services/catalog/describeEntry';

export function EntryHeadline({ entry, picture }) {
  const i18n = useI18n();
  const innerWidth = useLayout().contentWidth - 2 * RESULT_CARD_PADDING;
  return (
    <ResultSurface>
      <View>
        <Text variant="caption" color="onResultCardSecondary">
          {getEntryCaption(entry, i18n)}
        </Text>
        <Text
          role="heading"
          selectable
          variant="question"
          color="onResultCard"
          availableWidth={innerWidth}
        >
          {entry.model}
        </Text>
        {entry.aliases.length > 0 ? (
          <Text variant="caption" color="onResultCardSecondary">
            {entry.aliases.join(' · ')}
          </Text>
        ) : null}
      </View>
      {picture ? <Picture picture={picture} width={innerWidth} isOnResultCard /> : null}
      <StatRow rows={getKeySpecRows(entry, i18n)} isOnResultCard />
    </ResultSurface>
  );
}
