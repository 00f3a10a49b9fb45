import { useState } from "react";
import { FlatList, View } from "react-native";
import { useDispatch } from "react-redux";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { groupBy, sortBy } from "../../rules/collections.js";
import { fixturesIn, NO_ROOM } from "../../rules/rooms/fixtures.js";
import {
  labelNames,
  likelyRoomsFirst,
  mentions,
  roomNames,
} from "../../rules/rooms/suggestions.js";
import { dotted, findByName } from "../../rules/text/text.js";
import { fixturesAmong } from "../../rules/walkdown/result.js";
import { saveRoom } from "../../services/rooms.js";
import { walkdown } from "../../store/walkdownSlice.js";
import { Chip, SquareButton } from "../Common/Buttons.js";
import { Heading } from "../Common/Texts.js";
import { useDialogs } from "../Common/useDialogs.js";
import { SearchBox } from "../Forms/Inputs.js";
import { useAskName } from "../Forms/useAskName.js";

const MOST_IN_GRID = 30;

/** The house's rooms, the likeliest for this circuit first, then rooms that one tap creates. */
function roomChoices(house, circuit, { roomId, ticks }) {
  const placeOf = (fixture) => fixture.roomId ?? NO_ROOM;
  const ticked = groupBy(fixturesAmong(house, ticks), placeOf);
  const linked = new Set(circuit.fixtures.map(placeOf));
  const roomless = fixturesIn(house, null).length > 0 ? [{ id: NO_ROOM, name: "No room" }] : [];
  const suggested = roomNames(house).map((name) => ({ name }));

  const rank = ({ id, name }) => {
    if (id && id === roomId) return 0;
    if (ticked.has(id) || linked.has(id)) return 1;
    return id || labelNames(circuit.label, name) ? 2 : 3;
  };
  const likely = likelyRoomsFirst([...house.rooms, ...roomless, ...suggested], circuit.label);
  return sortBy(likely, rank).map(({ id, name }) => ({ id, name, ticks: ticked.get(id)?.length }));
}

/** A strip of rooms while one is open, and all of them laid out while none is. */
export function RoomChips({ circuit, draft, besideHeading }) {
  const { sheet } = useAppearance();
  const db = useDatabase();
  const house = useHouse();
  const dispatch = useDispatch();
  const askName = useAskName();
  const { attempt } = useDialogs();
  const [query, setQuery] = useState("");

  const open = (roomId) => dispatch(walkdown.entered({ roomId }));
  const openNamed = async (name) =>
    open(findByName(house.rooms, name)?.id ?? (await saveRoom(db, { propertyId: house.id, name })));

  const chipFor = ({ id, name, ticks }) =>
    id ? (
      <Chip
        key={id}
        label={dotted(name, ticks)}
        chosen={id === draft.roomId}
        onPress={() => open(id)}
      />
    ) : (
      <Chip key={name} label={name} adds onPress={() => attempt(() => openNamed(name))} />
    );
  const otherRoom = (
    <Chip
      label="Other room"
      adds
      onPress={() => askName({ title: "Add room", field: "Room name", save: openNamed })}
    />
  );
  const choices = roomChoices(house, circuit, draft);

  if (draft.roomId) {
    return (
      <FlatList
        horizontal
        data={choices}
        keyExtractor={({ id, name }) => id ?? name}
        renderItem={({ item }) => chipFor(item)}
        initialNumToRender={6}
        showsHorizontalScrollIndicator={false}
        style={sheet.edgeToEdge}
        contentContainerStyle={sheet.chipStrip}
        ListHeaderComponent={
          <SquareButton label="All rooms" icon="grid" onPress={() => open(null)} />
        }
        ListFooterComponent={otherRoom}
      />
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
