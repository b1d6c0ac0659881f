import { enterText, pressButton, selectOption } from '../../support/controls';
import { enableFault } from '../../support/previewPage';

const options = { samples: ['projects', 'calculations'] };

async function openProject({ page, t }, name) {
  await pressButton(page, t('common.home.projects'));
  await pressButton(page, name);
}

async function chooseEquipment({ page, t }, titleKey, model) {
  await pressButton(page, t(titleKey));
  await page.getByLabel(t('catalog.search.modelPlaceholder')).fill(model);
  await pressButton(page, t('catalog.picker.choose'));
}

/** Opens the screen behind a button, captures it and goes back. */
async function captureBehind({ page, t, capture }, buttonLabel, name) {
  await pressButton(page, buttonLabel);
  await capture(name);
  await pressButton(page, t('common.actions.back'));
}

export const scenes = [
  {
    name: 'first-use',
    async run(scene) {
      const { page, t, capture } = scene;
      await pressButton(page, t('common.home.projects'));
      await capture('1-empty');
      await pressButton(page, t('projects.list.create'));
      await enterText(page, t('projects.details.name'), 'Garage roof');
      await capture('2-new');
      await pressButton(page, t('projects.details.create'));
      await capture('3-no-system');
      await pressButton(page, t('projects.layout.title'));
      await capture('4-layout-empty');
      await chooseEquipment(scene, 'catalog.picker.titles.module', 'CS6K-300MS');
      await chooseEquipment(scene, 'catalog.picker.titles.inverter', 'SB4.0-1AV-41');
      await capture('5-layout-no-lengths', { isFullHeight: false });
      await enterText(page, t('projects.fields.dcLength'), '10');
      await enterText(page, t('projects.fields.acLength'), '22');
      await enterText(page, t('projects.fields.moduleCount'), '28');
      await capture('6-layout-none');
      await enterText(page, t('projects.fields.moduleCount'), '14');
      await pressButton(page, t('climate.fields.roofFace.add'));
      await capture('7-layout');
      await pressButton(page, t('projects.layout.use'));
      await capture('8-system');
    },
  },
  {
    name: 'system',
    options,
    async run(scene) {
      const { page, t, capture } = scene;
      await pressButton(page, t('common.home.projects'));
      await capture('1-list');
      await captureBehind(scene, 'Farm and workshop', '3-two-inverters');
      await captureBehind(scene, 'Miller residence', '4-nec');
      await pressButton(page, 'Garage roof');
      await capture('2-failing');
      await pressButton(page, t('projects.system.allChecks'));
      await capture('5-checks');
      await captureBehind(scene, t('projects.checks.coldVoc.title'), '6-detail-ok');
      await captureBehind(scene, t('projects.checks.acRise.title'), '7-detail-failing');
      await pressButton(page, t('common.actions.back'));
      await page.getByRole('tab', { name: t('projects.tabs.calculations') }).click();
      await capture('8-calculations');
      await pressButton(page, t('common.actions.actionsFor', { name: 'Garage roof' }));
      await capture('9-menu', { isFullHeight: false });
      await pressButton(page, t('common.actions.delete'));
      await capture('9-menu-delete', { isFullHeight: false });
    },
  },
  {
    name: 'editors',
    options,
    async run(scene) {
      const { page, t, capture } = scene;
      await openProject(scene, 'Garage roof');
      await pressButton(page, t('projects.parts.strings', { count: 2 }));
      await capture('1-inputs');
      await captureBehind(scene, 'MPPT 1', '2-input');
      await pressButton(page, t('common.actions.back'));
      await captureBehind(scene, `${t('projects.chain.dc')} ·`, '3-dc-cable');
      await captureBehind(scene, t('projects.chain.inverter', { power: '5 kW' }), '4-inverter');
      await captureBehind(scene, t('projects.parts.supply'), '6-supply');
      await pressButton(page, `${t('projects.chain.ac')} ·`);
      await capture('5-ac-circuit');
      await enableFault(page, 'storageWriteFails');
      await selectOption(page, /^10$/);
      await page.getByText(t('common.errors.saveFailed')).waitFor();
      await capture('7-save-failed', { isFullHeight: false });
    },
  },
  {
    name: 'manual',
    options,
    async run(scene) {
      const { page, t, capture } = scene;
      await openProject(scene, 'Carport');
      await captureBehind(scene, t('projects.system.enterManually'), '1-inverter');
      await capture('2-unchecked');
      await captureBehind(scene, t('projects.unchecked.enter'), '3-requested-values');
      await pressButton(page, t('common.actions.back'));
      await pressButton(page, 'Farm and workshop');
      await captureBehind(scene, t('projects.chain.inverter', { power: '5 kW' }), '4-optimizers');
      await pressButton(page, t('projects.parts.modules', { count: 8 }));
      await pressButton(page, t('projects.layout.title'));
      await enterText(page, t('projects.fields.moduleCount'), '23');
      await capture('5-microinverter-layout');
    },
  },
];
