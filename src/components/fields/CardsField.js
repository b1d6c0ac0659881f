import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { ChipRow } from '../Chip';
import { Deferred } from '../Deferred';
import { useLayout } from '../hooks/useLayout';
import { Icon } from '../Icon';
import { STATUS_ICONS } from '../StatusBadge';
import { Text } from '../Text';
import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';
import { Touchable } from '../Touchable';
import { FieldHeading } from './FieldFrame';

const MIN_CARD_WIDTH = 64;
const VISIBLE_CARD_COUNT = 5;

function OptionCard({ option: { label, caption }, width, isSelected, onPress }) {
  const styles = useStyles();
  const captionColor = caption?.status ?? 'textSecondary';
  const hasProblem = ['warning', 'fail'].includes(caption?.status);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      accessibilityHint={caption?.text}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, { width }, isSelected && styles.selectedCard]}
    >
      <Text variant="figure">{label}</Text>
      {caption ? (
        <View style={styles.caption}>
          {hasProblem ? (
            <Icon name={STATUS_ICONS[caption.status]} size={12} color={captionColor} />
          ) : null}
          <Text variant="captionStrong" color={captionColor}>
            {caption.text}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}

/** Sizes side by side, each with the result that it would give. */
export function CardsField({ field, actions }) {
  const { contentWidth, fontScale } = useLayout();
  const scrollRef = useRef(null);
  const pressedValueRef = useRef(null);
  const cardWidth = Math.max(
    MIN_CARD_WIDTH * fontScale,
    (contentWidth + SPACING.sm) / VISIBLE_CARD_COUNT - SPACING.sm,
  );
  const selectedIndex = field.options.findIndex((option) => option.value === field.value);
  const centeredOffset = Math.max(
    0,
    selectedIndex * (cardWidth + SPACING.sm) - (contentWidth - cardWidth) / 2,
  );

  // A card that the user pressed is already visible and stays under the finger.
  useEffect(() => {
    if (pressedValueRef.current !== field.value) {
      pressedValueRef.current = null;
      scrollRef.current?.scrollTo({ x: centeredOffset, animated: false });
    }
  }, [field.value, centeredOffset]);

  function selectValue(value) {
    pressedValueRef.current = value;
    actions.changeValue(field.id, value);
  }

  return (
    <View>
      <FieldHeading field={field} />
      <ChipRow
        ref={scrollRef}
        role="radiogroup"
        aria-label={field.label}
        onContentSizeChange={() =>
          scrollRef.current?.scrollTo({ x: centeredOffset, animated: false })
        }
      >
        <Deferred>
          {field.options.map((option, index) => (
            <OptionCard
              key={option.value}
              option={option}
              width={cardWidth}
              isSelected={index === selectedIndex}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </Deferred>
      </ChipRow>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  selectedCard: { borderColor: colors.text, borderWidth: 2, paddingVertical: SPACING.sm - 1 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
