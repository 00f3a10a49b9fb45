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

let opened = null;

// As on Android: opening a file again gives the same native object, which the collection of any
// earlier wrapper then closes.
class NativeDatabase {
  constructor() {
    if (opened) opened.hasStaleWrapper = true;
    return (opened ??= this);
  }
  get sqlite() {
    if (this.isClosed) throw new Error("Access to closed resource");
    return disk.sqlite;
  }
  async initAsync() {}
  async execAsync(sql) {
    this.sqlite.exec(sql);
  }
  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = this.sqlite.prepare(sql);
  }
}

export const collectGarbage = () => void (opened.isClosed = opened.hasStaleWrapper);

export const endProcess = () => void (opened = null);

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: "/documents/SQLite",
  ensureDatabasePathExistsAsync: async () => {},
};
