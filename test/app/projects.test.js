import { screen } from '@testing-library/react-native';
import { addCalculation } from '../../dev/sampleData/calculations';
import { addSampleProjects } from '../../dev/sampleData/projects';
import { selectTown } from '../locationSteps';
import { chooseProjectAction, getRow, readStoredProjects, renderProject } from '../projectSteps';
import {
  doubleTapButton,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../renderApp';
import { buildSystem } from '../../dev/sampleData/systemBuilders';

function addAdvice(stores) {
  return addCalculation(stores, {
    tool: 'inverterAdvice',
    name: 'First size',
    projectName: 'Garage roof',
  });
}

async function openNewProjectForm() {
  const services = await renderApp();
  await pressButton(/^Projects/);
  await pressButton('New project');
  return services;
}

async function openSampleList() {
  await renderApp({ seedStores: (stores) => addSampleProjects({ stores }) });
  await pressButton(/^Projects/);
}

async function restoreFromHome(pickers, content) {
  pickers.queueFile({ name: 'Project.zip', mimeType: 'application/zip', content });
  await pressButton('Settings');
  await pressButton(/^Backup and restore/);
  await pressButton(/^Restore from a file/);
  await pressButton('Restore now');
}

describe('the project list', () => {
  it('shows the power and the status of each system', async () => {
    await openSampleList();

    expect(getRow('Garage roof')).toHaveTextContent(/6\.02.kWp.*1 to fix/);
    expect(getRow('Miller residence')).toHaveTextContent(/All OK/);
  });

  it('finds a project by its address, ignoring accents', async () => {
    await openSampleList();

    await enterText('Search name, client or address', 'muhlbach');

    expect(getRow('Farm and workshop')).toBeOnTheScreen();
    expect(screen.queryByText('Garage roof')).not.toBeOnTheScreen();
  });
});

describe('creating a project', () => {
  it('asks for a name that is not blank', async () => {
    const services = await openNewProjectForm();

    await enterText('Project name', '  ');
    await pressButton('Create project');

    expect(screen.getByText('Enter a value')).toBeOnTheScreen();
    expect(readStoredProjects(services)).toEqual([]);
  });

  it('creates one project on a double tap', async () => {
    const services = await openNewProjectForm();

    await enterText('Project name', 'Barn');
    await doubleTapButton('Create project');

    expect(readStoredProjects(services)).toMatchObject([{ name: 'Barn' }]);
  });

  it('keeps the input for Retry after a failed write', async () => {
    const services = await openNewProjectForm();
    await enterText('Project name', 'Barn');
    services.faults.enable('storageWriteFails', { failureCount: 1 });

    await pressButton('Create project');
    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Barn' })).toBeOnTheScreen();
  });
});

describe('project details', () => {
  it('saves a new name without a Save button', async () => {
    const services = await renderProject();

    await chooseProjectAction('Rename or edit details');
    await enterText('Project name', ' <b>Roof & "A"/1 ');

    expect(readStoredProjects(services)[0].name).toBe('<b>Roof & "A"/1');
  });

  it('lowers minTempC for a colder town', async () => {
    const services = await renderProject({ system: buildSystem() });

    await pressButton(/^Project details/);
    await selectTown('Minneapolis');

    expect(readStoredProjects(services)[0].system.minTempC).toBeLessThan(-20);
  });

  it('keeps minTempC for a warmer town', async () => {
    const services = await renderProject({ system: buildSystem() });

    await pressButton(/^Project details/);
    await selectTown('Madrid');

    expect(readStoredProjects(services)[0]).toMatchObject({
      location: { name: 'Madrid' },
      system: { minTempC: -20 },
    });
  });
});

describe('the calculations of a project', () => {
  it('are listed in a project that Save created, opened from Saved', async () => {
    await renderApp({ seedStores: addAdvice });

    await pressButton('Saved');
    await pressButton('Open project Garage roof');
    await pressControl('tab', 'Calculations');

    expect(getRow('First size')).toBeOnTheScreen();
  });
});

describe('the project menu', () => {
  it('opens one copy after a double tap on Duplicate', async () => {
    const services = await renderProject({ system: buildSystem() });

    await pressButton('Actions for Garage roof');
    await doubleTapButton(/^Duplicate/);

    expect(screen.getByRole('heading', { name: 'Garage roof (2)' })).toBeOnTheScreen();
    expect(readStoredProjects(services)).toHaveLength(2);
  });

  it('sends the project through the share sheet', async () => {
    const services = await renderProject({ system: buildSystem() });

    await chooseProjectAction(/^Send/);

    expect(services.sharing.sharedFiles).toMatchObject([
      { name: expect.stringContaining('Garage roof') },
    ]);
  });

  it('says before deleting that the calculations stay', async () => {
    await renderProject({}, addAdvice);

    await chooseProjectAction('Delete');

    expect(screen.getByText(/Its saved calculation stays in Saved/)).toBeOnTheScreen();
  });

  it('deletes nothing on Cancel', async () => {
    const services = await renderProject();

    await chooseProjectAction('Delete');
    await pressButton('Cancel');

    expect(readStoredProjects(services)).toHaveLength(1);
  });

  it('leaves the calculations of a deleted project in Saved, without a project', async () => {
    const services = await renderProject({}, addAdvice);
    await chooseProjectAction('Delete');
    await pressButton('Delete');

    await restartApp(services);
    await pressButton('Saved');

    expect(screen.getByRole('heading', { name: 'No project' })).toBeOnTheScreen();
    expect(getRow('First size')).toBeOnTheScreen();
  });

  it('links the calculations to a deleted project again when it is restored', async () => {
    const services = await renderProject({}, addAdvice);
    await chooseProjectAction(/^Send/);
    await chooseProjectAction('Delete');
    await pressButton('Delete');
    await pressButton('Back');

    await restoreFromHome(services.pickers, services.sharing.sharedFiles[0].bytes);
    await restartApp(services);
    await pressButton('Saved');

    expect(screen.getByRole('button', { name: 'Open project Garage roof' })).toBeOnTheScreen();
    expect(screen.queryByText('No project')).not.toBeOnTheScreen();
  });

  it('completes a failed deletion on Retry', async () => {
    const services = await renderProject({}, addAdvice);
    await chooseProjectAction('Delete');
    services.faults.enable('anyWriteFails', { failureCount: 1 });

    await pressButton('Delete');
    await pressButton('Retry');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });
});
