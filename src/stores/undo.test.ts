import { advanceToDate, createTestStores, type TestStores } from '@test/createTestStores';
import { readAllTables } from '@test/fixtures/backup';
import { addRecurringRule, addTransaction } from '@test/fixtures/ledger';
import { createCsv, importFile } from '@test/fixtures/statements';
import { mapValues } from '@/domain/collections';
import { deleteCard } from './cards/cardActions';
import { startDemo } from './demo/demoActions';
import { DEMO_IDS } from './demo/demoContext';
import { deleteGoal } from './ledger/goalActions';
import { deleteLoan } from './loans/loanActions';
import { deleteReward } from './rewards/rewardActions';
import { deleteSubscription, setSubscriptionPaused } from './subscriptions/subscriptionActions';

let stores: TestStores;

async function readSortedRows() {
  return mapValues(await readAllTables(stores), ({ rows }) => rows.map(String).sort());
}

const listCards = () => stores.cards.getState().records.map(({ card }) => card);
const listLoans = () => stores.loans.getState().loans.map(({ loan }) => loan);
const listSubscriptions = () => stores.subscriptions.getState().subscriptions;
const listRewards = () => stores.rewards.getState().rewards;
const listGoals = () => stores.ledger.getState().goals;

// The additions to the demo give rows to every other table that refers to an item.
beforeAll(async () => {
  stores = await createTestStores();
  await startDemo(stores);
  const accountId = DEMO_IDS.mainCard;
  await importFile(stores, createCsv('2027-01-05,Shop,-9.00'), { accountId });
  await addRecurringRule(stores, { accountId });
  await addTransaction(stores, {
    kind: 'transfer',
    accountId,
    destinationId: DEMO_IDS.checkingAccount,
  });
  await advanceToDate(stores, '2027-02-20');
  for (const { id } of listSubscriptions()) await setSubscriptionPaused(stores, id, true);
});

it.each([
  ['card', listCards, deleteCard],
  ['loan', listLoans, deleteLoan],
  ['subscription', listSubscriptions, deleteSubscription],
  ['reward', listRewards, deleteReward],
  ['goal', listGoals, deleteGoal],
])('undoing the delete of a %s restores every row', async (_kind, listItems, deleteItem) => {
  const expectedRows = await readSortedRows();

  for (const { id } of listItems()) {
    const undo = await deleteItem(stores, id);
    expect(listItems()).not.toContainEqual(expect.objectContaining({ id }));
    await undo();
  }

  expect(await readSortedRows()).toEqual(expectedRows);
});
