import { nextFreePosition, placeAfter } from "../../src/rules/panel/freePlaces.js";
import { legsOf, seatName } from "../../src/rules/panel/slots.js";
import { deleteCircuit } from "../../src/services/circuits.js";
import { openTestHome } from "../support/records.js";
import { editCircuit } from "./support/edits.js";
import { refusalOf } from "./support/helpers.js";

/** A panel holding circuits written as on its schedule, such as "7B" or "2/4". */
async function panelWith(slotNames, fields) {
  const home = await openTestHome(fields);
  const ids = {};
  const add = (name) => {
    const [start, ...rest] = name.split("/");
    return home.circuit(home.panelId, start, { poles: rest.length + 1, label: `Was ${name}` });
  };
  for (const name of slotNames) ids[name] = await add(name);
  const panel = () => home.house().panelById.get(home.panelId);
  const layout = () => panel().circuits.map(({ slotName, label }) => `${slotName} ${label}`);
  return { ...home, ids, add, layout, read: panel };
}

const named = (position) =>
  position && seatName({ slot: position.startSlot, half: position.startHalf });

describe("slot names and legs", () => {
  test.each([
    ["1", ["L1"]],
    ["2", ["L1"]],
    ["3", ["L2"]],
    ["4", ["L2"]],
    ["5", ["L1"]],
    ["6", ["L1"]],
    ["7A", ["L2"]],
    ["7B", ["L2"]],
    ["2/4", ["L1", "L2"]],
    ["3/5", ["L2", "L1"]],
    ["29B/31A", ["L1", "L2"]],
    ["29A/31B", ["L1", "L2"]],
    ["1/3/5", ["L1", "L2", "L1"]],
  ])("%s is on %j", async (name, legs) => {
    const panel = (await panelWith([name], { slotCount: 42 })).read();
    expect(panel.circuits[0].slotName).toBe(name);
    expect(legsOf(panel, panel.circuits[0])).toEqual(legs);
  });

  test("a 120 V single panel has one leg", async () => {
    const panel = (await panelWith(["1", "3"], { serviceType: "single_120" })).read();
    expect(panel.circuits.flatMap((circuit) => legsOf(panel, circuit))).toEqual(["L1", "L1"]);
  });
});

describe("next free slot", () => {
  test.each([
    [[], 1, "1"],
    [["1", "3"], 1, "5"],
    [["1", "2", "3"], 1, "4"],
    [["1", "3", "5"], 1, "2"],
    [["3"], 2, "2"],
    [["1", "2"], 2, "3"],
    [["1A"], 1, "3"],
    [["1A", "2", "3", "4", "5", "6"], 1, "1B"],
    [["1B/3A", "5", "2/4/6"], 2, "1A"],
    [["1B", "3B", "5", "2/4/6"], 2, null],
    [["1A", "2A"], 3, null],
    [["1/3/5", "2/4/6"], 1, null],
  ])("in 6 slots with %j, %i poles go to %s", async (taken, poles, expected) => {
    const panel = (await panelWith(taken, { slotCount: 6 })).read();
    expect(named(nextFreePosition(panel, panel.circuits, poles))).toBe(expected);
  });

  test.each([
    [["7A"], "7B"],
    [["7A", "7B"], "9"],
    [["15A", "15B/17A"], "17B"],
    [["1", "9"], "11"],
    [["1", "19"], "2"],
    [["1", "2", "20"], "3"],
    [["9B/11A"], "9A"],
  ])("after saving %j, “add next” offers %s", async (saved, expected) => {
    const panel = (await panelWith(saved)).read();
    expect(named(placeAfter(panel, panel.circuits, panel.circuits.at(-1)))).toBe(expected);
  });

  test("“Panel full” is said only when neither a slot nor a half fits", async () => {
    const { add } = await panelWith(["1", "2A"], { slotCount: 2 });
    expect((await refusalOf(add("1"))).startSlot).toMatch(/overlaps/);
    await add("2B");
    expect((await refusalOf(add("1"))).startSlot).toMatch(/^Panel full/);
  });
});

