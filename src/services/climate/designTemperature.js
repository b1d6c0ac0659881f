import { roundDown } from '../calculations/tolerance';

/**
 * Returns the minimum cell temperature for string sizing at site, in whole °C: the mean annual
 * extreme minimum, less the margin for the quality of the site's data.
 */
export function getDesignMinTempC(site) {
  return roundDown(site.designMinTempC - site.designMinMarginK);
}
