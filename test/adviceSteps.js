import { enterText, pressButton, selectOption } from './renderApp';

/** Answers the four questions of Quick PV Advice, from Home. */
export async function completeAdvice({ annualKwhText = '4000', hasBattery = true } = {}) {
  await pressButton('Start');
  await enterText('Yearly use', annualKwhText);
  await pressButton('Next');
  await enterText('Panel power', '430');
  await pressButton('Next');
  await enterText('Specific yield', '900');
  await pressButton('Next');
  await selectOption(hasBattery ? 'Yes, include a battery' : 'No, panels only');
  await pressButton('Show my advice');
}
