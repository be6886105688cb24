import { Directory, File, Paths } from 'expo-file-system';
import type { DatabaseFile } from '@/services/databaseFile';
import { DATABASE_NAME, openSqliteConnection } from './sqliteConnection';

export function createDeviceDatabaseFile(): DatabaseFile {
  const directory = new Directory(Paths.document, 'SQLite');
  return {
    open: () => openSqliteConnection(),
    readBytes: () => new File(directory, DATABASE_NAME).bytes(),
    async remove() {
      if (directory.exists) directory.delete();
    },
  };
}
