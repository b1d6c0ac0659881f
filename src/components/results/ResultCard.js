import { View } from 'react-native';
import { Picture } from '../charts/Picture';
import { Deferred } from '../Deferred';
import { useLayout } from '../hooks/useLayout';
import { useI18n } from '../providers/ServicesProvider';
import { StatusBadge } from '../StatusBadge';
import { Text } from '../Text';
import { RADIUS, SPACING } from '../theme/metrics';
import { FONT_FAMILIES } from '../theme/typography';
import { createStylesHook } from '../theme/useTheme';
import { StatRow } from './StatRow';

export const RESULT_CARD_PADDING = 18;
const INLINE_PICTURE_SHARE = 0.46;
const MAX_INLINE_PICTURE_WIDTH = 170;
const MAX_FONT_SCALE_BESIDE_PICTURE = 1.3;
const MAX_FIGURE_LENGTH = 9;

/** The dark card behind a screen's main figure. */
export function ResultSurface({ style, ...viewProps }) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.surface, style]} />;
}

/** Returns the widths of the text and of a picture beside it; 0 where large text leaves no room. */
export function useInlinePictureLayout(hasInlinePicture) {
  const { contentWidth, fontScale } = useLayout();
  const innerWidth = contentWidth - 2 * RESULT_CARD_PADDING;
  const pictureWidth =
    hasInlinePicture && fontScale <= MAX_FONT_SCALE_BESIDE_PICTURE
      ? Math.min(MAX_INLINE_PICTURE_WIDTH, innerWidth * INLINE_PICTURE_SHARE)
      : 0;
  return { pictureWidth, textWidth: innerWidth - pictureWidth };
}

/**
 * One large figure with its status, picture and supporting figures.
 * A picture with isInline stands beside the figure; any other below it.
 */
export function ResultCard({ primaryRow, status, statusLabel, picture, statRows = [] }) {
  const styles = useStyles();
  const { joinQuantityParts } = useI18n();
  const { pictureWidth, textWidth } = useInlinePictureLayout(picture?.isInline);
  const { label, value, unit, note, isLabelHidden } = primaryRow;
  const { getTextWidth } = useLayout();
  const unitWidth = unit && pictureWidth > 0 ? getTextWidth(unit, 'input') + SPACING.sm : 0;

  return (
    <ResultSurface>
      <View style={styles.headline}>
        <View style={styles.headlineTexts}>
          {isLabelHidden ? null : (
            <Text variant="caption" color="onResultCardSecondary">
              {label}
            </Text>
          )}
          <View style={styles.figureAndBadge}>
            <View
              accessible
              aria-label={`${label}: ${joinQuantityParts(primaryRow)}`}
              style={styles.figure}
            >
              <Text
                variant={value.length > MAX_FIGURE_LENGTH ? 'question' : 'result'}
                color="onResultCard"
                availableWidth={textWidth - unitWidth}
                style={styles.value}
              >
                {value}
              </Text>
              {unit ? (
                <Text variant="input" color="onResultCardSecondary" style={styles.unit}>
                  {unit}
                </Text>
              ) : null}
            </View>
            {statusLabel ? <StatusBadge status={status} label={statusLabel} /> : null}
          </View>
          {note ? (
            <Text variant="caption" color="onResultCardSecondary" style={styles.note}>
              {note}
            </Text>
          ) : null}
        </View>
        {pictureWidth > 0 ? (
          <Deferred>
            <Picture picture={picture} width={pictureWidth} isOnResultCard />
          </Deferred>
        ) : null}
      </View>
      {picture && pictureWidth === 0 ? (
        <Deferred>
          <Picture picture={picture} width={textWidth} isOnResultCard />
        </Deferred>
      ) : null}
      {statRows.length > 0 ? <StatRow rows={statRows} isOnResultCard /> : null}
    </ResultSurface>
  );
}

const useStyles = createStylesHook((colors) => ({
  surface: {
    gap: SPACING.md,
    padding: RESULT_CARD_PADDING,
    backgroundColor: colors.resultCard,
    borderRadius: RADIUS.resultCard,
  },
  headline: { flexDirection: 'row' },
  headlineTexts: { flex: 1 },
  figureAndBadge: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  figure: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs + 2,
  },
  value: { maxWidth: '100%' },
  note: { marginTop: SPACING.xs },
  unit: { fontFamily: FONT_FAMILIES.regular },
}));
