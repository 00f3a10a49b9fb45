import { View } from "react-native";

import { useLook } from "../../context/LookContext.js";
import { countOf, dotted } from "../../rules/text.js";
import { IconButton } from "../Common/Buttons.js";

import { Card, Meter, Notice } from "../Common/Surfaces.js";
import { Tappable } from "../Common/Tappable.js";
import { Aside, Words } from "../Common/Words.js";

export function PropertyCard({ house, onOpen, onReview, onOptions }) {
  const { sheet } = useLook();
  const { circuits, tested, conflicts } = house.tally;
  const counts = [countOf(house.panels.length, "panel"), countOf(circuits, "circuit")];
  return (
    <Card>
      <Tappable style={sheet.stack} onPress={onOpen}>
        <View style={[sheet.tightStack, sheet.besideCorner]}>
          <Words kind="heading">{house.name}</Words>
          <Aside>{dotted(...counts, conflicts === 0 && "0 conflicts")}</Aside>
        </View>
        <Meter fraction={tested / circuits} />
        <Aside>{`${tested} of ${countOf(circuits, "breaker")} tested`}</Aside>
      </Tappable>
      {conflicts > 0 && (
        <Notice tone="bad" title={countOf(conflicts, "conflict")} onPress={onReview} />
      )}
      <View style={sheet.cardCorner}>
        <IconButton
          label={`Options for ${house.name}`}
          icon="more-horizontal"
          onPress={onOptions}
        />
      </View>
    </Card>
  );
}
