import { advanceToDate, createTestStores } from '@test/createTestStores';
import { addCard } from '@test/fixtures/cards';
import { addAccount, CHECKING_ID, getBalance } from '@test/fixtures/ledger';
import { createCsv, importFile, previewFile } from '@test/fixtures/statements';
import { logCardPayment } from '@/stores/cards/cardPaymentActions';
import { getCardSummaries } from '@/stores/cards/cardsStore';
import { undoImport } from './importActions';

const CARD_ID = 'card';
const PAYMENT_ROW = '2027-01-14,Payment - thank you,1250.00';

/** The card's balance of $1,250 is entered on January 12 and due on the 15th, which is today. */
async function createCardLedger() {
  const stores = await createTestStores();
  await addAccount(stores);
  await addCard(stores, { id: CARD_ID });
  await advanceToDate(stores, '2027-01-15');
  return stores;
}

const importToCard = (stores, ...rows) =>
  importFile(stores, createCsv(...rows), { accountId: CARD_ID });
const previewOnCard = (stores, ...rows) => previewFile(stores, createCsv(...rows), CARD_ID);

it('changes the entered balance only by later rows', async () => {
  const stores = await createCardLedger();

  await importToCard(stores, '2027-01-12,Shop,-99.00', '2027-01-13,Fuel,-40.00');

  expect(getCardSummaries(stores)[0].balance).toBe(1290_00);
});

it.each([
  ['purchases are positive', ['2027-01-05,Shop,9', '2027-01-06,Autopay,-50'], true],
  ['purchases are negative', ['2027-01-05,Shop,-9', '2027-01-06,Autopay,50'], false],
  ['the only row is a positive payment', [PAYMENT_ROW], false],
  ['credits are marked', ['2027-01-05,Shoes,9 CR'], false],
])('preselects the sign switch correctly when %s', async (_case, rows, expected) => {
  const { mapping } = await previewOnCard(await createCardLedger(), ...rows);

  expect(mapping.invertsSigns).toBe(expected);
});

it('stores credits as payments or refunds, never as income', async () => {
  const stores = await createCardLedger();

  const { rows } = await previewOnCard(
    stores,
    PAYMENT_ROW,
    '2027-01-05,Shoes,9',
    '2027-01-06,Tea,-2',
  );

  expect(rows.map(({ type }) => type)).toEqual(['transfer', 'expense', 'expense']);
});

it('counts an imported payment toward the statement', async () => {
  const stores = await createCardLedger();

  await importToCard(stores, PAYMENT_ROW);

  expect(getCardSummaries(stores)).toMatchObject([{ balance: 0, status: 'paid' }]);
});

it('imports a payment once', async () => {
  const stores = await createCardLedger();
  await importToCard(stores, PAYMENT_ROW);

  expect(await importToCard(stores, PAYMENT_ROW)).toBeNull();
});

it('removes an imported payment on undo', async () => {
  const stores = await createCardLedger();
  const record = await importToCard(stores, PAYMENT_ROW);

  await undoImport(stores, record.id);

  expect(getCardSummaries(stores)).toMatchObject([{ balance: 1250_00, status: 'unpaid' }]);
});

it.each([
  ['SUMMIT VISA AUTOPAY', 'transfer'],
  ['Credit card payment 4021', 'transfer'],
  ['Card payment to Corner Market', 'expense'],
])('stores the checking debit "%s" as type %s', async (description, type) => {
  const content = createCsv(`2027-01-14,${description},-80.00`);

  expect((await previewFile(await createCardLedger(), content)).rows).toMatchObject([{ type }]);
});

describe('a checking debit that names a card', () => {
  const content = createCsv('2027-01-14,SUMMIT VISA AUTOPAY,-1250.00');

  it('pays the card and debits the account once', async () => {
    const stores = await createCardLedger();

    await importFile(stores, content);

    expect([getCardSummaries(stores)[0].status, getBalance(stores)]).toEqual(['paid', -250_00]);
  });

  it('is imported once', async () => {
    const stores = await createCardLedger();
    await importFile(stores, content);

    expect(await importFile(stores, content)).toBeNull();
  });

  it('leaves the card and the account on undo', async () => {
    const stores = await createCardLedger();
    const record = await importFile(stores, content);

    await undoImport(stores, record.id);

    expect([getCardSummaries(stores)[0].balance, getBalance(stores)]).toEqual([1250_00, 1000_00]);
  });

  it('does not pay again what the user logged a week later', async () => {
    const stores = await createCardLedger();
    await advanceToDate(stores, '2027-01-21');
    await logCardPayment(stores, { cardId: CARD_ID, amount: 1250_00 });

    await importFile(stores, content);

    expect(getCardSummaries(stores)[0].balance).toBe(0);
  });
});

describe('a logged payment', () => {
  async function createPaidLedger(sourceAccountId) {
    const stores = await createCardLedger();
    await logCardPayment(stores, {
      cardId: CARD_ID,
      amount: 1250_00,
      date: '2027-01-12',
      sourceAccountId,
    });
    return stores;
  }

  it('makes the card’s credit a duplicate', async () => {
    const { rows } = await previewOnCard(await createPaidLedger(CHECKING_ID), PAYMENT_ROW);

    expect(rows).toMatchObject([{ duplicateKind: 'payment' }]);
  });

  it('makes one debit of its source account a duplicate', async () => {
    const debit = '2027-01-14,Summit Bank,-1250.00';

    const { rows } = await previewFile(
      await createPaidLedger(CHECKING_ID),
      createCsv(debit, debit),
    );

    expect(rows.map((row) => row.duplicateKind)).toEqual(['payment', null]);
  });

  it('does not match a credit that is weeks away', async () => {
    const stores = await createPaidLedger(CHECKING_ID);

    const { rows } = await previewOnCard(stores, '2026-12-14,Payment,1250.00');

    expect(rows).toMatchObject([{ duplicateKind: null }]);
  });

  it('without a source account makes the matching debit a transfer', async () => {
    const content = createCsv('2027-01-14,Summit Bank,-1250.00');

    const { rows } = await previewFile(await createPaidLedger(null), content);

    expect(rows).toMatchObject([{ duplicateKind: null, type: 'transfer' }]);
  });
});
