import { groupBy, unique } from "../collections.js";
import { covers, deepest } from "../panel/feeders.js";
import { fixtureAndRoom } from "../rooms/fixtures.js";
import {
  findingOf,
  formerSlot,
  isOld,
  lostPower,
  placeKey,
  stayedOn,
  subjectKey,
} from "./observations.js";

// A look is `{ key, kind, circuits, ... }`: an oddity that changes no status.

/** The deepest breakers that claim a fixture, where they are not all on one feed. */
function rivalsFor(fixture, lostOn) {
  const own = fixture?.circuit;
  const rivals = deepest(own ? [...lostOn, own] : lostOn);
  const isMarkedSplit =
    fixture?.fedByBoth && rivals.length === 2 && rivals.every((rival) => lostOn.includes(rival));
  return rivals.length > 1 && !isMarkedSplit ? rivals : [];
}

/** At most one for a fixture. Where its results disagree, the conflict has said it all. */
function fixtureLooks(fixtureId, observations, house) {
  const fixture = house.fixtureById.get(fixtureId);
  const own = fixture?.circuit;
  const findings = [...groupBy(observations, ({ circuitId }) => circuitId)];
  const circuitsWhere = (finding) =>
    findings
      .filter(([, seen]) => findingOf(seen) === finding)
      .map(([id]) => house.circuitById.get(id));

  const lostOn = circuitsWhere("lost_power");
  const rivals = rivalsFor(fixture, lostOn);
  const claims = deepest(own ? [...lostOn, own] : lostOn);
  const despite = circuitsWhere("still_on").filter((off) =>
    claims.some((claim) => covers(off, claim)),
  );
  if (rivals.length + despite.length === 0) return [];

  const contradicted = claims.filter((claim) => despite.some((off) => covers(off, claim)));
  return {
    key: `fixture:${fixtureId}`,
    kind: "fixture",
    circuits: unique([...rivals, ...despite, ...contradicted]),
    fixtureId,
    name: fixture ? fixtureAndRoom(fixture) : observations[0].subjectName,
    own,
    lostOn: deepest(lostOn),
    despite,
  };
}

function joinedRoomLooks(circuit, house) {
  const roomNow = ({ fixtureId, roomId }) =>
    fixtureId ? house.fixtureById.get(fixtureId)?.room : house.roomById.get(roomId);
  const filedApart = (a, b) => placeKey(a) !== placeKey(b) && subjectKey(a) !== subjectKey(b);
  const looks = [];

  for (const [room, observations] of groupBy(circuit.observations, roomNow)) {
    if (!room || observations.every(({ roomId }) => roomId === room.id)) continue;
    const stayed = observations.filter(stayedOn);
    const lost = observations.find((a) => lostPower(a) && stayed.some((b) => filedApart(a, b)));
    if (!lost) continue;
    looks.push({
      key: `joined:${circuit.id}:${room.id}`,
      kind: "joined_room",
      circuits: [circuit],
      room,
      lost,
      stayed: stayed.find((other) => filedApart(lost, other)),
    });
  }
  return looks;
}

function otherSlotLooks(circuit) {
  const losses = circuit.observations.filter(lostPower);
  if (losses.length === 0 || !losses.every((loss) => isOld(loss, circuit))) return [];
  const moved = losses.filter((loss) => isOld({ ...loss, revision: circuit.revision }, circuit));
  const testedAs = unique(moved.map((loss) => formerSlot(loss, circuit)));
  return [{ key: `slot:${circuit.id}`, kind: "other_slot", circuits: [circuit], testedAs }];
}

export function findLooks(house) {
  return [
    ...[...house.observationsByFixture].flatMap(([fixtureId, observations]) =>
      fixtureId ? fixtureLooks(fixtureId, observations, house) : [],
    ),
    ...house.circuits.flatMap((circuit) => [
      ...joinedRoomLooks(circuit, house),
      ...otherSlotLooks(circuit),
    ]),
  ];
}
