import { memo, useMemo, useState } from "react";
import { ScrollView, View } from "react-native";
import { useDispatch, useSelector, useStore } from "react-redux";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { sortBy } from "../../rules/collections.js";
import { describeHouse } from "../../rules/records/house.js";
import { fixturesIn, NO_ROOM } from "../../rules/rooms/fixtures.js";
import {
  labelNames,
  likelyRoomsFirst,
  mentions,
  roomNames,
} from "../../rules/rooms/suggestions.js";
import { dotted } from "../../rules/text/text.js";
import { fixturesAmong } from "../../rules/walkdown/result.js";
import { selectDraft, selectTicks, walkdown } from "../../store/walkdownSlice.js";
import { openRoomNamed } from "../../store/walkdownThunks.js";
import { Chip, SquareButton } from "../Common/Buttons.js";
import { Heading } from "../Common/Texts.js";
import { useDialogs } from "../Common/useDialogs.js";
import { SearchBox } from "../Forms/Inputs.js";
import { useAskName } from "../Forms/useAskName.js";

const MOST_IN_STRIP = 10;
const MOST_IN_GRID = 30;

const placeOf = (fixture) => fixture.roomId ?? NO_ROOM;

/** The house's rooms, the likeliest for this circuit first, then rooms that one tap creates. */
function roomChoices(house, circuit, { roomId, ticks }) {
  const ticked = new Set(fixturesAmong(house, ticks).map(placeOf));
  const linked = new Set(circuit.fixtures.map(placeOf));
  const roomless = fixturesIn(house, null).length > 0 ? [{ id: NO_ROOM, name: "No room" }] : [];
  const suggested = roomNames(house).map((name) => ({ name }));

  const rank = ({ id, name }) => {
    if (id && id === roomId) return 0;
    if (ticked.has(id) || linked.has(id)) return 1;
    return id || labelNames(circuit.label, name) ? 2 : 3;
  };
  const likely = likelyRoomsFirst([...house.rooms, ...roomless, ...suggested], circuit.label);
  return sortBy(likely, rank);
}

const RoomChip = memo(function RoomChip({ id, name, isOpen }) {
  const db = useDatabase();
  const dispatch = useDispatch();
  const { attempt } = useDialogs();
  const ticks = useSelector((state) => {
    const house =
      id && selectDraft(state) && describeHouse(db.records, selectDraft(state).propertyId);
    return (
      house &&
      fixturesAmong(house, selectTicks(state)).filter((fixture) => placeOf(fixture) === id).length
    );
  });
  return id ? (
    <Chip
      label={dotted(name, ticks)}
      chosen={isOpen}
      onPress={() => dispatch(walkdown.entered({ roomId: id }))}
    />
  ) : (
    <Chip label={name} adds onPress={() => attempt(() => dispatch(openRoomNamed(name)))} />
  );
});

/** A strip of the likeliest rooms while one is open, and all of them laid out while none is. */
export function RoomChips({ circuit, roomId, besideHeading }) {
  const { sheet } = useAppearance();
  const house = useHouse();
  const store = useStore();
  const dispatch = useDispatch();
  const askName = useAskName();
  const [query, setQuery] = useState("");
  // As they were when the room opened, so that no chip moves.
  const [ticks] = useState(() => selectTicks(store.getState()));

  const chipFor = ({ id, name }) => (
    <RoomChip key={id ?? name} id={id} name={name} isOpen={id === roomId} />
  );
  const otherRoom = (
    <Chip
      label="Other room"
      adds
      onPress={() =>
        askName({
          title: "Add room",
          field: "Room name",
          save: (name) => dispatch(openRoomNamed(name)),
        })
      }
    />
  );
  const choices = useMemo(
    () => roomChoices(house, circuit, { roomId, ticks }),
    [house, circuit, roomId, ticks],
  );

  if (roomId) {
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={sheet.edgeToEdge}
        contentContainerStyle={sheet.chipStrip}
      >
        <SquareButton
          label="All rooms"
          icon="grid"
          onPress={() => dispatch(walkdown.entered({ roomId: null }))}
        />
        {choices.slice(0, MOST_IN_STRIP).map(chipFor)}
        {otherRoom}
      </ScrollView>
    );
  }
  return (
    <>
      <View style={sheet.spread}>
        <Heading>Which room?</Heading>
        {besideHeading}
      </View>
      {choices.length > MOST_IN_GRID && (
        <SearchBox label="Find a room" value={query} onChangeText={setQuery} />
      )}
      <View style={sheet.wrap}>
        {choices
          .filter(({ name }) => mentions(name, query.trim()))
          .slice(0, MOST_IN_GRID)
          .map(chipFor)}
        {otherRoom}
      </View>
    </>
  );
}
