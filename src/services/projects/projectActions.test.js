import { createHeadlessServices } from '../../../dev/standIns/createHeadlessServices';
import { buildSystem } from '../../../dev/sampleData/systemBuilders';
import { createStores } from '../storage/createStores';
import { duplicateProject, getCopyName } from './projectActions';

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
    const stores = createStores(createHeadlessServices());
    const project = await stores.projects
      .getState()
      .createRecord({ name: 'Barn', client: 'De Vries', system: buildSystem() });

    const copy = await duplicateProject(stores, { ...project, testRecord: { tester: 'Ana' } });

    expect(copy).toMatchObject({
      name: 'Barn (2)',
      client: 'De Vries',
      system: project.system,
      testRecord: null,
    });
  });
});
