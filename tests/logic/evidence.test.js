import { leftToDo } from "../../src/rules/evidence/status.js";
import {
  CONFLICT_ADVICE,
  conflictText,
  fixtureEvidenceText,
  pathReasonText,
} from "../../src/rules/evidence/statusText.js";
import { evidenceWith } from "../../src/rules/records/house.js";
import { deleteFixture } from "../../src/services/fixtures.js";
import { deleteObservation } from "../../src/services/observations.js";
import { deleteRoom } from "../../src/services/rooms.js";
import { editRoom } from "./support/edits.js";
import { LOST, STILL, tickTheClock, UNSURE } from "./support/helpers.js";
import { openKitchen } from "./support/kitchen.js";

tickTheClock();

let home, db, toaster, light, lamp, see, read;
beforeEach(async () => {
  home = await openKitchen();
  ({ db, toaster, light, lamp, see, read } = home);
});

function expectReading(status, ...paths) {
  const written = (path) => [`${path.name}:`, path.status, path.reason].filter(Boolean).join(" ");
  expect(read().paths.map(written)).toEqual(paths);
  expect(read().status).toBe(status);
}

async function shareKitchen() {
  await see(toaster, LOST);
  await see(light, STILL);
}

describe("the status of a circuit with", () => {
  test("nothing", () => expectReading("unverified"));

  test("Toaster linked", async () => {
    await home.link(toaster);
    expectReading("unverified", "Kitchen: unverified never_tested");
  });

  test("Toaster linked, Still on", async () => {
    await home.link(toaster);
    await see(toaster, STILL);
    expectReading("unverified", "Kitchen: unverified still_on");
    expect(read().looks).toHaveLength(1);
  });

  test.each([
    [[LOST], "observed", "Kitchen: observed"],
    [[LOST, UNSURE], "observed", "Kitchen: observed"],
    [[UNSURE], "unverified", "Kitchen: unverified not_sure"],
    [[LOST, STILL, LOST, LOST], "conflict", "Kitchen: conflict disagree"],
  ])("Toaster %j", async (results, status, path) => {
    await see(toaster, ...results);
    expectReading(status, path);
  });

  test("Toaster Still on; it moves to Den; Lost power", async () => {
    await see(toaster, STILL);
    await home.move(toaster, "Den");
    await see(toaster, LOST);
    expectReading("conflict", "Den: conflict disagree", "Kitchen: conflict disagree");
  });

  test.each([
    ["", () => {}],
    [", then the light is moved", () => home.move(light, "Den")],
    [", then the light is deleted", () => deleteFixture(db, light)],
    [", then Kitchen is deleted", async () => deleteRoom(db, await home.room("Kitchen"))],
  ])("Toaster Lost power; Ceiling light Still on%s", async (_, change) => {
    await shareKitchen();
    await change();
    expectReading("conflict", "Kitchen: conflict shared_room");
  });

  test("Toaster Lost power; Lamp Still on", async () => {
    await see(toaster, LOST);
    await see(lamp, STILL);
    expectReading("unverified", "Den: unverified still_on", "Kitchen: observed");
    expect(pathReasonText(read().paths[0])).toBe("stayed on, so it may not be on this breaker");
  });

  test("area “Attic” Lost power; area “ attic” Still on", async () => {
    await see({ areaText: "Attic" }, LOST);
    await see({ areaText: " attic" }, STILL);
    expectReading("conflict", "Attic: conflict disagree");
  });

  test("area “Study” Lost power; room Study is created; its Lamp Still on", async () => {
    await see({ areaText: "Study" }, LOST);
    await see(await home.fixture("Lamp", "Study"), STILL);
    expectReading("conflict", "Study: conflict shared_room");
  });
});

