import fc from 'fast-check';
import { advanceToDate, createTestStores } from '@test/createTestStores';
import { addAccount, addTransaction, getBalance } from '@test/fixtures/ledger';
import { createCsv, createLongCsv, importFile, previewFile } from '@test/fixtures/statements';
import { PROPERTY_OPTIONS } from '@test/propertyOptions';
import { ALL_TABLES } from '@/database/tables';
import { transactions } from '@/database/schema';
import { commitImport, undoImport } from './importActions';
import { previewImport } from './previewImport';

const COFFEE = '2027-01-05,Coffee,-4.50';
const SALARY = '2027-01-06,Payroll,900.00';

async function createLedger() {
  const stores = await createTestStores();
  await addAccount(stores, { openingBalance: 1000_00 });
  return stores;
}

function readTransactions(stores) {
  return stores.database.read((db) => db.select().from(transactions));
}

function readAllTables(stores) {
  return stores.database.read((db) =>
    Promise.all(ALL_TABLES.map((table) => db.select().from(table))),
  );
}

describe('duplicates', () => {
  it('imports two identical rows as two purchases', async () => {
    const record = await importFile(await createLedger(), createCsv(COFFEE, COFFEE));

    expect(record.rowCount).toBe(2);
  });

  it('adds only the occurrences that the account lacks', async () => {
    const stores = await createLedger();
    await importFile(stores, createCsv(COFFEE));

    const record = await importFile(stores, createCsv(COFFEE, COFFEE, COFFEE));

    expect(record.rowCount).toBe(2);
  });

  it('matches within one account only', async () => {
    const stores = await createLedger();
    const accountId = await addAccount(stores, { id: 'savings' });
    await importFile(stores, createCsv(COFFEE));

    expect(await importFile(stores, createCsv(COFFEE), { accountId })).toMatchObject({
      rowCount: 1,
    });
  });

  it('flags a row that was entered by hand for that day', async () => {
    const stores = await createLedger();
    await addTransaction(stores, { date: '2027-01-05', amount: 4_50 });

    const { rows } = await previewFile(stores, createCsv(COFFEE, '2027-01-06,Coffee,-4.50'));

    expect(rows.map((row) => row.duplicateKind)).toEqual(['entered', null]);
  });

  it('imports a duplicate on request', async () => {
    const stores = await createLedger();
    await importFile(stores, createCsv(COFFEE, SALARY));

    await importFile(stores, createCsv(COFFEE, SALARY), { forcedIndexes: new Set([0]) });

    expect(await readTransactions(stores)).toHaveLength(3);
  });

  it('imports once when a preview is confirmed twice', async () => {
    const stores = await createLedger();
    const preview = await previewFile(stores, createCsv(COFFEE));
    const options = { forcedIndexes: new Set([0]) };

    await Promise.all([
      commitImport(stores, preview, options),
      commitImport(stores, preview, options),
    ]);

    expect(await readTransactions(stores)).toHaveLength(1);
  });

  it('gives the same ledger for importing twice as for importing once', async () => {
    const day = fc.integer({ min: 10, max: 19 });
    const amount = fc.constantFrom(-25, -4, 0, 25);
    const row = fc.tuple(day, fc.constantFrom('Coffee', 'Café', ''), amount);
    const stores = await createLedger();
    await fc.assert(
      fc.asyncProperty(fc.array(row, { minLength: 1 }), day, async (rows, enteredDay) => {
        const accountId = await addAccount(stores, { id: stores.services.crypto.createId() });
        await addTransaction(stores, { accountId, date: `2027-01-${enteredDay}`, amount: 25_00 });
        const content = createCsv(...rows.map((cells) => `2027-01-${cells.join()}`));
        await importFile(stores, content, { accountId });
        const ledgerAfterOne = [await readTransactions(stores), getBalance(stores, accountId)];

        await importFile(stores, content, { accountId });

        expect([await readTransactions(stores), getBalance(stores, accountId)]).toEqual(
          ledgerAfterOne,
        );
      }),
      { ...PROPERTY_OPTIONS, numRuns: 30 },
    );
  });
});

describe('balance', () => {
  it('keeps the entered balance for past rows', async () => {
    const stores = await createLedger();

    await importFile(stores, createCsv(COFFEE, SALARY));

    expect(getBalance(stores)).toBe(1000_00);
  });

  it('counts rows dated after the entry', async () => {
    const stores = await createLedger();
    await advanceToDate(stores, '2027-01-20');

    await importFile(stores, createCsv(SALARY, '2027-01-15,Fuel,-40.00'));

    expect(getBalance(stores)).toBe(960_00);
  });

  it('counts past rows on request', async () => {
    const stores = await createLedger();

    await importFile(stores, createCsv(SALARY), { keepsBalance: false });

    expect(getBalance(stores)).toBe(1900_00);
  });
});

