import { upgradeWalkdown } from "./version2Walkdown.js";

// SQLite cannot drop a NOT NULL, so the table is built anew. Rows keep their order.
const AMPS_MAY_BE_UNKNOWN = `
CREATE TABLE newCircuits (
  id TEXT PRIMARY KEY NOT NULL,
  panelId TEXT NOT NULL REFERENCES panels ON DELETE CASCADE,
  label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 60),
  startSlot INTEGER NOT NULL CHECK (startSlot >= 1 AND startSlot + 2 * (poles - 1) <= 84),
  startHalf TEXT CHECK (startHalf IS NULL OR (startHalf IN ('A', 'B') AND poles < 3)),
  poles INTEGER NOT NULL,
  amps REAL CHECK (amps > 0),
  voltage INTEGER NOT NULL,
  multiWire INTEGER NOT NULL CHECK (multiWire = 0 OR (multiWire = 1 AND poles = 2)),
  notes TEXT NOT NULL CHECK (length(notes) <= 2000),
  updatedAt INTEGER NOT NULL,
  CHECK (
    (poles = 1 AND voltage = 120) OR (poles = 2 AND voltage IN (208, 240)) OR (poles = 3 AND voltage = 208)
  )
) STRICT;
INSERT INTO newCircuits SELECT * FROM circuits ORDER BY rowid;
DROP TABLE circuits;
ALTER TABLE newCircuits RENAME TO circuits;
CREATE INDEX circuitsByPanel ON circuits (panelId);
`;

const NEW_COLUMNS = `
ALTER TABLE fixtures ADD COLUMN fedByBoth INTEGER NOT NULL DEFAULT 0 CHECK (fedByBoth IN (0, 1));
ALTER TABLE fixtures ADD COLUMN note TEXT NOT NULL DEFAULT '' CHECK (length(note) <= 2000);
`;

// A test in which nothing lost power has no subject, and so is no observation.
const EMPTY_TESTS = `
CREATE TABLE emptyTests (
  id TEXT PRIMARY KEY NOT NULL,
  circuitId TEXT NOT NULL REFERENCES circuits ON DELETE CASCADE,
  observedAt INTEGER NOT NULL,
  slotName TEXT NOT NULL
) STRICT;
CREATE INDEX emptyTestsByCircuit ON emptyTests (circuitId);
`;

export const VERSION_2 = {
  async upgradeDatabase(connection) {
    await connection.execAsync(AMPS_MAY_BE_UNKNOWN + NEW_COLUMNS + EMPTY_TESTS);
    await upgradeWalkdown(connection);
  },
  upgradeBackup: (tables) => ({
    ...tables,
    fixtures: tables.fixtures?.map((row) => ({ ...row, fedByBoth: false, note: "" })),
    emptyTests: [],
  }),
};
