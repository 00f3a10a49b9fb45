import { deleteCircuit } from "../../src/services/circuits.js";
import { deleteFixture } from "../../src/services/fixtures.js";
import { deleteObservation } from "../../src/services/observations.js";
import { deleteProperty } from "../../src/services/properties.js";
import { DRAFT_SETTING, readSetting } from "../../src/services/settings.js";
import { walkdown } from "../../src/store/walkdownSlice.js";
import { startProperty } from "../support/records.js";
import { editCircuit } from "./support/edits.js";
import { LOST } from "./support/helpers.js";
import { openKitchenWalk } from "./support/kitchenWalk.js";

let home, db, walker, seven, toaster, lamp;
beforeEach(async () => {
  home = await openKitchenWalk();
  ({ db, walker, seven, toaster, lamp } = home);
  await home.switchOff(seven, toaster, lamp);
});

async function resumeAfter(change, target) {
  await walker.restart();
  await change();
  await walker.open(target);
}

test("a restart reminds, and resumes at the same step with the same entries", async () => {
  await walker.press(walkdown.restChosen(LOST), walkdown.entered({ note: 'Said "click"\0 🔌' }));
  const before = walker.draft();
  await walker.restart();
  expect(walker.reminder()).toBe("Breaker 7 may still be off.");
  await walker.open();
  expect(walker.draft()).toEqual(before);
});

test("a save and its draft are committed together, so it is never offered twice", async () => {
  const ticksOnceSaved = [];
  db.subscribe(() => {
    const { ticks } = JSON.parse(readSetting(db, DRAFT_SETTING));
    if (db.records.observations.size > 0) ticksOnceSaved.push(ticks);
  });
  await walker.save(LOST);
  await walker.restart();
  expect(ticksOnceSaved.length).toBeGreaterThan(0);
  expect(ticksOnceSaved.flat()).toEqual([]);
});

test("a breaker that the user was asked to switch off may be off too", async () => {
  await walker.save(LOST, "nextBreaker");
  await walker.restart();
  expect(walker.reminder()).toBe("Breakers 7 and 9 may still be off.");
});

test("deleted fixtures lose their ticks, and with none left step 2 returns", async () => {
  await resumeAfter(() => deleteFixture(db, toaster));
  expect(walker.draft()).toMatchObject({ step: 3, ticks: [{ fixtureId: lamp }] });
  await resumeAfter(() => deleteFixture(db, lamp));
  expect(walker.draft()).toMatchObject({ step: 2, ticks: [], droppedSomething: true });
  expect(walker.reminder()).toBe("Breaker 7 may still be off.");
});

test.each([
  ["deleted", () => deleteCircuit(db, seven)],
  ["given another slot", () => editCircuit(db, seven, { startSlot: 9 }, { swap: true })],
])("if its circuit is %s, only the reminder stays", async (_, change) => {
  await resumeAfter(change);
  expect([walker.stage(), walker.instruction()]).toEqual(["switchBack", "Switch 7 back on"]);
  await walker.backOn();
  expect(walker.draft()).toMatchObject({ step: 1, ticks: [] });
  expect(walker.reminded()).toEqual([]);
});

test("nobody is told to switch off a slot that now holds another circuit", async () => {
  await home.fixture("Oxygen", "Den", { important: true, circuitId: home.eleven });
  await walker.save(LOST, "nextBreaker");
  await walker.goAhead();
  await resumeAfter(() => editCircuit(db, home.eleven, { startSlot: 9 }, { swap: true }));
  expect(walker.instruction()).toBe("Switch 7 back on");
  expect(walker.reminder()).toBe("Breakers 7 and 9 may still be off.");
});

test("reminders are kept for several properties, and outlive theirs", async () => {
  const cabin = await startProperty(db, "Cabin");
  const circuitId = await cabin.circuit(await cabin.panel(), 1);
  await walker.open({ propertyId: cabin.propertyId, circuitId });
  await walker.switchedOff();
  await deleteProperty(db, home.propertyId);
  await walker.restart();
  expect(walker.reminded()).toMatchObject([
    { propertyName: "Maple Street", slotName: "7" },
    { propertyName: "Cabin", slotName: "1" },
  ]);
  await walker.done();
  await walker.backOn();
  expect(walker.reminder()).toBe("Breaker 7 (Main) may still be off.");
});

test.each([
  ["switchedOff", "fixture", ["9 off"]],
  ["notSwitched", "switchOff", ["7 off", "9 asked"]],
  ["back", "fixture", ["7 off", "9 asked"]],
])("resumed at an instruction, it asks first, and %s leads to %s", async (answer, stage, off) => {
  await walker.save(LOST, "nextBreaker");
  await resumeAfter(() => {});
  expect(walker.stage()).toBe("didYouSwitch");
  await walker[answer]();
  expect(walker.stage()).toBe(stage);
  expect(walker.reminded().map(({ slotName, state }) => `${slotName} ${state}`)).toEqual(off);
});

test("a typed note is stored once, and a save does not wait behind it", async () => {
  await walker.restart();
  let commits = 0;
  db.subscribe(() => (commits += 1));
  for (const note of ["F", "Fl", "Fli", "Flickered"]) await walker.press(walkdown.noteTyped(note));
  await db.write(() => {});
  expect(commits).toBe(1);
  await new Promise(db.subscribe);
  expect([commits, JSON.parse(readSetting(db, DRAFT_SETTING)).note]).toEqual([2, "Flickered"]);
});

test("a save whose observation was deleted is no longer reported as saved", async () => {
  await walker.save(LOST);
  await resumeAfter(() => deleteObservation(db, home.read().observations[0].id));
  expect(walker.draft().receipt).toBeNull();
});

test("Keep or Move is not asked about a link that has changed since", async () => {
  await home.link(toaster, home.nine);
  await walker.save(LOST);
  await resumeAfter(() => home.link(toaster, seven));
  expect(walker.stage()).toBe("fixture");
});

test("“Test again” on the breaker that is off starts from that subject alone", async () => {
  await walker.press(walkdown.restChosen(LOST), walkdown.entered({ note: "About the toaster" }));
  const ticks = [{ fixtureId: home.light }];
  await walker.open({ circuitId: seven, ticks });
  expect(walker.draft()).toMatchObject({
    step: 2,
    ticks: [{ ...ticks[0], result: null }],
    note: "",
  });
});
