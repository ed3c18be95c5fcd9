import initSqlJs from 'sql.js';

import type { SqlDatabase } from '@/services/device/types';

/** Opens a real SQLite database in memory, behind the part of expo-sqlite's API that the app uses. */
export async function openMemoryDatabase(): Promise<SqlDatabase> {
  const database = new (await initSqlJs()).Database();
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) =>
      database
        .exec(sql, parameters)
        .flatMap(({ columns, values }) =>
          values.map(
            (row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as never,
          ),
        ),
  };
}
