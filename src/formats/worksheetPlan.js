import { groupBy } from "../rules/collections.js";
import { nameKey } from "../rules/text/text.js";
import { inQuotes } from "./worksheetCells.js";
import {
  circuitFor,
  defineCircuit,
  disagreement,
  mergeWords,
  seatCircuit,
} from "./worksheetCircuits.js";

const NEW_PANEL = { slotCount: 42, serviceType: "split_120_240" };

/** Rows by name, whatever its letter case. A name that is not there yet gets `create(name)`. */
function byName(rows, create) {
  const found = new Map(rows.map((row) => [nameKey(row.name), row]));
  const added = [];
  function get(name) {
    const key = nameKey(name);
    if (!found.has(key)) {
      found.set(key, create(name, key));
      added.push(found.get(key));
    }
    return found.get(key);
  }
  return { get, added, all: () => [...found.values()] };
}

function draftPanel({ circuits = [], ...fields }) {
  const panel = { ...fields, circuits: [], bySeat: new Map(), slotsNeeded: 0 };
  for (const circuit of circuits) seatCircuit(panel, circuit);
  return panel;
}

/** Hands out each saved fixture once, so that a second identical row is a second fixture. */
function savedFixtures(fixtures) {
  const keyOf = (circuitId, room, name) => `${circuitId}\n${nameKey(room)}\n${nameKey(name)}`;
  const lastFirst = [...fixtures].reverse();
  const left = groupBy(lastFirst, (f) => keyOf(f.circuitId, f.room?.name ?? "", f.name));
  return (circuit, room, name) => circuit.id && left.get(keyOf(circuit.id, room, name))?.pop();
}

/**
 * What importing a worksheet into a described house (null for a new one) would do. Nothing in the
 * house is changed. `panelChoices` maps a new panel's `key` to its `{ slotCount, serviceType }`.
 *
 * `panels`, `circuits`, `rooms` and `fixtures` are to be added, and refer to each other and to saved
 * rows as objects. `newPanels` also has those with no row that fits yet.
 */
export function planImport({ rows }, house, panelChoices = new Map()) {
  const panels = byName((house?.panels ?? []).map(draftPanel), (name, key) =>
    draftPanel({ name, key, ...NEW_PANEL, ...panelChoices.get(key) }),
  );
  const rooms = byName(house?.rooms ?? [], (name) => ({ name }));
  const takeSaved = savedFixtures(house?.fixtures ?? []);
  const plan = { fixtures: [], skipped: [], adjusted: [], alreadyThere: 0 };

  // Every circuit comes before any fixture. Otherwise a row above its circuit's first full row
  // would be skipped now and added by a second import.
  const causes = rows.map((row) => {
    if (!row.values) return row.cause;
    const panel = panels.get(row.values.panel);
    return circuitFor(panel, row.values) ? null : defineCircuit(panel, row);
  });

  /** Returns what could not be taken as written. */
  function addFixture(circuit, { room, fixture, describesFixture }) {
    if (!fixture) {
      return describesFixture ? ["watts and important are left out, as no fixture is named"] : [];
    }
    const saved = takeSaved(circuit, room, fixture.name);
    if (!saved) {
      plan.fixtures.push({ fields: fixture, circuit, room: room ? rooms.get(room) : null });
      return [];
    }
    plan.alreadyThere += 1;
    const isSame = saved.watts === fixture.watts && saved.important === fixture.important;
    return isSame ? [] : [`${inQuotes(saved.name)} keeps its saved watts and importance`];
  }

  rows.forEach(({ number, values }, index) => {
    const circuit = values && circuitFor(panels.get(values.panel), values);
    const cause = circuit ? disagreement(circuit, values) : causes[index];
    if (cause) return plan.skipped.push({ number, cause });
    const changes = [...mergeWords(circuit, values), ...addFixture(circuit, values)];
    if (changes.length > 0) plan.adjusted.push({ number, cause: changes.join("; ") });
  });

  return {
    ...plan,
    newPanels: panels.added,
    panels: panels.added.filter(({ circuits }) => circuits.length > 0),
    circuits: panels
      .all()
      .flatMap((panel) =>
        panel.circuits.filter(({ row }) => row).map((fields) => ({ fields, panel })),
      ),
    rooms: rooms.added,
  };
}

export const reportLine = ({ number, cause }) => `row ${number}: ${cause}`;
