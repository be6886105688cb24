import { createTestStores, type TestStores } from '@test/createTestStores';
import { addAccount, addGoal } from '@test/fixtures/ledger';
import { addContribution, deleteContribution } from './goalActions';
import { getCashBalance } from './ledgerSelectors';

const CONTRIBUTION = { id: 'contribution', goalId: 'goal', date: '2027-01-12', amount: 50_00 };

let stores: TestStores;

beforeEach(async () => {
  stores = await createTestStores();
  await addGoal(stores, { id: 'goal', initialAmount: 100_00 });
});

function getGoal() {
  return stores.ledger.getState().goals[0]!;
}

it('adds a doubly submitted contribution once', async () => {
  await Promise.all([addContribution(stores, CONTRIBUTION), addContribution(stores, CONTRIBUTION)]);

  expect(getGoal().saved).toBe(150_00);
});

it('refuses to withdraw more than is saved', async () => {
  await expect(addContribution(stores, { ...CONTRIBUTION, amount: -100_01 })).rejects.toThrow(
    'overdrawn',
  );
});

it('restores a deleted contribution on undo', async () => {
  const undo = await deleteContribution(stores, getGoal().contributions[0]!);
  expect(getGoal().saved).toBe(0);

  await undo();

  expect(getGoal().saved).toBe(100_00);
});

it('leaves the cash balance alone', async () => {
  await addAccount(stores);

  await addContribution(stores, CONTRIBUTION);

  expect(getCashBalance(stores)?.total).toBe(1000_00);
});
