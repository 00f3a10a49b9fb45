import { CUTS, effectOn, NOT_RULED_OUT, RULED_OUT } from "../../src/rules/evidence/answers.js";
import { ANSWER_NAMES, answerText } from "../../src/rules/evidence/answerText.js";
import { openTestHome } from "../support/records.js";
import { editCircuit, editFixture } from "./support/edits.js";
import { LOST, STILL } from "./support/helpers.js";

let home, freezer, at;
beforeEach(async () => {
  home = await openTestHome({ location: "Basement" });
  const feeder = await home.circuit(home.panelId, 2, { poles: 2 });
  const garage = await home.panel({ name: "Garage", feederCircuitId: feeder });
  at = {
    "Main 5": await home.circuit(home.panelId, 5),
    "Main 2/4": feeder,
    "Garage 1": await home.circuit(garage, 1),
    "Garage 3": await home.circuit(garage, 3),
  };
  freezer = await home.fixture("Freezer", "Garage", { important: true });
});

const link = (name) => () => editFixture(home.db, freezer, { circuitId: at[name] });
const lost = (name) => () => home.observe(at[name], freezer, LOST);
const stayed = (name) => () => home.observe(at[name], freezer, STILL);
const renumber = (name, startSlot) => () => editCircuit(home.db, at[name], { startSlot });

async function after(steps) {
  for (const step of steps) await step();
  return home.house().fixtureById.get(freezer);
}

const [C, R, N] = [CUTS, RULED_OUT, NOT_RULED_OUT];

// The effects are those of Main 5, Main 2/4, Garage 1 and Garage 3.
test.each([
  ["nothing", [], "unknown", [N, N, N, N]],
  ["a link to Garage 1", [link("Garage 1")], "not_tested", [N, C, C, N]],
  [
    "Lost power on 2/4, and a link to it",
    [lost("Main 2/4"), link("Main 2/4")],
    "in_panel",
    [R, C, N, N],
  ],
  [
    "the same, and Still on with Garage 1",
    [lost("Main 2/4"), link("Main 2/4"), stayed("Garage 1")],
    "in_panel",
    [R, C, R, N],
  ],
  [
    "Lost power on 2/4 and on Garage 3",
    [lost("Main 2/4"), lost("Garage 3")],
    "confirmed",
    [R, C, R, C],
  ],
  [
    "a link to Garage 1, and Still on with 2/4",
    [link("Garage 1"), stayed("Main 2/4")],
    "in_doubt",
    [N, C, C, N],
  ],
  ["Still on with 2/4", [stayed("Main 2/4")], "unknown", [N, R, R, R]],
  [
    "Lost power on Main 5 and on Garage 3",
    [lost("Main 5"), lost("Garage 3")],
    "two_breakers",
    [C, C, R, C],
  ],
  [
    "Lost power on Main 5, all of it old",
    [lost("Main 5"), renumber("Main 5", 7)],
    "not_tested",
    [C, N, N, N],
  ],
  [
    "an old Still on with Main 5",
    [stayed("Main 5"), renumber("Main 5", 7)],
    "unknown",
    [N, N, N, N],
  ],
  [
    "an old loss on Main 5 and a new one on Garage 3",
    [lost("Main 5"), renumber("Main 5", 7), lost("Garage 3")],
    "confirmed",
    [C, C, R, C],
  ],
])("a freezer with %s", async (_, steps, kind, effects) => {
  const fixture = await after(steps);
  const breakers = Object.values(at).map((id) => home.house().circuitById.get(id));
  expect([fixture.answer.kind, breakers.map((breaker) => effectOn(fixture, breaker))]).toEqual([
    kind,
    effects,
  ]);
});

test.each([
  [
    "In doubt",
    [lost("Main 5"), stayed("Main 5")],
    "With Main 5 off it has lost power, and also stayed on",
  ],
  [
    "In doubt",
    [link("Main 5"), stayed("Main 5")],
    "Listed on Main 5, but stayed on with Main 5 off",
  ],
  [
    "In doubt",
    [lost("Garage 1"), stayed("Main 2/4")],
    "Lost power on Garage 1, but stayed on with Main 2/4 off",
  ],
  ["In doubt", [link("Main 5"), lost("Garage 1")], "Listed on Main 5, but lost power on Garage 1"],
  [
    "In doubt",
    [link("Main 5"), lost("Main 5"), renumber("Main 5", 7), lost("Garage 1")],
    "Listed on Main 7, but lost power on Garage 1",
  ],
  [
    "Two breakers",
    [link("Garage 1"), lost("Garage 3"), lost("Garage 1")],
    "Breakers 1 and 3 (Garage): switch off both",
  ],
  ["Confirmed", [lost("Main 5")], /^Breaker 5 · Main, Basement · lost power \w+ \d+$/],
  ["Confirmed", [link("Main 2/4"), lost("Garage 3")], /^Breaker 3 · Garage · lost power/],
  [
    "In doubt",
    [lost("Garage 1"), lost("Main 2/4"), stayed("Main 2/4")],
    /also stayed on\. Also recorded on Garage 1$/,
  ],
  ["Not tested", [link("Main 5")], "Listed on Main 5, not tested"],
  [
    "Not tested",
    [link("Garage 1"), lost("Main 2/4")],
    "Listed on Garage 1, not tested. Lost power with Main 2/4",
  ],
  [
    "Not tested",
    [lost("Main 5"), renumber("Main 5", 7)],
    "Listed on Main 7, not tested since it was slot 5",
  ],
  ["Somewhere in a panel", [link("Main 2/4")], "On the Garage panel, breaker unknown"],
  [
    "Somewhere in a panel",
    [lost("Main 2/4"), stayed("Garage 1"), stayed("Main 5")],
    "On the Garage panel, breaker unknown. Not Garage 1",
  ],
  ["Unknown", [], "Breaker unknown"],
  [
    "Unknown",
    [stayed("Garage 3"), stayed("Garage 1")],
    "Breaker unknown. Not Garage 1 or Garage 3",
  ],
])("%s, case %#, reads as it should", async (name, steps, text) => {
  const fixture = await after(steps);
  expect(ANSWER_NAMES[fixture.answer.kind]).toBe(name);
  expect(answerText(home.house(), fixture)).toEqual(
    text.source ? expect.stringMatching(text) : text,
  );
});
