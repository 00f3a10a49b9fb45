import { View } from "react-native";
import { useDispatch } from "react-redux";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { answerText } from "../../rules/evidence/answerText.js";
import { areaFields, fixtureFields, readFields } from "../../rules/records/fields.js";
import { fixtureAndRoom, fixturesIn } from "../../rules/rooms/fixtures.js";
import { deviceNames, freeName } from "../../rules/rooms/suggestions.js";
import { findByName } from "../../rules/text/text.js";
import { walkdown } from "../../store/walkdownSlice.js";
import { Chip } from "../Common/Buttons.js";
import { useDialogs } from "../Common/useDialogs.js";
import { useAskName } from "../Forms/useAskName.js";

/** What follows step 2's rows: the other suggestions, and typing any fixture or area. */
export function AddSubjectChips({ roomId, onMore, onTyped, children }) {
  const { sheet } = useAppearance();
  const house = useHouse();
  const dispatch = useDispatch();
  const askName = useAskName();
  const { ask, attempt } = useDialogs();

  async function addOrOffer(typed) {
    const { name } = readFields(fixtureFields, { name: typed });
    const namesake = findByName(fixturesIn(house, roomId), name);
    return namesake ? { namesake } : onTyped(name);
  }
  async function typeFixture() {
    const { namesake } =
      (await askName({
        title: "Add fixture",
        field: "Fixture name",
        suggestions: deviceNames(house, house.roomById.get(roomId)),
        confirm: "Add",
        save: addOrOffer,
      })) ?? {};
    if (!namesake) return;
    const isSame = await ask({
      title: `${fixtureAndRoom(namesake)} is already listed`,
      message: `${answerText(house, namesake)}.`,
      confirm: "Tick that one",
      cancel: `Add ${freeName(fixturesIn(house, roomId), namesake.name)}`,
    });
    if (isSame) dispatch(walkdown.ticked([{ fixtureId: namesake.id }]));
    // Dismissing the question is neither answer.
    else if (isSame === false) await attempt(() => onTyped(namesake.name));
  }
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
      {onMore && (
        <Chip label="More" aria-label="More suggestions" icon="chevron-down" onPress={onMore} />
      )}
      {roomId && <Chip label="Other fixture" icon="edit-2" onPress={typeFixture} />}
      <Chip label="An area" icon="edit-2" onPress={typeArea} />
      {children}
    </View>
  );
}
