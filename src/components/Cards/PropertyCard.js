import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { conflictCountText } from "../../rules/evidence/statusText.js";
import { countOf, dotted } from "../../rules/text/text.js";
import { tallyStatus } from "../../styles/palettes.js";
import { SquareButton } from "../Common/Buttons.js";
import { Card, Meter, StatusNotice } from "../Common/Surfaces.js";
import { Tappable } from "../Common/Tappable.js";
import { BodyText, QuietText } from "../Common/Texts.js";

export function PropertyCard({ house, onOpen, onReview, onOptions }) {
  const { sheet } = useAppearance();
  const { circuits, tested, conflicts } = house.tally;
  const counts = [countOf(house.panels.length, "panel"), countOf(circuits, "circuit")];
  return (
    <Card>
      <Tappable style={sheet.stack} onPress={onOpen}>
        <View style={[sheet.tightStack, sheet.besideCorner]}>
          <BodyText kind="heading">{house.name}</BodyText>
          <QuietText>{dotted(...counts, conflicts === 0 && "0 conflicts")}</QuietText>
        </View>
        <Meter fraction={tested / circuits} />
        <QuietText>{`${tested} of ${countOf(circuits, "breaker")} tested`}</QuietText>
      </Tappable>
      {conflicts > 0 && (
        <StatusNotice
          of={tallyStatus(house.tally)}
          title={conflictCountText(house.tally)}
          onPress={onReview}
        />
      )}
      <View style={sheet.cardCorner}>
        <SquareButton
          label={`Options for ${house.name}`}
          icon="more-horizontal"
          onPress={onOptions}
        />
      </View>
    </Card>
  );
}
