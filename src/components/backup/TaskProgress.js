import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressCard';
import { useI18n } from '../providers/ServicesProvider';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';

/**
 * Replaces the button in a screen's footer while the task that it started runs. Cancel is in the
 * top row, where the second press of a double tap on that button cannot hit it.
 */
export function TaskProgress({ title, progress, onCancel }) {
  const { t, formatQuantity } = useI18n();
  useAnnouncement(title, { shouldAnnounceOnMount: true });
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text variant="bodyStrong" style={styles.text}>
          {title}
        </Text>
        <IconButton isFilled icon="close" label={t('common.actions.cancel')} onPress={onCancel} />
      </View>
      <ProgressBar label={title} progress={progress} />
      <View style={styles.row}>
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {t('backup.keepOpen')}
        </Text>
        <Text variant="figure">{formatQuantity(100 * progress, '%', { decimals: 0 })}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
