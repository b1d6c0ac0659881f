import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { TaskProgress } from '../../components/backup/TaskProgress';
import { useBackupPicker } from '../../components/backup/useBackupPicker';
import { useCancellableTask } from '../../components/backup/useCancellableTask';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAction } from '../../components/hooks/useAction';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useI18n, useServices, useStores } from '../../components/providers/ServicesProvider';
import { ResultCard } from '../../components/results/ResultCard';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useTheme } from '../../components/theme/useTheme';
import { LAST_BACKUP_DRAFT_KEY, shareBackup } from '../../services/backup/shareBackup';
import { BackupContents } from './BackupContents';

export function BackupScreen() {
  const { t, formatDate } = useI18n();
  const { colors } = useTheme();
  const services = useServices();
  const stores = useStores();
  const openRoute = useOpenRoute();
  const lastBackup = useStore(stores.drafts, (state) => state.drafts[LAST_BACKUP_DRAFT_KEY]);
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [omittedCount, setOmittedCount] = useState(0);
  const [pickBackup, isPicking] = useBackupPicker((pickedFile) =>
    openRoute('Restore', { pickedFile }),
  );

  const [startBackup] = useAction(async () => {
    const title = t('backup.fileTitle');
    const result = await runTask((options) => shareBackup({ services, stores }, title, options));
    setOmittedCount(result?.omittedCount ?? 0);
  }, 'backup.errors.createFailed');

  return (
    <Screen
      title={t('common.settings.backup')}
      footer={
        progress === null ? (
          <Button
            icon="export-variant"
            label={t('backup.create')}
            isDisabled={isPicking}
            onPress={startBackup}
          />
        ) : (
          <TaskProgress title={t('backup.creating')} progress={progress} onCancel={cancelTask} />
        )
      }
    >
      <ResultCard
        primaryRow={{
          label: t('backup.lastBackup'),
          value: lastBackup ? formatDate(lastBackup.createdAt) : t('backup.noBackup'),
          note: t('backup.explanation'),
        }}
      />
      {omittedCount > 0 ? (
        <Banner tone="fail" icon="alert" message={t('backup.omitted', { count: omittedCount })} />
      ) : null}
      <ListCard>
        <ListRow
          icon="backup-restore"
          title={t('backup.chooseFile')}
          subtitle={t('backup.chooseFileDescription')}
          trailing={isPicking ? <ActivityIndicator aria-hidden color={colors.text} /> : undefined}
          isDisabled={progress !== null}
          onPress={pickBackup}
        />
      </ListCard>
      <SectionTitle>{t('backup.contents')}</SectionTitle>
      <BackupContents />
      <Banner icon="lock-open-variant-outline" message={t('backup.privacyTip')} />
    </Screen>
  );
}
