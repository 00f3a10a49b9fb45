import { effectOn, NOT_RULED_OUT } from "../../src/rules/evidence/answers.js";
import { answerText } from "../../src/rules/evidence/answerText.js";
import { hasNothingLeft, isTested } from "../../src/rules/evidence/progress.js";
import { nextToTest } from "../../src/rules/walkdown/plan.js";
import { mayBeSplit, resultLines } from "../../src/rules/walkdown/result.js";
import { achievedLines, leftLines } from "../../src/rules/walkdown/summary.js";
import { walkdown } from "../../src/store/walkdownSlice.js";
import { saveResult } from "../../src/store/walkdownThunks.js";
import { LOST, refusalOf, STILL, tickTheClock } from "./support/helpers.js";
import { addSubPanel } from "./support/kitchen.js";
import { openKitchenWalk } from "./support/kitchenWalk.js";

tickTheClock();

let home, walker, seven, nine, toaster;
beforeEach(async () => {
  home = await openKitchenWalk();
  ({ walker, seven, nine, toaster } = home);
});

const summary = () =>
  [achievedLines, leftLines].flatMap((lines) => lines(home.house(), walker.draft()));

const linkOf = (fixtureId) => home.db.records.fixtures.get(fixtureId).circuitId;

describe("saving a result", () => {
  beforeEach(() => home.switchOff(seven, toaster, home.lamp));

  test("no result is preselected, and a save without one keeps what was entered", async () => {
    expect(walker.draft()).toMatchObject({
      step: 3,
      ticks: [{ result: null }, { result: null }],
      link: true,
    });
    await walker.press(walkdown.entered({ note: "Flickered" }));
    await walker.press(walkdown.ticked([{ fixtureId: toaster, result: LOST }]));
    expect((await refusalOf(walker.save(null))).result).toBe("Choose what you saw for Lamp (Den).");
    expect(walker.draft()).toMatchObject({ step: 3, note: "Flickered", ticks: { length: 2 } });
  });

  test("“Save and next” saves each tick and returns to step 2 on the same circuit", async () => {
    await walker.save(LOST);
    expect(home.read()).toMatchObject({ status: "observed", observations: { length: 2 } });
    expect([linkOf(toaster), linkOf(home.light)]).toEqual([seven, null]);
    expect(walker.draft()).toMatchObject({ step: 2, circuitId: seven, ticks: [] });
  });

  test("each row keeps its own result, and the rest follow the last choice made for them", async () => {
    await walker.press(
      walkdown.ticked([{ fixtureId: toaster, result: LOST }]),
      walkdown.restChosen(LOST),
    );
    await walker.save(STILL);
    expect(resultLines(home.house(), home.read().observations)).toEqual([
      "Lost power: Toaster (Kitchen)",
      "Still on: Lamp (Den)",
    ]);
    expect([linkOf(toaster), linkOf(home.lamp)]).toEqual([seven, null]);
  });

  test("what is ticked after a choice for the rest does not inherit it", async () => {
    await walker.press(walkdown.restChosen(LOST), walkdown.ticked([{ fixtureId: home.light }]));
    expect((await refusalOf(walker.press(saveResult("more")))).result).toMatch(/Ceiling light/);
  });

  test("Undo brings back its own save, without newer ticks", async () => {
    await walker.press(walkdown.ticked([{ fixtureId: toaster, result: LOST }]));
    await walker.save(STILL);
    await walker.press(walkdown.ticked([{ fixtureId: home.light, result: STILL }]));
    await walker.undo();
    expect(walker.draft().ticks).toMatchObject([
      { fixtureId: toaster, result: LOST },
      { fixtureId: home.lamp, result: null },
    ]);
  });

  test("“Done” saves, reminds, and then ends the walkdown", async () => {
    await walker.save(LOST, "done");
    expect([walker.stage(), walker.instruction()]).toEqual(["switchBack", "Switch 7 back on"]);
    await walker.backOn();
    await walker.restart();
    expect(walker.draft()).toBeNull();
    expect(home.read().status).toBe("observed");
  });

  test("“Next breaker” saves and moves on with one prompt", async () => {
    await walker.save(LOST, "nextBreaker");
    expect(walker.instruction()).toBe("Switch 7 back on, then 9 off");
    await walker.switchedOff();
    expect(walker.reminder()).toBe("Breaker 9 may still be off.");
  });

  test("Undo takes back the observations and links, and returns to step 3", async () => {
    const before = home.db.records;
    await walker.save(LOST, "nextBreaker");
    await walker.undo();
    expect(home.db.records).toEqual(before);
    expect(walker.stage()).toBe("result");
    expect(walker.draft()).toMatchObject({
      circuitId: seven,
      ticks: [{ result: null }, { result: null }],
    });
  });

  test("a conflict is reported at once, and the user can go on", async () => {
    await home.see(toaster, STILL);
    await walker.save(LOST);
    expect(walker.draft().receipt.conflicts).toMatchObject([{ reason: "disagree" }]);
    expect(walker.stage()).toBe("fixture");
  });

  test.each([
    ["keep", false],
    ["move", true],
  ])("a fixture linked elsewhere: %s, then Undo", async (answer, moved) => {
    await home.link(toaster, nine);
    await walker.save(LOST);
    expect(walker.stage()).toBe("relink");
    await walker.relink(answer);
    expect([walker.stage(), linkOf(toaster)]).toEqual(["fixture", moved ? seven : nine]);
    await walker.undo();
    expect(linkOf(toaster)).toBe(nine);
  });

  test("a split outlet names both breakers, is not asked about again, and Undo unmarks it", async () => {
    const fixture = () => home.house().fixtureById.get(toaster);
    await home.observe(nine, toaster, LOST, { link: true });
    await walker.save(LOST);
    expect(mayBeSplit(fixture(), walker.circuit())).toBe(true);
    await walker.relink("both");
    expect(answerText(home.house(), fixture())).toBe("Breakers 7 and 9: switch off both");
    expect([home.house().looks, home.read().alsoCuts.length]).toEqual([[], 1]);
    expect((await home.observe(seven, toaster, LOST)).linkedElsewhere).toEqual([]);
    await walker.undo();
    expect(fixture().fedByBoth).toBe(false);
  });
});

