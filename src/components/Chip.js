import { ScrollView, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme/metrics';
import { createStylesHook } from './theme/useTheme';
import { Touchable } from './Touchable';

/** A button, or a radio button when isSelected is set. */
export function Chip({ label, icon, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  const radioProps = isSelected === undefined ? {} : { role: 'radio', 'aria-checked': isSelected };
  return (
    <Touchable {...radioProps} aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon ? <Icon name={icon} size={16} color={color} /> : null}
        <Text variant="captionStrong" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One horizontally scrolling line that extends over the screen's margins. */
export function ChipRow(scrollViewProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.lg - 2,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  selectedChip: { backgroundColor: colors.text, borderColor: colors.text },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  rowContent: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
