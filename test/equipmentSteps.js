import { enterText, pressButton } from './renderApp';

export const SEARCH_FIELD_LABEL = 'Model, manufacturer or manual';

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
  await pressButton(buttonName);
  await enterText('Model or manufacturer', model);
  await pressButton('Use this model');
}
