import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { IconButton } from '../IconButton';
import { useI18n } from '../providers/ServicesProvider';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';

// Reanimated skips these animations when the system setting for reduced motion is on.
const BACKDROP_ANIMATION = FadeIn.duration(150);
const SHEET_ANIMATION = FadeInDown.duration(200);

/** A modal panel at the bottom edge, within reach of one thumb. It holds no text input. */
export function Sheet({ title, onDismiss, children }) {
  const { t } = useI18n();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { contentWidth } = useLayout();
  const { height } = useWindowDimensions();
  const maxHeight = height - insets.top - MIN_TOUCH_SIZE;
  return (
    <Portal>
      <Animated.View entering={BACKDROP_ANIMATION} style={StyleSheet.absoluteFill}>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t('common.actions.dismiss')}
          style={styles.wrapper}
          contentContainerStyle={{ width: contentWidth + 2 * SPACING.lg }}
        >
          <Animated.View entering={SHEET_ANIMATION} style={[styles.sheet, { maxHeight }]}>
            <View style={styles.header}>
              <Text
                role="heading"
                variant="title"
                availableWidth={contentWidth - MIN_TOUCH_SIZE}
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton icon="close" label={t('common.actions.close')} onPress={onDismiss} />
            </View>
            <ScrollView
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + SPACING.lg },
              ]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </Modal>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  wrapper: { alignItems: 'center', justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    backgroundColor: colors.background,
    borderTopLeftRadius: RADIUS.resultCard,
    borderTopRightRadius: RADIUS.resultCard,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
}));
