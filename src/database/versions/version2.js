import { indexById } from "../../rules/collections.js";
import { upgradeWalkdown } from "./version2Walkdown.js";

// Amps may be unknown, and poles may be numbered 83/84. SQLite cannot change a constraint, so
// the table is built anew. Rows keep their order.
const LOOSER_CIRCUITS = `
CREATE TABLE newCircuits (
  id TEXT PRIMARY KEY NOT NULL,
  panelId TEXT NOT NULL REFERENCES panels ON DELETE CASCADE,
  label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 60),
  startSlot INTEGER NOT NULL CHECK (startSlot >= 1 AND startSlot + poles - 1 <= 84),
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
ALTER TABLE panels ADD COLUMN numbering TEXT NOT NULL DEFAULT 'odd_even'
  CHECK (numbering IN ('odd_even', 'down_columns'));
ALTER TABLE panels ADD COLUMN upsideDown INTEGER NOT NULL DEFAULT 0 CHECK (upsideDown IN (0, 1));
ALTER TABLE circuits ADD COLUMN protection TEXT CHECK (protection IN ('gfci', 'afci', 'both'));
ALTER TABLE circuits ADD COLUMN revision INTEGER NOT NULL DEFAULT 0 CHECK (revision >= 0);
ALTER TABLE fixtures ADD COLUMN fedByBoth INTEGER NOT NULL DEFAULT 0 CHECK (fedByBoth IN (0, 1));
ALTER TABLE fixtures ADD COLUMN note TEXT NOT NULL DEFAULT '' CHECK (length(note) <= 2000);
`;

const FIXED_COLUMNS = [
  "id",
  "circuitId",
  "fixtureId",
  "areaText",
  "result",
  "note",
  "observedAt",
  "subjectName",
  "roomName",
  "slotName",
  "panelId",
  "panelName",
  "revision",
];

// In format 1 a circuit never left its panel, so that is where each of its observations was made.
// panelId is a plain value, which outlives a replaced panel.
const OBSERVATIONS_REMEMBER_THEIR_PANEL = `
ALTER TABLE observations ADD COLUMN panelId TEXT NOT NULL DEFAULT '';
ALTER TABLE observations ADD COLUMN panelName TEXT NOT NULL DEFAULT '';
ALTER TABLE observations ADD COLUMN revision INTEGER NOT NULL DEFAULT 0;
DROP TRIGGER observationsOnlyMerge;
UPDATE observations SET panelId = panels.id, panelName = panels.name
FROM circuits JOIN panels ON panels.id = circuits.panelId WHERE circuits.id = observations.circuitId;

CREATE TRIGGER observationsOnlyMerge BEFORE UPDATE ON observations
WHEN NOT (
  ${FIXED_COLUMNS.map((name) => `NEW.${name} IS OLD.${name}`).join(" AND ")}
  AND NOT EXISTS (SELECT 1 FROM rooms WHERE id = OLD.roomId)
  AND EXISTS (SELECT 1 FROM rooms WHERE id = NEW.roomId)
)
BEGIN SELECT RAISE(ABORT, 'An observation cannot be changed'); END;
`;

function withTheirPanels({ panels = [], circuits = [], observations }) {
  const panelById = indexById(panels);
  const circuitById = indexById(circuits);
  return observations?.map((row) => {
    const panel = panelById.get(circuitById.get(row.circuitId)?.panelId);
    return { ...row, panelId: panel?.id ?? "", panelName: panel?.name ?? "", revision: 0 };
  });
}

// A test in which nothing lost power has no subject, and so is no observation.
const EMPTY_TESTS = `
CREATE TABLE emptyTests (
  id TEXT PRIMARY KEY NOT NULL,
  circuitId TEXT NOT NULL REFERENCES circuits ON DELETE CASCADE,
  observedAt INTEGER NOT NULL,
  slotName TEXT NOT NULL,
  panelId TEXT NOT NULL,
  panelName TEXT NOT NULL,
  revision INTEGER NOT NULL
) STRICT;
CREATE INDEX emptyTestsByCircuit ON emptyTests (circuitId);
`;

export const VERSION_2 = {
  async upgradeDatabase(connection) {
    await connection.execAsync(
      LOOSER_CIRCUITS + NEW_COLUMNS + OBSERVATIONS_REMEMBER_THEIR_PANEL + EMPTY_TESTS,
    );
    await upgradeWalkdown(connection);
  },
  upgradeBackup: (tables) => ({
    ...tables,
    fixtures: tables.fixtures?.map((row) => ({ ...row, fedByBoth: false, note: "" })),
    panels: tables.panels?.map((row) => ({ ...row, numbering: "odd_even", upsideDown: false })),
    circuits: tables.circuits?.map((row) => ({ ...row, protection: null, revision: 0 })),
    observations: withTheirPanels(tables),
    emptyTests: [],
  }),
};
