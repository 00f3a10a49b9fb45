import { openDatabase } from "../../src/database/database.js";
import {
  CONFLICT_ADVICE,
  conflictText,
  otherBreakersText,
} from "../../src/rules/evidence/conflictText.js";
import { leftToDo, testedFixtures } from "../../src/rules/evidence/progress.js";
import { statusChanges } from "../../src/rules/evidence/review.js";
import { circuitEvidence } from "../../src/rules/evidence/status.js";
import {
  fixtureEvidenceText,
  notOnText,
  pathReasonText,
  statusLabel,
} from "../../src/rules/evidence/statusText.js";
import { describeHouse } from "../../src/rules/records/house.js";
import { deleteFixture } from "../../src/services/fixtures.js";
import { deleteObservation } from "../../src/services/observations.js";
import { deleteRoom, saveRoom } from "../../src/services/rooms.js";
import { editRoom } from "./support/edits.js";
import { LOST, refusalOf, STILL, tickTheClock, UNSURE } from "./support/helpers.js";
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
  ])("Toaster Lost power; Ceiling light Still on%s", async (then, change) => {
    await shareKitchen();
    await change();
    const name = then.includes("Kitchen") ? "Kitchen (deleted room)" : "Kitchen";
    expectReading("conflict", `${name}: conflict shared_room`);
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
  test("fixtures without a room are judged apart and drawn as one", async () => {
    await see(await home.fixture("Pump"), LOST);
    expectReading("observed", "No room: observed");
    await see(await home.fixture("Bell"), STILL);
    expectReading("unverified", "No room: unverified still_on");
  });

  test("correcting a fixture’s room takes its evidence along, and stores nothing", async () => {
    await home.link(toaster);
    await see(toaster, LOST);
    const { observations } = db.records;
    await home.move(toaster, "Laundry");
    expectReading("observed", "Laundry: observed");
    expect(db.records.observations).toBe(observations);
  });

  test("evidence stays behind for a conflict, and the new room does not read never tested", async () => {
    await home.link(toaster);
    await shareKitchen();
    await home.move(toaster, "Laundry");
    expectReading("conflict", "Kitchen: conflict shared_room", "Laundry: unverified moved_in");
  });

  test("evidence stays behind if the new room holds the other result", async () => {
    await see(toaster, LOST);
    await see(lamp, STILL);
    await home.move(toaster, "Den");
    expectReading("unverified", "Den: unverified still_on", "Kitchen: observed");
  });

  test("a room’s deletion can be rehearsed without changing anything", async () => {
    await home.link(light);
    await see(toaster, LOST);
    const [{ records }, roomId] = [db, await home.room("Kitchen")];
    const after = describeHouse(
      await db.rehearse((rehearsal) => deleteRoom(rehearsal, roomId)),
      home.propertyId,
    );
    expect(statusChanges(home.house(), after)).toMatchObject([
      { changed: { status: "unverified" } },
    ]);
    expect(db.records).toBe(records);
    expect((await openDatabase(home.connection)).records).toEqual(records);
  });

  test("curly and straight quotes make one name", async () => {
    await see({ areaText: "Kid's closet" }, LOST);
    await see({ areaText: "Kid’s closet" }, STILL);
    expect(read().conflicts).toMatchObject([{ reason: "disagree" }]);
    await home.room("Kid’s closet");
    const refusal = await refusalOf(
      saveRoom(db, { propertyId: home.propertyId, name: "Kid's closet" }),
    );
    expect(refusal.name).toMatch(/already a room/);
  });

  test("an area is filed under a deleted room of its name", async () => {
    await see(lamp, LOST);
    await deleteRoom(db, await home.room("Den"));
    await see({ areaText: "DEN" }, STILL);
    expectReading("conflict", "Den (deleted room): conflict shared_room");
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
    expect(circuitEvidence(home.house(), read(), rest).status).toBe("observed");
    await deleteObservation(db, newest.id);
    expectReading("observed", "Kitchen: observed");
  });

  test("the count is of circuits", async () => {
    await see(toaster, LOST, STILL);
    await see(lamp, LOST, STILL);
    expect(home.house().tally).toMatchObject({ conflicts: 1, observations: 4 });
  });
});

describe("what is left to do", () => {
  const left = () => leftToDo(home.house().circuits).map(({ slotName }) => slotName);

  test("is nothing after a faultless walk, whatever stayed on", async () => {
    const nine = await home.circuit(home.panelId, 9);
    await home.observe(home.seven, toaster, LOST, { link: true });
    await see(light, STILL);
    await home.observe(nine, light, LOST, { link: true });
    await home.observe(nine, lamp, STILL);
    expect(left()).toEqual([]);
    expect(home.house().circuits.map(statusLabel)).toEqual([
      "Conflict · shared room",
      "Unverified",
    ]);
    expect(otherBreakersText(home.house(), read().conflicts[0])).toBe("Ceiling light is on 9.");
    expect(notOnText(home.house(), read(nine))).toBe("Not on it: Lamp (Den)");
  });

  test("has disagreements first, and last the circuits where things only stayed on", async () => {
    await see(lamp, STILL);
    await home.circuit(home.panelId, 8);
    const nine = await home.circuit(home.panelId, 9);
    for (const result of [LOST, STILL]) await home.observe(nine, toaster, result);
    expect(left()).toEqual(["9", "8", "7"]);
  });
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
  expect(testedFixtures(read())).toHaveLength(3);
});
