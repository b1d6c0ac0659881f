import { View } from 'react-native';
import {
  KeyboardController,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { useI18n } from './providers/ServicesProvider';
import { SPACING } from './theme/metrics';
import { createStylesHook } from './theme/useTheme';

/**
 * Previous, Next and Done above the keyboard, because iOS number pads have no return key.
 * The library's own toolbar has English accessibility labels and 42 dp targets.
 */
export function KeyboardToolbar() {
  const { t } = useI18n();
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!isKeyboardVisible) {
    return null;
  }
  return (
    <KeyboardStickyView style={styles.anchor}>
      <View style={styles.toolbar}>
        <IconButton
          icon="chevron-up"
          label={t('common.keyboard.previousField')}
          onPress={() => KeyboardController.setFocusTo('prev')}
        />
        <IconButton
          icon="chevron-down"
          label={t('common.keyboard.nextField')}
          onPress={() => KeyboardController.setFocusTo('next')}
        />
        <Button
          variant="surface"
          isCompact
          label={t('common.actions.done')}
          onPress={() => KeyboardController.dismiss()}
          style={styles.doneButton}
        />
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  anchor: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  toolbar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    backgroundColor: colors.surface,
    borderTopColor: colors.outline,
    borderTopWidth: 1,
  },
  doneButton: { marginLeft: 'auto' },
}));
