import { formatLocationName } from '../../climate/formatLocation';
import { MAX_SITE_DISTANCE_KM, findNearestSite } from '../../climate/sites';
import { createScaledUnit, getLengthUnit } from '../../i18n/units';

const MILES = createScaledUnit('mi', 1.609344, 0);

function formatDistance(distanceKm, standard, { formatQuantity }) {
  return formatQuantity(distanceKm, standard === 'nec' ? MILES : 'km', { decimals: 0 });
}

/** Names the climate site of a location with its distance and altitude, or says that none is near. */
export function describeClimateSite({ location, standard }, i18n) {
  const { t, formatQuantity } = i18n;
  const nearest = findNearestSite(location);
  if (nearest === null) {
    return t('climate.location.noSite', {
      distance: formatDistance(MAX_SITE_DISTANCE_KM, standard, i18n),
    });
  }
  return t('climate.location.site', {
    site: nearest.site.name,
    distance: formatDistance(nearest.distanceKm, standard, i18n),
    altitude: formatQuantity(nearest.site.elevationM, getLengthUnit(standard), { decimals: 0 }),
  });
}

/** Returns the picker field for inputs.location, which may be null. standard selects the units. */
export function getLocationField({ location, standard }, i18n) {
  const { t } = i18n;
  const field = {
    id: 'location',
    type: 'picker',
    label: t('climate.location.label'),
    icon: 'map-marker-outline',
    tone: 'solar',
    route: { name: 'LocationPicker' },
    requiredMessage: t('climate.location.required'),
  };
  if (!location) {
    return {
      ...field,
      title: t('climate.location.choose'),
      subtitle: t('climate.location.purpose'),
      valueText: null,
    };
  }
  const title = formatLocationName(location);
  const subtitle = describeClimateSite({ location, standard }, i18n);
  return { ...field, title, subtitle, valueText: `${location.name} · ${subtitle}` };
}
