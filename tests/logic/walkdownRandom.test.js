import * as fc from "fast-check";

import { CUTS, effectOn, NOT_RULED_OUT } from "../../src/rules/evidence/answers.js";
import { NO_ROOM } from "../../src/rules/rooms/fixtures.js";
import { toSwitchOn } from "../../src/rules/walkdown/stage.js";
import { deleteCircuit } from "../../src/services/circuits.js";
import { deleteFixture } from "../../src/services/fixtures.js";
import { deleteObservation } from "../../src/services/observations.js";
import { deleteRoom } from "../../src/services/rooms.js";
import { walkdown } from "../../src/store/walkdownSlice.js";
import { STAGES } from "../../src/store/walkdownStages.js";
import { startProperty } from "../support/records.js";
import { editCircuit, editFixture } from "./support/edits.js";
import { isAccepted, LOST, pick, STILL, UNSURE } from "./support/helpers.js";
import { addSubPanel } from "./support/kitchen.js";
import { openKitchenWalk } from "./support/kitchenWalk.js";

// Each stage's buttons. Those that lead on come more than once, so that walks get far.
const BUTTONS = {
  circuit: ["choose", "choose", "choose", "back"],
  didYouSwitch: ["switchedOff", "notSwitched", "back"],
  foundOff: ["leaveUnpowered", "powered", "back"],
  warning: ["goAhead", "goAhead", "goAhead", "skip", "back"],
  switchOff: ["switchedOff", "switchedOff", "switchedOff", "skip", "alreadyOff", "back"],
  fixture: [
    "tick",
    "tick",
    "tick",
    "openRoom",
    "nothingLost",
    "skip",
    "done",
    "alreadyOff",
    "back",
  ],
  result: ["save", "save", "save", "back"],
  relink: ["relink", "relink", "back"],
  switchBack: ["backOn", "leaveOff", "back"],
  closed: ["open"],
};

// What can happen between leaving the walkdown and coming back to it.
const MEANWHILE = [
  () => {},
  ({ db, circuit }) => circuit && deleteCircuit(db, circuit.id),
  ({ db, fixture }) => fixture && deleteFixture(db, fixture.id),
  ({ db, fixture }) => fixture?.room && deleteRoom(db, fixture.roomId),
  ({ db, circuit }) =>
    circuit?.observations[0] && deleteObservation(db, circuit.observations[0].id),
  ({ db, circuit, startSlot }) =>
    circuit && isAccepted(editCircuit(db, circuit.id, { startSlot }, { swap: true })),
  ({ db, fixture, circuit }) =>
    fixture && editFixture(db, fixture.id, { important: true, circuitId: circuit?.id }),
  ({ home, circuit }) => home.fixture("Outlet", "Den", { circuitId: circuit?.id }),
];

const nameOf = ({ id, circuitId = id, slotName }) => `${slotName} ${circuitId}`;

async function startWalk() {
  const home = await openKitchenWalk();
  const { below } = await addSubPanel(home);
  await home.link(home.toaster, home.nine);
  await home.fixture("Oxygen", "Den", { important: true, circuitId: below });
  await home.fixture("Freezer", null, { important: true });
  const cabin = await startProperty(home.db, "Cabin");
  await cabin.circuit(await cabin.panel(), 1);
  // What the user has done and been told, kept apart from the app's own draft.
  const user = {
    off: new Map(),
    asked: new Map(),
    foundOff: new Set(),
    // Those that the last “I switched it off” only implied to be back on.
    implied: [],
    warnedHere: [],
    warnedEver: [],
  };
  return { home, cabin, user, walker: home.walker };
}

async function leaveAndReturn({ home, cabin, walker, user }, rolls) {
  await walker.restart();
  const { circuits, fixtures } = home.house();
  const chosen = { circuit: pick(circuits, rolls[1]), fixture: pick(fixtures, rolls[2]) };
  const startSlot = pick([7, 9, 11], rolls[3]);
  await pick(MEANWHILE, rolls[0])({ db: home.db, home, startSlot, ...chosen });

  const circuitId = pick(home.house().circuits, rolls[3])?.id;
  const target = pick([{}, {}, { circuitId }, { circuitId }, {}], rolls[2]);
  Object.assign(user, { warnedHere: [], warnedEver: [] });
  await walker.open(rolls[1] % 12 === 0 ? { propertyId: cabin.propertyId } : target);
}

