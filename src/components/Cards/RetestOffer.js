import { Button } from "../Common/Buttons.js";
import { Card } from "../Common/Surfaces.js";
import { BodyText } from "../Common/Texts.js";
import { useStartWalkdown } from "../Walkdown/useStartWalkdown.js";

/** For a circuit whose tests are all old. */
export function RetestOffer({ circuit }) {
  const startWalkdown = useStartWalkdown();
  return (
    <Card testID="retest-offer" title="Its tests are old">
      <BodyText>
        They were made before a move or a change to the panel. They stay in its history, but confirm
        nothing.
      </BodyText>
      <Button
        label={`Test ${circuit.slotName} again`}
        icon="repeat"
        onPress={() => startWalkdown({ circuitId: circuit.id })}
      />
    </Card>
  );
}
