import { advanceToDate, createTestStores, type TestStores } from '@test/createTestStores';
import { addCard, buildCardInput } from '@test/fixtures/cards';
import { addAccount, addTransaction, CHECKING_ID, getBalance } from '@test/fixtures/ledger';
import { setManualRate } from '@/stores/rates/ratesStore';
import { changeCardDueDay, deleteCard, saveCard, updateCardBalance } from './cardActions';
import {
  deleteCardPayment,
  logCardPayment,
  payCardStatement,
  setCardStatus,
  updateCardPayment,
} from './cardPaymentActions';
import { getCardSummaries } from './cardsStore';

const cardId = 'card-1';
const FULL_PAYMENT = { cardId, cycleKey: '2026-12', mode: 'full' } as const;

let stores: TestStores;

function getSummary() {
  return getCardSummaries(stores)[0];
}

beforeEach(async () => {
  stores = await createTestStores();
  await addAccount(stores, { openingBalance: 3000_00 });
  await addCard(stores, { id: cardId, paymentAccountId: CHECKING_ID });
});

describe('saveCard', () => {
  it('keeps the ledger account’s name in step', async () => {
    await saveCard(stores, buildCardInput({ name: 'Summit Gold' }));

    expect(stores.ledger.getState().accounts).toContainEqual(
      expect.objectContaining({ id: cardId, name: 'Summit Gold', type: 'card' }),
    );
  });

  it('stores cash-back rates', async () => {
    const cashBackRates = [{ categoryId: 'food', percent: 1.5 }];

    await saveCard(stores, buildCardInput({ cashBackRates }));

    expect(getSummary()?.cashBackRates).toEqual(cashBackRates);
  });

  it('refuses a fourth card on the free tier', async () => {
    await addCard(stores);
    await addCard(stores);

    await expect(addCard(stores)).rejects.toThrow('common:errors.limitReached');
  });
});

describe('a card beyond the limit after a downgrade', () => {
  beforeEach(async () => {
    await stores.settings.update({ tier: 'pro', tierExpiresAt: Number.MAX_SAFE_INTEGER });
    for (const id of ['second', 'third', 'newest']) await addCard(stores, { id });
    await stores.settings.update({ tier: 'free' });
  });

  it('cannot be edited', async () => {
    await expect(changeCardDueDay(stores, { cardId: 'newest', dueDay: 3 })).rejects.toThrow(
      'common:readOnly.message',
    );
  });

  it('can be paid', async () => {
    await setCardStatus(stores, { cardId: 'newest', status: 'paid' });

    expect(getCardSummaries(stores).at(-1)?.status).toBe('paid');
  });
});

describe('a purchase in the ledger', () => {
  it('raises the card’s balance', async () => {
    await addTransaction(stores, { accountId: cardId, amount: 25_00 });

    expect(getSummary()?.balance).toBe(1275_00);
  });

  it('is not added to a balance that is entered after it on the same day', async () => {
    await addTransaction(stores, { accountId: cardId, amount: 25_00 });

    await updateCardBalance(stores, { cardId, balance: 1400_00 });

    expect(getSummary()?.balance).toBe(1400_00);
  });
});

describe('a payment', () => {
  it('lowers the card and debits its payment account', async () => {
    await payCardStatement(stores, FULL_PAYMENT);

    expect([getSummary()?.balance, getBalance(stores)]).toEqual([0, 1750_00]);
  });

  it('is logged once after a double tap', async () => {
    await Promise.all([
      payCardStatement(stores, FULL_PAYMENT),
      payCardStatement(stores, FULL_PAYMENT),
    ]);

    expect(getSummary()?.payments).toHaveLength(1);
  });

  it('changes nothing when the disk fills up midway', async () => {
    stores.services.databaseFile.remainingWriteCount = 2;

    await expect(payCardStatement(stores, FULL_PAYMENT)).rejects.toThrow();

    expect([getSummary()?.balance, getBalance(stores)]).toEqual([1250_00, 3000_00]);
  });

  it('is undone on the card and the account', async () => {
    const undo = await payCardStatement(stores, FULL_PAYMENT);

    await undo();

    expect([getSummary()?.status, getBalance(stores)]).toEqual(['unpaid', 3000_00]);
  });

  it('moves its debit when it is edited', async () => {
    await logCardPayment(stores, { id: 'payment', cardId, amount: 100_00 });

    await updateCardPayment(stores, { paymentId: 'payment', amount: 20_00, date: '2027-01-12' });

    expect([getSummary()?.balance, getBalance(stores)]).toEqual([1230_00, 2980_00]);
  });

  it('keeps its exchange rate when it is edited', async () => {
    await addAccount(stores, { id: 'pounds', currency: 'GBP', openingBalance: 0 });
    await setManualRate(stores, 'GBP', 1.25);
    await logCardPayment(stores, {
      id: 'payment',
      cardId,
      amount: 100_00,
      sourceAccountId: 'pounds',
    });
    await setManualRate(stores, 'GBP', 2);

    await updateCardPayment(stores, { paymentId: 'payment', amount: 50_00, date: '2027-01-12' });

    expect(getBalance(stores, 'pounds')).toBe(-40_00);
  });

  it('returns with its debit when its delete is undone', async () => {
    await logCardPayment(stores, { id: 'payment', cardId, amount: 100_00 });
    const undo = await deleteCardPayment(stores, { cardId, paymentId: 'payment' });

    await undo();

    expect([getSummary()?.balance, getBalance(stores)]).toEqual([1150_00, 2900_00]);
  });

  it('is refused with a future date', async () => {
    await expect(
      logCardPayment(stores, { cardId, amount: 1_00, date: '2027-01-13' }),
    ).rejects.toThrow('cards:errors.futurePayment');
  });
});

it('debits the payment account once for autopay, however often days are processed', async () => {
  await saveCard(stores, buildCardInput({ autopay: 'minimum', paymentAccountId: CHECKING_ID }));

  await advanceToDate(stores, '2027-03-16');
  await advanceToDate(stores, '2027-03-17');

  expect(getBalance(stores)).toBe(3000_00 - 3 * 35_00);
});

it('changes no other account’s balance when a card is deleted', async () => {
  await logCardPayment(stores, { cardId, amount: 100_00 });
  await addTransaction(stores, {
    kind: 'transfer',
    accountId: cardId,
    destinationId: CHECKING_ID,
    amount: 60_00,
  });

  await deleteCard(stores, cardId);

  expect([getSummary(), getBalance(stores)]).toEqual([undefined, 2960_00]);
});

describe('an undo', () => {
  it('is refused once the card was edited, which it would take back', async () => {
    const undo = await setCardStatus(stores, { cardId, status: 'overdue' });
    await saveCard(stores, buildCardInput({ name: 'Renamed' }));

    await expect(undo()).rejects.toThrow('cards:errors.changedSince');
  });
});
