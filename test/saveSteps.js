import { enterText, pressButton } from './renderApp';

/** Saves the result of the open tool. */
export async function saveResult(name, projectName = '') {
  await pressButton('Save');
  await enterText('Name', name);
  await enterText('Project', projectName);
  await pressButton('Save');
}