describe("places", () => {
  test("a linked fixture without a room is its own place, until it has an observation", async () => {
    await home.link(await home.fixture("Pump"));
    await home.link(toaster);
    await see(toaster, LOST);
    await home.move(toaster, null);
    expectReading("unverified", "Kitchen: observed", "Pump: unverified never_tested");
  });

  test("a fixture’s own observations move to its first room, and no further", async () => {
    const pump = await home.fixture("Pump");
    await see(pump, LOST);
    expectReading("observed", "Pump: observed");
    await home.move(pump, "Den");
    await home.move(pump, "Kitchen");
    expectReading("observed", "Den: observed");
  });

  test("an area is filed under a deleted room of its name", async () => {
    await see(lamp, LOST);
    await deleteRoom(db, await home.room("Den"));
    await see({ areaText: "DEN" }, STILL);
    expectReading("conflict", "Den: conflict shared_room");
  });

  test.each([
    ["an area", () => see({ areaText: "study" }, LOST)],
    [
      "a deleted room",
      async () => {
        await see(await home.fixture("Desk lamp", "study"), LOST);
        await deleteRoom(db, await home.room("study"));
      },
    ],
  ])("a renamed room takes over %s of its name, and keeps it", async (_, fileUnderStudy) => {
    await fileUnderStudy();
    await see(lamp, STILL);
    const roomId = await home.room("Den");
    await editRoom(db, roomId, { name: "Study" });
    await editRoom(db, roomId, { name: "Office" });
    expectReading("conflict", "Office: conflict shared_room");
  });
});

describe("conflicts", () => {
  test("a shared room names both sides, and never suggests deleting", async () => {
    await shareKitchen();
    expect(`${conflictText(read().conflicts[0])} ${CONFLICT_ADVICE.shared_room}`).toBe(
      "Toaster lost power; Ceiling light stayed on. A room often has more than one breaker. Treat everything in it as live.",
    );
  });

  test("a retest that disagrees is listed first, and does not end the shared room", async () => {
    await shareKitchen();
    await see(toaster, STILL);
    expect(read().conflicts.map(conflictText)).toEqual([
      "Results disagree for Toaster",
      "Toaster lost power; Ceiling light stayed on.",
    ]);
    expectReading("conflict", "Kitchen: conflict disagree");
  });

  test("one subject’s disagreement alone is no shared room", async () => {
    await see(toaster, LOST, STILL);
    await see(light, UNSURE);
    expect(read().conflicts.map(({ reason }) => reason)).toEqual(["disagree"]);
  });

  test("deleting an observation ends one, with the status that was shown first", async () => {
    await see(toaster, LOST, STILL);
    const [newest, ...rest] = read().observations;
    expect(evidenceWith(home.house(), read(), rest).status).toBe("observed");
    await deleteObservation(db, newest.id);
    expectReading("observed", "Kitchen: observed");
  });

  test("the count is of circuits", async () => {
    await see(toaster, LOST, STILL);
    await see(lamp, LOST, STILL);
    expect(home.house().tally).toMatchObject({ conflicts: 1, observations: 4 });
  });
});

test("circuits held back only by Still on come last in what is left to do", async () => {
  await home.link(toaster);
  await see(toaster, LOST);
  await see(lamp, STILL);
  await home.circuit(home.panelId, 8);
  await home.observe(await home.circuit(home.panelId, 9), lamp, LOST, { link: true });
  await home.observe(await home.circuit(home.panelId, 10), light, LOST);
  expect(leftToDo(home.house().circuits).map(({ slotName }) => slotName)).toEqual(["8", "10", "7"]);
});

test("each linked fixture shows its own evidence, and the circuit counts it", async () => {
  for (const id of [toaster, light, lamp, await home.fixture("Pump")]) await home.link(id);
  await shareKitchen();
  await see(lamp, UNSURE);
  expect(read().fixtures.map((fixture) => fixtureEvidenceText(fixture, read()))).toEqual([
    expect.stringMatching(/^lost power .*\d/),
    "stayed on",
    "not sure",
    "never tested",
  ]);
  expect(read().testedFixtures).toBe(3);
});
