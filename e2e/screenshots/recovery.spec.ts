import { openLink } from '../support/app';
import { defineScene } from '../support/screenshots';

defineScene('recovery', {}, async ({ page, t, capture }) => {
  await page.evaluate(() => {
    // React logs the error that it catches, and a logged error fails the scene.
    console.error = () => {};
    window.duemap.crypto.createId = () => {
      throw new Error('createId failed during a render');
    };
  });
  await openLink(page, 'CardForm');
  await page.getByText(t('crash.title')).waitFor();
  await capture('crash');

  await page.addInitScript(() => {
    window.takeSeedDatabase = async () => btoa('not a database');
  });
  await page.reload();
  await page.getByText(t('privacy:recovery.database.title')).waitFor();
  await capture('database');
});
