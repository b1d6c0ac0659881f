import { StyleSheet, View } from 'react-native';
import { getEntryCaption, getKeySpecRows } from '../../services/catalog/describeEntry';
import { Button } from '../Button';
import { Card } from '../Card';
import { useLayout } from '../hooks/useLayout';
import { useI18n } from '../providers/ServicesProvider';
import { StatRow } from '../results/StatRow';
import { SPACING } from '../theme/metrics';
import { EquipmentRow } from './EquipmentRow';

const PADDING_AND_ICON_WIDTH = 82;

/** An entry with the figures to compare with its label. action holds the props of its Button. */
export function BestMatchCard({ entry, onPress, action }) {
  const i18n = useI18n();
  const { contentWidth, getLongestWordWidth } = useLayout();
  const isLabelWide =
    getLongestWordWidth([action.label], 'button') > contentWidth - PADDING_AND_ICON_WIDTH;
  const buttonProps = isLabelWide
    ? { isCompact: true, style: styles.tightButton }
    : { trailingIcon: 'arrow-right' };
  return (
    <Card style={styles.card}>
      <EquipmentRow entry={entry} subtitle={getEntryCaption(entry, i18n)} onPress={onPress} />
      <View style={styles.content}>
        <StatRow rows={getKeySpecRows(entry, i18n)} />
        <Button variant="secondary" {...buttonProps} {...action} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  tightButton: { paddingHorizontal: SPACING.xs },
  content: { gap: SPACING.md, padding: SPACING.lg - 2, paddingTop: 0 },
});
