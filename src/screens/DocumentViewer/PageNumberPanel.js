import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { useI18n } from '../../components/providers/ServicesProvider';
import { SPACING } from '../../components/theme/metrics';

/** Asks for a page number and calls onSubmit with it. */
export function PageNumberPanel({ pageCount, onSubmit }) {
  const { t } = useI18n();
  const [text, setText] = useState('');
  const pageNumber = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
  const isValid = pageNumber >= 1 && pageNumber <= pageCount;

  function submitPageNumber() {
    if (isValid) {
      onSubmit(pageNumber);
    }
  }

  return (
    <View style={styles.panel}>
      <View style={styles.field}>
        <TextField
          label={t('documents.viewer.goToPage')}
          placeholder={`1–${pageCount}`}
          error={isValid || text === '' ? null : t('documents.viewer.pageRange', { pageCount })}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitPageNumber}
          keyboardType="number-pad"
          autoFocus
        />
      </View>
      <Button
        label={t('documents.viewer.go')}
        isDisabled={!isValid}
        onPress={submitPageNumber}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  field: { flex: 1 },
  button: { minWidth: 72, minHeight: 65 },
});
