import { groupBy } from "../../src/rules/collections.js";
import { describeHouse } from "../../src/rules/records/house.js";
import { SAMPLE_ROWS, seedSampleHouse } from "../support/sampleHouse.js";
import { readStoredDatabase } from "./support/storedDatabase.js";
import { expect, test } from "./support/test.js";

const TAP_LIMIT = 275;
const TAPS_PER_TYPED_NAME = 3;

const rowsByBreaker = groupBy(
  SAMPLE_ROWS.filter(({ fixture }) => fixture),
  ({ panel, slot }) => `${panel} ${slot}`,
);
const breakerKey = ({ panel, startSlot, startHalf }) =>
  `${panel.name} ${startSlot}${startHalf ?? ""}`;
const withoutNumber = (name) => name.replace(/ \d+$/, "");

/** A user who taps a suggestion where one is offered, and types the name where none is. */
function userOf(app) {
  const user = {
    taps: 0,
    async tap(control) {
      user.taps += 1;
      await app.press(typeof control === "string" ? app.button(control) : control);
    },
    async type(opener, field, name) {
      user.taps += TAPS_PER_TYPED_NAME;
      await app.tap(opener);
      await app.field(field).fill(name);
      await app.field(field).press("Enter");
      await app.dialog.waitFor({ state: "hidden" });
    },
    async openRoom(name) {
      const existing = app.named("radio", new RegExp(`^${name}( · \\d+)?$`));
      const chip = existing.or(app.button(`Add ${name}`));
      // The strip draws its chips as it is swiped.
      for (let swipes = 0; swipes < 20 && !(await chip.isVisible()); swipes += 1) {
        await app.page.getByRole("radio").last().scrollIntoViewIfNeeded();
        await app.page.waitForTimeout(100);
      }
      if (!(await chip.isVisible())) await user.type("Add Other room", "Room name", name);
      else if ((await chip.getAttribute("aria-checked")) !== "true") await user.tap(chip);
      await expect(existing).toBeChecked();
    },
    async addFixture(name) {
      const chip = app.button(new RegExp(`^Add ${name}( \\d+)?$`));
      if (await chip.isVisible()) await user.tap(chip);
      else await user.type("Other fixture", "Fixture name", name);
    },
  };
  return user;
}

test("whole house: every fixture is mapped from bare breakers", async ({ app }) => {
  test.slow();
  const home = await app.launchWith((db) => seedSampleHouse(db, { withFixtures: false }));
  const user = userOf(app);
  await user.tap(app.button(/^Maple Street/));
  await user.tap("Start walkdown");
  await user.tap("I’m ready");
  await user.tap("Start with 1/3");

  for (const circuit of home.house().circuits) {
    const rows = rowsByBreaker.get(breakerKey(circuit));
    await app.button(`I switched ${circuit.slotName} off`).waitFor();
    if (!rows) {
      await user.tap("Skip");
      continue;
    }
    await user.tap(`I switched ${circuit.slotName} off`);
    await app.text(`Breaker ${circuit.slotName} should be OFF`).waitFor();
    let ticked = 0;
    for (const [room, inRoom] of groupBy(rows, (row) => row.room)) {
      await user.openRoom(room);
      for (const { fixture } of inRoom) {
        await user.addFixture(withoutNumber(fixture));
        await app.button(`Continue with ${(ticked += 1)}`).waitFor();
      }
    }
    await user.tap(`Continue with ${ticked}`);
    await user.tap(app.named("radio", "Lost power"));
    await user.tap(app.button(/^(Next breaker|Finish)/));
  }
  await user.tap("It is back on");
  await expect(app.text("You recorded 100 observations on 28 breakers.")).toBeVisible();

  console.log(`taps: ${user.taps}`);
  expect(user.taps).toBeLessThanOrEqual(TAP_LIMIT);

  const house = describeHouse((await readStoredDatabase(app.page)).records, home.propertyId);
  const mapped = house.fixtures.map(
    ({ circuit, room, name }) => `${breakerKey(circuit)}: ${room.name}, ${name}`,
  );
  const truth = [...rowsByBreaker].flatMap(([key, rows]) =>
    rows.map(({ room, fixture }) => `${key}: ${room}, ${fixture}`),
  );
  expect(mapped.sort()).toEqual(truth.sort());
  expect(house.circuits.filter(({ status }) => status === "observed")).toHaveLength(28);
});
