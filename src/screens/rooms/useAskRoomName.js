import { useAskName } from "../../components/Forms/useAskName.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { roomNames } from "../../rules/rooms/suggestions.js";
import { saveRoom } from "../../services/rooms.js";

/** `ask()` adds a room and `ask(room)` renames one. Resolves to its id unless cancelled. */
export function useAskRoomName() {
  const db = useDatabase();
  const house = useHouse();
  const askName = useAskName();
  return (room) =>
    askName({
      title: room ? "Rename room" : "Add room",
      field: "Room name",
      name: room?.name,
      suggestions: roomNames(
        house,
        [...db.records.rooms.values()].map(({ name }) => name),
      ),
      save: (name) => saveRoom(db, { id: room?.id, propertyId: house.id, name }),
    });
}
