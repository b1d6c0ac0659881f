import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  doubleTapButton,
  enterText,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
} from '../renderApp';

async function openInverterAdvice() {
  const services = await renderApp();
  await pressButton('Inverter Advice');
  return services;
}

describe('calculator screen', () => {
  it('replaces the result with a card that names the invalid field', async () => {
    await openInverterAdvice();

    await enterText('DC/AC ratio', '2');

    expect(screen.getByText('DC/AC ratio: At most 1.5')).toBeOnTheScreen();
    expect(screen.queryByText('Recommended inverter')).not.toBeOnTheScreen();
  });

  it.each(['Save', 'PDF'])('disables %s while an input is invalid', async (name) => {
    await openInverterAdvice();

    await enterText('Panel power', 'abc');

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('applies a fix in one tap', async () => {
    await openInverterAdvice();
    await enterText('Number of panels', '116');

    await pressButton('Size 1 of 3');

    expect(screen.getByLabelText('Recommended inverter: 15 kW')).toBeOnTheScreen();
  });

  it('opens the tooltip of a field', async () => {
    await openInverterAdvice();

    await pressButton('About DC/AC ratio');

    expect(screen.getByText(/^Panel power divided by inverter power/)).toBeOnTheScreen();
  });

  it('shows the formula with the entered numbers', async () => {
    await openInverterAdvice();
    await pressButton('Increase Number of panels');

    await pressButton('How it is calculated');

    expect(screen.getByText('Pac = 5.59 / 1.2 = 4.66 kW')).toBeOnTheScreen();
  });

  it('remembers the last inputs after a restart', async () => {
    const services = await openInverterAdvice();
    await enterText('Number of panels', '20');

    await restartApp(services);
    await pressButton('Inverter Advice');

    expect(screen.getByLabelText('Number of panels')).toHaveDisplayValue('20');
  });

  it('opens with the new defaults after the region changes', async () => {
    await openInverterAdvice();
    await enterText('Number of panels', '20');
    await pressButton('Back');
    await pressButton('Settings');
    await selectOption('US · NEC, AWG');
    await pressButton('Back');

    await pressButton('Inverter Advice');

    expect(screen.getByLabelText('Number of panels')).toHaveDisplayValue('12');
  });

  it('restores the defaults on Reset', async () => {
    await openInverterAdvice();
    await enterText('Number of panels', '20');

    await pressButton('Reset');

    expect(screen.getByLabelText('Number of panels')).toHaveDisplayValue('12');
  });

  it('reverts Reset on Undo', async () => {
    await openInverterAdvice();
    await enterText('Number of panels', '20');
    await pressButton('Reset');

    await pressButton('Undo');

    expect(screen.getByLabelText('Number of panels')).toHaveDisplayValue('20');
  });

  it('withdraws Undo when the screen closes', async () => {
    await openInverterAdvice();
    await pressButton('Reset');

    await pressButton('Back');

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  it('shows the compact result bar while the form is scrolled', async () => {
    await openInverterAdvice();

    fireEvent.scroll(screen.getByText('How it is calculated'), {
      nativeEvent: { contentOffset: { y: 300 } },
    });

    expect(screen.getByRole('button', { name: 'Show the result' })).toHaveTextContent(/^4 kW/);
  });

  it('announces a changed result', async () => {
    await openInverterAdvice();

    await enterText('Number of panels', '28');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '10\u00a0kW Standard size',
    );
  });

  it('plays a haptic when the status changes', async () => {
    const { haptics } = await openInverterAdvice();

    await enterText('Number of panels', '2');

    expect(haptics.impactCount).toBe(1);
  });

  it('selects only the digits of a negative value on focus', async () => {
    await renderApp();
    await pressButton('String voltage');

    fireEvent(screen.getByLabelText('Min. temperature'), 'focus');

    expect(screen.getByLabelText('Min. temperature')).toHaveProp('selection', { start: 1, end: 3 });
  });

  it('shows a clause in Help as written', async () => {
    await renderApp();
    await pressButton('Cable & breaker');

    await pressButton('Help');

    expect(screen.getByText(/110\.14\(C\)/)).toBeOnTheScreen();
  });

  it('opens once on a double tap of its tile', async () => {
    await renderApp();
    await doubleTapButton('Inverter Advice');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Kilopeak' })).toBeOnTheScreen();
  });
});
