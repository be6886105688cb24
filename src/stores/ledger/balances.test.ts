import fc from 'fast-check';
import { createTestStores, type TestStores } from '@test/createTestStores';
import { addCard } from '@test/fixtures/cards';
import { addAccount, addTransaction, getBalance } from '@test/fixtures/ledger';
import { PROPERTY_OPTIONS } from '@test/propertyOptions';
import { ENTRY_KINDS } from '@/domain/ledger/transactions';
import { sumBy } from '@/domain/money';
import { getCardSummaries } from '@/stores/cards/cardsStore';
import { deleteAccount } from './accountActions';

const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 25 };
const OPENING_BALANCE = 1000_00;
const ASSET_IDS = ['first', 'second', 'third'];
const CARD_ID = 'card';

function createEntriesArbitrary(kinds: readonly (typeof ENTRY_KINDS)[number][], ids: string[]) {
  const entry = fc
    .record({
      kind: fc.constantFrom(...kinds),
      amount: fc.integer({ min: 1, max: 5000_00 }),
      accountId: fc.constantFrom(...ids),
      destinationId: fc.constantFrom(...ids),
    })
    .filter(({ accountId, destinationId }) => accountId !== destinationId);
  return fc.array(entry, { maxLength: 8 });
}

async function createHousehold() {
  const stores = await createTestStores();
  for (const id of ASSET_IDS) await addAccount(stores, { id, openingBalance: OPENING_BALANCE });
  await addCard(stores, { id: CARD_ID });
  return stores;
}

function getBalances(stores: TestStores): Record<string, number> {
  return Object.fromEntries([
    ...stores.ledger.getState().assetAccounts.map(({ id, balance }) => [id, balance]),
    ...getCardSummaries(stores).map(({ card, balance }) => [card.id, -balance]),
  ]);
}

function getNetWorth(stores: TestStores) {
  return sumBy(Object.values(getBalances(stores)), (balance) => balance);
}

it('gives each account its opening balance plus its transactions', async () => {
  const property = fc.asyncProperty(
    createEntriesArbitrary(ENTRY_KINDS, ASSET_IDS),
    async (entries) => {
      const stores = await createHousehold();
      for (const entry of entries) await addTransaction(stores, entry);

      for (const id of ASSET_IDS) {
        const change = sumBy(entries, ({ kind, amount, accountId, destinationId }) => {
          if (accountId === id) return kind === 'income' || kind === 'refund' ? amount : -amount;
          return kind === 'transfer' && destinationId === id ? amount : 0;
        });
        expect(getBalance(stores, id)).toBe(OPENING_BALANCE + change);
      }
    },
  );

  await fc.assert(property, OPTIONS);
}, 30_000);

it('preserves net worth across transfers, to and from a card too', async () => {
  const transfers = createEntriesArbitrary(['transfer'], [...ASSET_IDS, CARD_ID]);
  const property = fc.asyncProperty(transfers, async (entries) => {
    const stores = await createHousehold();
    const netWorth = getNetWorth(stores);

    for (const entry of entries) await addTransaction(stores, entry);

    expect(getNetWorth(stores)).toBe(netWorth);
  });

  await fc.assert(property, OPTIONS);
}, 30_000);

it('changes no other balance when an account is deleted', async () => {
  const anyEntries = createEntriesArbitrary(['transfer', 'expense'], [...ASSET_IDS, CARD_ID]);
  const property = fc.asyncProperty(anyEntries, async (entries) => {
    const stores = await createHousehold();
    for (const entry of entries) await addTransaction(stores, entry);
    const { first: _deleted, ...otherBalances } = getBalances(stores);

    await deleteAccount(stores, 'first');

    expect(getBalances(stores)).toEqual(otherBalances);
  });

  await fc.assert(property, OPTIONS);
}, 30_000);
