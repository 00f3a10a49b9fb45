import { sortBy } from "../collections.js";
import { LIMITS } from "../records/limits.js";
import { cleanLine, nameKey, searchKey } from "../text/text.js";
import { fixturesIn } from "./fixtures.js";
import {
  ANY_ROOM_DEVICES,
  DEVICES_BY_KIND,
  DEVICES_BY_ROOM,
  IMPORTANT_DEVICES,
  ROOM_NAMES,
} from "./homeNames.js";

const KIND_BY_DEVICE = new Map(
  Object.entries(DEVICES_BY_KIND).flatMap(([kind, names]) => names.map((n) => [nameKey(n), kind])),
);
const IMPORTANT_KEYS = new Set(IMPORTANT_DEVICES.map(nameKey));

export const withoutNumber = (name) => name.replace(/ \d+$/, "");

export const distinctNames = (names) => {
  const byKey = new Map();
  for (const name of names) if (!byKey.has(nameKey(name))) byKey.set(nameKey(name), name);
  return [...byKey.values()];
};

/** The type and importance that a fixture of this name starts with. */
export function deviceDefaults(name) {
  const key = nameKey(withoutNumber(name));
  return { kind: KIND_BY_DEVICE.get(key) ?? "other", important: IMPORTANT_KEYS.has(key) };
}

/** "Outlet", or "Outlet 2" where that is taken. */
export function freeName(fixtures, name) {
  const taken = new Set(fixtures.map((fixture) => nameKey(fixture.name)));
  let free = name;
  for (let number = 2; taken.has(nameKey(free)); number += 1) {
    const suffix = ` ${number}`;
    // Cleaned as it will be stored, since the cut may fall on a space or inside an emoji.
    free = cleanLine(withoutNumber(name).slice(0, LIMITS.name - suffix.length) + suffix);
  }
  return free;
}

export const importantUnplaced = (house) =>
  house.important.filter(({ room, circuit }) => !room && !circuit);

export const waitingFixture = (house, name) =>
  importantUnplaced(house).find(
    (one) => nameKey(withoutNumber(one.name)) === nameKey(withoutNumber(name)),
  );

/**
 * The fixture that adding `name` to a room comes to. An important one that was named before the
 * walkdown, with no room or breaker yet, moves into the room in place of a twin.
 */
export function fixtureToAdd(house, roomId, name) {
  const waiting = roomId && waitingFixture(house, name);
  const free = freeName(fixturesIn(house, roomId), name);
  return { ...(waiting || deviceDefaults(name)), name: free, roomId };
}

const usualDevices = (roomName) =>
  DEVICES_BY_ROOM.find(([pattern]) => pattern.test(searchKey(roomName)))?.[1] ?? ANY_ROOM_DEVICES;

export const mentions = (label, name) => searchKey(label).includes(searchKey(name));

const spacedWords = (text) =>
  ` ${searchKey(text)
    .replace(/[\s,.:;/&+()'"-]+/g, " ")
    .trim()} `;

/** By whole words, plural or not: "Bedrooms" names Bedroom, and "Garden" does not name Den. */
export const labelNames = (label, name) =>
  [name, `${name}s`].some((form) => spacedWords(label).includes(spacedWords(form)));

/** Devices that suit a room, those in the circuit's label first. The order holds as they are added. */
export function devicesFor(room, label) {
  const usual = room ? usualDevices(room.name) : ANY_ROOM_DEVICES;
  const inLabel = (name) => labelNames(label, name);
  const named = Object.values(DEVICES_BY_KIND).flat().filter(inLabel);
  return distinctNames([...named, ...usual]);
}

/** Every device name on offer: those that suit the room, those in use, then the whole list. */
export const deviceNames = (house, room) =>
  distinctNames([
    ...devicesFor(room, ""),
    ...house.fixtures.map(({ name }) => withoutNumber(name)),
    ...Object.values(DEVICES_BY_KIND).flat(),
  ]);

/** Room names that this house lacks: the built-in list, then names used in any property. */
export function roomNames(house, usedNames = []) {
  const present = new Set(house.rooms.map(({ name }) => nameKey(name)));
  return distinctNames([...ROOM_NAMES, ...usedNames]).filter((name) => !present.has(nameKey(name)));
}

/** Rooms that a circuit's label names come first, then those where its device usually is. */
export const likelyRoomsFirst = (rooms, label) =>
  sortBy(rooms, ({ name }) => {
    if (labelNames(label, name)) return 0;
    return usualDevices(name).some((device) => nameKey(device) === nameKey(label)) ? 1 : 2;
  });

/** The first few of `names` that go on from what has been typed. */
export function matchingNames(names, typed, limit = 6) {
  const query = searchKey(typed.trim());
  return names.filter((name) => searchKey(name).includes(query) && name !== typed).slice(0, limit);
}
