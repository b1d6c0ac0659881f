import { memo } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { ListCardItem } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useI18n } from '../../components/providers/ServicesProvider';
import { ScreenList } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { formatLocationArea } from '../../services/climate/formatLocation';
import { isSearchableTownQuery, searchTowns } from '../../services/climate/townSearch';

/** The towns that match query, or recentLocations while it is too short to search. */
export const TownList = memo(function TownList({
  query,
  homeCountryCode,
  recentLocations,
  onSelect,
  onQueryChange,
}) {
  const { t, language } = useI18n();
  const isSearching = isSearchableTownQuery(query);
  const locations = isSearching ? searchTowns(query, { homeCountryCode }) : recentLocations;
  const hasRecentTitle = !isSearching && locations.length > 0;
  useAnnouncement(isSearching ? t('climate.picker.matchCount', { count: locations.length }) : null);

  function renderItem({ item: location, index }) {
    return (
      <ListCardItem isFirst={index === 0} isLast={index === locations.length - 1}>
        <ListRow
          icon={isSearching ? 'map-marker-outline' : 'history'}
          tone={isSearching ? 'solar' : null}
          title={location.name}
          subtitle={formatLocationArea(location, language)}
          onPress={() => onSelect(location)}
        />
      </ListCardItem>
    );
  }

  const emptyState = isSearching ? (
    <EmptyState
      icon="map-marker-question-outline"
      title={t('climate.picker.noMatchTitle')}
      message={t('climate.picker.noMatchMessage')}
      action={{
        variant: 'secondary',
        label: t('climate.picker.searchAgain'),
        onPress: () => onQueryChange(''),
      }}
    />
  ) : (
    <EmptyState
      icon="map-marker-outline"
      title={t('climate.picker.emptyTitle')}
      message={t('climate.picker.emptyMessage')}
    />
  );

  return (
    <ScreenList
      data={locations}
      renderItem={renderItem}
      windowSize={3}
      header={hasRecentTitle ? <SectionTitle>{t('climate.picker.recent')}</SectionTitle> : null}
      // The wrapper keeps the message at the top, clear of the keyboard.
      ListEmptyComponent={<View>{emptyState}</View>}
    />
  );
});
