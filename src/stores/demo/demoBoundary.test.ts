import { createTestStores, type TestStores } from '@test/createTestStores';
import { addCard } from '@test/fixtures/cards';
import { addAccount, addRecurringRule, addTransaction, CHECKING_ID } from '@test/fixtures/ledger';
import { buildLoanInput, buildSubscriptionInput } from '@test/fixtures/loans';
import { saveLoan } from '@/stores/loans/loanActions';
import { saveSubscription } from '@/stores/subscriptions/subscriptionActions';
import { startDemo } from './demoActions';
import { DEMO_IDS } from './demoContext';

const { checkingAccount: demoAccountId, mainCard: demoCardId } = DEMO_IDS;

let stores: TestStores;

beforeAll(async () => {
  stores = await createTestStores();
  await startDemo(stores);
  await addAccount(stores);
  await addCard(stores, { id: 'card' });
  await saveLoan(stores, buildLoanInput({ id: 'loan' }));
});

it.each([
  ['a real account to a demo account', CHECKING_ID, demoAccountId],
  ['a real account to a demo card', CHECKING_ID, demoCardId],
  ['a demo account to a real account', demoAccountId, CHECKING_ID],
  ['a demo account to a real card', demoAccountId, 'card'],
  ['a demo account to a real loan', demoAccountId, 'loan'],
])('refuses a transfer from %s', async (_case, accountId, destinationId) => {
  await expect(
    addTransaction(stores, { kind: 'transfer', accountId, destinationId }),
  ).rejects.toThrow('ledger:entry.destinationRequired');
});

it.each([
  [
    'recurring transfer',
    () => addRecurringRule(stores, { kind: 'transfer', destinationId: demoAccountId }),
  ],
  ['card', () => addCard(stores, { paymentAccountId: demoAccountId })],
  ['loan', () => saveLoan(stores, buildLoanInput({ paymentAccountId: demoAccountId }))],
  [
    'subscription',
    () => saveSubscription(stores, buildSubscriptionInput({ billedToCardId: demoCardId })),
  ],
])('refuses a real %s that names a demo account', async (_kind, saveItem) => {
  await expect(saveItem()).rejects.toThrow('ledger:entry.destinationRequired');
});
