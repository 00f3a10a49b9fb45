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

/** Names for `{ name, room }` subjects, with the room where a name repeats. */
export const tellApart = (subjects) =>
  subjects.map((subject) =>
    subjects.some((other) => other !== subject && other.name === subject.name)
      ? fixtureAndRoom(subject)
      : subject.name,
  );

/** Stands for a room's id among the fixtures that have none. */
export const NO_ROOM = "none";
