import { View } from 'react-native';
import { useI18n } from '../../components/providers/ServicesProvider';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/useTheme';

const CORNER_SIZE = 44;
const CORNER_WIDTH = 4;
const CORNER_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Four corner marks over the camera preview, with the instruction above them. */
export function FrameGuide() {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <View style={styles.guide}>
      <View style={styles.instruction}>
        <Text variant="label" style={styles.instructionText}>
          {t('scan.instruction')}
        </Text>
      </View>
      <View style={styles.frame}>
        {CORNER_STYLES.map((cornerStyle, cornerIndex) => (
          <View key={cornerIndex} style={[styles.corner, cornerStyle]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  guide: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    // Balances the instruction, so that the frame is centered on the preview.
    paddingBottom: 68,
  },
  instruction: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.backdrop,
  },
  instructionText: { textAlign: 'center' },
  frame: { flex: 1, width: '100%', maxWidth: 560, maxHeight: 400 },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderColor: colors.primary,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: RADIUS.resultCard,
  },
}));
