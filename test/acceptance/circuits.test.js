import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp, selectOption } from '../renderApp';

describe('acceptance check 1: DC voltage drop', () => {
  it.each(['GB', 'US'])('gives 2.67 V and 0.67%% on a fresh install in %s', async (regionCode) => {
    await renderApp({ deviceLocale: { languageCode: 'en', regionCode } });
    await pressButton('Voltage drop');

    await selectOption('DC');
    await enterText('Voltage', '400');
    await enterText('Current', '10');
    await enterText('One-way length', '30');
    await selectOption('4');
    await selectOption('Copper');
    await enterText('Limit', '1');

    expect(screen.getByLabelText('Drop: 2.67 V')).toBeOnTheScreen();
    expect(screen.getByLabelText('Voltage drop: 0.67%')).toBeOnTheScreen();
    expect(screen.getByText('Within limit')).toBeOnTheScreen();
  });
});

describe.each([
  ['2: EU breaker rule', 'EU 80%', '20', '25', '25'],
  ['3: US breaker rule', 'US 125%', '20', '25', '25'],
  ['3: US breaker rule', 'US 125%', '21', '26.25', '32'],
])('acceptance check %s', (_title, regionLabel, currentText, minimumText, ratingText) => {
  it(`requires ${minimumText} A and recommends ${ratingText} A for ${currentText} A`, async () => {
    await renderApp();
    await pressButton('Cable & breaker');

    await selectOption(regionLabel);
    await enterText('Continuous current', currentText);

    expect(screen.getByLabelText(`Min. breaker: ${minimumText} A`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Breaker: ${ratingText} A`)).toBeOnTheScreen();
  });
});
