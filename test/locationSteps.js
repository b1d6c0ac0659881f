import { pressFirstButton } from './equipmentSteps';
import { enterText } from './renderApp';

/** Opens the location picker from the field that shows fieldTitle. */
export function openLocationPicker(fieldTitle = 'Choose a town') {
  return pressFirstButton(fieldTitle);
}

/** Opens the location picker and selects the first town named townName. */
export async function selectTown(townName, fieldTitle) {
  await openLocationPicker(fieldTitle);
  await enterText('Search for a town', townName);
  await pressFirstButton(townName);
}
