import { Platform, View } from 'react-native';
import { sumValues } from '../services/calculations/arithmetic';
import { useLayout } from './hooks/useLayout';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme/metrics';
import { createStylesHook } from './theme/useTheme';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;
// On iOS the roles tablist and tab map to no trait, and only iOS has tabbar.
const TAB_LIST_PROPS =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/**
 * Selects one of options (`{ value, label }`). Stacks them where a label would break in a word.
 *
 * @param {boolean} [props.isTabs] Uses the roles of tabs instead of radio buttons.
 * @param {number} [props.reservedWidth] The width of other controls in the same row.
 */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  isTabs = false,
  reservedWidth = 0,
}) {
  const styles = useStyles();
  const { contentWidth, getLongestWordWidth } = useLayout();
  const labelWidths = options.map(
    (option) => getLongestWordWidth([option.label], 'label') + SPACING.lg,
  );
  const trackWidth = contentWidth - reservedWidth;
  const isStacked = sumValues(labelWidths) > trackWidth;
  const hasEqualWidths = Math.max(...labelWidths) * options.length <= trackWidth;
  return (
    <View
      {...(isTabs ? TAB_LIST_PROPS : { role: 'radiogroup' })}
      collapsable={false}
      aria-label={label}
      style={[styles.track, !isStacked && styles.row]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const stateProps = isTabs
          ? { role: 'tab', 'aria-selected': isSelected }
          : { role: 'radio', 'aria-checked': isSelected };
        const widthStyle = { flexGrow: 1, flexBasis: hasEqualWidths ? 0 : labelWidths[index] };
        return (
          <Touchable
            key={String(option.value)}
            {...stateProps}
            onPress={() => (isSelected ? undefined : onChange(option.value))}
            style={[styles.segment, !isStacked && widthStyle]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { backgroundColor: colors.surfaceVariant, borderRadius: RADIUS.field },
  row: { flexDirection: 'row' },
  segment: { minHeight: MIN_TOUCH_SIZE, padding: SEGMENT_INSET },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.field - SEGMENT_INSET,
  },
  selectedThumb: {
    backgroundColor: colors.selectedSegment,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)',
  },
  label: { textAlign: 'center' },
}));
