import { ActivityIndicator, View } from 'react-native';
import { Card } from './Card';
import { useAnnouncement } from './hooks/useAnnouncement';
import { Text } from './Text';
import { RADIUS, SPACING } from './theme/metrics';
import { createStylesHook, useTheme } from './theme/useTheme';

/** @param {number} props.progress Fraction from 0 to 1. */
export function ProgressBar({ label, progress }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

/** A running task. Without progress it shows only the spinner. */
export function ProgressCard({ title, message, progress = null, children }) {
  const { colors } = useTheme();
  const styles = useStyles();
  useAnnouncement(title, { shouldAnnounceOnMount: true });
  return (
    <Card>
      <View style={styles.header}>
        <ActivityIndicator aria-hidden color={colors.text} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {message ? (
            <Text variant="caption" color="textSecondary">
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {progress === null ? null : <ProgressBar label={title} progress={progress} />}
      {children}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceVariant },
  fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
