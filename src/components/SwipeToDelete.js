import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './Icon';
import { useI18n } from './providers/ServicesProvider';
import { Text } from './Text';
import { SPACING } from './theme/metrics';
import { createStylesHook } from './theme/useTheme';
import { Touchable } from './Touchable';

/** Reveals Delete behind a row. Screen readers cannot swipe, so the row offers it elsewhere too. */
export function SwipeToDelete({ onDelete, children }) {
  const { t } = useI18n();
  const styles = useStyles();

  function renderDeleteAction(progress, translation, swipeable) {
    function closeAndDelete() {
      swipeable.close();
      onDelete();
    }
    return (
      <Touchable aria-hidden onPress={closeAndDelete} style={styles.action}>
        <Icon name="trash-can-outline" color="fail" />
        <Text variant="captionStrong" color="fail">
          {t('common.actions.delete')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Swipeable overshootRight={false} renderRightActions={renderDeleteAction}>
      <View style={styles.row}>{children}</View>
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { backgroundColor: colors.surface },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    backgroundColor: colors.failContainer,
  },
}));
