import { groupBy, sortBy, unique } from "../collections.js";
import { dotted, listOf } from "../text/text.js";
import { countsDownColumns, drawnPlace } from "./numbering.js";
import { legsOf, seatsOf } from "./slots.js";
import { SERVICE_TYPES } from "./voltage.js";

export const UNLABELLED = "Unlabelled";

export const PROTECTIONS = {
  gfci: { name: "GFCI", brief: "GFCI" },
  afci: { name: "AFCI", brief: "AFCI" },
  both: { name: "GFCI + AFCI", brief: "AF/GF" },
};

export const protectionText = ({ protection }) => PROTECTIONS[protection]?.name;

/** For a drawing: "20 A", or "? A" when they are unknown. */
export const briefAmpsText = ({ amps }) => `${amps ?? "?"} A`;

/** "20 A GFCI", or "Amps unknown". */
export const ampsText = (circuit) =>
  circuit.amps === null
    ? dotted("Amps unknown", protectionText(circuit))
    : [briefAmpsText(circuit), protectionText(circuit)].filter(Boolean).join(" ");

export const ratingText = (circuit) => dotted(ampsText(circuit), `${circuit.voltage} V`);

/** How a panel differs from the usual one; empty if it does not. */
export const layoutText = (panel) =>
  dotted(
    countsDownColumns(panel) && "numbered down each column",
    panel.upsideDown && "upside down",
  );

/** "right side, row 3 from the top", on a panel where a number is not where people expect it. */
export function positionText(circuit) {
  const { panel } = circuit;
  if (!layoutText(panel)) return null;
  const places = seatsOf(panel, circuit).map((seat) => drawnPlace(panel, seat));
  const rows = sortBy(places, ({ row }) => row).map(({ row }) => String(row + 1));
  const side = places[0].left ? "left" : "right";
  return `${side} side, ${rows.length > 1 ? "rows" : "row"} ${listOf(rows)} from the top`;
}

export const legsText = (panel, circuit) => unique(legsOf(panel, circuit)).join(" + ");

export const panelText = (panel) =>
  dotted(
    panel.location,
    SERVICE_TYPES[panel.serviceType].volts,
    panel.mainAmps && `${panel.mainAmps} A`,
    layoutText(panel),
  );

/** "9 (Main)" or "1 and 3 (Main) and 2 (Garage)", from each one's `slotName` and `panelName`. */
export const slotsByPanel = (breakers) =>
  listOf(
    [...groupBy(breakers, ({ panelName }) => panelName)].map(
      ([panelName, own]) => `${listOf(own.map(({ slotName }) => slotName))} (${panelName})`,
    ),
  );

/** "breakers 9 and 11", with their panels where the house has several. */
export function breakersName(house, circuits) {
  const slots =
    house.panels.length > 1
      ? slotsByPanel(circuits.map(({ slotName, panel }) => ({ slotName, panelName: panel.name })))
      : listOf(circuits.map(({ slotName }) => slotName));
  return `${circuits.length > 1 ? "breakers" : "breaker"} ${slots}`;
}

export const breakerName = (house, circuit) => breakersName(house, [circuit]);

/** "9", or "Main 9" where the house has several panels. */
export const shortName = (house, { slotName, panel }) =>
  house.panels.length > 1 ? `${panel.name} ${slotName}` : slotName;

export const panelTitle = ({ name }) => (/panel/i.test(name) ? name : `${name} panel`);

/** "Main panel · Basement": where to go. */
export const panelPlace = (panel) => dotted(panelTitle(panel), panel.location);

/** "Main 9 · Kitchen counters", for lists that span panels. */
export const circuitTitle = ({ panel, slotName, label }) =>
  dotted(`${panel.name} ${slotName}`, label);

/** Where the walkdown sends the user: "Main · Basement · 20 A". */
export const whereText = (circuit) =>
  dotted(circuit.panel.name, circuit.panel.location, ampsText(circuit), positionText(circuit));

/** What becomes of the panels that these circuits feed, once they are deleted. Null if there are none. */
export function orphanedText(circuits) {
  const names = circuits.flatMap(({ feeds }) => feeds).map(panelTitle);
  if (names.length === 0) return null;
  const stay = names.length > 1 ? "which stay with their" : "which stays with its";
  return `It feeds ${listOf(names)}, ${stay} circuits but will have no “Fed by”.`;
}
