import { View } from "react-native";
import { useSelector } from "react-redux";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { useIsCramped } from "../../context/PaneContext.js";
import { progressText } from "../../rules/evidence/statusText.js";
import { whereText } from "../../rules/panel/circuitText.js";
import { dotted } from "../../rules/text/text.js";
import { breakerOf, isReminder } from "../../rules/walkdown/breakersOff.js";
import { unsureText, withoutPowerText } from "../../rules/walkdown/walkdownText.js";
import { importantNamesOn } from "../../rules/walkdown/warnings.js";
import { selectBreakersOff } from "../../store/breakersOffSlice.js";
import { selectDraft } from "../../store/walkdownSlice.js";
import { Icon } from "../Common/Icon.js";
import { Page } from "../Common/Page.js";
import { ErrorNotice, Notice } from "../Common/Surfaces.js";
import { BodyText } from "../Common/Texts.js";
import { useIsNarrow } from "../Common/useIsNarrow.js";

const STEPS = ["Circuit", "Fixture", "Result"];

function OffBar({ circuit }) {
  const { sheet } = useAppearance();
  const house = useHouse();
  const others = useSelector(selectBreakersOff).filter(({ propertyId }) => propertyId === house.id);
  const important = [
    withoutPowerText(
      importantNamesOn(house, [breakerOf(house, circuit), ...others.filter(isReminder)]),
    ),
    unsureText(others),
  ]
    .filter(Boolean)
    .join(" ");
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
        {important !== "" && (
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

export function useNoticeFitsFooter() {
  const isNarrow = useIsNarrow();
  return !useIsCramped() && !isNarrow;
}

function useTrouble() {
  const droppedSomething = useSelector((state) => selectDraft(state)?.droppedSomething);
  const keepFailed = useSelector((state) => state.walkdown.keepFailed);
  if (keepFailed) {
    return (
      <ErrorNotice message="Your place in this walkdown could not be stored, so there will be no reminder if the app closes. Check that the device has free space." />
    );
  }
  return (
    droppedSomething && (
      <Notice>
        Something in this walkdown has since been deleted or moved, so it was left out.
      </Notice>
    )
  );
}

/**
 * The frame of each walkdown page. The three steps pass `step`; the prompts between them do not.
 * One notice shows at a time, above the footer's buttons, where it moves none of the work.
 */
export function StepPage({ step, notice, footer, children, ...page }) {
  const house = useHouse();
  const circuitId = useSelector((state) => selectDraft(state)?.circuitId);
  const shown = useTrouble() || notice;
  const isCramped = !useNoticeFitsFooter() || !footer;
  return (
    <Page
      subtitle={dotted(!useIsNarrow() && "Walkdown", progressText(house.tally))}
      pinned={step > 1 && <OffBar circuit={house.circuitById.get(circuitId)} />}
      footer={
        footer && (
          <>
            {!isCramped && shown}
            {footer}
          </>
        )
      }
      {...page}
    >
      {step && <Stepper step={step} />}
      {isCramped && shown}
      {children}
    </Page>
  );
}