describe('categories', () => {
  async function previewCategory(note, description) {
    const stores = await createLedger();
    await addTransaction(stores, { note, categoryId: 'dining' });
    return (await previewFile(stores, createCsv(`2027-01-05,${description},-9.00`))).rows[0]
      .categoryId;
  }

  it.each([
    ['Café Noir', 'CAFE NOIR', 'dining'],
    ['CARD 03/12 Café Noir 8841', 'CARD 04/01 Café Noir 9012', 'dining'],
    ['Check 101', 'Check 102', null],
  ])(
    'after "%s" was categorized, gives "%s" the category %s',
    async (note, description, expected) => {
      expect(await previewCategory(note, description)).toBe(expected);
    },
  );

  it('stores a credit in a spending category as a refund', async () => {
    const content = 'Date,Payee,Category,Amount\n2027-01-05,Shoes,Shopping,64.00';

    const { rows } = await previewFile(await createLedger(), content);

    expect(rows).toMatchObject([{ type: 'expense', categoryId: 'shopping', amount: 64_00 }]);
  });

  it('adds the unknown categories of a file on request', async () => {
    const stores = await createLedger();
    const content = 'Date,Payee,Category,Amount\n2027-01-05,Vet,Pets,-64.00';

    await importFile(stores, content, { addsCategories: true });

    const category = stores.ledger.getState().categories.find(({ name }) => name === 'Pets');
    expect(await readTransactions(stores)).toMatchObject([{ categoryId: category.id }]);
  });
});

describe('remembered mapping', () => {
  async function importWithMapping(stores, content, changes) {
    const preview = await previewFile(stores, content);
    const mapping = { ...preview.mapping, ...changes };
    await commitImport(stores, await previewImport(stores, { ...preview, mapping }));
  }

  it('applies to the account’s next file', async () => {
    const stores = await createLedger();
    await importWithMapping(stores, createCsv('1/2/26,A,5'), {
      dateOrder: 'DMY',
      invertsSigns: true,
    });

    const { rows } = await previewFile(stores, createCsv('3/4/26,B,6'));

    expect(rows).toMatchObject([{ date: '2026-04-03', amount: -6_00 }]);
  });

  it('yields to a file that proves another date order', async () => {
    const stores = await createLedger();
    await importWithMapping(stores, createCsv('1/2/26,A,5'), { dateOrder: 'DMY' });

    const { rows } = await previewFile(stores, createCsv('3/24/26,B,6'));

    expect(rows).toMatchObject([{ date: '2026-03-24' }]);
  });

  it('does not apply to a file with other columns', async () => {
    const stores = await createLedger();
    await importWithMapping(stores, createCsv(COFFEE), { invertsSigns: true });

    const { rows } = await previewFile(stores, 'Amount,Date\n-6,2027-01-05');

    expect(rows).toMatchObject([{ amount: -6_00 }]);
  });
});

describe('undo and failure', () => {
  it('restores the accounts and transactions on undo', async () => {
    const stores = await createLedger();
    await importFile(stores, createCsv(COFFEE));
    const expected = [stores.ledger.getState(), await readTransactions(stores)];
    const record = await importFile(stores, createCsv(COFFEE, SALARY));

    await undoImport(stores, record.id);

    expect([stores.ledger.getState(), await readTransactions(stores)]).toEqual(expected);
  });

  /** Fails each write statement of `action` in turn, until it succeeds. Returns the failure count. */
  async function failEachWrite(stores, action) {
    const expectedTables = await readAllTables(stores);
    for (let writeCount = 0; ; writeCount += 1) {
      stores.services.databaseFile.remainingWriteCount = writeCount;
      const hasFailed = await action().then(
        () => false,
        () => true,
      );
      if (!hasFailed) return writeCount;
      expect(await readAllTables(stores)).toEqual(expectedTables);
    }
  }

  it('changes nothing when any write of an import fails', async () => {
    const stores = await createLedger();
    const preview = await previewFile(stores, createLongCsv(1200));

    const failureCount = await failEachWrite(stores, () => commitImport(stores, preview));

    expect(failureCount).toBeGreaterThanOrEqual(5);
    expect(await readTransactions(stores)).toHaveLength(1200);
  });

  it('changes nothing when any write of an undo fails', async () => {
    const stores = await createLedger();
    const record = await importFile(stores, createCsv(COFFEE));

    const failureCount = await failEachWrite(stores, () => undoImport(stores, record.id));

    expect(failureCount).toBeGreaterThanOrEqual(3);
    expect(await readTransactions(stores)).toEqual([]);
  });

  it.each([
    ['read', createCsv(COFFEE)],
    ['refused', '%PDF-1.7'],
  ])('removes the picked file once it is %s', async (_outcome, content) => {
    const stores = await createLedger();

    await Promise.allSettled([previewFile(stores, content)]);

    expect(stores.services.mediaStore.files.size).toBe(0);
  });
});
