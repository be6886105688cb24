import { advanceToDate, createTestStores, type TestStores } from '@test/createTestStores';
import { addCard } from '@test/fixtures/cards';
import { buildLoanInput } from '@test/fixtures/loans';
import { listPaymentOutcomes } from '@/domain/insights/paymentOutcomes';
import { setCardStatus } from '@/stores/cards/cardPaymentActions';
import { saveLoan } from '@/stores/loans/loanActions';
import { logLoanPayment } from '@/stores/loans/loanPaymentActions';

let stores: TestStores;

// January 18, 2027 is a bank holiday in the US and not in Germany.
beforeEach(async () => {
  stores = await createTestStores();
  await addCard(stores, { id: 'card', dueDay: 18 });
  await saveLoan(stores, buildLoanInput({ id: 'loan', nextDueDate: '2027-01-18' }));
});

async function payOnJanuary19() {
  await advanceToDate(stores, '2027-01-19');
  await setCardStatus(stores, { cardId: 'card', status: 'paid' });
  await logLoanPayment(stores, { loanId: 'loan', amount: 150_00 });
}

function listOnTimeFlags() {
  const context = { ...stores.settings.getState(), ...stores.today.getState() };
  const outcomes = listPaymentOutcomes(stores.cards.getState(), stores.loans.getState(), context);
  return outcomes.map(({ isOnTime }) => isOnTime);
}

it('keeps on time the payments made before a change of region', async () => {
  await payOnJanuary19();

  await stores.settings.update({ region: 'DE' });

  expect(listOnTimeFlags()).toEqual([true, true]);
});

it('judges later payments by the new region', async () => {
  await stores.settings.update({ region: 'DE' });

  await payOnJanuary19();

  expect(listOnTimeFlags()).toEqual([false, false]);
});
