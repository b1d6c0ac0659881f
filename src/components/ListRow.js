import { StyleSheet, View } from 'react-native';
import { useLayout } from './hooks/useLayout';
import { Icon } from './Icon';
import { ICON_TILE_SIZE, IconTile } from './IconTile';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, SPACING } from './theme/metrics';
import { Touchable } from './Touchable';

const INDICATOR_WIDTH = 36;

function renderIndicator(isSelected, isExpanded) {
  if (isExpanded !== undefined) {
    return <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />;
  }
  if (isSelected === undefined) {
    return <Icon name="chevron-right" color="textSecondary" />;
  }
  return isSelected ? (
    <Icon name="check-circle" size={24} />
  ) : (
    <Icon name="circle-outline" size={24} color="textSecondary" />
  );
}

/**
 * A row of a ListCard. At a large font scale it omits the icon to leave the width to the text.
 *
 * @param {boolean} [props.isSelected] When set, the row is a radio button.
 * @param {boolean} [props.isExpanded] When set, the row shows or hides a section.
 * @param {import('react').ReactNode} [props.trailing] Replaces the chevron; null shows nothing.
 * @param {import('react').ReactNode} [props.action] IconButtons beside the pressable area.
 */
export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  titleColor,
  isSelected,
  isExpanded,
  trailing,
  isTrailingBelow = false,
  action,
  onPress,
  ...rowProps
}) {
  const { contentWidth, isFontLarge } = useLayout();
  const isStacked = isTrailingBelow || isFontLarge;
  const hasIcon = Boolean(icon) && !isFontLarge;
  const hasIndicator = trailing === undefined && Boolean(onPress) && !action;
  const textWidth =
    contentWidth -
    2 * SPACING.lg -
    (hasIcon ? ICON_TILE_SIZE + SPACING.md : 0) -
    (hasIndicator || action ? INDICATOR_WIDTH : 0);
  const radioProps = isSelected === undefined ? {} : { role: 'radio', 'aria-checked': isSelected };
  const Container = onPress ? Touchable : View;
  const containerProps = onPress
    ? { onPress, 'aria-expanded': isExpanded, ...radioProps }
    : { accessible: true };

  return (
    <View style={styles.row}>
      <Container
        {...containerProps}
        {...rowProps}
        style={[styles.content, action && styles.contentBesideAction]}
      >
        {hasIcon ? <IconTile icon={icon} tone={tone} /> : null}
        <View style={styles.texts}>
          <Text availableWidth={textWidth} variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text availableWidth={textWidth} variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
          {isStacked && trailing ? <View style={styles.trailingBelow}>{trailing}</View> : null}
        </View>
        {isStacked ? null : trailing}
        {hasIndicator ? renderIndicator(isSelected, isExpanded) : null}
      </Container>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.md,
  },
  contentBesideAction: { paddingRight: 0 },
  texts: { flex: 1 },
  trailingBelow: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
