import { unique } from "../../src/rules/collections.js";
import { stayedOn } from "../../src/rules/evidence/observations.js";
import { leftToDo } from "../../src/rules/evidence/progress.js";
import { reviewOf } from "../../src/rules/evidence/review.js";
import { describeHouse } from "../../src/rules/records/house.js";
import { freeName } from "../../src/rules/rooms/suggestions.js";
import { SAMPLE_ROWS, seedSampleHouse } from "../support/sampleHouse.js";
import { countingUser } from "./support/countingUser.js";
import { redTexts } from "./support/redTexts.js";
import { readStoredDatabase } from "./support/storedDatabase.js";
import { expect, test } from "./support/test.js";

const RESULT = { true: "Lost power", false: "Still on" };

const FIXTURES = SAMPLE_ROWS.filter(({ fixture }) => fixture).map((row) => ({
  ...row,
  breaker: `${row.panel} ${row.slot}`,
}));

const breakerKey = ({ panel, startSlot, startHalf }) =>
  `${panel.name} ${startSlot}${startHalf ?? ""}`;

/** Goes through the breakers in panel order, and calls `visit(key)` with each one off that feeds a fixture. */
async function walkEveryBreaker(app, user, circuits, visit) {
  await user.tap("I’m ready");
  await user.tap("Start with 1/3");
  for (const circuit of circuits) {
    const switched = app.button(`I switched ${circuit.slotName} off`);
    const warning = app.named("heading", new RegExp(`^Breaker ${circuit.slotName} .* important$`));
    await switched.or(warning).waitFor();
    const isWarned = await warning.isVisible();
    if (!FIXTURES.some(({ breaker }) => breaker === breakerKey(circuit))) {
      await user.tap(isWarned ? "Skip this breaker" : "Skip");
      continue;
    }
    if (isWarned) await user.tap("Go ahead");
    await user.tap(switched);
    await visit(breakerKey(circuit));
    await user.tap(/^Continue \(/);
    await app.button("Save and next").waitFor();
    await user.tap(/^(Next breaker|Finish)/);
  }
  await user.tap("It is back on");
}

async function expectTrueRecord(app, { propertyId }) {
  const house = describeHouse((await readStoredDatabase(app.page)).records, propertyId);
  const mapped = house.fixtures.map(
    ({ answer, circuit, room, name }) =>
      `${answer.kind} ${breakerKey(circuit)}: ${room.name}, ${name}`,
  );
  const truth = FIXTURES.map(
    ({ breaker, room, fixture }) => `confirmed ${breaker}: ${room}, ${fixture}`,
  );
  expect(mapped.sort()).toEqual(truth.sort());
  return house;
}

test.beforeEach(() => test.setTimeout(600_000));

test("whole house: every fixture is mapped by someone who records only what went off", async ({
  app,
}) => {
  const home = await app.launchWith((db) => seedSampleHouse(db, { withFixtures: false }));
  const user = countingUser(app);
  await user.tap(/^Maple Street/);
  await user.tap("Start walkdown");
  await walkEveryBreaker(app, user, home.house().circuits, async (key) => {
    for (const { room, fixture } of FIXTURES.filter(({ breaker }) => breaker === key)) {
      await user.openRoom(room);
      await user.check(fixture, "Lost power");
    }
  });
  await expect(app.text("You recorded 100 observations on 28 breakers.")).toBeVisible();

  console.log(`taps: ${user.taps}, and ${user.scrolls} scrolls`);
  expect(user.taps).toBeLessThanOrEqual(275);
  const house = await expectTrueRecord(app, home);
  expect(house.circuits.filter(({ status }) => status === "observed")).toHaveLength(28);
});

test("thorough walk", async ({ app }) => {
  const home = await app.launchWith((db) =>
    seedSampleHouse(db, { withFixtures: false, withLabels: false }),
  );
  const user = countingUser(app);
  await user.tap(/^Maple Street/);
  await user.tap("Start walkdown");
  await app.button("Something else").waitFor();
  const declared = [];
  for (const { fixture } of FIXTURES.filter(({ important }) => important === "yes")) {
    const name = freeName(declared, fixture);
    declared.push({ name });
    if (await app.button(`Add ${name}`).isVisible()) await user.tap(`Add ${name}`);
    else await user.type("Something else", "Fixture name", name);
  }

  const found = new Set();
  await walkEveryBreaker(app, user, home.house().circuits, async (key) => {
    for (const room of unique(
      FIXTURES.filter(({ breaker }) => breaker === key).map((row) => row.room),
    )) {
      await user.openRoom(room);
      for (const row of FIXTURES.filter((other) => other.room === room && !found.has(other))) {
        await user.check(row.fixture, RESULT[row.breaker === key]);
        if (row.breaker === key) found.add(row);
      }
    }
  });
  await expect(
    app.text(
      "100 fixtures now have their breaker confirmed. You recorded 201 observations on 28 breakers.",
    ),
  ).toBeVisible();
  await expect(app.page.getByText("2 breakers still to test.", { exact: true })).toBeVisible();
  expect(await redTexts(app)).toEqual([]);

  console.log(`taps: ${user.taps + user.scrolls}`);
  console.log(`of which scrolls: ${user.scrolls}`);
  expect(user.taps + user.scrolls).toBeLessThanOrEqual(440);
  const house = await expectTrueRecord(app, home);
  expect(house.important).toHaveLength(8);
  expect(house.circuits.flatMap(({ observations }) => observations).filter(stayedOn)).toHaveLength(
    101,
  );
  expect([house.looks, reviewOf(house).disagreements]).toEqual([[], []]);
  expect(leftToDo(house.circuits).map(breakerKey)).toEqual(["Main 10", "Main 29"]);
});
