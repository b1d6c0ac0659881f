import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { addSampleDocuments } from '../../dev/sampleData/documents';
import { enterText, pressButton, renderApp } from '../renderApp';

async function openDocuments(options) {
  const seedStores = (stores, services) => addSampleDocuments({ stores, services });
  const services = await renderApp({ seedStores, ...options });
  await pressButton('Documents');
  return services;
}

async function openManual(options) {
  const services = await openDocuments(options);
  await pressButton(/^Installation manual/);
  return services;
}

async function openResult(query) {
  await openDocuments();
  await enterText('Search titles and text', query);
  await pressButton(/^Installation manual/);
}

async function openPhoto() {
  const photo = { name: 'Label.jpg', mimeType: 'image/jpeg', content: 'pixels' };
  await openDocuments({ pickedFiles: [photo], recognizedText: 'SG5.0RS' });
  await pressButton('Import photo');
  await pressButton(/^Label/);
}

describe('the PDF viewer', () => {
  it('opens a result at its page', async () => {
    await openResult('clamp zones');

    expect(screen.getByRole('button', { name: 'Page 14 of 28' })).toBeOnTheScreen();
  });

  it('steps to the next match', async () => {
    await openResult('clamp zones');

    await pressButton('Next match');

    expect(screen.getByText('Match 2 of 2')).toBeOnTheScreen();
  });

  it('says when the document has no match', async () => {
    await openResult('clamp zones');

    await enterText('Find in document', 'firmware');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it('goes to a typed page number', async () => {
    await openManual();
    await pressButton('Page 1 of 28');
    await enterText('Go to page', '22');

    await pressButton('Go');

    expect(screen.getByRole('button', { name: 'Page 22 of 28' })).toBeOnTheScreen();
  });

  it.each(['0', '29', '1.5'])('refuses the page number %s', async (text) => {
    await openManual();
    await pressButton('Page 1 of 28');

    await enterText('Go to page', text);

    expect(screen.getByText('Enter a page from 1 to 28')).toBeOnTheScreen();
  });

  it('can zoom out beyond the page width, for a fold-out page', async () => {
    await openManual();

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
  });

  it('loads the page again on Retry', async () => {
    const { faults } = await openManual({ enabledFaults: ['webViewFails'] });
    faults.disable('webViewFails');

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Page 1 of 28' })).toBeOnTheScreen();
  });

  it('returns to the list when its document is deleted', async () => {
    await openManual();
    await pressButton('Actions for Installation manual');
    await pressButton('Delete');

    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'Documents' })).toBeOnTheScreen();
  });
});

describe('the image viewer', () => {
  it('zooms out only after zooming in', async () => {
    jest.spyOn(Image, 'getSize').mockImplementation((uri, onSuccess) => onSuccess(400, 300));
    await openPhoto();
    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();

    await pressButton('Zoom in');

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
  });

  it('says when the image cannot be loaded', async () => {
    jest
      .spyOn(Image, 'getSize')
      .mockImplementation((uri, onSuccess, onFailure) => onFailure(new Error('No file')));

    await openPhoto();

    expect(screen.getByText('Cannot show this document')).toBeOnTheScreen();
  });
});
