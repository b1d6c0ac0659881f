import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, restartApp } from './renderApp';

const PROJECT_NAME = 'Garage roof';

export async function openProject(name = PROJECT_NAME) {
  await pressButton(/^Projects/);
  await pressButton(new RegExp(`^${name}`));
}

/**
 * Starts the app with one stored project, opens that project and returns the stand-ins.
 *
 * @param {(stores: object, project: object) => Promise<*>} [seedStores] Adds further records.
 */
export async function renderProject(projectFields, seedStores) {
  const services = await renderApp({
    async seedStores(stores) {
      const project = await stores.projects
        .getState()
        .createRecord({ name: PROJECT_NAME, ...projectFields });
      await seedStores?.(stores, project);
    },
  });
  await openProject();
  return services;
}

export async function restartAtProject(services) {
  await restartApp(services);
  await openProject();
}

export function readStoredProjects({ keyValueStorage }) {
  return [...keyValueStorage.valuesByKey]
    .filter(([key]) => key.startsWith('projects/'))
    .map(([, value]) => JSON.parse(value));
}

export function readStoredInverter(services) {
  return readStoredProjects(services)[0].system.inverters[0];
}

/** Returns the row of the chain or of a check list whose name starts with title. */
export function getRow(title) {
  return screen.getByRole('button', { name: new RegExp(`^${title.replaceAll(' ', '\\s')}`) });
}

export async function chooseProjectAction(name) {
  await pressButton(/^Actions for Garage roof/);
  await pressButton(name);
}
