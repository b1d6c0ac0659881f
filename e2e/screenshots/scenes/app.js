import { enterText, pressButton } from '../../support/controls';

export const scenes = [
  {
    name: 'first-use',
    async run({ page, t, capture }) {
      await pressButton(page, t('common.saved.title'));
      await capture('saved');
      await pressButton(page, t('common.actions.back'));
      await pressButton(page, t('common.settings.title'));
      await capture('settings');
      await pressButton(page, t('common.settings.country'));
      await capture('settings-country', { isFullHeight: false });
      await page.getByRole('button', { name: t('common.actions.close'), exact: true }).click();
      await page.getByText(t('common.about.description')).click();
      await capture('about');
    },
  },
  { name: 'region-offer', options: { locale: 'en-US' }, run: ({ capture }) => capture() },
  {
    name: 'unreadable-record',
    options: { storedValues: { 'calculations/damaged': '{' } },
    run: ({ capture }) => capture(),
  },
  {
    name: 'newer-data',
    options: { storedValues: { schemaVersion: '2' } },
    run: ({ capture }) => capture(),
  },
  {
    name: 'saved',
    options: { samples: ['calculations'] },
    async run({ page, t, capture }) {
      await capture('0-home');
      await pressButton(page, t('common.saved.title'));
      await capture('1-list');
      await pressButton(page, t('common.actions.actionsFor', { name: 'First advice' }));
      await capture('2-menu', { isFullHeight: false });
      await pressButton(page, t('common.actions.delete'));
      await capture('3-delete', { isFullHeight: false });
      await pressButton(page, t('common.actions.cancel'));
      await page.getByRole('searchbox').fill('carport');
      await capture('4-no-match');
      await pressButton(page, t('common.saved.showAll'));
      await pressButton(page, 'First advice');
      await pressButton(page, t('common.actions.save'));
      await enterText(page, t('common.save.project'), '');
      await capture('5-update');
    },
  },
];
