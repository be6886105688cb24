import { createTestStores } from '@test/createTestStores';
import { addAccount, addTransaction } from '@test/fixtures/ledger';
import { exportTransactions } from './exportTransactions';

async function exportExpense(note, settings) {
  const stores = await createTestStores({ settings });
  await addAccount(stores);
  await addTransaction(stores, { note, amount: 1250_50 });
  await exportTransactions(stores);
  return Buffer.from(stores.services.fileSharer.sharedFiles[0].bytes).toString();
}

describe('exportTransactions', () => {
  it('writes UTF-8 with a byte order mark and a header', async () => {
    expect(await exportExpense('Café, "Zeit"')).toBe(
      '\ufeffDate,Description,Amount,Currency,Category,Account,Transfer to\r\n' +
        '2027-01-12,"Café, ""Zeit""",-1250.50,USD,Food,Checking,',
    );
  });

  it('uses semicolons and decimal commas in Germany', async () => {
    expect(await exportExpense('Markt', { region: 'DE' })).toContain(
      '2027-01-12;Markt;-1250,50;USD',
    );
  });

  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)'])('neutralizes the formula %s', async (formula) => {
    expect(await exportExpense(formula)).toContain(`,"'${formula}",`);
  });
});
