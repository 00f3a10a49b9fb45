import * as fc from "fast-check";

import { CUTS, effectOn, NOT_RULED_OUT } from "../../src/rules/evidence/answers.js";
import { changesFor } from "../../src/rules/find/rounds.js";
import { warningsFor } from "../../src/rules/walkdown/warnings.js";
import { markFoundOff, skipRound } from "../../src/store/findThunks.js";
import { walkdown } from "../../src/store/walkdownSlice.js";
import { openTestDatabase } from "../support/records.js";
import { enterWiring, isAtOrBelow, wirings } from "../support/wirings.js";
import { LOST, pick, STILL, UNSURE } from "./support/helpers.js";
import { createWalker } from "./support/walker.js";

const roll = fc.noBias(fc.nat(9999));

/** What the user has switched and agreed to, kept apart from the app's own draft. */
const newUser = () => ({
  off: new Set(),
  foundOff: new Set(),
  agreed: new Set(),
  agreedNow: new Set(),
  knowsOfGroups: false,
});

function doAsTold({ walker, user }, share) {
  const { switchOn, switchOff } = changesFor(walker.walk());
  const moves = [
    ...switchOn.map(
      ({ circuitId }) =>
        () =>
          user.off.delete(circuitId),
    ),
    ...switchOff.map(
      ({ id }) =>
        () =>
          user.off.add(id),
    ),
  ];
  for (const move of moves.slice(0, Math.ceil(moves.length * share))) move();
}

function expectConsent({ walker, user }) {
  const { house, round } = walker.walk();
  expect(round.isLast || user.knowsOfGroups).toBe(true);
  for (const breaker of round.group) {
    expect([...user.foundOff].some((id) => isAtOrBelow(breaker, house.circuitById.get(id)))).toBe(
      false,
    );
    for (const fixture of house.important) {
      const effect = effectOn(fixture, breaker);
      if (effect === NOT_RULED_OUT) expect(user.agreed).toContain(fixture.id);
      if (effect !== CUTS) continue;
      expect(user.agreedNow).toContain(fixture.id);
      if (fixture !== round.fixture)
        expect([round.isLast, round.isProtected]).toEqual([true, true]);
    }
  }
}

async function answer(search, draw) {
  const { walker, user, home } = search;
  const { house, round } = walker.walk();
  doAsTold(search, 1);
  expect([...user.off].sort()).toEqual(round.group.map(({ id }) => id).sort());

  const wiredTo = house.circuitById.get(home.trueBreaker.get(round.fixture.id));
  const truth = round.group.some((off) => isAtOrBelow(wiredTo, off)) ? LOST : STILL;
  const result = pick([truth, truth, truth, truth, LOST, STILL, UNSURE], draw);
  const before = new Set(home.db.records.observations.keys());
  user.agreedNow.clear();
  await walker.answer(result);

  const saved = [...home.db.records.observations.values()].filter(({ id }) => !before.has(id));
  const [only] = round.group;
  const endsIt = result === LOST && round.group.length === 1 && only.feeds.length === 0;
  expect(saved).toMatchObject(
    endsIt ? [{ circuitId: only.id, fixtureId: round.fixture.id, result: LOST }] : [],
  );
}

async function reopen({ walker, user, home }, draw) {
  await walker.restart();
  Object.assign(user, { agreed: new Set(), agreedNow: new Set(), knowsOfGroups: false });
  await walker.open(
    walker.draft()?.find ? { resume: true } : { findId: pick(home.house().fixtures, draw).id },
  );
}

const MOVES = {
  reopen,
  answer,
  hasPower: ({ walker }) => walker.hasPower(),
  agree({ walker, user }) {
    const { house, round } = walker.walk();
    for (const { id } of Object.values(warningsFor(house, round.group)).flat()) {
      for (const agreed of [user.agreed, user.agreedNow]) agreed.add(id);
    }
    user.knowsOfGroups ||= !round.isLast;
    return walker.agree();
  },
  decline: ({ walker }) =>
    walker.press(walker.walk().round.isLast ? skipRound() : walkdown.paceChosen(true)),
  pace: ({ walker }, draw) => walker.press(walkdown.paceChosen(draw % 2 === 0)),
  halfDoneThenKilled: (search, draw) => (doAsTold(search, 0.5), reopen(search, draw)),
  halfDoneThenBack: (search) => (doAsTold(search, 0.5), search.walker.back()),
  async slipThenBack({ walker, user }, draw) {
    await walker.answer(pick([LOST, STILL, UNSURE], draw));
    if (walker.stage() === "relink") await walker.back();
    user.agreedNow.clear();
    await (walker.draft().receipt ? walker.undo() : walker.back());
  },
  alreadyOff({ walker, user }, draw) {
    const found = pick(
      changesFor(walker.walk()).switchOff.filter(({ id }) => !user.off.has(id)),
      draw,
    );
    return found && user.foundOff.add(found.id) && walker.press(markFoundOff([found.id]));
  },
  stop: ({ walker }) => walker.press(walkdown.leaving("summary")),
  back: ({ walker }) => walker.back(),
  again: ({ walker }) => walker.press(walkdown.searchRepeated()),
  tryThoseLeft: ({ walker }) => walker.press(walkdown.repeatDeclined()),
  relink: ({ walker }, draw) => walker.relink(pick(["keep", "move"], draw)),
  undo: ({ walker, user }) => walker.draft().receipt && (user.agreedNow.clear(), walker.undo()),
  backOn: ({ walker, user }) => (user.off.clear(), walker.backOn()),
};

const MOVES_AT = {
  findStart: ["hasPower", "hasPower", "hasPower", "back"],
  findWarning: ["agree", "agree", "agree", "agree", "decline", "back", "reopen"],
  findRound: [
    ...Array(7).fill("answer"),
    "pace",
    "halfDoneThenKilled",
    "halfDoneThenBack",
    "slipThenBack",
    "alreadyOff",
    "stop",
  ],
  findRepeat: ["again", "tryThoseLeft", "tryThoseLeft", "back"],
  findExhausted: ["again", "stop", "back"],
  relink: ["relink", "reopen"],
  switchBack: ["backOn", "backOn", "undo", "back", "reopen"],
  closed: ["reopen"],
};

test("with slips, skips and kills, nothing important is cut unasked, nothing off is forgotten, and no group is saved", async () => {
  const stagesMet = new Set();
  const steps = fc.array(fc.tuple(roll, roll), { minLength: 60, maxLength: 60 });
  const property = fc.asyncProperty(wirings, steps, async (wiring, draws) => {
    const home = await enterWiring((await openTestDatabase()).db, {
      ...wiring,
      tests: wiring.tests.slice(0, 5),
    });
    const search = { home, walker: createWalker(home), user: newUser() };
    const { walker, user } = search;
    for (const [which, draw] of draws) {
      await MOVES[pick(MOVES_AT[walker.stage()], which)](search, draw);
      stagesMet.add(walker.stage());
      if (walker.stage() === "findRound") expectConsent(search);
      const reminded = walker.reminded().map(({ circuitId }) => circuitId);
      expect([...user.off].filter((id) => !reminded.includes(id))).toEqual([]);
      expect(reminded.filter((id) => user.foundOff.has(id))).toEqual([]);
    }
  });
  await fc.assert(property, { seed: 16, numRuns: 30, endOnFailure: true });
  expect(stagesMet).toEqual(new Set(Object.keys(MOVES_AT)));
});
