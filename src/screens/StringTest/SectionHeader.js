import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../components/hooks/useLayout';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';

export function SectionHeader({ title, children }) {
  const { contentWidth } = useLayout();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="button" availableWidth={contentWidth} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    minHeight: 28,
    marginTop: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  title: { maxWidth: '100%' },
});
