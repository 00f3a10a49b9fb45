// Stands in for expo-sqlite's native module, so that its own JavaScript runs on a real SQLite.

class NativeStatement {
  async runAsync(database, values, blobs, asArray) {
    this.statement.bind(asArray ? Object.values(values) : values);
    const firstRowValues = this.statement.step() ? this.statement.get() : [];
    return { firstRowValues, changes: database.sqlite.getRowsModified(), lastInsertRowId: 0 };
  }
  async stepAsync() {
    return this.statement.step() ? this.statement.get() : null;
  }
  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }
  async finalizeAsync() {
    this.statement.free();
  }
}

/** Tests set `disk.sqlite` to the sql.js database that the app will find. */
export const disk = { sqlite: null };

class NativeDatabase {
  async initAsync() {
    this.sqlite = disk.sqlite;
  }
  async execAsync(sql) {
    this.sqlite.exec(sql);
  }
  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = this.sqlite.prepare(sql);
  }
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: "/documents/SQLite",
  ensureDatabasePathExistsAsync: async () => {},
};
