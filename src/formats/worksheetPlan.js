import { groupBy, sortBy } from "../rules/collections.js";
import { countsDownColumns } from "../rules/panel/numbering.js";
import { nameKey } from "../rules/text/text.js";
import { inQuotes } from "./worksheetCells.js";
import {
  circuitFor,
  defineCircuit,
  disagreement,
  mergeWords,
  misnumbering,
  seatCircuit,
  startOf,
} from "./worksheetCircuits.js";
import { guessPanel } from "./worksheetPanel.js";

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
 * Adds every circuit, and returns by row number why one could not be. They all come before any
 * fixture, and rows with amps first: a row without may only continue another, above or below it.
 */
function defineCircuits(rows, panels) {
  const causes = new Map();
  const refused = new Map();
  function define({ number, values }) {
    const panel = panels.get(values.panel);
    const wrongSlots = misnumbering(panel, values);
    if (wrongSlots || circuitFor(panel, values)) return wrongSlots;
    const place = `${nameKey(panel.name)}\n${startOf(values)}`;
    // Or what continues a refused 2-pole breaker would become a 1-pole one.
    if (values.amps === null && refused.has(place)) {
      return `it continues row ${refused.get(place)}, which is skipped`;
    }
    const cause = defineCircuit(panel, { number, values });
    if (cause && !refused.has(place)) refused.set(place, number);
    return cause;
  }
  const saysLeast = ({ values }) => (values?.amps === null ? 1 + Number(values.poles === null) : 0);
  for (const row of sortBy(rows, saysLeast)) {
    causes.set(row.number, row.values ? define(row) : row.cause);
  }
  return causes;
}

/**
 * What importing a worksheet into a described house (null for a new one) would do. Nothing in the
 * house is changed. `panelChoices` maps a new panel's `key` to its `{ slotCount, serviceType }`.
 *
 * `panels`, `circuits`, `rooms` and `fixtures` are to be added, and refer to each other and to saved
 * rows as objects. `newPanels` also has those with no row that fits yet.
 */
export function planImport({ rows }, house, panelChoices = new Map()) {
  const rowsByPanel = groupBy(
    rows.filter(({ values }) => values),
    ({ values }) => nameKey(values.panel),
  );
  const panels = byName((house?.panels ?? []).map(draftPanel), (name, key) =>
    draftPanel({ name, key, ...guessPanel(rowsByPanel.get(key)), ...panelChoices.get(key) }),
  );
  const rooms = byName(house?.rooms ?? [], (name) => ({ name }));
  const takeSaved = savedFixtures(house?.fixtures ?? []);
  const plan = { fixtures: [], skipped: [], adjusted: [], alreadyThere: 0 };

  const causes = defineCircuits(rows, panels);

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

  rows.forEach(({ number, values }) => {
    const panel = values && panels.get(values.panel);
    const circuit = values && !misnumbering(panel, values) && circuitFor(panel, values);
    const cause = circuit ? disagreement(circuit, values) : causes.get(number);
    if (cause) return plan.skipped.push({ number, cause });
    const changes = [...mergeWords(circuit, values), ...addFixture(circuit, values)];
    if (panel.numberedByRow === number && countsDownColumns(panel)) {
      changes.push(
        `slot ${inQuotes(values.slotCell)} shows that ${panel.name} is numbered down each column; check its number of slots`,
      );
    }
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
