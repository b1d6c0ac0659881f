import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../ListCard';
import { useI18n } from '../providers/ServicesProvider';
import { SectionTitle } from '../SectionTitle';
import { SPACING } from '../theme/metrics';
import { DocumentResultRow } from './DocumentResultRow';

/** The "Your documents" section for the results of useDocumentSearch. */
export const DocumentResults = memo(function DocumentResults({ results }) {
  const { t } = useI18n();
  if (results.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionTitle>{t('documents.yourDocuments')}</SectionTitle>
      <ListCard>
        {results.map((result) => (
          <DocumentResultRow key={result.userDocument.id} result={result} />
        ))}
      </ListCard>
    </View>
  );
});

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
