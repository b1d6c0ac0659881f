import { StyleSheet, View } from 'react-native';
import { Grid } from '../Grid';
import { useLayout } from '../hooks/useLayout';
import { useI18n } from '../providers/ServicesProvider';
import { Text } from '../Text';

const MAX_COLUMN_COUNT = 3;
const CARD_PADDING = 18;

/**
 * Labelled figures in columns, inside a Card or a ResultCard.
 *
 * @param {{ label: string, value: string, unit?: string }[]} props.rows
 */
export function StatRow({ rows, isOnResultCard = false }) {
  const { joinQuantityParts } = useI18n();
  const { getLongestWordWidth } = useLayout();
  const labelWidth = getLongestWordWidth(
    rows.map((row) => row.label),
    'caption',
  );
  const valueWidth = getLongestWordWidth(rows.map(joinQuantityParts), 'figure');
  const lineCount = Math.ceil(rows.length / MAX_COLUMN_COUNT);
  return (
    <Grid
      maxColumnCount={Math.ceil(rows.length / lineCount)}
      minColumnWidth={Math.max(labelWidth, valueWidth)}
      inset={CARD_PADDING}
    >
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          aria-label={`${row.label}: ${joinQuantityParts(row)}`}
          style={styles.cell}
        >
          <Text
            variant="caption"
            color={isOnResultCard ? 'onResultCardSecondary' : 'textSecondary'}
          >
            {row.label}
          </Text>
          <Text variant="figure" color={isOnResultCard ? 'onResultCard' : (row.status ?? 'text')}>
            {joinQuantityParts(row)}
          </Text>
        </View>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, justifyContent: 'flex-end' } });
