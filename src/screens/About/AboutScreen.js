import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Picture } from '../../components/charts/Picture';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useI18n, useServices } from '../../components/providers/ServicesProvider';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { drawLogo } from '../../services/drawings/drawLogo';

export function AboutScreen() {
  const { t } = useI18n();
  const { application } = useServices();
  return (
    <Screen title={t('common.about.title')}>
      <View style={styles.brand}>
        <Picture picture={{ draw: drawLogo }} width={72} />
        <Text variant="headline">Kilopeak</Text>
        <Text variant="caption" color="textSecondary">
          {t('common.about.version', { version: application.version })}
        </Text>
      </View>
      <SectionTitle>{t('common.about.privacyTitle')}</SectionTitle>
      <Card>
        <Text>{t('common.about.privacy')}</Text>
      </Card>
      <SectionTitle>{t('common.about.disclaimerTitle')}</SectionTitle>
      <Card>
        <Text>{t('common.report.disclaimer')}</Text>
      </Card>
      <SectionTitle>{t('common.about.creditsTitle')}</SectionTitle>
      <ListCard>
        <ListRow
          title={t('common.credits.equipmentTitle')}
          subtitle={t('common.credits.equipment')}
        />
        <ListRow
          title={t('common.credits.standardsTitle')}
          subtitle={t('common.credits.standards')}
        />
        <ListRow title={t('common.credits.climateTitle')} subtitle={t('common.credits.climate')} />
        <ListRow title={t('common.credits.designTitle')} subtitle={t('common.credits.design')} />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
});
