import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card, CARD_INSET } from '../../components/Card';
import { useUpdateSettings } from '../../components/hooks/useUpdateSettings';
import {
  useI18n,
  useServices,
  useSettings,
  useStores,
} from '../../components/providers/ServicesProvider';
import { Text } from '../../components/Text';
import { completeRegionChanges } from '../../services/settings/completeRegionChanges';

/** Offers region US once, on a phone that is set to the United States. */
export function RegionOffer() {
  const { t } = useI18n();
  const { locale } = useServices();
  const settings = useSettings();
  const { region, countryCode, isRegionOfferAnswered } = settings;
  const updateSettings = useUpdateSettings();
  const isRegionChosen = isRegionOfferAnswered || region === 'US' || countryCode !== null;
  if (isRegionChosen || locale.getDeviceLocale().regionCode !== 'US') {
    return null;
  }
  return (
    <Card>
      <Text variant="button">{t('common.home.regionOfferTitle')}</Text>
      <Text variant="note" color="textSecondary">
        {t('common.home.regionOfferMessage')}
      </Text>
      <ButtonRow inset={CARD_INSET}>
        <Button
          variant="secondary"
          isCompact
          label={t('common.home.keepRegion')}
          onPress={() => updateSettings({ isRegionOfferAnswered: true })}
        />
        <Button
          isCompact
          label={t('common.home.switchRegion')}
          onPress={() =>
            updateSettings(
              completeRegionChanges(settings, { isRegionOfferAnswered: true, region: 'US' }),
            )
          }
        />
      </ButtonRow>
    </Card>
  );
}

export function UnreadableRecordsNotice() {
  const { t } = useI18n();
  const stores = Object.values(useStores());
  const count = stores.flatMap((store) => store.getState().unreadableKeys ?? []).length;
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="alert"
      title={t('common.home.unreadableTitle', { count })}
      message={t('common.home.unreadableMessage')}
    />
  );
}
