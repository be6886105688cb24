import { createNodeDatabaseFile } from '@test/nodeDatabaseFile';
import { migrateDatabase } from './migrate';

const CREATE_NOTES = ['create table notes (body text)', "insert into notes values ('kept')"];

async function openMigratedConnection() {
  const connection = await createNodeDatabaseFile().open();
  await migrateDatabase(connection, [CREATE_NOTES]);
  return connection;
}

describe('migrateDatabase', () => {
  it('applies only the pending migrations', async () => {
    const connection = await openMigratedConnection();

    await migrateDatabase(connection, [CREATE_NOTES, ['alter table notes add title text']]);

    expect(await connection.query('select * from notes', [])).toEqual([['kept', null]]);
  });

  it('leaves the data whole when a migration fails', async () => {
    const connection = await openMigratedConnection();

    await expect(
      migrateDatabase(connection, [CREATE_NOTES, ['delete from notes', 'not sql']]),
    ).rejects.toBeDefined();

    expect(await connection.query('select * from notes', [])).toEqual([['kept']]);
  });

  it('refuses a database from a newer release', async () => {
    const connection = await openMigratedConnection();

    await expect(migrateDatabase(connection, [])).rejects.toThrow('exceeds schema version 0');
  });
});
