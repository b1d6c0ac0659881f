import { screen } from '@testing-library/react-native';
import { createStandInServices } from '../../dev/standIns/createStandInServices';
import { getI18n } from '../../src/services/i18n/getI18n';
import { openProject } from '../projectSteps';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';
import { installStoredData } from '../version1Fixtures';

describe('the app on the stored data of version 1', () => {
  beforeEach(async () => {
    await renderApp({ services: await installStoredData(createStandInServices()) });
  });

  it('reopens a calculation with its inputs', async () => {
    await pressButton('Saved');
    await enterText(/^Search/, 'Utrecht Voltage drop');

    await pressButton(/^Utrecht Voltage drop/);

    expect(screen.getByLabelText('One-way length')).toHaveDisplayValue('42');
  });

  it('opens the test record of a project', async () => {
    await openProject('Garage roof');

    await pressControl('tab', 'Test record');

    expect(screen.getByText(/Sam Jansen/)).toBeOnTheScreen();
  });

  it('finds a model in the page index of a PDF', async () => {
    await pressButton('Documents');

    await enterText('Search titles and text', 'ex460n');

    expect(screen.getByText(/^Page 2 · .*EX-460N-48/)).toBeOnTheScreen();
  });

  it('finds a module of an imported list', async () => {
    await pressButton('Search models and manuals');

    await enterText(getI18n('en').t('catalog.search.placeholder'), 'ex0415n');

    expect(screen.getByText('EX0-415N')).toBeOnTheScreen();
  });
});
