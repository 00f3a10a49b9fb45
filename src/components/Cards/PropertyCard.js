import { View } from "react-native";

import { useLook } from "../../context/LookContext.js";
import { countOf, dotted } from "../../rules/text.js";
import { IconButton } from "../Common/Buttons.js";
import { ConflictCount } from "../Common/Pills.js";
import { Card, Meter } from "../Common/Surfaces.js";
import { Tappable } from "../Common/Tappable.js";
import { Aside, Words } from "../Common/Words.js";

export function PropertyCard({ house, onOpen, onReview, onOptions }) {
  const { sheet } = useLook();
  const { circuits, tested, conflicts } = house.tally;
  return (
    <Card>
      <Tappable style={sheet.stack} onPress={onOpen}>
        <Words kind="heading">{house.name}</Words>
        <Aside>
          {dotted(
            countOf(house.panels.length, "panel"),
            countOf(circuits, "circuit"),
            conflicts === 0 && "0 conflicts",
          )}
        </Aside>
        <Meter fraction={tested / circuits} />
      </Tappable>
      <View style={sheet.inline}>
        <View style={[sheet.grow, sheet.spread]}>
          <Aside>{`${tested} of ${countOf(circuits, "breaker")} tested`}</Aside>
          {conflicts > 0 && (
            <Tappable style={sheet.pillButton} onPress={onReview}>
              <ConflictCount count={conflicts} />
            </Tappable>
          )}
        </View>
        <IconButton
          label={`Options for ${house.name}`}
          icon="more-horizontal"
          onPress={onOptions}
        />
      </View>
    </Card>
  );
}
