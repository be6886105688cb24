import { addCard } from '@test/fixtures/cards';
import { addAccount, addTransaction } from '@test/fixtures/ledger';
import { createCsv, importFile } from '@test/fixtures/statements';
import type { TestStores } from '@test/createTestStores';
import { openLink } from '../support/app';
import { pickFile } from '../support/pickFile';
import { defineScene } from '../support/screenshots';

const BANK_FILE = `Account activity
Date,Description,Category,Amount,Balance
Pending,Fuel & Go,,-40.00,
01/11/2027,Corner Market,,-54.18,1232.09
01/09/2027,Metro pass,Transport,-32.00,1286.27
01/08/2027,Paws & Claws Veterinary Clinic and Grooming Salon,Pets,-118.40,1318.27
01/06/2027,Daily Grind,,-4.50,1436.67
01/05/2027,Shoe refund,Shopping,64.00,1441.17
01/04/2027,Payroll,Salary,"2,350.00",1377.17
01/03/2027,Book Nook,,n/a,
01/02/2027,Rent,Housing,-900.00,-972.83`;

const CARD_FILE = `Date;Description;Amount;Account
05.01.2027;Book Nook;24,90 £;Main card
06.01.2027;Corner Market;61,15 £;Main card
07.01.2027;Payment, thank you;-300,00 £;Main card
07.01.2027;Cinema;18,00 £;Partner card`;

async function seedAccounts(stores: TestStores) {
  const { homeCurrency: currency } = stores.settings.getState();
  await addAccount(stores, { currency });
  await addCard(stores, { currency });
  await addTransaction(stores, { note: 'Corner Market', date: '2026-12-20' });
  await importFile(stores, createCsv('2027-01-02,Rent,-900.00', '2027-01-06,Daily Grind,-4.50'));
}

defineScene('import', { seed: seedAccounts }, async ({ page, t, capture }) => {
  const pickButton = page.getByRole('button', { name: t('statementImport:start.pick') });
  const pressTab = (tab: string) =>
    page.getByRole('radio', { name: t(`statementImport:rows.tabs.${tab}`, { total: '' }) }).click();

  await openLink(page, 'Import');
  await capture('start');
  await pickFile(pickButton, 'statement.pdf', '%PDF-1.7');
  await capture('refused');

  await pickFile(pickButton, 'checking-january.csv', BANK_FILE);
  await capture('account');
  await page.getByRole('radio', { name: 'Checking' }).click();
  await page.getByRole('button', { name: t('statementImport:mapping.dateOrder') }).click();
  await page.getByRole('radio', { name: t('statementImport:dateOrders.MDY') }).click();
  await capture('review', { isFullHeight: true });
  await page.getByRole('button', { name: `${t('statementImport:columns.amount')} Amount` }).click();
  await capture('column');
  await page.getByRole('radio', { name: 'Amount' }).click();
  await pressTab('duplicates');
  await page.getByRole('checkbox', { name: 'Rent' }).click();
  await capture('duplicates');
  await pressTab('rejected');
  await capture('rejected');

  await page
    .getByRole('button', { name: t('statementImport:review.confirm', { count: 6 }) })
    .click();
  await pickButton.waitFor();
  await capture('done');
  const undoLabel = t('statementImport:history.undoFile', { name: 'checking-january.csv' });
  await page.getByRole('button', { name: undoLabel }).click();
  await capture('undo');
  await page.getByRole('button', { name: t('actions.close') }).click();

  await pickFile(pickButton, 'card.csv', CARD_FILE);
  await capture('file-accounts');
  await page.getByRole('radio', { name: 'Main card' }).click();
  await page.getByRole('radio', { name: 'Summit Visa' }).click();
  await capture('card', { isFullHeight: true });
});
