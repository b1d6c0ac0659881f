import { addInitialData, SAMPLE_AREAS } from '../dev/sampleData/addInitialData';
import { completeAdvice } from './adviceSteps';
import { pressFirstButton, searchFromHome } from './equipmentSteps';
import { openLocationPicker, selectTown } from './locationSteps';
import { lookUpOptimizer } from './optimizerSteps';
import { openProject } from './projectSteps';
import { pressControl, renderApp, selectOption } from './renderApp';
import { scanLabel } from './scanSteps';

async function pressButtons(...names) {
  for (const name of names) {
    await pressFirstButton(name);
  }
}

async function openInProject(tabName, ...buttonNames) {
  await openProject();
  await pressControl('tab', tabName);
  await pressButtons(...buttonNames);
}

/** The steps from Home to each screen, and to each state that has controls of its own. */
const STEPS_BY_SCREEN_NAME = {
  Home: () => {},
  'an advice step': () => pressButtons('Start'),
  'the advice result': () => completeAdvice(),
  Help: () => pressButtons('Start', 'Help'),
  'Voltage drop': () => pressButtons('Voltage drop', /^More options/),
  'String voltage': () => pressButtons('String voltage', /^More options/),
  async Yield() {
    await pressButtons('Yield');
    await selectOption('By roof');
    await selectTown('Utrecht');
  },
  async 'the location picker'() {
    await pressButtons('Yield');
    await selectOption('By roof');
    await openLocationPicker();
  },
  'a toast': () => pressButtons('Inverter Advice', 'Reset'),
  'Save calculation': () => pressButtons('Inverter Advice', 'Save'),
  Saved: () => pressButtons('Saved'),
  'a confirmation': () => pressButtons('Saved', /^Actions for/, 'Delete'),
  Settings: () => pressButtons('Settings'),
  'a menu': () => pressButtons('Settings', /^Country/),
  About: () => pressButtons('Settings', /Version, privacy/),
  Backup: () => pressButtons('Settings', /^Backup and restore/),
  async Restore({ pickers, sharing }) {
    await pressButtons('Settings', /^Backup and restore/, 'Create backup');
    const content = sharing.sharedFiles[0].bytes;
    pickers.queueFile({ name: 'Backup.zip', mimeType: 'application/zip', content });
    await pressButtons(/^Restore from a file/);
  },
  Search: () => searchFromHome('CS6K-300MS'),
  async 'a spec sheet'() {
    await searchFromHome('CS6K-300MS');
    await pressButtons('CS6K-300MS');
  },
  'the camera': () => pressButtons('Scan a label'),
  'a scan result': () => scanLabel('Scan a label'),
  'the equipment picker': () => pressButtons('Inverter Advice', 'Choose a module'),
  'My equipment': () => pressButtons('My equipment'),
  'the equipment editor': () => pressButtons('My equipment', 'Add equipment', 'Type the values'),
  Optimizer: () => lookUpOptimizer('P370'),
  async "the optimizer's module form"() {
    await lookUpOptimizer('P370');
    await pressButtons('Check against the module');
  },
  Documents: () => pressButtons('Documents'),
  'Rename document': () => pressButtons('Documents', /^Actions for/, 'Rename'),
  'Find in a PDF': () => pressButtons('Documents', /^Installation manual/, 'Find'),
  'Go to page': () => pressButtons('Documents', /^Installation manual/, 'Page 1 of 28'),
  Projects: () => pressButtons(/^Projects/),
  'New project': () => pressButtons(/^Projects/, 'New project'),
  "a project's system": () => openInProject('System'),
  'Project details': () => openInProject('System', 'Project details'),
  'All checks': () => openInProject('System', 'All checks'),
  'a check': () => openInProject('System', 'All checks', 'Cold Voc'),
  'a system editor': () => openInProject('System', /^Grid supply/),
  'the inverter inputs': () => openInProject('System', /^2 strings/),
  'Suggest a layout': () => openInProject('System', /^2 strings/, 'Suggest a layout'),
  'the test record': () => openInProject('Test record'),
  'the test details': () => openInProject('Test record', 'Tester and instrument'),
  'a string test': () => openInProject('Test record', /1\.1\.1/),
};

export const SCREEN_NAMES = Object.keys(STEPS_BY_SCREEN_NAME);

export function renderAppWithSamples(options) {
  const seedStores = (stores, services) => addInitialData(services, { samples: SAMPLE_AREAS });
  return renderApp({ ...options, seedStores });
}

/** Starts the app with the sample records and opens one of SCREEN_NAMES. */
export async function openScreen(screenName) {
  await STEPS_BY_SCREEN_NAME[screenName](await renderAppWithSamples());
}
