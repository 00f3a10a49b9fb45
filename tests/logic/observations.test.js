import { filedRoomText, subjectText, testedAsText } from "../../src/rules/evidence/historyText.js";
import { traceOutage } from "../../src/rules/evidence/outage.js";
import { isUnresolved, testedFixtures } from "../../src/rules/evidence/progress.js";
import { statusLabel } from "../../src/rules/evidence/statusText.js";
import { circuitPathsText } from "../../src/rules/map/paths.js";
import { deleteFixture, describeFixture, markFedByBoth } from "../../src/services/fixtures.js";
import { recordObservations, undoObservations } from "../../src/services/observations.js";
import { deleteRoom } from "../../src/services/rooms.js";
import { statusTone } from "../../src/styles/palettes.js";
import { openTestHome, startProperty } from "../support/records.js";
import { editCircuit, editFixture, editRoom } from "./support/edits.js";
import { LOST, refusalOf, STILL, tickTheClock, UNSURE } from "./support/helpers.js";
import { addSubPanel, openKitchen } from "./support/kitchen.js";

tickTheClock();

let home, db, seven, toaster;
beforeEach(async () => {
  home = await openKitchen();
  ({ db, seven, toaster } = home);
});

const linkOf = (fixtureId) => db.records.fixtures.get(fixtureId).circuitId;

describe("what an observation remembers", () => {
  const onToaster = (changes) => () => editFixture(db, toaster, changes);
  const onKitchen = (change, fields) => async () => change(db, await home.room("Kitchen"), fields);
  const renumber = () => editCircuit(db, seven, { startSlot: 12 });

  test.each([
    ["nothing changes", () => {}, "Toaster · Kitchen"],
    ["a move", () => home.move(toaster, "Den"), "Toaster (since moved to Den) · Kitchen"],
    ["a new name", onToaster({ name: "Grill" }), "Toaster (since renamed Grill) · Kitchen"],
    ["its fixture goes", () => deleteFixture(db, toaster), "Toaster (since deleted) · Kitchen"],
    ["its room goes", onKitchen(deleteRoom), "Toaster · Kitchen (room since deleted)"],
    [
      "a room’s new name",
      onKitchen(editRoom, { name: "Galley" }),
      "Toaster · Kitchen (now Galley)",
    ],
    ["a new slot", renumber, "Toaster · Kitchen · tested as slot 7"],
  ])("it is unchanged and readable after %s", async (_, change, expected) => {
    await home.observe(seven, toaster, LOST, { note: "Clock went blank" });
    const [before] = home.read().observations;
    await change();

    const [after] = home.read().observations;
    expect(after).toEqual(before);
    const words = [
      subjectText(home.house(), after),
      filedRoomText(home.house(), after),
      testedAsText(home.read(), after),
    ];
    expect(words.filter(Boolean).join(" · ")).toBe(expected);
  });

  test("the history is newest first", async () => {
    await home.see(toaster, LOST, UNSURE, STILL);
    expect(home.read().observations.map(({ result }) => result)).toEqual([STILL, UNSURE, LOST]);
  });
});

describe("saving", () => {
  const save = (subjects, result = LOST) =>
    recordObservations(db, {
      circuitId: seven,
      subjects: subjects.map((subject) => ({ ...subject, result })),
    });

  test("there is one observation per subject, and none for the unticked", async () => {
    await save([{ fixtureId: toaster }, { areaText: "Porch" }, { areaText: " porch" }]);
    const names = home.read().observations.map(({ subjectName }) => subjectName.toLowerCase());
    expect(names.sort()).toEqual(["porch", "toaster"]);
  });

  test("one bad subject, or no result, saves nothing", async () => {
    const elsewhere = await (await startProperty(db, "Cabin")).fixture("Stove");
    await refusalOf(save([{ fixtureId: toaster }, { fixtureId: elsewhere }]));
    await refusalOf(save([{ fixtureId: toaster }, { areaText: " " }]));
    await refusalOf(save([{ fixtureId: toaster }], null));
    await refusalOf(save([]));
    expect(db.records.observations.size).toBe(0);
  });

  test("a save that creates a conflict says so", async () => {
    expect((await home.observe(seven, toaster, LOST)).conflicts).toEqual([]);
    expect((await home.observe(seven, toaster, STILL)).conflicts).toEqual([
      { reason: "disagree", text: "Results disagree for Toaster" },
    ]);
    expect((await home.observe(seven, home.lamp, LOST)).conflicts).toEqual([]);
  });
});

