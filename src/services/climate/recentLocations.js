import * as v from 'valibot';
import { locationSchema } from './locationSchema';

const DRAFT_KEY = 'recentLocations';
const MAX_RECENT_LOCATION_COUNT = 5;

function getLocationKey({ name, latitude, longitude }) {
  return `${name}/${latitude}/${longitude}`;
}

/** Returns the locations that the user chose, latest first. */
export function getRecentLocations(drafts) {
  const locations = drafts?.[DRAFT_KEY];
  return v.is(v.array(locationSchema), locations) ? locations : [];
}

export function getLastLocation(drafts) {
  return getRecentLocations(drafts)[0] ?? null;
}

export function addRecentLocation(draftStore, location) {
  const { drafts, setDraft } = draftStore.getState();
  const otherLocations = getRecentLocations(drafts).filter(
    (recent) => getLocationKey(recent) !== getLocationKey(location),
  );
  setDraft(DRAFT_KEY, [location, ...otherLocations].slice(0, MAX_RECENT_LOCATION_COUNT));
}
