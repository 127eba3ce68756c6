import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '@/services/device/types';

export async function openDatabase(): Promise<SqlConnection> {
  // On Android, a shared handle closes as soon as any one of its wrappers is collected.
  const database = await openDatabaseAsync('kegaroo.db', { useNewConnection: true });
  return {
    exec: (script) => database.execAsync(script),
    query: (sql, params = []) => database.getAllAsync(sql, params),
  };
}
