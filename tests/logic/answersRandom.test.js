import * as fc from "fast-check";

import {
  CUTS,
  effectOn,
  isConfirmed,
  NOT_RULED_OUT,
  RULED_OUT,
} from "../../src/rules/evidence/answers.js";
import { ANSWER_NAMES } from "../../src/rules/evidence/answerText.js";
import { traceOutage } from "../../src/rules/evidence/outage.js";
import { searchProperty } from "../../src/rules/search/propertySearch.js";
import { warningsFor } from "../../src/rules/walkdown/warnings.js";
import { openTestDatabase } from "../support/records.js";
import { enterWiring, isAtOrBelow, wirings } from "../support/wirings.js";
import { LOST, STILL } from "./support/helpers.js";
import { createWalker } from "./support/walker.js";

async function onWirings(seed, options, check) {
  const kindsMet = new Set();
  const property = fc.asyncProperty(wirings, async (wiring) => {
    const home = await enterWiring((await openTestDatabase()).db, wiring, options);
    for (const { answer } of home.house().fixtures) kindsMet.add(answer.kind);
    await check(home, home.house());
  });
  await fc.assert(property, { seed, numRuns: 60 });
  return kindsMet;
}

test("true observations never rule out the true breaker or its feeders, and confirm no other", async () => {
  const kindsMet = await onWirings(11, {}, ({ trueBreaker }, house) => {
    for (const fixture of house.fixtures) {
      const wiredTo = house.circuitById.get(trueBreaker.get(fixture.id));
      const cutting = house.circuits.filter((breaker) => isAtOrBelow(wiredTo, breaker));
      expect(cutting.map((breaker) => effectOn(fixture, breaker))).not.toContain(RULED_OUT);
      if (isConfirmed(fixture))
        expect(fixture.answer.breakers.map(({ id }) => id)).toEqual([wiredTo.id]);
    }
  });
  expect([...kindsMet].sort()).toEqual([
    "confirmed",
    "in_doubt",
    "in_panel",
    "not_tested",
    "unknown",
  ]);
});

/** The rules at their plainest, with none of the app's derivation. */
function plainEffect({ circuitById }, { circuit: link, observations }, breaker) {
  const where = (result) =>
    observations.filter((o) => o.result === result).map((o) => circuitById.get(o.circuitId));
  const [lost, stayed] = [where(LOST), where(STILL)];
  const claims = link ? [link, ...lost] : lost;
  if (claims.some((claim) => isAtOrBelow(claim, breaker))) return CUTS;

  const inDoubt =
    stayed.some((off) => claims.some((claim) => isAtOrBelow(claim, off))) ||
    (link && lost.length > 0 && !lost.some((on) => isAtOrBelow(on, link) || isAtOrBelow(link, on)));
  const lowest = lost.filter((on) => !lost.some((other) => other !== on && isAtOrBelow(other, on)));
  const ruledOut =
    stayed.some((off) => isAtOrBelow(breaker, off)) ||
    (lost.length > 0 && !lowest.some((on) => isAtOrBelow(breaker, on)));
  return ruledOut && !inDoubt ? RULED_OUT : NOT_RULED_OUT;
}

const namesOf = (fixtures) => fixtures.map(({ name }) => name).sort();

function expectSearchAgrees(house) {
  for (const room of house.rooms) {
    const [{ groups }] = searchProperty(house, room.name).rooms;
    for (const fixture of room.fixtures) {
      expect(searchProperty(house, `${room.name} ${fixture.name}`).fixtures).toContain(fixture);
      const listedUnder = groups.filter(({ fixtures }) => fixtures.includes(fixture));
      expect(listedUnder.length).toBeGreaterThan(0);
      for (const { circuit } of listedUnder.filter((group) => group.circuit)) {
        expect(plainEffect(house, fixture, circuit)).toBe(CUTS);
      }
    }
  }
}

test("with slips too, search, warnings and the trace agree, and no instruction comes unwarned", async () => {
  const kindsMet = await onWirings(12, { slipEvery: 5 }, async (home, house) => {
    expectSearchAgrees(house);
    const walker = createWalker(home);
    for (const breaker of house.circuits) {
      const having = (effect, fixtures = house.important) =>
        namesOf(fixtures.filter((fixture) => plainEffect(house, fixture, breaker) === effect));
      const trace = traceOutage(house, [breaker]);
      for (const { cut, possible } of [trace.important, warningsFor(house, breaker)]) {
        expect([namesOf(cut), namesOf(possible)]).toEqual([having(CUTS), having(NOT_RULED_OUT)]);
      }
      const traced = [...trace.important.cut, ...trace.ordinary, ...trace.alsoPossible];
      expect(having(CUTS, traced)).toEqual(having(CUTS, house.fixtures));
      expect(having(RULED_OUT, traced)).toEqual([]);

      await walker.open({ circuitId: breaker.id });
      const isAtStake = having(RULED_OUT).length < house.important.length;
      expect(walker.stage()).toBe(isAtStake ? "warning" : "switchOff");
    }
  });
  expect(kindsMet).toEqual(new Set(Object.keys(ANSWER_NAMES)));
});