describe("overlap", () => {
  test.each([
    ["6", "4/6"],
    ["7", "7A"],
    ["7B", "7"],
    ["7B", "7B"],
    ["1/3/5", "5A"],
    ["9B/11A", "11A"],
    ["9B/11A", "7A/9B"],
  ])("%s blocks %s, and the message names it", async (first, second) => {
    const { add, layout } = await panelWith([first]);
    expect((await refusalOf(add(second))).startSlot).toContain(`${first} (Was ${first})`);
    expect(layout()).toHaveLength(1);
  });

  test.each([[["7A", "7B"]], [["9A/11B", "9B/11A"]], [["9A", "9B/11A", "11B"]], [["1/3", "2/4"]]])(
    "%j stand together, where the user put them",
    async (names) => {
      const { layout } = await panelWith(names);
      expect(layout()).toEqual(names.map((name) => `${name} Was ${name}`));
    },
  );

  test.each([
    ["21", "startSlot", /21 exceeds 20/],
    ["19/21", "startSlot", /21 exceeds 20/],
    ["0", "startSlot", /slot’s number/],
    ["1A/3B/5A", "startHalf", /whole slots/],
  ])("%s is refused", async (name, field, message) => {
    const { add } = await panelWith([]);
    expect((await refusalOf(add(name)))[field]).toMatch(message);
  });

  test("a circuit being edited does not collide with itself", async () => {
    const { db, ids, layout } = await panelWith(["1/3"]);
    await editCircuit(db, ids["1/3"], { startSlot: 3 });
    expect(layout()).toEqual(["3/5 Was 1/3"]);
  });

  test("deleting a circuit frees its slots", async () => {
    const { db, ids, add, layout } = await panelWith(["1/3"]);
    await deleteCircuit(db, ids["1/3"]);
    await add("3");
    expect(layout()).toEqual(["3 Was 3"]);
  });
});

describe("swapping in a full panel", () => {
  const swap = ({ db, ids }, name, startSlot, startHalf = null) =>
    editCircuit(db, ids[name], { startSlot, startHalf }, { swap: true });

  test.each([
    [["1", "3", "2/4"], [3], ["1 Was 3", "2/4 Was 2/4", "3 Was 1"]],
    [["1/3", "2/4"], [2], ["1/3 Was 2/4", "2/4 Was 1/3"]],
    [["1/3", "2", "4"], [2], ["1 Was 2", "2/4 Was 1/3", "3 Was 4"]],
    [
      ["1A", "1B", "3", "2/4"],
      [1, "B"],
      ["1A Was 1B", "1B Was 1A", "2/4 Was 2/4", "3 Was 3"],
    ],
    [["3", "1A", "1B", "2/4"], [1], ["1 Was 3", "2/4 Was 2/4", "3A Was 1A", "3B Was 1B"]],
  ])("the first of %j moves to %j", async (names, target, expected) => {
    const home = await panelWith(names, { slotCount: 4 });
    await swap(home, names[0], ...target);
    expect(home.layout()).toEqual(expected);
  });

  test.each([
    [["7A", "7B", "11"], 11],
    [["7A", "7B", "6/8"], 6],
  ])("a half of %j cannot swap with the whole breaker at %i", async (names, slot) => {
    const home = await panelWith(names);
    expect((await refusalOf(swap(home, "7A", slot, "A"))).startSlot).toMatch(/overlaps/);
    expect((await refusalOf(swap(home, "7A", slot))).startSlot).toMatch(/overlaps/);
  });

  test("nothing moves when the other circuit would not fit, or no swap was asked for", async () => {
    const home = await panelWith(["1", "3", "2/4"], { slotCount: 4 });
    const before = home.layout();
    expect((await refusalOf(swap(home, "1", 2))).startSlot).toMatch(/overlaps/);
    await refusalOf(editCircuit(home.db, home.ids["1"], { startSlot: 3 }));
    expect(home.layout()).toEqual(before);
  });
});

test("a 1-pole breaker swaps with the 2-pole one beside it, from either side", async () => {
  const home = await openTestHome();
  await home.circuit(home.panelId, 1, { poles: 2 });
  await editCircuit(home.db, await home.circuit(home.panelId, 5), { startSlot: 1 }, { swap: true });
  expect(home.house().circuits.map(({ slotName }) => slotName)).toEqual(["1", "3/5"]);
});