async function pressButton({ walker, user }, rolls) {
  const stage = walker.stage();
  const button = pick([...BUTTONS[stage], ...(walker.draft()?.receipt ? ["undo"] : [])], rolls[0]);
  if (button === "open") {
    user.warnedEver = [];
    return walker.open();
  }
  const { id: propertyId, circuits, fixtures, rooms } = walker.house();
  const circuit = walker.circuit();
  user.warnedHere = button === "goAhead" ? walker.warnings().map(({ id }) => id) : [];
  user.warnedEver.push(...user.warnedHere);

  const forget = (isMeant) => {
    for (const handles of [user.off, user.asked]) {
      for (const entry of handles) if (isMeant(entry)) handles.delete(entry[0]);
    }
  };
  if (button === "switchedOff") {
    user.implied = [...user.off, ...user.asked].filter(
      ([name, where]) => where === propertyId && name !== nameOf(circuit),
    );
  }
  const { receipt, ticks } = walker.draft();
  if (button === "back" && stage === "fixture" && !receipt && ticks.length === 0) {
    for (const [name, where] of user.implied.splice(0)) user.asked.set(name, where);
  }
  if (["switchedOff", "backOn"].includes(button)) forget(([, where]) => where === propertyId);
  if (["alreadyOff", "notSwitched"].includes(button)) forget(([name]) => name === nameOf(circuit));
  if (button === "alreadyOff") user.foundOff.add(nameOf(circuit));
  if (button === "switchedOff") {
    user.off.set(nameOf(circuit), propertyId);
    user.foundOff.delete(nameOf(circuit));
  }

  const subjects = [...fixtures.map(({ id }) => ({ fixtureId: id })), { areaText: "Porch" }];
  const withChoices = {
    choose: () => circuits.length > 0 && walker.choose(pick(circuits, rolls[1]).id),
    tick: () => walker.tick(pick(subjects, rolls[1]), pick(subjects, rolls[2])),
    openRoom: () => walker.press(walkdown.entered({ roomId: pick(rooms, rolls[1])?.id ?? null })),
    save: () =>
      walker.save(
        pick([LOST, LOST, STILL, UNSURE], rolls[1]),
        pick(["more", "done", "nextBreaker"], rolls[2]),
      ),
    relink: () => walker.relink(pick(["keep", "move", "both"], rolls[1])),
  };
  return (withChoices[button] ?? walker[button])();
}

function expectReminders({ walker, user }) {
  if (walker.stage() === "switchOff") user.asked.set(nameOf(walker.circuit()), walker.house().id);
  const inState = (wanted) =>
    walker
      .reminded()
      .filter(({ state }) => state === wanted)
      .map(nameOf);
  expect(inState("off")).toEqual([...user.off.keys()]);
  expect(inState("asked").sort()).toEqual([...user.asked.keys()].sort());
  expect(inState("off").filter((name) => user.foundOff.has(name))).toEqual([]);
  const names = walker.reminded().map(nameOf);
  expect(names).toEqual([...new Set(names)]);
}

function expectWarnedFirst({ walker, user }) {
  const unwarned = walker.house().important.filter((fixture) => {
    const agreedTo = { [CUTS]: user.warnedHere, [NOT_RULED_OUT]: user.warnedEver };
    return agreedTo[effectOn(fixture, walker.circuit())]?.includes(fixture.id) === false;
  });
  expect(unwarned.map(({ name }) => name)).toEqual([]);
}

function expectRecordsPresent({ walker, user }) {
  const { circuitById, fixtureById, roomById } = walker.house();
  const { ticks, next, receipt, roomId } = walker.draft();
  const stage = walker.stage();
  const ticked = [...ticks, ...(next?.ticks ?? [])].filter(({ fixtureId }) => fixtureId);
  expect(ticked.filter(({ fixtureId }) => !fixtureById.has(fixtureId))).toEqual([]);

  if (stage === "circuit") expect(walker.walk().off).toEqual([]);
  if (stage === "warning" || stage === "switchOff") {
    expect(nameOf(next.breaker)).toBe(nameOf(walker.circuit()));
    expect(toSwitchOn(walker.walk()).map(nameOf)).not.toContain(nameOf(next.breaker));
  }
  if (stage === "fixture" || stage === "result") {
    expect(user.off.has(nameOf(walker.circuit()))).toBe(true);
    expect(!roomId || roomId === NO_ROOM || roomById.has(roomId)).toBe(true);
  }
  if (stage === "result") expect(ticks.length).toBeGreaterThan(0);
  if (stage === "relink") {
    const [{ id, from }] = receipt.linkedElsewhere;
    expect(fixtureById.get(id).circuit.id).toBe(from);
    expect(circuitById.has(receipt.circuitId)).toBe(true);
  }
}

test("whatever is pressed, reminders hold, warnings come first and no record is missing", async () => {
  const stagesMet = new Set();
  const roll = fc.noBias(fc.nat(9999));
  const step = fc.record({ leaves: roll, rolls: fc.tuple(roll, roll, roll, roll) });
  const steps = fc.array(step, { minLength: 100, maxLength: 100 });

  const property = fc.asyncProperty(steps, async (chosen) => {
    const walk = await startWalk();
    for (const { leaves, rolls } of chosen) {
      await (leaves % 6 === 0 ? leaveAndReturn : pressButton)(walk, rolls);
      const stage = walk.walker.stage();
      stagesMet.add(stage);
      expectReminders(walk);
      if (stage === "switchOff") expectWarnedFirst(walk);
      if (stage !== "closed") expectRecordsPresent(walk);
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 25, endOnFailure: true });
  expect(stagesMet).toEqual(
    new Set([...Object.keys(STAGES).filter((stage) => !stage.startsWith("find")), "closed"]),
  );
});
