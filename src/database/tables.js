// What a test remembers of the breaker that was off.
const HANDLE = ["slotName", "panelId", "panelName", "revision"];

/** The columns of each table of records, parents before children. */
export const RECORD_TABLES = {
  properties: ["id", "name", "createdAt", "updatedAt"],
  panels: [
    "id",
    "propertyId",
    "name",
    "location",
    "slotCount",
    "serviceType",
    "mainAmps",
    "sortIndex",
    "feederCircuitId",
    "numbering",
    "upsideDown",
  ],
  circuits: [
    "id",
    "panelId",
    "label",
    "startSlot",
    "startHalf",
    "poles",
    "amps",
    "voltage",
    "multiWire",
    "notes",
    "updatedAt",
    "protection",
    "revision",
  ],
  rooms: ["id", "propertyId", "name"],
  deletedRooms: ["id", "propertyId", "name"],
  fixtures: [
    "id",
    "propertyId",
    "roomId",
    "name",
    "kind",
    "watts",
    "important",
    "circuitId",
    "fedByBoth",
    "note",
  ],
  observations: [
    "id",
    "circuitId",
    "fixtureId",
    "areaText",
    "result",
    "note",
    "observedAt",
    "subjectName",
    "roomId",
    "roomName",
    ...HANDLE,
  ],
  emptyTests: ["id", "circuitId", "observedAt", ...HANDLE],
};

/** The first column of each is its primary key. */
export const TABLES = { ...RECORD_TABLES, settings: ["key", "value"] };

export const BOOLEAN_COLUMNS = ["upsideDown", "multiWire", "important", "fedByBoth"];
