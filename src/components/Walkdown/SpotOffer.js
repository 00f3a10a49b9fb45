import { ScrollView } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { spotsFor } from "../../rules/walkdown/roomRows.js";
import { describeFixture } from "../../services/fixtures.js";
import { Chip } from "../Common/Buttons.js";
import { QuietText } from "../Common/Texts.js";
import { useDialogs } from "../Common/useDialogs.js";

/** For an outlet that was just added: one tap names it after where it is. */
export function SpotOffer({ fixture, onNamed }) {
  const { sheet } = useAppearance();
  const db = useDatabase();
  const { attempt } = useDialogs();
  const rename = async (name) =>
    (await attempt(() => describeFixture(db, fixture.id, { name }))) && onNamed();
  return (
    <ScrollView
      key={fixture.id}
      horizontal
      role="group"
      aria-label={`Where is ${fixture.name}?`}
      showsHorizontalScrollIndicator={false}
      style={sheet.edgeToEdge}
      contentContainerStyle={sheet.spotStrip}
    >
      <QuietText kind="fine" style={sheet.spotQuestion}>{`Where is\n${fixture.name}?`}</QuietText>
      {spotsFor(fixture).map(({ spot, name }) => (
        <Chip key={spot} label={spot} onPress={() => rename(name)} />
      ))}
    </ScrollView>
  );
}
