import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { useI18n } from '../../components/providers/ServicesProvider';
import { LabelPhoto } from '../../components/scan/LabelPhoto';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';

/** The photo and text that the model was read from, for the user to compare. */
export function ScannedLabel({ label: { query, text, imageUri } }) {
  const { t } = useI18n();
  return (
    <Card style={styles.card}>
      <LabelPhoto imageUri={imageUri} style={styles.photo} />
      <View style={styles.texts}>
        <Text variant="label">
          {query === '' ? t('optimizer.scan.notFound') : t('optimizer.scan.found')}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {text.replace(/\s+/g, ' ')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  photo: { width: 56, height: 56 },
  texts: { flex: 1 },
});
