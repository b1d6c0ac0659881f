import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { TaskProgress } from '../../components/backup/TaskProgress';
import { useCancellableTask } from '../../components/backup/useCancellableTask';
import { TipBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAction } from '../../components/hooks/useAction';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useI18n, useServices, useStores } from '../../components/providers/ServicesProvider';
import { useToast } from '../../components/providers/ToastProvider';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { planRestore } from '../../services/backup/planRestore';
import { restoreBackup } from '../../services/backup/restoreBackup';
import { ConflictBanners } from './ConflictBanners';
import { RestorePlanList } from './RestorePlanList';

function RestoreOutcome({ plan, title, message, children }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Screen title={t('backup.restore.title')}>
      <EmptyState
        icon="check-bold"
        title={title}
        message={message}
        action={{ label: t('common.actions.done'), onPress: () => navigation.popTo('Home') }}
      />
      {children}
      <RestorePlanList plan={plan} />
    </Screen>
  );
}

/** Shows what a validated backup would change, and restores it on confirmation. */
export function RestorePreview({ backup }) {
  const { t, formatDate } = useI18n();
  const services = useServices();
  const stores = useStores();
  const navigation = useNavigation();
  const showToast = useToast();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [plan] = useState(() => planRestore(stores, backup));
  const hasConflicts = plan.conflicts.length > 0;
  const [isRestored, setIsRestored] = useState(false);
  useAnnouncement(isRestored ? t('backup.restore.doneTitle') : null);

  const [startRestore] = useAction(async () => {
    // The Retry toast outlives this screen, but the picked file does not.
    const result = navigation.isFocused()
      ? await runTask((options) => restoreBackup({ services, stores }, backup, options))
      : null;
    if (result === null) {
      showToast(t('backup.restore.stopped'));
    } else {
      services.haptics.playLightImpact();
      setIsRestored(true);
    }
  }, 'backup.errors.restoreFailed');

  if (isRestored) {
    return <RestoreOutcome plan={plan} title={t('backup.restore.doneTitle')} />;
  }
  if (!plan.hasChanges) {
    const message = hasConflicts ? null : t('backup.restore.upToDateMessage');
    return (
      <RestoreOutcome plan={plan} title={t('backup.restore.upToDateTitle')} message={message}>
        <ConflictBanners conflicts={plan.conflicts} />
      </RestoreOutcome>
    );
  }
  return (
    <Screen
      title={t('backup.restore.title')}
      footer={
        progress === null ? (
          <Button
            icon="backup-restore"
            label={t('backup.restore.confirm')}
            onPress={startRestore}
          />
        ) : (
          <TaskProgress
            title={t('backup.restore.restoring')}
            progress={progress}
            onCancel={cancelTask}
          />
        )
      }
    >
      <ListCard>
        <ListRow
          icon="file-check-outline"
          tone="ok"
          title={backup.zipFile.name}
          subtitle={t('backup.restore.createdOn', { date: formatDate(backup.createdAt) })}
        />
      </ListCard>
      <ConflictBanners conflicts={plan.conflicts} />
      <SectionTitle>{t('backup.restore.changes')}</SectionTitle>
      <RestorePlanList plan={plan} />
      {hasConflicts ? null : <TipBanner message={t('backup.restore.mergeTip')} />}
    </Screen>
  );
}
