import { useEffect, useState } from 'react';
import { useBackupPicker } from '../../components/backup/useBackupPicker';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { ProgressCard } from '../../components/ProgressCard';
import { useI18n, useServices } from '../../components/providers/ServicesProvider';
import { Screen } from '../../components/Screen';
import { readBackup } from '../../services/backup/readBackup';
import { getErrorMessage } from '../../services/errors/getErrorMessage';
import { discardFile } from '../../services/storage/storedFiles';
import { RestorePreview } from './RestorePreview';

/** Validates pickedFile, and removes this cache copy on unmount. */
function useValidatedBackup(pickedFile) {
  const { files } = useServices();
  const [progress, setProgress] = useState(0);
  const [backup, setBackup] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: setProgress };
    readBackup(files, pickedFile, options).then(setBackup, setError);
    return () => {
      controller.abort();
      discardFile(files, pickedFile.uri);
    };
  }, [files, pickedFile]);

  return { progress, backup, error };
}

/** Validates the backup in the param pickedFile, then offers to restore it. */
export function RestoreScreen({ navigation, route }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { progress, backup, error } = useValidatedBackup(route.params.pickedFile);
  const [pickBackup, isPicking] = useBackupPicker((pickedFile) =>
    navigation.replace('Restore', { pickedFile }),
  );
  const errorMessage = error ? getErrorMessage(error, i18n, 'backup.errors.readFailed') : null;
  useAnnouncement(errorMessage);

  if (backup !== null) {
    return <RestorePreview backup={backup} />;
  }
  return (
    <Screen title={t('backup.restore.title')}>
      {error ? (
        <EmptyState
          icon="file-alert-outline"
          title={t('backup.restore.refusedTitle')}
          message={`${errorMessage} ${t('backup.restore.unchanged')}`}
          action={{
            label: t('backup.restore.chooseOther'),
            isBusy: isPicking,
            onPress: pickBackup,
          }}
        />
      ) : (
        <ProgressCard
          title={t('backup.restore.checking')}
          message={route.params.pickedFile.name}
          progress={progress}
        />
      )}
    </Screen>
  );
}
