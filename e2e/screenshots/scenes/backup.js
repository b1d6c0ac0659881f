import { resolveProjectPath } from '../../../scripts/projectFiles';
import { listFixtureRecords } from '../../../test/version1Fixtures';
import { getButton, pressButton } from '../../support/controls';
import { resumeFileOperation, suspendFileOperation } from '../../support/documentSteps';
import { pickFile } from '../../support/previewPage';
import { receiveSharedFile } from '../../support/sharedFiles';

const BACKUP_PATH = resolveProjectPath('test/fixtures/version1/backup.zip');
const FOREIGN_FILE = { name: 'Photos.zip', mimeType: 'application/zip', buffer: Buffer.from('PK') };
/** One edit before the version in the backup, and one after it. */
const LOCAL_EDIT_TIMES = ['2027-01-08T12:00:00.000Z', '2027-01-10T12:00:00.000Z'];
const LOCALLY_EDITED_PROJECTS = LOCAL_EDIT_TIMES.map((updatedAt, index) => ({
  ...listFixtureRecords('projects')[index],
  updatedAt,
  versionVector: { local: 1 },
}));

async function openBackup(page, t) {
  await pressButton(page, t('common.settings.title'));
  await pressButton(page, t('common.settings.backup'));
}

export const scenes = [
  {
    name: 'create',
    options: { samples: ['projects', 'calculations', 'documents', 'equipment'] },
    async run({ page, t, capture }) {
      await openBackup(page, t);
      await capture('1-first-use');
      await suspendFileOperation(page, 'readBytes', 7);
      await pressButton(page, t('backup.create'));
      await capture('2-progress', { isFullHeight: false });
      await resumeFileOperation(page);
      const { name, mimeType, buffer } = await receiveSharedFile(page);
      await capture('3-created');
      await pickFile(getButton(page, t('backup.chooseFile')), { name, mimeType, buffer });
      await page.getByText(t('backup.restore.upToDateTitle')).waitFor();
      await capture('4-nothing-to-add');
    },
  },
  {
    name: 'restore',
    async run({ page, t, capture }) {
      await openBackup(page, t);
      await pickFile(getButton(page, t('backup.chooseFile')), FOREIGN_FILE);
      await capture('1-refused');
      await suspendFileOperation(page, 'readBytes', 20);
      await pickFile(getButton(page, t('backup.restore.chooseOther')), BACKUP_PATH);
      await capture('2-checking');
      await resumeFileOperation(page);
      await capture('3-preview');
      await suspendFileOperation(page, 'move', 1);
      await pressButton(page, t('backup.restore.confirm'));
      await capture('4-progress');
      await resumeFileOperation(page);
      await capture('5-done');
    },
  },
  {
    name: 'conflict',
    options: { records: { projects: LOCALLY_EDITED_PROJECTS } },
    async run({ page, t }) {
      await openBackup(page, t);
      await pickFile(getButton(page, t('backup.chooseFile')), BACKUP_PATH);
      await page.getByText(t('backup.restore.conflict.phoneNewer')).waitFor();
    },
  },
];
