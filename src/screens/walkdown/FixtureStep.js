import { memo, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { useIsPageHidden } from "../../components/Common/KeptPage.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { AddSubjectChips } from "../../components/Walkdown/AddSubjectChips.js";
import { LabelOffer } from "../../components/Walkdown/LabelOffer.js";
import { RoomChips } from "../../components/Walkdown/RoomChips.js";
import { RoomRow } from "../../components/Walkdown/RoomRow.js";
import { SaveNotice } from "../../components/Walkdown/SaveNotice.js";
import { SpotOffer } from "../../components/Walkdown/SpotOffer.js";
import { StepPage, useNoticeFitsFooter } from "../../components/Walkdown/StepPage.js";
import {
  AllLinked,
  AreaRows,
  NothingLostChip,
  StepButtons,
} from "../../components/Walkdown/TickControls.js";
import { useMayDropTicks } from "../../components/Walkdown/useMayDropTicks.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { isOld, lostPower } from "../../rules/evidence/observations.js";
import { deviceDefaults } from "../../rules/rooms/suggestions.js";
import {
  layOutRoom,
  rowsToDraw,
  spotsFor,
  withFixture,
  withMoreOffers,
} from "../../rules/walkdown/roomRows.js";
import { ALREADY_OFF } from "../../rules/walkdown/walkdownText.js";
import { addTicked, findAlreadyOff } from "../../store/walkdownThunks.js";

/** The places on offer for an `outlet` that was just added, until step 3. Otherwise the last save. */
function RoomNotice({ outlet, onOfferEnd }) {
  // On a cramped screen the offer would have to go above the rows, and so move them.
  const fitsFooter = useNoticeFitsFooter();
  const isOver = useIsPageHidden() && Boolean(outlet);
  useEffect(() => void (isOver && onOfferEnd()), [isOver, onOfferEnd]);
  return fitsFooter && outlet && spotsFor(outlet).length > 0 ? (
    <SpotOffer fixture={outlet} onNamed={onOfferEnd} />
  ) : (
    <SaveNotice />
  );
}

/** One room, laid out as it opens. */
export const FixtureStep = memo(function FixtureStep({ circuit, roomId, menu }) {
  const house = useHouse();
  const { sheet } = useAppearance();
  const dispatch = useDispatch();
  const { attempt } = useDialogs();
  const mayDropTicks = useMayDropTicks();
  const list = useRef(null);
  const [layout, setLayout] = useState(() => layOutRoom(house, circuit, roomId));
  const [unplacedId, setUnplacedId] = useState(null);

  const add = useCallback(
    async ({ key, name, result }) => {
      const fixtureId = await dispatch(addTicked({ name, result }));
      setLayout((before) => withFixture(before, { key, name, fixtureId }));
      if (deviceDefaults(name).kind === "outlet") setUnplacedId(fixtureId);
    },
    [dispatch],
  );
  const addSuggested = useCallback((offer) => attempt(() => add(offer)), [attempt, add]);
  async function addTyped(name) {
    await add({ name });
    requestAnimationFrame(() => list.current?.scrollToEnd());
  }
  const renderItem = useCallback(
    ({ item: { key, ...row } }) => <RoomRow rowKey={key} {...row} onAdd={addSuggested} />,
    [addSuggested],
  );
  const rows = useMemo(
    () => rowsToDraw(house, layout, { roomId, circuit }),
    [house, layout, roomId, circuit],
  );

  const leaveOff = async () =>
    (await mayDropTicks("A breaker that was already off shows nothing.")) &&
    dispatch(findAlreadyOff());
  const spareChip = !circuit.observations.some((o) => lostPower(o) && !isOld(o, circuit)) && (
    <NothingLostChip />
  );

  return (
    <StepPage
      step={2}
      title="What did you check?"
      menu={[{ label: ALREADY_OFF, icon: "slash", onPress: leaveOff }, ...menu]}
      notice={
        <RoomNotice
          outlet={house.fixtureById.get(unplacedId)}
          onOfferEnd={() => setUnplacedId(null)}
        />
      }
      footer={<StepButtons circuit={circuit} roomId={roomId} />}
      list={{
        ref: list,
        data: rows,
        renderItem,
        initialNumToRender: 8,
        ListFooterComponent: (
          <View style={sheet.stack}>
            <AreaRows />
            <AddSubjectChips
              roomId={roomId}
              onMore={layout.more.length > 0 && (() => setLayout(withMoreOffers))}
              onTyped={addTyped}
            >
              {roomId && spareChip}
            </AddSubjectChips>
            <LabelOffer circuit={circuit} />
          </View>
        ),
      }}
    >
      <RoomChips circuit={circuit} roomId={roomId} besideHeading={spareChip} />
      <AllLinked circuit={circuit} />
    </StepPage>
  );
});
