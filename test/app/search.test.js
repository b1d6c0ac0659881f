import { screen } from '@testing-library/react-native';
import { createSamplePdf } from '../../dev/sampleData/createSamplePdf';
import { addSamplePdf } from '../../dev/sampleData/documents';
import { createTestEntry } from '../catalog/entries';
import { openSearch, SEARCH_FIELD_LABEL, searchFromHome } from '../equipmentSteps';
import {
  doubleTapButton,
  enterText,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
} from '../renderApp';

describe('typed search', () => {
  it('shows the best match with its ratings as the user types', async () => {
    await renderApp();

    await searchFromHome('cs6k 300ms');

    expect(screen.getByLabelText('Voc: 39.7 V')).toBeOnTheScreen();
  });

  it('labels the neighbors of an unlisted model as similar', async () => {
    await renderApp();

    await searchFromHome('SUN2000-5KTL-L1');

    expect(screen.getByText('No exact match')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Similar models' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Best match' })).toBeNull();
  });

  it('filters by kind', async () => {
    await renderApp();
    await searchFromHome('huawei');

    await selectOption('Optimizers');

    expect(screen.getByRole('button', { name: 'MERC-1100W-P' })).toBeOnTheScreen();
    expect(screen.queryByText(/KTL/)).toBeNull();
  });

  it('offers to clear a filter that hides the match', async () => {
    await renderApp();
    await searchFromHome('CS6K-300MS');
    await selectOption('Inverters');

    await pressButton('Show all');

    expect(screen.getByRole('heading', { name: 'Best match' })).toBeOnTheScreen();
  });

  it('shows more results on request', async () => {
    await renderApp();
    await searchFromHome('trina');
    const firstPageCount = screen.getAllByText(/^Trina Solar/).length;

    await pressButton('Show more results');

    expect(screen.getAllByText(/^Trina Solar/).length).toBeGreaterThan(firstPageCount);
  });

  it("finds the user's own entry", async () => {
    await renderApp({
      seedStores: (stores) =>
        stores.equipment.getState().createRecord(createTestEntry({ id: 'record-1' })),
    });

    await searchFromHome('nc44054n');

    expect(screen.getByLabelText('Voc: 39.4 V')).toBeOnTheScreen();
  });

  it('starts a new entry from a query without a match', async () => {
    await renderApp();
    await searchFromHome('QX-9000');

    await pressButton('Add to My equipment');

    expect(screen.getByLabelText('Model')).toHaveDisplayValue('QX-9000');
  });

  it('lists an opened entry as recent after a restart', async () => {
    const services = await renderApp();
    await searchFromHome('CS6K-300MS');
    await pressButton('CS6K-300MS');

    await restartApp(services);
    await openSearch();

    expect(screen.getByRole('button', { name: 'CS6K-300MS' })).toBeOnTheScreen();
  });

  it('opens one spec sheet on a double tap', async () => {
    await renderApp();
    await searchFromHome('CS6K-300MS');

    await doubleTapButton('CS6K-300MS');
    await pressButton('Back');

    expect(screen.getByLabelText(SEARCH_FIELD_LABEL)).toHaveDisplayValue('CS6K-300MS');
  });

  it('opens a spec sheet when the recent entries cannot be stored', async () => {
    const services = await renderApp();
    await searchFromHome('CS6K-300MS');
    services.faults.enable('storageWriteFails');

    await pressButton('CS6K-300MS');

    expect(screen.getByRole('heading', { name: 'Spec sheet' })).toBeOnTheScreen();
  });
});

describe('documents in Search', () => {
  it('lists the page of a document that contains the query', async () => {
    await renderApp({
      seedStores: (stores, services) =>
        addSamplePdf({ stores, services }, 'Manual.pdf', ['Cover', 'Grid overvoltage alarm']),
    });

    await searchFromHome('overvoltage');

    expect(screen.getByText(/Page 2/)).toBeOnTheScreen();
    expect(screen.queryByText('Nothing found')).toBeNull();
  });

  it('finds a document that was imported from Search', async () => {
    await renderApp({
      pickedFiles: [
        {
          name: 'Roof plan.pdf',
          mimeType: 'application/pdf',
          content: createSamplePdf(['Rafters']),
        },
      ],
    });
    await openSearch();
    await pressButton('Import document');
    await pressButton('Back');

    await enterText(SEARCH_FIELD_LABEL, 'roof plan');

    expect(screen.getByRole('button', { name: /Roof plan/ })).toBeOnTheScreen();
  });
});
