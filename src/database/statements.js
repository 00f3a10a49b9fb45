import { TABLES } from "./tables.js";

// Rows travel as one JSON string per statement. That is one round trip for any number of rows,
// it keeps users' text out of the SQL, and it spares integers iOS's binding of numbers as doubles.

const item = (index) => `item.value ->> ${index}`;

/** The writes that a service can make inside its transaction. */
export function statementsOn(connection) {
  const run = async (sql, rows) => {
    if (rows.length > 0) await connection.runAsync(sql, [JSON.stringify(rows)]);
  };
  const cells = (rows, columns) => rows.map((row) => columns.map((name) => row[name] ?? null));

  return {
    insert(table, rows) {
      const columns = TABLES[table];
      const values = columns.map((_, index) => item(index));
      return run(
        `INSERT INTO ${table} (${columns}) SELECT ${values} FROM json_each(?) AS item`,
        cells(rows, columns),
      );
    },

    /** Sets the columns that the first row names, on each row's key. Other properties are ignored. */
    update(table, rows) {
      const [key, ...rest] = TABLES[table];
      const columns = rest.filter((name) => rows[0]?.[name] !== undefined);
      const changes = columns.map((name, index) => `${name} = ${item(index + 1)}`);
      return run(
        `UPDATE ${table} SET ${changes} FROM json_each(?) AS item WHERE ${table}.${key} = ${item(0)}`,
        cells(rows, [key, ...columns]),
      );
    },

    remove: (table, keys) =>
      run(
        `DELETE FROM ${table} WHERE ${TABLES[table][0]} IN (SELECT value FROM json_each(?))`,
        keys,
      ),
  };
}
