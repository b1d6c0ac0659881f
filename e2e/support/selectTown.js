import { pressButton } from './controls';

/** Opens the empty location field and picks the first town whose name starts with townName. */
export async function selectTown(page, t, townName) {
  await pressButton(page, t('climate.location.choose'));
  await page.getByRole('searchbox', { name: t('climate.picker.search') }).fill(townName);
  await pressButton(page, townName);
}
