import { groupBy, unique } from "../collections.js";
import { cuts, onOneFeed } from "../panel/feeders.js";
import { lostPower, placeKey, stayedOn, subjectKey } from "./status.js";

// A look is `{ key, kind, circuits, ... }`: an oddity that changes no status.

function fixtureLooks(fixtureId, observations, house) {
  const fixture = house.fixtureById.get(fixtureId);
  const own = fixture?.circuit;
  const circuitsOf = (some) => unique(some.map((o) => house.circuitById.get(o.circuitId)));
  const about = { fixtureId, name: fixture?.name ?? observations[0].subjectName, own };
  const looks = [];

  const lostOn = circuitsOf(observations.filter(lostPower));
  const claims = own ? unique([...lostOn, own]) : lostOn;
  const rivals = claims.filter((a) => claims.some((b) => !onOneFeed(a, b)));
  if (rivals.length > 0) {
    const seenOn = rivals.filter((circuit) => circuit !== own || lostOn.includes(own));
    looks.push({
      key: `two:${fixtureId}`,
      kind: "two_breakers",
      circuits: rivals,
      seenOn,
      ...about,
    });
  }

  const despite = own ? circuitsOf(observations.filter(stayedOn)).filter((c) => cuts(c, own)) : [];
  if (despite.length > 0) {
    const circuits = unique([...despite, own]);
    looks.push({ key: `on:${fixtureId}`, kind: "stayed_on", circuits, seenOn: despite, ...about });
  }
  return looks;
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
  const testedAs = unique(circuit.observations.filter(lostPower).map(({ slotName }) => slotName));
  if (testedAs.length === 0 || testedAs.includes(circuit.slotName)) return [];
  return [{ key: `slot:${circuit.id}`, kind: "other_slot", circuits: [circuit], testedAs }];
}

export function findLooks(house, observationsByFixture) {
  return [
    ...[...observationsByFixture].flatMap(([fixtureId, observations]) =>
      fixtureId ? fixtureLooks(fixtureId, observations, house) : [],
    ),
    ...house.circuits.flatMap((circuit) => [
      ...joinedRoomLooks(circuit, house),
      ...otherSlotLooks(circuit),
    ]),
  ];
}
