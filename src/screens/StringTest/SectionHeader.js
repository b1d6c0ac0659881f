import { StyleSheet, View } from 'react-native';
import { FittedText } from '../../components/FittedText';
import { useLayout } from '../../components/hooks/useLayout';
import { SPACING } from '../../components/theme/metrics';

export function SectionHeader({ title, children }) {
  const { contentWidth } = useLayout();
  return (
    <View style={styles.header}>
      <FittedText
        role="heading"
        variant="button"
        availableWidth={contentWidth}
        style={styles.title}
      >
        {title}
      </FittedText>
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
