import { TEST_TODAY } from '@test/createTestServices';
import { advanceToDate, type TestStores } from '@test/createTestStores';
import { addCard } from '@test/fixtures/cards';
import { addHousehold } from '@test/fixtures/household';
import { addAccount } from '@test/fixtures/ledger';
import { buildLoanInput, buildSubscriptionInput } from '@test/fixtures/loans';
import { startDemo } from '@/stores/demo/demoActions';
import { saveLoan } from '@/stores/loans/loanActions';
import { saveSubscription } from '@/stores/subscriptions/subscriptionActions';
import { openLink } from '../support/app';
import { defineScene, type Scene } from '../support/screenshots';

async function captureSheet({ page, t, capture }: Scene, buttonName: string, name: string) {
  await page.getByRole('button', { name: buttonName }).first().click();
  await capture(name);
  await page.getByRole('button', { name: t('actions.close') }).click();
}

async function captureView({ page, t, capture }: Scene, view: 'agenda' | 'year', name: string) {
  await page.getByRole('radio', { name: t(`calendar:views.${view}`), exact: true }).click();
  await capture(name, { isFullHeight: view === 'year' });
}

async function addOverdueDebts(stores: TestStores) {
  const currency = stores.settings.getState().homeCurrency;
  await advanceToDate(stores, '2027-01-02');
  await addAccount(stores, { currency, openingBalance: 2_000_00 });
  await addCard(stores, { currency, name: 'Northline Store', balance: 86_20, dueDay: 8 });
  await addCard(stores, {
    currency,
    name: 'Summit Platinum Travel Rewards Visa Signature',
    creditLimit: 20_000_00,
    balance: 12_480_55,
    dueDay: 18,
  });
  await saveLoan(stores, buildLoanInput({ currency, nextDueDate: '2027-01-05' }));
  await advanceToDate(stores, TEST_TODAY);
}

defineScene('calendar-empty', {}, async (scene) => {
  await openLink(scene.page, 'calendar');
  await scene.capture('month', { isFullHeight: true });
  await captureView(scene, 'agenda', 'agenda');
});

defineScene('calendar', { seed: startDemo }, async (scene) => {
  const { page, t, capture } = scene;
  await openLink(page, 'calendar?date=2027-01-15');
  await capture('month', { isFullHeight: true });
  await captureSheet(scene, t('loans:demo.car'), 'installment');
  await captureSheet(scene, t('calendar:legend.title'), 'legend');
  await captureSheet(scene, t('calendar:filters.title'), 'filters');
  await captureSheet(scene, '2027', 'jump');
  await captureSheet(scene, t('calendar:export.title'), 'export');

  await page.getByRole('button', { name: t('calendar:ease.title') }).click();
  await capture('ease', { isFullHeight: true });
  await captureSheet(scene, t('calendar:ease.dueDay'), 'ease-days');
  await page.getByRole('button', { name: t('calendar:ease.later') }).click();
  await captureSheet(scene, t('calendar:ease.apply'), 'ease-confirm');
  await page.getByRole('button', { name: t('actions.back') }).click();

  await page.getByRole('button', { name: t('actions.nextMonth') }).click();
  await capture('estimates', { isFullHeight: true });

  await captureView(scene, 'agenda', 'agenda');
  await captureView(scene, 'year', 'year');
});

defineScene(
  'calendar-light-month',
  {
    settings: { calendarAmountMode: 'minimum', calendarHiddenKinds: ['bill'] },
    async seed(stores) {
      stores.services.server.failure = 'unreachable';
      await addCard(stores, { currency: stores.settings.getState().homeCurrency });
      await saveSubscription(stores, buildSubscriptionInput({ currency: 'GBP' }));
    },
  },
  async ({ page, capture }) => {
    await openLink(page, 'calendar');
    await capture('filtered', { isFullHeight: true });
  },
);

defineScene(
  'calendar-crowded',
  { seed: (stores) => addHousehold(stores, 200) },
  async ({ page, capture }) => {
    await openLink(page, 'calendar?date=2027-01-19');
    await capture('month', { isFullHeight: true });
  },
);

defineScene('calendar-overdue', { seed: addOverdueDebts }, async (scene) => {
  const { page, t, capture } = scene;
  await openLink(page, 'calendar');
  await page.getByRole('radio', { name: 'Summit Platinum' }).click();
  await capture('month', { isFullHeight: true });
  await captureSheet(scene, 'Summit Platinum', 'item');
  await page.getByRole('button', { name: t('calendar:overdue.summary', { count: 2 }) }).click();
  await capture('expanded');
});

defineScene(
  'calendar-privacy',
  { seed: startDemo, settings: { privacyMode: true } },
  async ({ page, capture }) => {
    await openLink(page, 'calendar?date=2027-01-15');
    await capture('month', { isFullHeight: true });
  },
);
