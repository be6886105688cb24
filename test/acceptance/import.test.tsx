import { screen } from '@testing-library/react-native';
import { addAccount } from '@test/fixtures/ledger';
import { createCsv, createLongCsv, importFile } from '@test/fixtures/statements';
import { flushUpdates, openLink, press, renderApp } from '@test/renderApp';

async function openImport(options = {}) {
  const services = await renderApp({ seed: addAccount, ...options });
  await openLink(services, 'Import');
  return services;
}

async function chooseFile(services, content) {
  services.filePicker.setFile('january.csv', content);
  await press('Choose a file');
  await flushUpdates();
}

async function countStoredRows(services) {
  const connection = await services.databaseFile.open();
  const [[rowCount]] = await connection.query('select count(*) from transactions', []);
  return rowCount;
}

it('acceptance check 7: the second import of a 10-row CSV flags 10 duplicates and adds none', async () => {
  const services = await openImport();
  await chooseFile(services, createLongCsv(10));
  await press('Import 10 transactions');

  await chooseFile(services, createLongCsv(10));

  expect(await screen.findAllByText(/Already imported/)).toHaveLength(10);
  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  expect(await countStoredRows(services)).toBe(10);
});

it('reads the dates again when the order is changed', async () => {
  await chooseFile(await openImport(), createCsv('03/04/2026,Rent,-900.00'));

  await press(/Date order/);
  await press('Day first', 'radio');

  expect(await screen.findAllByText('Apr 3, 2026')).not.toHaveLength(0);
});

it('stops asking to check a date order that the user chose', async () => {
  await chooseFile(await openImport(), createCsv('03/04/2026,Rent,-900.00'));

  await press(/Please check/);
  await press('Day first', 'radio');

  expect(screen.queryByText('Please check')).toBeNull();
});

it('asks which of a file’s accounts to import', async () => {
  const content = 'Date,Payee,Amount,Account\n2027-01-05,Rent,-9,Joint\n2027-01-06,Tea,-2,Mine';
  await chooseFile(await openImport(), content);

  await press('Mine', 'radio');
  await flushUpdates();

  expect(await screen.findByText('Tea')).toBeVisible();
  expect(screen.queryByText('Rent')).toBeNull();
});

it('names the cause of a refusal', async () => {
  await chooseFile(await openImport(), '%PDF-1.7');

  expect(await screen.findByText(/This is a PDF/)).toBeVisible();
});

it('keeps the preview after a failed write', async () => {
  const services = await openImport();
  await chooseFile(services, createLongCsv(2));
  services.databaseFile.remainingWriteCount = 2;

  await press('Import 2 transactions');

  expect(await screen.findByText(/out of storage/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import 2 transactions' })).toBeEnabled();
});

it('undoes an import of an earlier launch', async () => {
  const services = await openImport({
    async seed(stores) {
      await addAccount(stores);
      await importFile(stores, createLongCsv(2));
    },
  });

  await press('Undo the import of statement.csv');
  await press('Undo import');

  expect(await countStoredRows(services)).toBe(0);
});

it('shows no amount of the file in Privacy Mode', async () => {
  const services = await openImport({ settings: { privacyMode: true } });
  await chooseFile(services, createCsv('2027-01-05,Rent,-987.00', '2027-01-06,Tea,987x'));

  await press(/Rejected/, 'radio');
  await press(/^Amount/);

  expect(screen.queryByText(/987/)).toBeNull();
});
