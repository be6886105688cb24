import { FaultyDatabaseFile } from '@dev/fakes/faultyDatabaseFile';
import { createNodeDatabaseFile } from '@test/nodeDatabaseFile';
import { openDatabase } from './database';
import { demoSessions } from './schema';

const SESSIONS_QUERY = { tables: [demoSessions], load: (db) => db.$count(demoSessions) };

async function insertSession(db, startDate) {
  await db.insert(demoSessions).values({ startDate, isDemo: true });
}

async function openTestDatabase() {
  const file = new FaultyDatabaseFile(createNodeDatabaseFile());
  return { file, database: await openDatabase(await file.open()) };
}

describe('database', () => {
  it('publishes a live query before the write resolves', async () => {
    const { database } = await openTestDatabase();
    const onResult = jest.fn();
    database.observe(SESSIONS_QUERY, onResult);

    await database.write((db) => insertSession(db, '2027-01-01'));

    expect(onResult.mock.calls).toEqual([[1]]);
  });

  it('publishes nothing when the commit fails', async () => {
    const { file, database } = await openTestDatabase();
    const onResult = jest.fn();
    database.observe(SESSIONS_QUERY, onResult);
    file.remainingWriteCount = 1;

    await expect(database.write((db) => insertSession(db, '2027-01-01'))).rejects.toThrow(
      'SQLITE_FULL',
    );

    expect(onResult).not.toHaveBeenCalled();
  });

  it('keeps one of two overlapping writes when the other fails', async () => {
    const { database } = await openTestDatabase();

    await Promise.allSettled([
      database.write(async (db) => {
        await insertSession(db, '2027-01-01');
        throw new Error('Failure after the insert');
      }),
      database.write((db) => insertSession(db, '2027-01-02')),
    ]);

    expect(await database.read((db) => db.select().from(demoSessions))).toEqual([
      { startDate: '2027-01-02', isDemo: true },
    ]);
  });
});
