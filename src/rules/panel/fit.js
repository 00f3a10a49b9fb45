import { capitalise, countOf, listOf } from "../text/text.js";
import { nextFreePosition } from "./freePlaces.js";
import { rowCount } from "./numbering.js";
import { circuitsInTheWay, hasRoomFor, lastSlotOf, liesWithin, slotName } from "./slots.js";
import { polesFor, voltagesFor } from "./voltage.js";

// A problem is `{ field, cause, advice }`. Reports show the cause; forms add the advice.

export const problemText = ({ cause, advice }) => `${capitalise(cause)}. ${advice}`;

export const namedSlots = (panel, circuits) =>
  listOf(
    circuits.map((circuit) => `${slotName(panel, circuit)} (${circuit.label})`),
    6,
  );

export const panelFullProblem = (poles) => ({
  field: "startSlot",
  cause: `Panel full: there is no room for a ${poles}-pole circuit`,
  advice:
    "Delete a circuit, or edit the panel to give it more slots. For a tandem, enter its slot and choose a half.",
});

function shapeProblem(panel, circuit) {
  const { poles, voltage, startHalf } = circuit;
  if (!polesFor(panel).includes(poles)) {
    return {
      field: "poles",
      cause: "a 120 V single panel takes only 1-pole circuits",
      advice: "Choose 1 pole, or change the panel’s service type.",
    };
  }
  if (!voltagesFor(poles).includes(voltage)) {
    return {
      field: "voltage",
      cause: `${countOf(poles, "pole")} cannot be ${voltage} V`,
      advice: `Choose ${voltagesFor(poles).join(" or ")} V.`,
    };
  }
  if (startHalf && poles === 3) {
    return {
      field: "startHalf",
      cause: "a 3-pole circuit takes whole slots only",
      advice: "Choose the whole slot.",
    };
  }
  return null;
}

function placeProblem(panel, circuit, circuits) {
  if (lastSlotOf(panel, circuit) > panel.slotCount) {
    const slot =
      circuit.startSlot > panel.slotCount ? circuit.startSlot : lastSlotOf(panel, circuit);
    return {
      field: "startSlot",
      cause: `slot ${slot} exceeds ${panel.slotCount}`,
      advice: "Choose a lower slot, or edit the panel to give it more slots.",
    };
  }
  if (!liesWithin(panel, circuit)) {
    return {
      field: "startSlot",
      cause: `slot ${slotName(panel, circuit)} runs past ${rowCount(panel)}, the end of its column`,
      advice: "Choose another slot, or check the panel’s slots and numbering.",
    };
  }
  const blockers = circuitsInTheWay(panel, circuit, circuits);
  if (blockers.length === 0) return null;
  return {
    field: "startSlot",
    cause: `slot ${slotName(panel, circuit)} overlaps slot ${namedSlots(panel, blockers)}`,
    advice: "Choose another slot, or make room for it.",
  };
}

/** Why `circuit` cannot stand on `panel` among `circuits`, or null. The one check for all writers. */
export const circuitProblem = (panel, circuit, circuits) =>
  shapeProblem(panel, circuit) ?? placeProblem(panel, circuit, circuits);

/** As circuitProblem, but says "Panel full" where no other slot would help a new, whole breaker. */
export function editorProblem(panel, circuit, circuits) {
  const problem = circuitProblem(panel, circuit, circuits);
  const isFull =
    problem?.field === "startSlot" &&
    !circuit.id &&
    !circuit.startHalf &&
    !nextFreePosition(panel, circuits, circuit.poles);
  return isFull ? panelFullProblem(circuit.poles) : problem;
}

function layoutProblem(panel, before) {
  const { circuits } = before;
  const misfits = circuits.filter((circuit) => !hasRoomFor(panel, circuits, circuit));
  if (misfits.length === 0) return null;
  const isRenumbered = panel.numbering !== before.numbering;
  const change = isRenumbered ? "this numbering" : `${panel.slotCount} slots`;
  return {
    field: isRenumbered ? "numbering" : "slotCount",
    cause: `${change} would leave no place for ${namedSlots(before, misfits)}`,
    advice: "Move or delete those circuits first.",
  };
}

/** Why the described panel `before` cannot become `panel` and still hold its circuits, or null. */
export const panelProblem = (panel, before) =>
  layoutProblem(panel, before) ?? serviceProblem(panel, before.circuits);

function serviceProblem(panel, circuits) {
  const tooWide = circuits.filter(({ poles }) => !polesFor(panel).includes(poles));
  if (tooWide.length === 0) return null;
  return {
    field: "serviceType",
    cause: `a 120 V single panel cannot hold ${namedSlots(panel, tooWide)}`,
    advice: "Change those circuits to 1 pole, or delete them first.",
  };
}

export const canFeed = (feeder, panel) => feeder.poles > 1 || panel.serviceType === "single_120";

/** Why `panel` cannot be fed by its feeder, or null. `panels` and `circuits` are rows by id. */
export function feederProblem(panel, { panels, circuits }) {
  if (!panel.feederCircuitId) return null;
  const refuse = (cause) => ({
    field: "feederCircuitId",
    cause,
    advice: "Choose another breaker.",
  });

  const feeder = circuits.get(panel.feederCircuitId);
  if (panels.get(feeder?.panelId)?.propertyId !== panel.propertyId) {
    return refuse("the feeding breaker is not in this property");
  }
  const passed = new Set([panel.id]);
  for (let above = feeder; above;) {
    if (passed.has(above.panelId)) return refuse(`${panel.name} would feed itself in a loop`);
    passed.add(above.panelId);
    above = circuits.get(panels.get(above.panelId)?.feederCircuitId);
  }
  return canFeed(feeder, panel) ? null : refuse("a 1-pole breaker cannot feed a 120/240 V panel");
}