describe("the next breaker", () => {
  test("is the next untested one, wrapping round, and never one that was skipped", async () => {
    await home.observe(home.eleven, toaster, LOST);
    expect(nextToTest(home.house(), walker.draft()).slotName).toBe("7");
    await walker.choose(nine);
    await walker.skip();
    expect(walker.instruction()).toBe("Switch 7 off");
    await walker.skip();
    expect(walker.instruction()).toBe("Check 7 and 9");
    await walker.backOn();
    expect(walker.stage()).toBe("closed");
  });

  test("is named with its panel when that changes", async () => {
    await addSubPanel(home);
    await home.switchOff(home.eleven);
    await walker.skip();
    expect(walker.instruction()).toBe("Switch Main 11 back on, then Garage 1 off");
  });

  test("is never below a feeder that was found off", async () => {
    const { feeder } = await addSubPanel(home);
    await walker.choose(feeder);
    await walker.alreadyOff();
    await walker.skip();
    expect(walker.instruction()).toBe("Switch 7 off");
  });
});

describe("a feeder that was found off", () => {
  let below;
  beforeEach(async () => {
    const garage = await addSubPanel(home);
    ({ below } = garage);
    await walker.choose(garage.feeder);
    await walker.alreadyOff();
    await walker.back();
    await walker.backOn();
    await walker.back();
    await walker.restart();
  });

  test("is asked about before a breaker below it, also in a later walkdown", async () => {
    expect(walker.stage()).toBe("closed");
    await walker.open({ circuitId: below });
    expect(walker.stage()).toBe("foundOff");
    await walker.leaveUnpowered();
    expect(walker.instruction()).toBe("Switch 7 off");
  });

  test("is forgotten once it has power", async () => {
    await walker.open({ circuitId: below });
    await walker.powered();
    expect([walker.stage(), walker.walk().foundOff]).toEqual(["switchOff", []]);
  });
});

describe("reminders", () => {
  test.each(["done", "back"])("%s in step 2 reminds the user", async (wayOut) => {
    await home.switchOff(seven);
    await walker[wayOut]();
    expect([walker.stage(), walker.instruction()]).toEqual(["switchBack", "Switch 7 back on"]);
  });

  test.each([
    ["at the prompt", () => walker.choose(seven)],
    ["in step 2", () => home.switchOff(seven)],
  ])("a breaker found already off %s is not to be switched on", async (_, reach) => {
    await reach();
    await walker.alreadyOff();
    expect(walker.instruction()).toBe("Switch 9 off");
    expect(summary()).toContain("Found already off and left that way: breaker 7.");
  });

  test("one found off, then tested after all, is no longer said to be left off", async () => {
    await walker.choose(seven);
    await walker.alreadyOff();
    await walker.open({ circuitId: seven });
    await walker.powered();
    await walker.switchedOff();
    expect(summary().join()).not.toContain("already off");
  });

  test.each(["back", "skip"])(
    "reopening a breaker that is still off, then %s, keeps its reminder",
    async (wayOut) => {
      await home.switchOff(seven);
      await walker.skip();
      await walker.open({ circuitId: seven });
      await walker[wayOut]();
      expect(walker.instruction()).toMatch(/^Switch 7 back on/);
    },
  );

  test("one prompt never asks for the same breaker both on and off", async () => {
    await home.switchOff(seven);
    await walker.open({ circuitId: home.eleven });
    await walker.skip();
    expect(walker.instruction()).toBe("Switch 7 off");
    await walker.skip();
    expect(walker.instruction()).toBe("Switch 7 back on, then 9 off");
  });
});

test("“Nothing lost power” counts as tested, rules nothing out, and can be undone", async () => {
  await home.switchOff(seven);
  await walker.nothingLost();
  expect(walker.instruction()).toBe("Switch 7 back on, then 9 off");
  expect(home.read()).toMatchObject({ status: "unverified", observations: [] });
  expect([home.house().tally.tested, hasNothingLeft(home.read())]).toEqual([1, true]);
  expect(effectOn(home.house().fixtureById.get(toaster), home.read())).toBe(NOT_RULED_OUT);
  await walker.undo();
  expect([walker.stage(), isTested(home.read())]).toEqual(["fixture", false]);
});

test("the summary says what was achieved and what is left, even with the clock set back", async () => {
  await home.observe(home.eleven, home.lamp, STILL);
  await walker.press(walkdown.closed());
  await walker.open();
  jest.spyOn(Date, "now").mockReturnValue(1000);
  await home.switchOff(seven, toaster, home.light);
  await walker.save(LOST);
  Date.now.mockRestore();
  expect(summary()).toEqual([
    "2 fixtures now have their breaker confirmed.",
    "You recorded 2 observations on 1 breaker.",
    "1 breaker still to test.",
    "1 tested breaker has something left to do.",
  ]);
});
