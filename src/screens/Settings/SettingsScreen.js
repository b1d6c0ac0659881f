import { useEffect } from 'react';
import { FieldList } from '../../components/fields/FieldList';
import { HeadingField } from '../../components/fields/layoutFields';
import { useForm } from '../../components/fields/useForm';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { useUpdateSettings } from '../../components/hooks/useUpdateSettings';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useI18n, useSettings } from '../../components/providers/ServicesProvider';
import { Screen } from '../../components/Screen';
import { getChangedSettings, settingsForm } from '../../services/settings/settingsForm';
import { CompanyLogoRow } from './CompanyLogoRow';

export function SettingsScreen({ navigation }) {
  const { t } = useI18n();
  const openRoute = useOpenRoute();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const form = useForm(settingsForm, settings);
  const { fields, actions } = form;

  useEffect(() => {
    const changes = getChangedSettings(fields, settings);
    if (Object.keys(changes).length === 0) {
      return;
    }
    // While this screen is covered, a difference comes from a restored backup, not from the form.
    if (navigation.isFocused()) {
      updateSettings(changes);
    } else {
      actions.resetInputs(settings);
    }
  }, [actions, fields, navigation, settings, updateSettings]);

  return (
    <Screen title={t('common.settings.title')}>
      <FieldList form={form} />
      <ListCard>
        <CompanyLogoRow />
      </ListCard>
      <HeadingField field={{ label: t('common.settings.dataAndApp') }} />
      <ListCard>
        <ListRow
          icon="backup-restore"
          title={t('common.settings.backup')}
          subtitle={t('common.settings.backupDescription')}
          onPress={() => openRoute('Backup')}
        />
        <ListRow
          icon="information-outline"
          title={t('common.about.title')}
          subtitle={t('common.about.description')}
          onPress={() => openRoute('About')}
        />
      </ListCard>
    </Screen>
  );
}
