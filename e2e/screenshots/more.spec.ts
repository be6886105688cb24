import { createBackupText } from '@test/fixtures/backup';
import { startDemo } from '@/stores/demo/demoActions';
import { openLink } from '../support/app';
import { pickFile } from '../support/pickFile';
import { defineScene } from '../support/screenshots';

defineScene('more', { seed: startDemo }, async ({ page, t, capture }) => {
  const closeSheet = () => page.getByRole('button', { name: t('actions.close') }).click();

  await page.getByRole('tab', { name: t('tabs.more') }).click();
  await capture('list', { isFullHeight: true });
  await page.getByRole('button', { name: t('settings:language') }).click();
  await capture('language');
  await closeSheet();
  await page.getByRole('button', { name: t('privacy:deletion.title') }).click();
  await capture('delete');
  await closeSheet();

  await openLink(page, 'Rates');
  await capture('rates');
  await page.getByRole('button', { name: t('currencies.GBP') }).click();
  await page.getByRole('textbox').fill('0');
  await page.getByRole('button', { name: t('actions.save') }).click();
  await capture('rate-error');
  await closeSheet();

  await openLink(page, 'About');
  await capture('about');
  await page.getByRole('button', { name: 'MIT' }).first().click();
  await capture('license');
  await closeSheet();
  for (const route of ['Privacy', 'Backup']) {
    await openLink(page, route);
    await capture(route.toLowerCase(), { isFullHeight: true });
  }
  const restoreRow = page.getByRole('button', { name: t('privacy:restore.title') });
  await pickFile(restoreRow, 'backup.json', await createBackupText(startDemo));
  await page.getByRole('dialog').waitFor();
  await capture('restore');
});

defineScene(
  'first-run',
  { settings: { isFirstRunComplete: false } },
  async ({ page, t, capture }) => {
    const backButton = page.getByRole('button', { name: t('actions.back'), exact: true });
    if (await backButton.isVisible()) await backButton.click();
    await capture('welcome');
    await page.getByRole('button', { name: t('onboarding:next') }).click();
    await capture('setup');
  },
);

defineScene('guard', { settings: { appLock: true } }, async ({ page, t, capture }) => {
  await page.getByRole('tab', { name: t('tabs.more') }).click();
  await page.evaluate(() => {
    const { deviceLock, activity, clock } = window.duemap;
    deviceLock.result = 'failed';
    activity.emitBackground();
    clock.advance(120_000);
    activity.emitForeground();
  });
  await capture('lock');

  await page.evaluate(() => localStorage.setItem('settings', 'unreadable'));
  await page.reload();
  await page.getByRole('heading').waitFor();
  await capture('recovery');
});
