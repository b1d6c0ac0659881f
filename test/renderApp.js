import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createStandInServices } from '../dev/standIns/createStandInServices';
import { App } from '../src/App';
import { createStores, loadStores } from '../src/services/storage/createStores';

const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };
// Covers a screen transition and every debounce, but not the lifetime of a toast.
const SETTLE_TIME_MS = 1000;
const TIME_STEP_MS = 100;

/** Advances the fake timers and runs the promises that they resolve. */
export async function advanceTime(durationMs = SETTLE_TIME_MS) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(async () => jest.advanceTimersByTime(TIME_STEP_MS));
  }
}

/**
 * Renders the whole app on stand-ins and returns them.
 *
 * @param {object} [options] Other properties go to createStandInServices.
 * @param {object} [options.services] Existing stand-ins.
 * @param {object} [options.settings] Stored before the app starts.
 * @param {(stores: object, services: object) => Promise<*>} [options.seedStores] Runs before too.
 */
export async function renderApp({
  services: existingServices,
  settings,
  seedStores,
  ...options
} = {}) {
  const services = existingServices ?? createStandInServices(options);
  if (settings || seedStores) {
    const stores = createStores(services);
    await loadStores(stores, services.keyValueStorage);
    await stores.settings.getState().updateSettings(settings ?? {});
    await seedStores?.(stores, services);
  }
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Closes the app and starts a new instance on the same storage. */
export async function restartApp(services) {
  screen.unmount();
  await renderApp({ services });
}

/** Presses the control with this role and accessible name, and waits for its effects. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function selectOption(name) {
  return pressControl('radio', name);
}

/** Presses a button twice before the app has rendered the first press's result. */
export async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
}

/** Replaces the text of the input with this label, which keeps its focus. */
export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
