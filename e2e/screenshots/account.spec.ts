import type { Page } from '@playwright/test';
import type { FakeServerClient } from '@dev/fakes/fakeServer';
import { addRemindedCard, TEST_EMAIL } from '@test/fixtures/reminders';
import { openLink } from '../support/app';
import { defineScene } from '../support/screenshots';

type ServerState = Partial<Pick<FakeServerClient, 'failure' | 'isUnsubscribed' | 'lastSignInCode'>>;

async function setServerState(page: Page, state: ServerState): Promise<void> {
  await page.evaluate((changes) => void Object.assign(window.duemap.server, changes), state);
}

defineScene(
  'account',
  { seed: (stores) => addRemindedCard(stores) },
  async ({ page, t, capture }) => {
    const clickButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
    await openLink(page, 'Account');
    await capture('address');

    await setServerState(page, { failure: 'unreachable' });
    await page.getByRole('textbox').fill(TEST_EMAIL);
    await clickButton(t('account:address.send'));
    await capture('unreachable');

    await setServerState(page, { failure: null });
    await clickButton(t('account:address.send'));
    const codeField = page.getByLabel(t('account:code.label'));
    await codeField.fill('481');
    await capture('code');

    await setServerState(page, { lastSignInCode: { email: TEST_EMAIL, code: '481516' } });
    await codeField.fill('481500');
    await capture('wrong-code');

    await setServerState(page, { failure: 'rateLimited' });
    await clickButton(t('account:code.resend'));
    await capture('rate-limited');

    await setServerState(page, { failure: null });
    await codeField.fill('481516');
    await capture('signed-in', { isFullHeight: true });

    await setServerState(page, { failure: 'unreachable' });
    await clickButton(t('account:status.addEmail'));
    await capture('upload-pending');

    await setServerState(page, { failure: null, isUnsubscribed: true });
    await clickButton(t('actions.retry'));
    await capture('unsubscribed');

    await clickButton(t('account:signOut.label'));
    await capture('sign-out');

    await clickButton(t('actions.cancel'));
    await clickButton(t('account:deleteAccount.label'));
    await capture('delete');
  },
);
