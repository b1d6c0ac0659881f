import { resolveProjectPath } from '../../../scripts/projectFiles';
import { createModuleListCsv } from '../../../test/equipment/createModuleListCsv';
import { enterText, getButton, pressButton, selectOption } from '../../support/controls';
import { disableFault, enableFault, pickFile } from '../../support/previewPage';

function importCsv({ page, t }, name, text) {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
  return pickFile(getButton(page, t('equipment.options.import')), file);
}

async function openCamera({ page, t }) {
  await pressButton(page, t('common.home.myEquipment'));
  await pressButton(page, t('common.home.scan'));
}

export const scenes = [
  {
    name: 'scan',
    options: { label: 'skewedModule' },
    async run({ page, t, capture }) {
      await openCamera({ page, t });
      await capture('1-camera');
      await page.getByRole('switch', { name: t('scan.torch') }).click();
      await enableFault(page, 'ocrEmpty');
      await pressButton(page, t('scan.takePhoto'));
      await capture('2-no-text');
      await disableFault(page, 'ocrEmpty');
      await pressButton(page, t('scan.takePhoto'));
      await getButton(page, t('scan.photo')).waitFor();
      await capture('3-values');
      await pressButton(page, t('scan.photo'));
      await capture('4-photo');
    },
  },
  {
    name: 'scan-faults',
    options: { faults: ['cameraDenied', 'cameraMountFails', 'ocrHangs'] },
    async run({ page, t, capture }) {
      await openCamera({ page, t });
      await capture('1-denied');
      await disableFault(page, 'cameraDenied');
      await pressButton(page, t('common.home.scan'));
      await capture('2-camera-failed');
      await disableFault(page, 'cameraMountFails');
      await pressButton(page, t('common.actions.retry'));
      await pressButton(page, t('scan.takePhoto'));
      await capture('3-reading');
    },
  },
  {
    name: 'typed',
    async run({ page, t, capture }) {
      await pressButton(page, t('common.home.myEquipment'));
      await capture('1-empty');
      await pressButton(page, t('equipment.options.type'));
      await enterText(page, t('catalog.specs.vocV'), '33.5');
      await enterText(page, t('catalog.specs.vmpV'), '40.2');
      await pressButton(page, t('common.actions.save'));
      await capture('2-invalid');
      await selectOption(page, t('catalog.kinds.optimizer'));
      await capture('3-optimizer');
    },
  },
  {
    name: 'import',
    options: { samples: ['equipment'] },
    async run({ page, t, capture }) {
      await pressButton(page, t('common.home.myEquipment'));
      await pressButton(page, t('equipment.add'));
      await capture('1-menu', { isFullHeight: false });
      await importCsv({ page, t }, 'CEC Modules.csv', createModuleListCsv(200000));
      await page.getByText(t('equipment.import.running')).waitFor();
      await capture('2-progress');
      await pressButton(page, t('common.actions.cancel'));
      await pressButton(page, t('equipment.add'));
      await importCsv({ page, t }, 'CEC Modules.csv', `${createModuleListCsv(2400)}\nEX-1,,n/a`);
      await pressButton(page, t('equipment.add'));
      await importCsv({ page, t }, 'CEC Inverters.csv', 'Name,Vac,Paco');
      await capture('3-rejected');
      await pressButton(page, t('equipment.deleteList', { name: 'CEC Modules.csv' }));
      await capture('4-delete', { isFullHeight: false });
      await pressButton(page, t('common.actions.cancel'));
      await pressButton(page, t('equipment.add'));
      await pickFile(
        getButton(page, t('equipment.options.import')),
        resolveProjectPath('test/fixtures/equipment/inverter.OND'),
      );
      await capture('5-review');
    },
  },
];
