// The calls of expo-sqlite that the app makes, run on real SQLite compiled to WebAssembly.
import { Platform } from 'react-native';
import { phone } from '../phone';

export const defaultDatabaseDirectory =
  Platform.OS === 'ios' ? '/sandbox/Documents/SQLite' : '/data/app/files/SQLite';

export function openDatabaseSync(name: string, _options: unknown, directory = defaultDatabaseDirectory) {
  const path = `${directory}/${name}`;
  const database = () => {
    if (!phone.databases.has(path)) phone.databases.set(path, new phone.sqlite!.Database());
    return phone.databases.get(path)!;
  };

  function getAllSync(sql: string, ...parameters: string[]) {
    const [result] = database().exec(sql, parameters);
    return (result?.values ?? []).map((row) =>
      Object.fromEntries(row.map((cell, at) => [result.columns[at], cell])),
    );
  }

  return {
    execSync: (sql: string) => void database().exec(sql),
    getAllSync,
    getFirstSync: (sql: string, ...parameters: string[]) => getAllSync(sql, ...parameters)[0] ?? null,
    runSync(sql: string, ...parameters: string[]) {
      if (phone.diskFull) throw new Error('database or disk is full');
      database().run(sql, parameters);
    },
    withTransactionSync(task: () => void) {
      database().run('BEGIN');
      try {
        task();
        database().run('COMMIT');
      } catch (error) {
        database().run('ROLLBACK');
        throw error;
      }
    },
  };
}
