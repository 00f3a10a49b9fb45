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
    "slotName",
  ],
  emptyTests: ["id", "circuitId", "observedAt", "slotName"],
};

/** The first column of each is its primary key. */
export const TABLES = { ...RECORD_TABLES, settings: ["key", "value"] };

export const BOOLEAN_COLUMNS = ["multiWire", "important", "fedByBoth"];
