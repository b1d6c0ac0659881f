import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { SPACING } from './theme/metrics';

export function SectionTitle({ style, children }) {
  return (
    <Text role="heading" variant="label" color="textSecondary" style={[styles.title, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.xs, marginBottom: -SPACING.xs, marginHorizontal: 2 },
});
