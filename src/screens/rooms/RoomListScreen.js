import { View } from "react-native";

import { FixtureRow } from "../../components/Cards/FixtureRow.js";
import { Button, ButtonRow, SquareButton } from "../../components/Common/Buttons.js";
import { EmptyState, Notice } from "../../components/Common/Surfaces.js";
import { TabPage } from "../../components/Common/TabPage.js";
import { Heading, QuietText } from "../../components/Common/Texts.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { groupBy } from "../../rules/collections.js";
import { fixtureSummary, pathReasonText } from "../../rules/evidence/statusText.js";
import { breakerName } from "../../rules/panel/circuitText.js";
import { fixturesIn } from "../../rules/rooms/fixtures.js";
import { countOf, dotted } from "../../rules/text/text.js";
import { deleteRoom } from "../../services/rooms.js";
import { useAskRoomName } from "./useAskRoomName.js";

function RoomHeading({ room, conflicts }) {
  const { sheet } = useAppearance();
  const db = useDatabase();
  const house = useHouse();
  const openDetail = useOpenDetail();
  const askRoomName = useAskRoomName();
  const { chooseFrom, confirmDelete } = useDialogs();

  const deletion = {
    title: `Delete ${room.name}?`,
    message: `Its ${countOf(room.fixtures.length, "fixture")} and all observations are kept, without the room.`,
    remove: () => deleteRoom(db, room.id),
  };
  const options = [
    {
      label: "Add fixture here",
      icon: "plus",
      onPress: () => openDetail("FixtureEditor", { roomId: room.id }),
    },
    { label: "Rename room", icon: "edit-2", onPress: () => askRoomName(room) },
    { label: "Delete room", icon: "trash-2", onPress: () => confirmDelete(deletion) },
  ];

  return (
    <View style={[sheet.stack, sheet.sectionStart]}>
      <View style={sheet.inline}>
        <View style={sheet.grow}>
          <Heading>{room.name}</Heading>
          <QuietText>{countOf(room.fixtures.length, "fixture")}</QuietText>
        </View>
        {room.id && (
          <SquareButton
            label={`Options for ${room.name}`}
            icon="more-horizontal"
            onPress={() => chooseFrom(room.name, options)}
          />
        )}
      </View>
      {conflicts.map(({ circuit, path }) => (
        <Notice
          key={circuit.id}
          tone="bad"
          title="Conflict"
          onPress={() => openDetail("CircuitDetail", { circuitId: circuit.id })}
        >
          {`on ${breakerName(house, circuit)}: ${pathReasonText(path)}`}
        </Notice>
      ))}
    </View>
  );
}

function roomRows(house) {
  const conflicted = house.circuits.flatMap((circuit) =>
    circuit.paths.filter(({ status }) => status === "conflict").map((path) => ({ circuit, path })),
  );
  const byRoom = groupBy(conflicted, ({ path }) => path.key);
  const roomless = fixturesIn(house, null);
  const rooms =
    roomless.length > 0 ? [...house.rooms, { name: "No room", fixtures: roomless }] : house.rooms;
  return rooms.flatMap((room) => [
    { key: `room:${room.id}`, heading: { room, conflicts: byRoom.get(room.id) ?? [] } },
    ...room.fixtures,
  ]);
}

export function RoomListScreen() {
  const house = useHouse();
  const openDetail = useOpenDetail();
  const askRoomName = useAskRoomName();
  const renderItem = ({ item }) =>
    item.heading ? (
      <RoomHeading {...item.heading} />
    ) : (
      <FixtureRow
        fixture={item}
        detail={fixtureSummary(house, item)}
        conflicted={item.circuit?.status === "conflict"}
      />
    );

  return (
    <TabPage
      subtitle={dotted(
        countOf(house.rooms.length, "room"),
        countOf(house.fixtures.length, "fixture"),
      )}
      list={{
        data: roomRows(house),
        renderItem,
        ListEmptyComponent: (
          <EmptyState
            icon="home"
            title="No rooms yet"
            text="Add them here, or as you go in a walkdown."
          />
        ),
      }}
      footer={
        <ButtonRow>
          <Button label="Add room" onPress={askRoomName} />
          <Button label="Add fixture" kind="main" onPress={() => openDetail("FixtureEditor", {})} />
        </ButtonRow>
      }
    />
  );
}
