const unchanged = (columns) => columns.map((name) => `NEW.${name} IS OLD.${name}`).join(" AND ");

// Limits are written out, not imported: a migration must never change once it is released.
const SCHEMA = `
CREATE TABLE properties (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE panels (
  id TEXT PRIMARY KEY NOT NULL,
  propertyId TEXT NOT NULL REFERENCES properties ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  location TEXT NOT NULL CHECK (length(location) <= 120),
  slotCount INTEGER NOT NULL CHECK (slotCount BETWEEN 2 AND 84 AND slotCount % 2 = 0),
  serviceType TEXT NOT NULL CHECK (serviceType IN ('split_120_240', 'single_120')),
  mainAmps INTEGER CHECK (mainAmps > 0),
  sortIndex INTEGER NOT NULL,
  feederCircuitId TEXT REFERENCES circuits ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  UNIQUE (propertyId, name COLLATE NOCASE)
) STRICT;
CREATE INDEX panelsByFeeder ON panels (feederCircuitId);

CREATE TABLE circuits (
  id TEXT PRIMARY KEY NOT NULL,
  panelId TEXT NOT NULL REFERENCES panels ON DELETE CASCADE,
  label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 60),
  startSlot INTEGER NOT NULL CHECK (startSlot >= 1 AND startSlot + 2 * (poles - 1) <= 84),
  startHalf TEXT CHECK (startHalf IS NULL OR (startHalf IN ('A', 'B') AND poles < 3)),
  poles INTEGER NOT NULL,
  amps REAL NOT NULL CHECK (amps > 0),
  voltage INTEGER NOT NULL,
  multiWire INTEGER NOT NULL CHECK (multiWire = 0 OR (multiWire = 1 AND poles = 2)),
  notes TEXT NOT NULL CHECK (length(notes) <= 2000),
  updatedAt INTEGER NOT NULL,
  CHECK (
    (poles = 1 AND voltage = 120) OR (poles = 2 AND voltage IN (208, 240)) OR (poles = 3 AND voltage = 208)
  )
) STRICT;
CREATE INDEX circuitsByPanel ON circuits (panelId);

CREATE TABLE rooms (
  id TEXT PRIMARY KEY NOT NULL,
  propertyId TEXT NOT NULL REFERENCES properties ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  UNIQUE (propertyId, name COLLATE NOCASE)
) STRICT;

-- A deleted room stays a place for its observations until a room of its name takes them over.
CREATE TABLE deletedRooms (
  id TEXT PRIMARY KEY NOT NULL,
  propertyId TEXT NOT NULL REFERENCES properties ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  UNIQUE (propertyId, name COLLATE NOCASE)
) STRICT;

CREATE TABLE fixtures (
  id TEXT PRIMARY KEY NOT NULL,
  propertyId TEXT NOT NULL REFERENCES properties ON DELETE CASCADE,
  roomId TEXT REFERENCES rooms ON DELETE SET NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  kind TEXT NOT NULL CHECK (kind IN ('light', 'outlet', 'appliance', 'area', 'other')),
  watts REAL CHECK (watts >= 0),
  important INTEGER NOT NULL CHECK (important IN (0, 1)),
  circuitId TEXT REFERENCES circuits ON DELETE SET NULL
) STRICT;
CREATE INDEX fixturesByProperty ON fixtures (propertyId);
CREATE INDEX fixturesByRoom ON fixtures (roomId);
CREATE INDEX fixturesByCircuit ON fixtures (circuitId);

-- fixtureId and roomId are plain values, so that an observation outlives its fixture and room.
CREATE TABLE observations (
  id TEXT PRIMARY KEY NOT NULL,
  circuitId TEXT NOT NULL REFERENCES circuits ON DELETE CASCADE,
  fixtureId TEXT,
  areaText TEXT CHECK (length(areaText) BETWEEN 1 AND 60),
  result TEXT NOT NULL CHECK (result IN ('lost_power', 'still_on', 'not_sure')),
  note TEXT CHECK (length(note) <= 2000),
  observedAt INTEGER NOT NULL,
  subjectName TEXT NOT NULL,
  roomId TEXT,
  roomName TEXT,
  slotName TEXT NOT NULL,
  CHECK ((fixtureId IS NULL) <> (areaText IS NULL))
) STRICT;
CREATE INDEX observationsByCircuit ON observations (circuitId);

-- The one change allowed: moving from a place that is not a room into a room.
CREATE TRIGGER observationsOnlyMerge BEFORE UPDATE ON observations
WHEN NOT (
  ${unchanged(["id", "circuitId", "fixtureId", "areaText", "result", "note", "observedAt", "subjectName", "roomName", "slotName"])}
  AND NOT EXISTS (SELECT 1 FROM rooms WHERE id = OLD.roomId)
  AND EXISTS (SELECT 1 FROM rooms WHERE id = NEW.roomId)
)
BEGIN SELECT RAISE(ABORT, 'An observation cannot be changed'); END;

-- INSERT OR REPLACE would otherwise overwrite one without an update.
CREATE TRIGGER observationsNeverReplaced BEFORE INSERT ON observations
WHEN EXISTS (SELECT 1 FROM observations WHERE id = NEW.id)
BEGIN SELECT RAISE(ABORT, 'An observation cannot be replaced'); END;

CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) STRICT;
`;

export const VERSION_1 = { upgradeDatabase: (connection) => connection.execAsync(SCHEMA) };
