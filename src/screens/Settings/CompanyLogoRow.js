import { Image, StyleSheet } from 'react-native';
import { useAction } from '../../components/hooks/useAction';
import { useUpdateSettings } from '../../components/hooks/useUpdateSettings';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useI18n, useServices, useSettings } from '../../components/providers/ServicesProvider';
import { SPACING } from '../../components/theme/metrics';
import { pickCompanyLogo } from '../../services/settings/pickCompanyLogo';

export function CompanyLogoRow() {
  const { t } = useI18n();
  const services = useServices();
  const { companyLogo } = useSettings();
  const updateSettings = useUpdateSettings();

  const [chooseLogo] = useAction(async () => {
    const pickedLogo = await pickCompanyLogo(services);
    if (pickedLogo) {
      await updateSettings({ companyLogo: pickedLogo });
    }
  }, 'common.settings.logoFailed');

  const rowProps = { icon: 'image-outline', title: t('common.settings.logo'), onPress: chooseLogo };
  if (!companyLogo) {
    return <ListRow {...rowProps} subtitle={t('common.settings.chooseLogo')} />;
  }
  return (
    <ListRow
      {...rowProps}
      trailing={<Image source={{ uri: companyLogo }} resizeMode="contain" style={styles.logo} />}
      action={
        <IconButton
          icon="close"
          label={t('common.settings.removeLogo')}
          onPress={() => updateSettings({ companyLogo: null })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  logo: { width: 64, height: 38, borderRadius: SPACING.xs, backgroundColor: 'white' },
});
