import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { Icon } from '../../components/Icon';
import { useI18n } from '../../components/providers/ServicesProvider';
import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../components/theme/metrics';
import { Touchable } from '../../components/Touchable';

/** The title of a group of calculations, which opens its project if it has one. */
export const GroupHeader = memo(function GroupHeader({ project }) {
  const { t } = useI18n();
  const openRoute = useOpenRoute();
  if (!project) {
    return (
      <View style={styles.header}>
        <Text role="heading" variant="label" color="textSecondary">
          {t('common.saved.noProject')}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('common.saved.openProject', { name: project.name })}
      onPress={() => openRoute('Project', { projectId: project.id })}
      style={styles.header}
    >
      <Icon name="folder-outline" size={18} color="textSecondary" />
      <Text variant="label" style={styles.name}>
        {project.name}
      </Text>
      <Icon name="chevron-right" size={18} color="textSecondary" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: 2,
    paddingTop: SPACING.xs,
  },
  name: { flexShrink: 1 },
});
