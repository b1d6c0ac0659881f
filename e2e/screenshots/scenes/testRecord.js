import {
  buildInput,
  buildInverter,
  buildInverterEquipment,
  buildMicroBranch,
  buildOptimizerInverter,
  buildSystem,
  buildUsSystem,
} from '../../../dev/sampleData/systemBuilders';
import { buildTestedProject, buildTestRecord } from '../../../test/testRecordBuilders';
import { enterText, pressButton, selectOption } from '../../support/controls';
import { openString, openTestRecord } from '../../support/testRecordSteps';

const COMPANY_LOGO = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" width="60" height="40"><path d="M0 40L30 0L60 40Z" fill="#1F5FBF"/></svg>',
)}`;

const mixedSystem = buildSystem({
  supply: { phaseCount: 3, voltageV: 400, mainFuseA: 50 },
  inverters: [
    buildInverter({
      equipment: buildInverterEquipment({ mpptMaxV: null }),
      inputs: [buildInput({ azimuthDeg: 90, stringCount: 2, fuseA: 25 }), buildInput()],
      acCable: { crossSectionMm2: 2.5 },
    }),
    buildOptimizerInverter({ phaseNumber: 2 }),
    buildMicroBranch({ phaseNumber: 3 }),
  ],
});
const mixedProject = buildTestedProject({
  system: mixedSystem,
  notes: 'Isolator beside the garage door.\nScaffolding is collected on Friday.',
  testRecord: buildTestRecord(mixedSystem, [
    { vocV: 258, note: 'Measured twice.' },
    { vocV: 232, insulationNegativeMegohm: 0.4 },
    { irradianceWPerM2: null, polarity: null },
    { irradianceWPerM2: null, moduleTempC: null },
  ]),
});

function createScene(name, project, run, options) {
  return {
    name,
    options: { records: { projects: [project] }, ...options },
    async run(context) {
      await openTestRecord(context.page, context.t, project.name);
      await run(context);
      await pressButton(context.page, context.t('projects.report'));
      await context.captureReport();
    },
  };
}

async function captureFirstTest({ page, t, capture }) {
  await capture('untested');
  await openString(page, t, '1.1.1');
  await capture('empty-string');
  await enterText(page, t('testRecord.fields.irradiance'), '820');
  await enterText(page, t('testRecord.fields.moduleTemp'), '41');
  await selectOption(page, t('testRecord.observations.continuous'));
  await selectOption(page, t('testRecord.observations.correct'));
  await enterText(page, t('testRecord.fields.voc'), '221');
  await enterText(page, t('testRecord.fields.isc'), '11,3');
  await selectOption(page, /^500/);
  await enterText(page, t('testRecord.fields.positiveToEarth'), '200');
  await enterText(page, t('testRecord.fields.negativeToEarth'), '185');
  await capture('missing-module');
  await pressButton(page, t('testRecord.nextString'));
  await capture('next-string', { isFullHeight: false });
  await pressButton(page, t('common.actions.done'));
  await pressButton(page, t('testRecord.details.title'));
  await enterText(page, t('testRecord.details.tester'), 'Sam Jansen');
  await capture('details');
  await pressButton(page, t('common.actions.done'));
}

async function captureMixedSystem({ page, t, capture }) {
  await capture();
  await openString(page, t, '2.1.1');
  await enterText(page, t('testRecord.fields.voc'), '11');
  await capture('optimizers');
  await pressButton(page, t('common.actions.done'));
}

const usSystem = buildUsSystem();

export const scenes = [
  createScene('first', buildTestedProject(), captureFirstTest, { samples: ['calculations'] }),
  createScene('mixed', mixedProject, captureMixedSystem, {
    settings: { companyName: 'Noorderlicht Solar', companyLogo: COMPANY_LOGO },
  }),
  createScene(
    'passed',
    buildTestedProject({ system: usSystem, testRecord: buildTestRecord(usSystem), location: null }),
    ({ capture }) => capture(),
    { settings: { region: 'US' } },
  ),
  createScene('no-system', buildTestedProject({ system: null }), ({ capture }) => capture()),
];
