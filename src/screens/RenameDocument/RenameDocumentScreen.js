import { useState } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { useAction } from '../../components/hooks/useAction';
import { useDiscardConfirmation } from '../../components/hooks/useDiscardConfirmation';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useI18n, useServices, useStores } from '../../components/providers/ServicesProvider';
import { Screen } from '../../components/Screen';
import { describeDocument, getDocumentIcon } from '../../services/documents/describeDocument';
import {
  findDocument,
  normalizeTitle,
  renameDocument,
} from '../../services/documents/documentRecords';
import { MAX_TITLE_LENGTH } from '../../services/documents/documentSchema';

export function RenameDocumentScreen({ navigation, route }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { haptics } = useServices();
  const stores = useStores();
  const { documentId } = route.params;
  const [userDocument] = useState(() =>
    findDocument(stores.documents.getState().records, documentId),
  );
  const [title, setTitle] = useState(userDocument.title);
  const allowLeaving = useDiscardConfirmation(title !== userDocument.title);
  const isValid = normalizeTitle(title) !== '';

  const [saveTitle, isSaving] = useAction(async () => {
    // The second press of a double tap arrives while the screen is closing.
    if (isValid && navigation.isFocused()) {
      await renameDocument({ stores }, documentId, title);
      haptics.playLightImpact();
      allowLeaving();
      navigation.goBack();
    }
  }, 'common.errors.saveFailed');

  return (
    <Screen
      title={t('common.actions.rename')}
      footer={
        <Button
          icon="check"
          label={t('common.actions.save')}
          isBusy={isSaving}
          isDisabled={!isValid}
          onPress={saveTitle}
        />
      }
    >
      <ListCard>
        <ListRow
          icon={getDocumentIcon(userDocument)}
          title={userDocument.title}
          subtitle={describeDocument(userDocument, i18n)}
        />
      </ListCard>
      <TextField
        label={t('documents.titleLabel')}
        hint={t('documents.titleHint')}
        error={isValid ? null : t('documents.titleRequired')}
        maxLength={MAX_TITLE_LENGTH}
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={() => saveTitle()}
        returnKeyType="done"
        autoCorrect={false}
        autoFocus
      />
    </Screen>
  );
}
