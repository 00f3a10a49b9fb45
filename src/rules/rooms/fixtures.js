import { groupBy, unique } from "../collections.js";
import { listOf } from "../text/text.js";

export const FIXTURE_KINDS = {
  light: "Light",
  outlet: "Outlet",
  appliance: "Appliance",
  area: "Area",
  other: "Other",
};

export const fixturesIn = (house, roomId) =>
  house.roomById.get(roomId)?.fixtures ?? house.fixtures.filter(({ room }) => !room);

export const fixtureAndRoom = ({ name, room }) => (room ? `${name} (${room.name})` : name);

const MOST_PER_ROOM = 3;

/** "Toaster and Kettle (Kitchen); Lamp (Den)", for `{ name, room }` subjects. */
export const namesByRoom = (subjects) =>
  [...groupBy(subjects, ({ room }) => room ?? null)]
    .map(([room, own]) =>
      fixtureAndRoom({ name: listOf(unique(own.map(({ name }) => name)), MOST_PER_ROOM), room }),
    )
    .join("; ");

/** Their rooms, or their own names where they have none. */
export const placesText = (subjects) =>
  listOf(unique(subjects.map(({ name, room }) => room?.name ?? name)), 3);

/** Names for `{ name, room }` subjects, with the room where a name repeats. */
export const tellApart = (subjects) =>
  subjects.map((subject) =>
    subjects.some((other) => other !== subject && other.name === subject.name)
      ? fixtureAndRoom(subject)
      : subject.name,
  );

/** Stands for a room's id among the fixtures that have none. */
export const NO_ROOM = "none";
