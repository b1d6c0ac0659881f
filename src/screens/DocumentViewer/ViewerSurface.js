import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useI18n } from '../../components/providers/ServicesProvider';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { createStylesHook, useTheme } from '../../components/theme/useTheme';

/** The area that shows a document. Its children stay mounted behind the loading state. */
export function ViewerSurface({ isLoading, children, ...viewProps }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View {...viewProps} style={styles.surface}>
      {children}
      {isLoading ? (
        <View style={[StyleSheet.absoluteFill, styles.loading]}>
          <ActivityIndicator aria-hidden color={colors.text} />
          <Text color="textSecondary">{t('documents.viewer.opening')}</Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  surface: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
    borderTopColor: colors.outline,
    borderTopWidth: 1,
  },
  loading: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    backgroundColor: colors.surfaceVariant,
  },
}));
