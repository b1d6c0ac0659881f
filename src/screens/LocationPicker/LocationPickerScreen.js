import { useDeferredValue, useEffect, useState } from 'react';
import { useStableCallback } from '../../components/hooks/useStableCallback';
import { useSelectionResponse } from '../../components/providers/SelectionProvider';
import {
  useI18n,
  useServices,
  useSettings,
  useStores,
} from '../../components/providers/ServicesProvider';
import { ScreenFrame } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { addRecentLocation, getRecentLocations } from '../../services/climate/recentLocations';
import { loadTownTable } from '../../services/climate/townSearch';
import { TownList } from './TownList';

/** Returns a location to the screen that opened it. */
export function LocationPickerScreen({ navigation }) {
  const { t } = useI18n();
  const { locale } = useServices();
  const { countryCode } = useSettings();
  const draftStore = useStores().drafts;
  const submitSelection = useSelectionResponse();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [recentLocations] = useState(() => getRecentLocations(draftStore.getState().drafts));
  const [deviceCountryCode] = useState(() => locale.getDeviceLocale().regionCode);

  // Loading the table takes several frames, which would otherwise delay the first keystrokes.
  useEffect(() => navigation.addListener('transitionEnd', loadTownTable), [navigation]);

  const selectLocation = useStableCallback((location) => {
    addRecentLocation(draftStore, location);
    submitSelection(location);
  });

  return (
    <ScreenFrame
      title={t('climate.location.label')}
      pinned={
        <SearchField
          autoFocus
          label={t('climate.picker.search')}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      <TownList
        query={deferredQuery}
        homeCountryCode={countryCode ?? recentLocations[0]?.countryCode ?? deviceCountryCode}
        recentLocations={recentLocations}
        onSelect={selectLocation}
        onQueryChange={setQuery}
      />
    </ScreenFrame>
  );
}
