import { createHeadlessServices } from '../../../dev/standIns/createHeadlessServices';
import { buildSystem } from '../../../test/systemBuilders';
import { createStores, loadStores } from '../storage/createStores';
import { deleteProject, duplicateProject, getCopyName } from './projectActions';

async function openStores(services) {
  const stores = createStores(services);
  await loadStores(stores, services.keyValueStorage);
  return stores;
}

async function createProjectWithTwoCalculations() {
  const services = createHeadlessServices();
  const stores = await openStores(services);
  const project = await stores.projects
    .getState()
    .createRecord({ name: 'Barn', client: 'De Vries', system: buildSystem() });
  for (const name of ['DC', 'AC']) {
    await stores.calculations.getState().createRecord({
      tool: 'voltageDrop',
      name,
      projectId: project.id,
      inputs: {},
      outputs: {},
      status: 'ok',
    });
  }
  return { services, stores, project };
}

function getProjectIds(stores) {
  return stores.calculations.getState().records.map(({ projectId }) => projectId);
}

describe('getCopyName', () => {
  it('appends the first free number', () => {
    expect(getCopyName('Barn (2)', [{ name: 'Barn' }, { name: 'Barn (2)' }])).toBe('Barn (3)');
  });

  it('keeps a year in parentheses', () => {
    expect(getCopyName('Barn (2026)', [])).toBe('Barn (2026) (2)');
  });

  it('shortens a name of maximum length by whole characters', () => {
    expect(getCopyName(`a${'🏠'.repeat(29)}`, [])).toBe(`a${'🏠'.repeat(27)} (2)`);
  });
});

describe('duplicateProject', () => {
  it('copies the details and the system but not the test record', async () => {
    const { stores, project } = await createProjectWithTwoCalculations();

    const copy = await duplicateProject(stores, { ...project, testRecord: { tester: 'Ana' } });

    expect(copy).toMatchObject({
      name: 'Barn (2)',
      client: 'De Vries',
      system: project.system,
      testRecord: null,
    });
  });
});

describe('deleteProject', () => {
  it('keeps the calculations without a project', async () => {
    const { services, stores, project } = await createProjectWithTwoCalculations();

    await deleteProject(stores, project.id);

    const restartedStores = await openStores(services);
    expect(restartedStores.projects.getState().records).toEqual([]);
    expect(getProjectIds(restartedStores)).toEqual([null, null]);
  });

  it.each([0, 1, 2])('loses no record when interrupted after %d writes', async (skipCount) => {
    const { services, stores, project } = await createProjectWithTwoCalculations();
    services.faults.enable('anyWriteFails', { skipCount });

    await expect(deleteProject(stores, project.id)).rejects.toThrow();

    services.faults.disable('anyWriteFails');
    const restartedStores = await openStores(services);
    expect(restartedStores.projects.getState().records).toEqual([project]);
    expect(restartedStores.calculations.getState().records).toHaveLength(2);
  });
});
