import { deviceNames, devicesFor, roomNames } from "../../src/rules/rooms/suggestions.js";
import { filterCircuits } from "../../src/rules/search/circuitSearch.js";
import { labelFromEvidence } from "../../src/rules/walkdown/labels.js";
import { startingRoom } from "../../src/rules/walkdown/plan.js";
import { addNamedFixture, markImportant } from "../../src/services/fixtures.js";
import { relabelCircuits } from "../../src/services/labels.js";
import { editCircuit } from "./support/edits.js";
import { LOST, refusalOf, STILL } from "./support/helpers.js";
import { openKitchen } from "./support/kitchen.js";

let home, db, propertyId;
beforeEach(async () => {
  home = await openKitchen();
  ({ db, propertyId } = home);
});

async function add(name, roomName) {
  const roomId = await home.room(roomName);
  const id = await addNamedFixture(db, { propertyId, roomId, name });
  return db.records.fixtures.get(id);
}

describe("adding a fixture in one tap", () => {
  test("repeats are numbered within their room, even when tapped at once", async () => {
    const rooms = ["Den", "Den", "Kitchen", "Den"];
    const added = await Promise.all(rooms.map((room) => add("Outlet", room)));
    expect(added.map(({ name }) => name)).toEqual(["Outlet", "Outlet 2", "Outlet", "Outlet 3"]);
    expect(added[1]).toMatchObject({ kind: "outlet", important: false });
  });

  test.each(["x".repeat(60), `${"x".repeat(57)}🔌`, `${"x".repeat(57)} yz`])(
    "the long name %s gets a new number each time",
    async (name) => {
      const added = [await add(name, "Den"), await add(name, "Den"), await add(name, "Den")];
      expect(new Set(added.map((fixture) => fixture.name)).size).toBe(3);
    },
  );

  test.each(["Medical equipment", "Sump pump", "freezer", "Smoke alarm"])(
    "%s starts out important anywhere",
    async (name) => {
      const added = [await add(name, "Den"), await add(name, "Den")];
      expect(added.map(({ important }) => important)).toEqual([true, true]);
    },
  );

  test("a fixture named as important beforehand moves in, with no twin", async () => {
    await markImportant(db, { propertyId, name: "Freezer" });
    await add("Freezer", "Kitchen");
    const freezers = home.house().fixtures.filter(({ name }) => name.startsWith("Freezer"));
    expect(freezers.map(({ room, important }) => [room.name, important])).toEqual([
      ["Kitchen", true],
    ]);
  });

  test("naming an existing fixture as important marks it", async () => {
    await markImportant(db, { propertyId, name: "lamp" });
    const important = home.house().fixtures.filter((fixture) => fixture.important);
    expect(important.map(({ id }) => id)).toEqual([home.lamp]);
  });
});

describe("suggestions", () => {
  test("devices suit the room, with the one that the label names first", () => {
    expect(devicesFor({ name: "Guest bathroom" }, "")).toContain("Vanity light");
    expect(devicesFor({ name: "Guest bathroom" }, "")).not.toContain("Dishwasher");
    expect(devicesFor({ name: "Kitchen" }, "Dishwasher (left)")[0]).toBe("Dishwasher");
  });

  test("names already used are offered, and rooms that exist are not", async () => {
    await add("Kiln", "Den");
    expect(deviceNames(home.house(), null)).toContain("Kiln");
    const offered = roomNames(home.house(), ["Boathouse", "den"]);
    expect(offered).toEqual(expect.arrayContaining(["Garage", "Boathouse"]));
    expect(offered.filter((name) => /^(kitchen|den)$/i.test(name))).toEqual([]);
  });

  test.each([
    ["Kitchen counters", "Kitchen"],
    ["Dishwasher", "Kitchen"],
    ["Main bedroom", undefined],
    ["Garden", undefined],
    ["Unlabelled", undefined],
  ])("the label %s opens the room %s", async (label, roomName) => {
    await home.room("Bedroom");
    await relabelCircuits(db, [{ id: home.seven, label }]);
    expect(startingRoom(home.house(), home.read())?.name).toBe(roomName);
  });

  test.each([
    ["12", ["10/12"]],
    ["3b", ["3B"]],
    ["cafe", ["3B"]],
    ["den", ["7"]],
  ])("searching breakers for %s finds %j", async (query, slotNames) => {
    await home.circuit(home.panelId, 10, { poles: 2 });
    await home.circuit(home.panelId, "3B", { label: "Café" });
    await home.link(home.lamp);
    const found = filterCircuits(home.house(), home.house().circuits, query);
    expect(found.map(({ slotName }) => slotName)).toEqual(slotNames);
  });
});

describe("a label from evidence", () => {
  const offered = () => labelFromEvidence(home.house(), home.read());
  const seeDark = async (name, roomName) => home.see((await add(name, roomName)).id, LOST);

  test("is the appliance, when only one lost power", async () => {
    await seeDark("Dishwasher", "Kitchen");
    expect(offered()).toBe("Dishwasher");
  });

  test("names the rooms, and the kind while there is only one", async () => {
    await seeDark("Outlet", "Kitchen");
    await seeDark("Outlet", "Den");
    expect(offered()).toBe("Den and Kitchen outlets");
    await seeDark("Ceiling fan", "Den");
    expect(offered()).toBe("Den and Kitchen");
  });

  test("is never drawn from Still on or results that disagree", async () => {
    await home.see(home.lamp, STILL);
    await home.see(home.toaster, LOST, STILL);
    expect(offered()).toBeNull();
  });

  test.each([
    ["Dining", "Living room outlets"],
    ["Dining lights", "Living room outlets"],
    ["Dishwasher", "Living room outlets"],
    ["Spare", "Living room outlets"],
    ["Lights", "Living room outlets"],
    ["Living", null],
    ["Liv. rm + dining", null],
    ["TV", null],
    ["Outlets", null],
    ["East wall", null],
  ])("in place of %j, for a shared living room’s outlet, is %j", async (label, better) => {
    await editCircuit(db, home.seven, { label });
    await seeDark("Outlet", "Living room");
    await home.see((await add("Lamp", "Living room")).id, STILL);
    expect(offered()).toBe(better);
  });

  test("keeps the old label in the notes, or refuses if they are full", async () => {
    await editCircuit(db, home.seven, { label: "Dining", notes: "Trips in winter" });
    await relabelCircuits(db, [{ id: home.seven, label: "Den" }]);
    expect(home.read()).toMatchObject({
      label: "Den",
      notes: "Trips in winter\nFormerly labelled “Dining”.",
    });
    await editCircuit(db, home.seven, { notes: "x".repeat(1990) });
    const refusal = await refusalOf(relabelCircuits(db, [{ id: home.seven, label: "Hall" }]));
    expect(refusal.root).toMatch(/too long to take its old label/);
  });

  test("can be accepted whatever the rooms are called, and is then offered no more", async () => {
    await seeDark("Outlet", "A".repeat(60));
    await seeDark("Outlet", "B".repeat(60));
    await relabelCircuits(db, [{ id: home.seven, label: offered() }]);
    expect(home.read().label).toMatch(/^(A+|B+)$/);
    expect(offered()).toBeNull();
  });
});
