import { View } from "react-native";
import { useSelector } from "react-redux";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { progressText } from "../../rules/evidence/statusText.js";
import { whereText } from "../../rules/panel/circuitText.js";
import { fixtureAndRoom } from "../../rules/rooms/fixtures.js";
import { dotted } from "../../rules/text/text.js";
import { withoutPowerText } from "../../rules/walkdown/walkdownText.js";
import { warningsFor } from "../../rules/walkdown/warnings.js";
import { selectDraft } from "../../store/walkdownSlice.js";
import { Icon } from "../Common/Icon.js";
import { Page } from "../Common/Page.js";
import { ErrorNotice, Notice } from "../Common/Surfaces.js";
import { BodyText } from "../Common/Texts.js";
import { useIsNarrow } from "../Common/useIsNarrow.js";

const STEPS = ["Circuit", "Fixture", "Result"];

function OffBar({ circuit }) {
  const { sheet } = useAppearance();
  const important = withoutPowerText(warningsFor(useHouse(), circuit).cut.map(fixtureAndRoom));
  return (
    <View accessible testID="off-bar" style={sheet.offBar}>
      <Icon name="power" tone="onFill" size={26} />
      <View style={sheet.grow}>
        <BodyText
          kind={useIsNarrow() ? "strong" : "heading"}
          tone="onFill"
        >{`Breaker ${circuit.slotName} should be OFF`}</BodyText>
        <BodyText kind="detail" tone="onFill">
          {whereText(circuit)}
        </BodyText>
        {important && (
          <BodyText kind="label" tone="onFill">
            {important}
          </BodyText>
        )}
      </View>
    </View>
  );
}

function Stepper({ step }) {
  const { sheet } = useAppearance();
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${step} of 3: ${STEPS[step - 1]}`}
      style={sheet.stepper}
    >
      {STEPS.map((name, index) => (
        <View key={name} style={[sheet.step, index < step && sheet.stepReached]}>
          <BodyText
            kind="tag"
            tone={index < step ? "brand" : "quiet"}
          >{`${index + 1} ${name}`}</BodyText>
        </View>
      ))}
    </View>
  );
}

/** The frame of each walkdown page. The three steps pass `step`; the prompts between them do not. */
export function StepPage({ step, children, ...page }) {
  const house = useHouse();
  const { circuitId, droppedSomething } = useSelector(selectDraft);
  const keepFailed = useSelector((state) => state.walkdown.keepFailed);
  return (
    <Page
      subtitle={dotted(!useIsNarrow() && "Walkdown", progressText(house.tally))}
      pinned={step > 1 && <OffBar circuit={house.circuitById.get(circuitId)} />}
      {...page}
    >
      {step && <Stepper step={step} />}
      <ErrorNotice
        message={
          keepFailed &&
          "Your place in this walkdown could not be stored, so there will be no reminder if the app closes. Check that the device has free space."
        }
      />
      {droppedSomething && (
        <Notice>
          Something in this walkdown has since been deleted or moved, so it was left out.
        </Notice>
      )}
      {children}
    </Page>
  );
}
