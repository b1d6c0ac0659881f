import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useLayout } from './hooks/useLayout';
import { useOpenRoute } from './hooks/useOpenRoute';
import { useStableCallback } from './hooks/useStableCallback';
import { IconButton } from './IconButton';
import { useI18n } from './providers/ServicesProvider';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, SPACING } from './theme/metrics';

/**
 * @param {{ icon: string, label: string, onPress: Function }[]} [props.actions]
 * @param {string} [props.helpTopicId] Adds the Help button.
 */
export const ScreenHeader = memo(function ScreenHeader({ title, actions = [], helpTopicId }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const openRoute = useOpenRoute();
  const { contentWidth } = useLayout();
  const buttonCount = 1 + actions.length + (helpTopicId ? 1 : 0);

  // The stack navigator does not tell a screen reader that the screen has changed.
  useFocusEffect(
    useStableCallback(() => {
      AccessibilityInfo.announceForAccessibility(title);
    }),
  );

  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-left"
        label={t('common.actions.back')}
        onPress={() => (navigation.isFocused() ? navigation.goBack() : undefined)}
      />
      <Text
        role="heading"
        variant="title"
        numberOfLines={2}
        availableWidth={contentWidth + SPACING.md - buttonCount * MIN_TOUCH_SIZE}
        style={styles.title}
      >
        {title}
      </Text>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
      {helpTopicId ? (
        <IconButton
          icon="help-circle-outline"
          label={t('common.actions.help')}
          onPress={() => openRoute('Help', { topicId: helpTopicId })}
        />
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, marginLeft: SPACING.xs, marginRight: SPACING.sm },
});
