import { effectOn, RULED_OUT } from "../evidence/answers.js";
import { cutNothing } from "../evidence/progress.js";
import { isFeeder } from "../panel/feeders.js";
import { suggestsTwoPoles } from "../panel/labelHints.js";
import { hintsAt, isSpareLabel } from "../rooms/labelWords.js";
import { withoutNumber } from "../rooms/suggestions.js";

// How much likelier than any other a breaker is to be a fixture's own. The factors are rough: they
// only set the order of the search, and none rules a breaker out.

const FACTORS = {
  onRecord: 60,
  labelNamesIt: 20,
  labelNamesRoom: 6,
  labelNamesKind: 2,
  feedsRoom: 4,
  feedsItsLikeInRoom: 4,
  twoPolesForLargeAppliance: 10,
  twoPolesForAnythingElse: 0.15,
  fifteenAmpsForLight: 2,
  seemsSpare: 0.1,
};

function cluesFor(fixture, circuit, neighbours) {
  const { label, poles, amps, multiWire } = circuit;
  const { name, kind, room, answer } = fixture;
  const isLarge = suggestsTwoPoles(withoutNumber(name));
  const isOnTwoPoles = poles > 1 && !multiWire;
  const stayedOnHere = answer.stayedWith.includes(circuit);
  return {
    onRecord: answer.cutBy.includes(circuit) && !stayedOnHere,
    labelNamesIt: !["light", "outlet"].includes(kind) && hintsAt(label, name),
    labelNamesRoom: Boolean(room) && hintsAt(label, room.name),
    labelNamesKind: ["light", "outlet"].includes(kind) && hintsAt(label, kind),
    feedsRoom: neighbours.length > 0,
    feedsItsLikeInRoom: neighbours.some((neighbour) => neighbour.kind === kind),
    twoPolesForLargeAppliance: isOnTwoPoles && isLarge,
    twoPolesForAnythingElse: isOnTwoPoles && !isLarge && !isFeeder(circuit),
    fifteenAmpsForLight: kind === "light" && amps === 15,
    seemsSpare: isSpareLabel(label) || cutNothing(circuit),
  };
}

const weightsByFixture = new WeakMap();

/** The weight of each breaker that is not ruled out. A feeder has one only if nothing is entered below it. */
export function candidatesFor(house, fixture) {
  if (!weightsByFixture.has(fixture)) {
    const others = (fixture.room?.fixtures ?? []).filter((other) => other !== fixture);
    const weightOf = (circuit) => {
      const neighbours = others.filter(({ answer }) => answer.breakers.includes(circuit));
      return Object.entries(cluesFor(fixture, circuit, neighbours)).reduce(
        (weight, [clue, holds]) => (holds ? weight * FACTORS[clue] : weight),
        1,
      );
    };
    const candidates = house.circuits.filter(
      (circuit) => circuit.lastBelow === circuit.order && effectOn(fixture, circuit) !== RULED_OUT,
    );
    weightsByFixture.set(
      fixture,
      new Map(candidates.map((circuit) => [circuit, weightOf(circuit)])),
    );
  }
  return weightsByFixture.get(fixture);
}
