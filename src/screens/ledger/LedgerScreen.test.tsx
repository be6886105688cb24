import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { advanceToDate, type TestStores } from '@test/createTestStores';
import { addCard } from '@test/fixtures/cards';
import { addAccount, addGoal, addTransaction, CHECKING_ID } from '@test/fixtures/ledger';
import { fillField, flushUpdates, openLink, press, renderApp } from '@test/renderApp';
import { deleteAccount } from '@/stores/ledger/accountActions';

/** Opens the Ledger on a checking account with $1,000 and whatever `seed` adds. */
async function openLedger(seed?: (stores: TestStores) => Promise<unknown>) {
  const services = await renderApp({
    async seed(stores) {
      await addAccount(stores);
      await seed?.(stores);
    },
  });
  await press('Ledger', 'tab');
  return services;
}

function findAccount(name: string) {
  return screen.findByRole('checkbox', { name });
}

function findRow(name: string) {
  return screen.findByRole('button', { name });
}

it('leads from the first Add through a new account to the expense form', async () => {
  await renderApp();
  await press('Ledger', 'tab');
  await press('Add transaction');
  await press('Add account');

  await fillField('Name', 'Main');
  await press('Save');

  expect(await findRow('Account')).toHaveTextContent(/Main/);
});

it('records an expense with a category and Save after the amount', async () => {
  await openLedger();
  await press('Add transaction');

  await fillField('Amount', '14,99');
  await press('Food', 'radio');
  await press('Save');

  expect(await findRow('Food')).toHaveTextContent(/Checking.*−\$14\.99/);
  expect(await findAccount('Checking')).toHaveTextContent(/\$985\.01/);
});

it('records a refund as money back', async () => {
  await openLedger();
  await press('Add transaction');
  await fillField('Amount', '64');
  await press('Shopping', 'radio');

  await press('Refund', 'switch');
  await press('Save');

  expect(await findRow('Shopping')).toHaveTextContent(/\+\$64\.00/);
});

it('keeps the form and says why when the disk is full', async () => {
  const services = await openLedger();
  await press('Add transaction');
  await fillField('Amount', '20');
  services.databaseFile.remainingWriteCount = 0;

  await press('Save');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('20')).toBeOnTheScreen();
});

it('deletes an edited transaction without a question, and restores it on Undo', async () => {
  await openLedger((stores) => addTransaction(stores, { note: 'Lunch' }));
  await press(/Lunch/);
  await fillField('Amount', '1');

  await press('Delete');
  expect(await screen.findByText('Nothing in January')).toBeOnTheScreen();
  await press('Undo');

  expect(await findRow('Lunch')).toHaveTextContent(/−\$25\.00/);
});

it("lowers a card's balance in the strip by a transfer to it", async () => {
  await openLedger(addCard);
  await press('Add transaction');
  await press('Transfer', 'radio');
  await fillField('Amount', '250');
  await press('To');
  await press(/Summit Visa/, 'radio');

  await press('Save');

  expect(await findAccount('Summit Visa')).toHaveTextContent(/−\$1,000\.00/);
});

it('counts a transfer from a deleted account as income on request', async () => {
  await openLedger(async (stores) => {
    const accountId = await addAccount(stores, { id: 'closed' });
    await addTransaction(stores, { kind: 'transfer', accountId, destinationId: CHECKING_ID });
    await deleteAccount(stores, accountId);
  });
  await press('+$25.00');

  await press('Count as income');
  await press('Salary', 'radio');
  await press('Save');

  expect(await findRow('Salary')).toHaveTextContent(/\+\$25\.00/);
});

it('searches across all months', async () => {
  await openLedger(async (stores) => {
    await addTransaction(stores, { note: 'İSTANBUL', date: '2025-03-01' });
    await addTransaction(stores, { note: 'Lunch' });
  });

  await press('Search transactions');
  await fillField('Note, category or amount', 'istanbul');
  await flushUpdates();

  expect(screen.getByText('İSTANBUL')).toBeOnTheScreen();
  expect(screen.queryByText('Lunch')).toBeNull();
});

if (Platform.OS === 'android') {
  it("closes the search on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openLedger();
    await press('Search transactions');

    const [, handleBack] = addListener.mock.lastCall;
    await act(async () => handleBack());

    expect(screen.getByRole('button', { name: 'Search transactions' })).toBeOnTheScreen();
  });
}

it('filters by category', async () => {
  await openLedger(async (stores) => {
    await addTransaction(stores, { note: 'Bus', categoryId: 'transport' });
    await addTransaction(stores, { note: 'Lunch' });
  });

  await press('Filter');
  await press('Transport', 'radio');

  expect(screen.getByText('Bus')).toBeOnTheScreen();
  expect(screen.queryByText('Lunch')).toBeNull();
});

it('reaches the accounts that the strip leaves out', async () => {
  await openLedger(async (stores) => {
    for (let number = 2; number <= 10; number += 1) {
      await addAccount(stores, { id: `z${number}`, name: `Wallet ${number}` });
    }
  });

  await press('Show all 10');

  expect(screen.getAllByRole('checkbox')).toHaveLength(10);
});

it('adjusts the balance of the selected account', async () => {
  await openLedger();
  await press(/Checking/, 'checkbox');
  await press('Adjust balance');

  await fillField('Actual balance', '940');
  await press('Save');

  expect(await findAccount('$940.00')).toHaveTextContent(/Checking/);
});

it('leads from an autopay without an exchange rate to its debited amount', async () => {
  await openLedger(async (stores) => {
    await addCard(stores, { currency: 'EUR', autopay: 'full', paymentAccountId: CHECKING_ID });
    await advanceToDate(stores, '2027-01-16');
  });
  await press(/No rate yet/);
  await press('Add rate');
  await press(/Euro/);

  await fillField('1 EUR equals', '1.1');
  await press('Save');
  await press('Back');

  expect(await findRow('Summit Visa')).toHaveTextContent(/\$1,375\.00/);
});

it('posts a recurring bill that starts today', async () => {
  const services = await openLedger();
  await openLink(services, 'RecurringForm');
  await fillField('Amount', '900');
  await fillField('Name', 'Rent');

  await press('Save');

  expect(await findRow('Rent')).toHaveTextContent(/−\$900\.00/);
});

it("lowers a goal's monthly amount by a contribution", async () => {
  await openLedger((stores) => addGoal(stores, { dueDate: '2027-07-12' }));
  await press('Goals');
  await press(/Holiday/);
  await press('Add money');

  await fillField('Amount', '300');
  await press('Save');

  expect(screen.getByText('$150.00 a month until Jul 12, 2027')).toBeOnTheScreen();
});
