import { defaultDatabaseDirectory, openDatabaseSync } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { Store, StoreName } from './types';

/** iCloud backs up Documents, the default place, but never Caches. Android's backup is off altogether. */
function directoryFor(name: StoreName): string {
  const directory: string = defaultDatabaseDirectory;
  return name === 'account' && Platform.OS === 'ios'
    ? directory.replace(/Documents\/SQLite\/?$/, 'Library/Caches/SQLite')
    : directory;
}

export function openStore(name: StoreName): Store {
  const database = openDatabaseSync(`${name}.db`, undefined, directoryFor(name));
  // With a write-ahead log a write waits for no disk flush, so it does not hold up the screen.
  database.execSync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = NORMAL;
    PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  `);

  const remove = (key: string): void => void database.runSync('DELETE FROM entries WHERE key = ?', key);

  return {
    read: (key) =>
      database.getFirstSync<{ value: string }>('SELECT value FROM entries WHERE key = ?', key)?.value ?? null,
    write(key, value) {
      if (value === null) remove(key);
      else database.runSync('INSERT OR REPLACE INTO entries (key, value) VALUES (?, ?)', key, value);
    },
    keys: () => database.getAllSync<{ key: string }>('SELECT key FROM entries').map((row) => row.key),
    erase(keys) {
      database.withTransactionSync(() => keys.forEach(remove));
      // The log would otherwise keep copies of the erased rows.
      database.execSync('PRAGMA wal_checkpoint(TRUNCATE)');
    },
  };
}
