import { StyleSheet, View } from 'react-native';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useI18n } from '../../components/providers/ServicesProvider';
import { useSearchFieldStyles } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { Touchable } from '../../components/Touchable';

export function SearchEntry() {
  const { t } = useI18n();
  const openRoute = useOpenRoute();
  const searchFieldStyles = useSearchFieldStyles();
  return (
    <View style={searchFieldStyles.frame}>
      <Touchable onPress={() => openRoute('Search', {})} style={styles.searchButton}>
        <Icon name="magnify" size={24} color="textSecondary" />
        <Text color="textSecondary" style={styles.label}>
          {t('common.home.search')}
        </Text>
      </Touchable>
      <IconButton
        icon="line-scan"
        isFilled
        label={t('common.home.scan')}
        onPress={() => openRoute('Search', { scan: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  searchButton: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1 },
});
