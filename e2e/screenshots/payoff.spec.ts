import type { TestStores } from '@test/createTestStores';
import { buildLoanInput } from '@test/fixtures/loans';
import { startDemo } from '@/stores/demo/demoActions';
import { saveLoan } from '@/stores/loans/loanActions';
import { openLink } from '../support/app';
import { defineScene } from '../support/screenshots';

defineScene('payoff', { seed: startDemo }, async ({ page, t, capture }) => {
  await openLink(page, 'PayoffPlan');
  await capture('top');
  await page.getByRole('radio', { name: t('payoff:methods.snowball.name') }).click();
  await capture('plan', { isFullHeight: true });
  await page
    .getByRole('button', { name: t('payoff:monthly.ends', { names: '' }) })
    .first()
    .click();
  await capture('month');
  await page.getByRole('button', { name: t('actions.close') }).click();
  await page
    .getByRole('button', { name: t('actions.hideAmounts') })
    .last()
    .click();
  await page.getByText(t('payoff:debtFree'), { exact: true }).scrollIntoViewIfNeeded();
  await capture('private');
});

async function seedUnpayableDebts(stores: TestStores) {
  const { homeCurrency: currency } = stores.settings.getState();
  await saveLoan(stores, buildLoanInput({ currency, annualRatePercent: 29 }));
  await saveLoan(
    stores,
    buildLoanInput({ id: 'loan-2', name: 'Family loan', annualRatePercent: null }),
  );
  await saveLoan(stores, buildLoanInput({ id: 'loan-3', name: 'Flat in İzmir', currency: 'TRY' }));
  stores.services.server.failure = 'unreachable';
}

defineScene('payoff-edge', { seed: seedUnpayableDebts }, async ({ page, t, capture }) => {
  await openLink(page, 'PayoffPlan');
  await capture('never', { isFullHeight: true });
  await page.getByLabel(t('payoff:extra.label')).fill('12x');
  await capture('invalid');
  await page.getByLabel(t('payoff:extra.label')).fill('100');
  await capture('left-out');
});

defineScene('payoff-empty', {}, async ({ page, capture }) => {
  await openLink(page, 'PayoffPlan');
  await capture('no-debts');
});