describe("linking from the walkdown", () => {
  test.each([
    [LOST, true, true],
    [LOST, false, false],
    [STILL, true, false],
    [UNSURE, true, false],
  ])("%s on an unlinked fixture, with the option %s, links it: %s", async (result, link, links) => {
    await home.observe(seven, toaster, result, { link });
    expect(linkOf(toaster)).toBe(links ? seven : null);
  });

  test("a fixture linked elsewhere stays there, and the user is asked", async () => {
    const nine = await home.circuit(home.panelId, 9);
    await home.link(toaster, nine);
    const receipt = await home.observe(seven, toaster, LOST, { link: true });
    expect(receipt.linkedElsewhere).toEqual([{ id: toaster, from: nine }]);
    expect(linkOf(toaster)).toBe(nine);
    expect(home.read().observations).toHaveLength(1);
  });

  test("Still on unlinks nothing", async () => {
    await home.link(toaster);
    await home.observe(seven, toaster, STILL, { link: true });
    expect(linkOf(toaster)).toBe(seven);
  });

  test("a fixture below a feeder is not moved to it, but may move down from it", async () => {
    const garage = await addSubPanel(home);
    const { below } = await addSubPanel(home, garage.panelId, "Shed");
    await home.link(toaster, below);
    const onFeeder = await home.observe(garage.feeder, toaster, LOST, { link: true });
    expect(onFeeder.linkedElsewhere).toEqual([]);
    expect(linkOf(toaster)).toBe(below);

    await home.link(home.lamp, garage.feeder);
    expect((await home.observe(below, home.lamp, LOST)).linkedElsewhere).toHaveLength(1);
  });

  test("undoing a save keeps a link that the user has changed since", async () => {
    const receipt = await home.observe(seven, toaster, LOST, { link: true });
    const nine = await home.circuit(home.panelId, 9);
    await home.link(toaster, nine);
    await undoObservations(db, receipt);
    expect(db.records.observations.size).toBe(0);
    expect(linkOf(toaster)).toBe(nine);
  });
});

test("a circuit whose losses are all old reads so, and counts no fixture as tested", async () => {
  const home = await openTestHome();
  const circuitId = await home.circuit(home.panelId, 1);
  await home.observe(circuitId, await home.fixture("Heater", "Den", { circuitId }), "lost_power");
  await editCircuit(home.db, circuitId, { startSlot: 16 });
  const circuit = home.house().circuitById.get(circuitId);
  expect([statusLabel(circuit), statusTone(circuit)]).toEqual(["Observed · old test", "warn"]);
  expect(circuitPathsText(circuit)).toMatch(/Den: observed \(old test\)$/);
  expect([isUnresolved(circuit), testedFixtures(circuit)]).toEqual([true, []]);
});

test("a split outlet is a fixture of both its breakers", async () => {
  const home = await openTestHome();
  const outlet = await home.fixture("Outlet", "Den");
  for (const slot of [1, 3])
    await home.observe(await home.circuit(home.panelId, slot), outlet, "lost_power", {
      link: true,
    });
  await markFedByBoth(home.db, outlet);
  const house = home.house();
  for (const circuit of house.circuits) {
    expect(testedFixtures(circuit)).toMatchObject([{ id: outlet }]);
    expect(traceOutage(house, [circuit])).toMatchObject({
      ordinary: [{ id: outlet }],
      alsoPossible: [],
    });
  }
});

test("a fixture is not renamed to a neighbour’s name from its row", async () => {
  const home = await openTestHome();
  await home.fixture("Fridge", "Kitchen");
  const outlet = await home.fixture("Outlet", "Kitchen");
  expect((await refusalOf(describeFixture(home.db, outlet, { name: "fridge" }))).name).toMatch(
    /already a fixture named Fridge/,
  );
});
