import { View } from "react-native";

import { Button, Chip } from "../../components/Common/Buttons.js";
import { Icon } from "../../components/Common/Icon.js";
import { Card, Notice } from "../../components/Common/Surfaces.js";
import { BodyText, Heading, QuietText } from "../../components/Common/Texts.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { useAskName } from "../../components/Forms/useAskName.js";
import { StepPage } from "../../components/Walkdown/StepPage.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { tellApart } from "../../rules/rooms/fixtures.js";
import { MUST_NOT_LOSE_POWER } from "../../rules/rooms/homeNames.js";
import { findByName, listOf } from "../../rules/text/text.js";
import { BEFORE_YOU_START, WHEN_TO_STOP } from "../../rules/walkdown/walkdownText.js";
import { deleteFixture, markImportant } from "../../services/fixtures.js";
import { briefedSetting, saveSetting } from "../../services/settings.js";

export function BriefingCard({ onRead }) {
  const { sheet } = useAppearance();
  const db = useDatabase();
  const house = useHouse();
  const askName = useAskName();
  const { attempt } = useDialogs();
  const { important } = house;

  const add = (name) => markImportant(db, { propertyId: house.id, name });
  // Only a name without any record is taken back here. The others are changed in Rooms.
  const takeBack = ({ id, room, circuit, observations }) =>
    !room && !circuit && observations.length === 0 && attempt(() => deleteFixture(db, id));
  const finish = async () =>
    (await attempt(() => saveSetting(db, briefedSetting(house.id), Date.now()))) && onRead();

  return (
    <StepPage title="Before you start">
      <Card>
        {BEFORE_YOU_START.map((line) => (
          <View key={line} style={sheet.inline}>
            <Icon name="check" size={18} />
            <BodyText>{line}</BodyText>
          </View>
        ))}
        <Notice tone="bad" title="Stop and call an electrician">
          {WHEN_TO_STOP}
        </Notice>
        <Heading kind="strong">Is there anything that must not lose power?</Heading>
        <QuietText>Add it, and you will be warned before a breaker may cut it.</QuietText>
        <View style={sheet.wrap}>
          {MUST_NOT_LOSE_POWER.map((name) => {
            const declared = findByName(important, name);
            return declared ? (
              <Chip
                key={name}
                label={name}
                icon="check"
                role="checkbox"
                chosen
                onPress={() => takeBack(declared)}
              />
            ) : (
              <Chip key={name} label={name} adds onPress={() => attempt(() => add(name))} />
            );
          })}
          <Chip
            label="Something else"
            icon="edit-2"
            onPress={() =>
              askName({
                title: "Must not lose power",
                field: "Fixture name",
                confirm: "Add",
                save: add,
              })
            }
          />
        </View>
        {important.length > 0 && (
          <Notice icon="heart" title="Important:">
            {listOf(tellApart(important), 12)}
          </Notice>
        )}
      </Card>
      {/* After the card, so that a small screen cannot skip its question unseen. */}
      <Button label="I’m ready" kind="main" onPress={finish} />
    </StepPage>
  );
}
