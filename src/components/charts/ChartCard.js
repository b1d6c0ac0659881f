import { Card, CARD_INSET } from '../Card';
import { useLayout } from '../hooks/useLayout';
import { Text } from '../Text';
import { Picture } from './Picture';

/** @param {{ title: string, caption?: string, description: string, draw: Function }} props.chart */
export function ChartCard({ chart }) {
  const { contentWidth } = useLayout();
  return (
    <Card>
      <Text role="heading" variant="button">
        {chart.title}
      </Text>
      <Picture picture={chart} width={contentWidth - 2 * CARD_INSET} />
      {chart.caption ? (
        <Text variant="caption" color="textSecondary">
          {chart.caption}
        </Text>
      ) : null}
    </Card>
  );
}
