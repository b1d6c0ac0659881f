import { useState } from 'react';
import { View } from 'react-native';
import { COMPASS_POINTS, getCompassPoint } from '../../services/climate/compass';
import { useLayout } from '../hooks/useLayout';
import { useI18n } from '../providers/ServicesProvider';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';
import { CompassDial } from './CompassDial';
import { FIELD_PADDING, FieldFrame } from './FieldFrame';
import { NumberInput } from './NumberInput';
import { TooltipButton } from './TooltipButton';

/** An azimuth in degrees clockwise from north, chosen on a dial or typed. */
export function CompassField({ field, actions }) {
  const { t } = useI18n();
  const styles = useStyles();
  const { getLongestWordWidth, getTextWidth } = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const azimuthDeg = field.error ? null : field.value;
  // Reserving the longest name's width keeps the dial in position when the direction changes.
  const textWidth = getLongestWordWidth(
    COMPASS_POINTS.map((point) => t(point.nameKey)),
    'bodyStrong',
  );

  return (
    <FieldFrame field={field} isFocused={isFocused} style={styles.frame}>
      <View style={[styles.texts, { flexBasis: textWidth }]}>
        <Text variant="caption" color="textSecondary">
          {field.label}
        </Text>
        <Text variant="bodyStrong">
          {azimuthDeg === null ? '–' : t(getCompassPoint(azimuthDeg).nameKey)}
        </Text>
        <View style={[styles.degrees, { width: getTextWidth('0000', 'input') + 2 * SPACING.md }]}>
          <NumberInput
            field={field}
            actions={actions}
            onFocusChange={setIsFocused}
            aria-label={t('climate.compass.degrees')}
            style={styles.input}
          />
          <Text color="textSecondary">°</Text>
        </View>
      </View>
      <View style={styles.dial}>
        <CompassDial
          label={field.label}
          azimuthDeg={azimuthDeg}
          onChange={(value) => actions.changeValue(field.id, value)}
        />
      </View>
      <TooltipButton field={field} style={styles.tooltipButton} />
    </FieldFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    paddingVertical: SPACING.sm + 1,
    paddingLeft: FIELD_PADDING,
    paddingRight: SPACING.sm,
  },
  texts: { flexGrow: 1 },
  degrees: {
    marginTop: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surfaceVariant,
    borderRadius: RADIUS.tile,
  },
  input: { minHeight: MIN_TOUCH_SIZE },
  dial: { flexGrow: 1, alignItems: 'center' },
  tooltipButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingBottom: SPACING.md,
    paddingLeft: SPACING.sm,
  },
}));
