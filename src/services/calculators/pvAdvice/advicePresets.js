/** Typical answers for users who do not know their own number. */
import { getCountry } from '../../calculations/countries';

const REFERENCE_HOUSEHOLD_KWH = 3000;
const HOUSEHOLDS = [
  { icon: 'account-outline', labelKey: 'advice.households.small', annualKwh: 1800 },
  { icon: 'account-multiple-outline', labelKey: 'advice.households.medium', annualKwh: 3000 },
  { icon: 'account-group-outline', labelKey: 'advice.households.large', annualKwh: 4000 },
];

const PANELS = [
  { labelKey: 'advice.panels.compact', panelWp: 400 },
  { labelKey: 'advice.panels.standard', panelWp: 430 },
  { labelKey: 'advice.panels.large', panelWp: 550 },
];

// About 90% of the climate model's yield for a 35° roof that faces the equator.
const REGIONS = [
  { icon: 'weather-cloudy', labelKey: 'advice.regions.northWestEurope', specificYield: 900 },
  { icon: 'image-filter-hdr-outline', labelKey: 'advice.regions.alps', specificYield: 1100 },
  { icon: 'weather-partly-cloudy', labelKey: 'advice.regions.usAndBrazil', specificYield: 1250 },
  { icon: 'weather-sunny', labelKey: 'advice.regions.iberia', specificYield: 1400 },
  { icon: 'white-balance-sunny', labelKey: 'advice.regions.mexico', specificYield: 1550 },
];

/** Returns the three household sizes, scaled to the country's average consumption. */
export function getHouseholds({ region, countryCode }) {
  const country = getCountry(countryCode ?? (region === 'US' ? 'US' : null));
  const scale = (country?.householdKwhPerYear ?? REFERENCE_HOUSEHOLD_KWH) / REFERENCE_HOUSEHOLD_KWH;
  return HOUSEHOLDS.map((household) => ({
    ...household,
    annualKwh: Math.round((household.annualKwh * scale) / 100) * 100,
  }));
}

export function getHouseholdPresets(inputs, unit, { t, formatQuantity }) {
  return getHouseholds(inputs).map(({ icon, labelKey, annualKwh }) => ({
    icon,
    label: t(labelKey),
    description: t('advice.steps.about', {
      value: formatQuantity(annualKwh, unit, { decimals: 0 }),
    }),
    changes: { annualKwh },
  }));
}

export function getPanelPresets({ t, formatQuantity }) {
  return PANELS.map(({ labelKey, panelWp }) => ({
    icon: 'solar-panel',
    label: t(labelKey),
    description: formatQuantity(panelWp, 'Wp'),
    changes: { panelWp },
  }));
}

export function getRegionPresets({ t, formatQuantity }) {
  return REGIONS.map(({ icon, labelKey, specificYield }) => ({
    icon,
    label: t(labelKey),
    description: t('advice.steps.about', { value: formatQuantity(specificYield, 'kWh/kWp') }),
    changes: { specificYieldKwhPerKwp: specificYield },
  }));
}

export function getBatteryPresets({ t }) {
  return [
    {
      icon: 'home-battery-outline',
      label: t('advice.steps.battery.yes'),
      description: t('advice.steps.battery.yesDescription'),
      changes: { hasBattery: true },
    },
    {
      icon: 'transmission-tower-import',
      label: t('advice.steps.battery.no'),
      description: t('advice.steps.battery.noDescription'),
      changes: { hasBattery: false },
    },
  ];
}
