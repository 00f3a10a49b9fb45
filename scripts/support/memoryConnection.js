import initSqlJs from "sql.js";

let engine;

/** A real SQLite in memory, with the part of expo-sqlite's API that the app uses. */
export async function openMemoryConnection(bytes) {
  engine ??= await initSqlJs();
  const sqlite = new engine.Database(bytes);

  async function getAllAsync(sql, params = []) {
    const statement = sqlite.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    sqlite,
    getAllAsync,
    getFirstAsync: async (sql, params) => (await getAllAsync(sql, params))[0] ?? null,
    runAsync: async (sql, params) => void (await getAllAsync(sql, params)),
    execAsync: async (sql) => void sqlite.exec(sql),
  };
}
