import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, enterText } from './renderApp';

async function pressFirstButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
  await advanceTime();
}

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
