import { getSites } from '../src/services/climate/sites';

export function findSiteByName(siteName) {
  return getSites().find((site) => site.name === siteName);
}
