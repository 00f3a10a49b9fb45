import { View } from "react-native";
import { useDispatch } from "react-redux";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { areaFields, readFields } from "../../rules/records/fields.js";
import { deviceNames, walkdownSuggestions } from "../../rules/rooms/suggestions.js";
import { addNamedFixture } from "../../services/fixtures.js";
import { walkdown } from "../../store/walkdownSlice.js";
import { Chip } from "../Common/Buttons.js";
import { useDialogs } from "../Common/useDialogs.js";
import { useAskName } from "../Forms/useAskName.js";

/** One tap creates a fixture that suits the open room, already ticked. Any name or area can be typed. */
export function AddSubjectChips({ circuit, draft: { roomId, addedIds } }) {
  const { sheet } = useAppearance();
  const db = useDatabase();
  const house = useHouse();
  const dispatch = useDispatch();
  const askName = useAskName();
  const { attempt } = useDialogs();
  const room = house.roomById.get(roomId);
  const offered = room ? walkdownSuggestions(house, room, circuit.label, addedIds) : [];

  async function add(name) {
    const fixtureId = await addNamedFixture(db, { propertyId: house.id, roomId: room?.id, name });
    // One that was only moved into the room is the user's earlier entry, and not removable here.
    const isNew = !house.fixtureById.has(fixtureId);
    dispatch(isNew ? walkdown.fixtureAdded(fixtureId) : walkdown.ticked([{ fixtureId }]));
  }
  const typeFixture = () =>
    askName({
      title: "Add fixture",
      field: "Fixture name",
      suggestions: deviceNames(house, room),
      confirm: "Add",
      save: add,
    });
  const typeArea = () =>
    askName({
      title: "Name an area",
      message: "For a place that is not one fixture, such as “Back porch”.",
      field: "Area",
      confirm: "Add",
      save: (name) =>
        void dispatch(walkdown.ticked([{ areaText: readFields(areaFields, { name }).name }])),
    });

  return (
    <View role="group" aria-label="Add what you checked" style={sheet.wrap}>
      {offered.map(({ name, label, added }) =>
        added ? (
          <Chip
            key={name}
            label={label}
            icon="check"
            aria-label={`${label}, added`}
            onPress={() => dispatch(walkdown.ticked([{ fixtureId: added.id }]))}
          />
        ) : (
          <Chip key={name} label={label} adds onPress={() => attempt(() => add(name))} />
        ),
      )}
      {roomId && <Chip label="Other fixture" icon="edit-2" onPress={typeFixture} />}
      <Chip label="An area" icon="edit-2" onPress={typeArea} />
    </View>
  );
}
