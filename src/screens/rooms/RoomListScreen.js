import { View } from "react-native";

import { FixtureRow } from "../../components/Cards/FixtureRow.js";
import { Button, ButtonRow, SquareButton } from "../../components/Common/Buttons.js";
import { EmptyState, StatusNotice } from "../../components/Common/Surfaces.js";
import { TabPage } from "../../components/Common/TabPage.js";
import { Heading, QuietText } from "../../components/Common/Texts.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { groupBy } from "../../rules/collections.js";
import { pathReasonText } from "../../rules/evidence/statusText.js";
import { breakersName } from "../../rules/panel/circuitText.js";
import { fixturesIn, NO_ROOM } from "../../rules/rooms/fixtures.js";
import { countOf, dotted } from "../../rules/text/text.js";
import { useAskRoomName, useDeleteRoom } from "./useRoomActions.js";

function RoomHeading({ room, conflicts }) {
  const { sheet } = useAppearance();
  const house = useHouse();
  const openDetail = useOpenDetail();
  const askRoomName = useAskRoomName();
  const { chooseFrom } = useDialogs();
  const deleteRoomAfterAsking = useDeleteRoom();
  const options = [
    {
      label: "Add fixture here",
      icon: "plus",
      onPress: () => openDetail("FixtureEditor", { roomId: room.id }),
    },
    { label: "Rename room", icon: "edit-2", onPress: () => askRoomName(room) },
    { label: "Delete room", icon: "trash-2", onPress: () => deleteRoomAfterAsking(room) },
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
      {[...groupBy(conflicts, ({ path }) => path.reason)].map(([reason, alike]) => (
        <StatusNotice
          key={reason}
          of={alike[0].path}
          title="Conflict"
          onPress={() =>
            alike.length > 1
              ? openDetail("Review")
              : openDetail("CircuitDetail", { circuitId: alike[0].circuit.id })
          }
        >
          {`on ${breakersName(
            house,
            alike.map(({ circuit }) => circuit),
          )}: ${pathReasonText({ reason })}`}
        </StatusNotice>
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
    { key: `room:${room.id}`, heading: { room, conflicts: byRoom.get(room.id ?? NO_ROOM) ?? [] } },
    ...room.fixtures,
  ]);
}

export function RoomListScreen() {
  const house = useHouse();
  const openDetail = useOpenDetail();
  const askRoomName = useAskRoomName();
  const renderItem = ({ item }) =>
    item.heading ? <RoomHeading {...item.heading} /> : <FixtureRow fixture={item} underRoom />;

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
