import { useDialogs } from "../../components/Common/useDialogs.js";
import { useAskName } from "../../components/Forms/useAskName.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { observationsLeftTo } from "../../rules/evidence/places.js";
import { statusChanges } from "../../rules/evidence/review.js";
import { statusAndReason } from "../../rules/evidence/statusText.js";
import { breakerName } from "../../rules/panel/circuitText.js";
import { describeHouse } from "../../rules/records/house.js";
import { roomNames } from "../../rules/rooms/suggestions.js";
import { capitalise, cleanLine, countOf } from "../../rules/text/text.js";
import { deleteRoom, saveRoom } from "../../services/rooms.js";

const MOST_CHANGES = 6;

/** Which statuses `callService(db)` would change, a line each, without changing any. */
async function statusNews(db, house, callService) {
  const after = describeHouse(await db.rehearse(callService), house.id);
  const lines = statusChanges(house, after).map(
    ({ circuit, changed }) =>
      `${capitalise(breakerName(house, circuit))} will read ${statusAndReason(changed)}, not ${statusAndReason(circuit)}.`,
  );
  if (lines.length === 0) return "No breaker’s status changes.";
  const more = lines.length - MOST_CHANGES;
  return [
    ...lines.slice(0, MOST_CHANGES),
    ...(more > 0 ? [`${more} more will change too.`] : []),
  ].join("\n");
}

export function useDeleteRoom() {
  const db = useDatabase();
  const house = useHouse();
  const { attempt, confirmDelete } = useDialogs();
  return ({ id, name, fixtures }) =>
    attempt(async () => {
      const remove = (database) => deleteRoom(database, id);
      confirmDelete({
        title: `Delete ${name}?`,
        message: `Its ${countOf(fixtures.length, "fixture")} will have no room. All observations are kept.\n\n${await statusNews(db, house, remove)}`,
        remove: () => remove(db),
      });
    });
}

/** `ask()` adds a room and `ask(room)` renames one. Resolves to its id unless cancelled. */
export function useAskRoomName() {
  const db = useDatabase();
  const house = useHouse();
  const askName = useAskName();
  const { ask, attempt } = useDialogs();

  return async (room) => {
    const saveAs = (name) => (database) =>
      saveRoom(database, { id: room?.id, propertyId: house.id, name });

    // Places never part again, so a rename that joins two is asked about first.
    async function saveOrAsk(name) {
      const inherited = room ? observationsLeftTo(house, cleanLine(name)) : [];
      if (inherited.length === 0) return { id: await saveAs(name)(db) };
      const source = inherited.some(({ roomId }) => roomId) ? "deleted room" : "area";
      const message = `${room.name} will take over ${countOf(inherited.length, "observation")} of the ${source} of that name, but no fixtures. This cannot be undone.\n\n${await statusNews(db, house, saveAs(name))}`;
      return {
        name,
        question: { title: `Rename to ${cleanLine(name)}?`, message, confirm: "Rename" },
      };
    }

    const { id, name, question } =
      (await askName({
        title: room ? "Rename room" : "Add room",
        field: "Room name",
        name: room?.name,
        suggestions: roomNames(
          house,
          [...db.records.rooms.values()].map((used) => used.name),
        ),
        save: saveOrAsk,
      })) ?? {};
    if (!question) return id;
    return (await ask(question)) && (await attempt(() => saveAs(name)(db))) ? room.id : undefined;
  };
}
