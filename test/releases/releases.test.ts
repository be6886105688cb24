// Each directory holds a database and a backup that a release wrote. They are never regenerated.
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTestStores } from '@test/createTestStores';
import { readAllTables, restoreBackupText } from '@test/fixtures/backup';
import { getCardSummaries } from '@/stores/cards/cardsStore';

const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'duemap-release-'));

afterAll(() => rmSync(scratchDirectory, { recursive: true }));

function toRecords({ columns, rows }) {
  return rows.map((row) =>
    Object.fromEntries(columns.map((column, index) => [column, row[index]])),
  );
}

function readReleaseFile(version, name) {
  return readFileSync(path.join(__dirname, version, name), 'utf8');
}

async function openDatabaseCopy(version) {
  const databasePath = path.join(mkdtempSync(path.join(scratchDirectory, version)), 'duemap.db');
  copyFileSync(path.join(__dirname, version, 'duemap.db'), databasePath);
  return createTestStores({ databasePath });
}

async function restoreBackupFile(version) {
  const stores = await createTestStores();
  await restoreBackupText(stores, readReleaseFile(version, 'backup.json'));
  return stores;
}

describe.each([
  ['database', 'v1', openDatabaseCopy],
  ['backup', 'v1', restoreBackupFile],
])('the %s of %s', (_kind, version, open) => {
  it('opens with every stored row', async () => {
    const storedTables = JSON.parse(readReleaseFile(version, 'backup.json')).content.tables;

    const tables = await readAllTables(await open(version));

    for (const [name, dump] of Object.entries(storedTables)) {
      expect(toRecords(tables[name])).toMatchObject(toRecords(dump));
    }
  });

  it('gives its card the balance that it had', async () => {
    const summaries = getCardSummaries(await open(version));

    expect(summaries.find(({ card }) => card.id === 'release-card').balance).toBe(1_240_00);
  });
});
