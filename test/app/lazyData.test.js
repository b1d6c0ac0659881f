import { searchFromHome } from '../equipmentSteps';
import { renderAppWithSamples } from '../screenSteps';

const mockLoadedPaths = [];

function mockRecordLoad(path) {
  mockLoadedPaths.push(path);
  return jest.requireActual(`../../src/services/${path}`);
}

jest.mock('../../src/services/catalog/generated/catalogIndex.json', () =>
  mockRecordLoad('catalog/generated/catalogIndex.json'),
);
jest.mock('../../src/services/climate/generated/sites.json', () =>
  mockRecordLoad('climate/generated/sites.json'),
);
jest.mock('../../src/services/climate/generated/towns.json', () =>
  mockRecordLoad('climate/generated/towns.json'),
);
jest.mock('../../src/services/optimizers/generated/optimizerTables.json', () =>
  mockRecordLoad('optimizers/generated/optimizerTables.json'),
);
jest.mock('../../src/services/documents/generated/pdfViewer.html', () =>
  mockRecordLoad('documents/generated/pdfViewer.html'),
);

// A module loads once per test file, so the order of these tests matters.
describe('bundled data', () => {
  it('does not load at startup', async () => {
    await renderAppWithSamples();

    expect(mockLoadedPaths).toEqual([]);
  });

  it('loads on first use', async () => {
    await renderAppWithSamples();

    await searchFromHome('CS6K-300MS');

    expect(mockLoadedPaths).toContain('catalog/generated/catalogIndex.json');
  });
});
