import { View } from 'react-native';
import { RADIUS, SPACING } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/useTheme';

export function StepProgress({ stepIndex, stepCount }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.xs + 2 },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  reachedSegment: { backgroundColor: colors.primary },
}));
