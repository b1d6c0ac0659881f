import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, enterText, pressButton } from './renderApp';

export const SEARCH_FIELD_LABEL = 'Model, manufacturer or manual';

/** Presses the topmost of the buttons with this name. */
export async function pressFirstButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
  await advanceTime();
}

export function openSearch() {
  return pressButton('Search models and manuals');
}

/** Opens Search from Home and types query. */
export async function searchFromHome(query) {
  await openSearch();
  await enterText(SEARCH_FIELD_LABEL, query);
}

/** Opens the equipment picker with the button named buttonName and chooses exactly this model. */
export async function chooseEquipment(buttonName, model) {
  await pressFirstButton(buttonName);
  await enterText('Model or manufacturer', model);
  await pressButton('Use this model');
}
