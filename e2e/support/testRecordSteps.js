import { pressButton } from './controls';

/** Goes from Home to the test record of the project with this name. */
export async function openTestRecord(page, t, projectName) {
  await pressButton(page, t('common.home.projects'));
  await pressButton(page, projectName);
  await page.getByRole('tab', { name: t('projects.tabs.testRecord') }).click();
}

export function openString(page, t, label) {
  return pressButton(page, t('testRecord.stringName', { label }));
}
