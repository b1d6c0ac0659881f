import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../SegmentedControl';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { FieldHeading } from './FieldFrame';
import { TooltipButton } from './TooltipButton';

/** Two to four short options, all visible. */
export function ChoiceField({ field, actions }) {
  const hasTooltipBeside = Boolean(field.isLabelHidden && field.tooltip);
  return (
    <View>
      {field.isLabelHidden ? null : <FieldHeading field={field} />}
      <View style={styles.row}>
        <View style={styles.control}>
          <SegmentedControl
            label={field.label}
            options={field.options}
            value={field.value}
            reservedWidth={hasTooltipBeside ? MIN_TOUCH_SIZE : 0}
            onChange={(value) => actions.changeValue(field.id, value)}
          />
        </View>
        {hasTooltipBeside ? <TooltipButton field={field} style={styles.tooltipButton} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  control: { flex: 1 },
  tooltipButton: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
});
