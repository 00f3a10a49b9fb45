import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useDetailLink } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import {
  answerGrounds,
  answerHeadline,
  answerPlaces,
  answerPositions,
} from "../../rules/evidence/answerText.js";
import { roomsFed } from "../../rules/evidence/places.js";
import { notOnText } from "../../rules/evidence/statusText.js";
import { panelPlace, panelTitle, positionText, ratingText } from "../../rules/panel/circuitText.js";
import { capitalise, dotted, listOf } from "../../rules/text/text.js";
import { AnswerPill, ConflictPill, ImportantPill, LookPill, Pill } from "../Common/Pills.js";
import { Tappable } from "../Common/Tappable.js";
import { BodyText, QuietText } from "../Common/Texts.js";
import { useIsNarrow } from "../Common/useIsNarrow.js";

/** A breaker in type that can be read at arm's length, with where to find it. */
function BigAnswer({ about, headline, places, pills, grounds, isInDoubt, children, ...card }) {
  const { sheet } = useAppearance();
  const Frame = card.onPress ? Tappable : View;
  return (
    <Frame testID="answer" style={sheet.card} {...card}>
      <View style={sheet.tightStack}>
        {about ? <BodyText kind="strong">{about}</BodyText> : null}
        <BodyText kind={useIsNarrow() || headline.length > 13 ? "display" : "answer"} tone="brand">
          {headline}
        </BodyText>
        {isInDoubt && <BodyText kind="heading">{grounds}</BodyText>}
        {places.map((place) => (
          <BodyText key={place}>{place}</BodyText>
        ))}
      </View>
      <View style={sheet.wrap}>{pills}</View>
      <QuietText>{!isInDoubt && grounds}</QuietText>
      {children}
    </Frame>
  );
}

const positionLines = (circuits) => circuits.map(positionText).filter(Boolean).map(capitalise);

/** A fixture's answer. Away from the fixture's own page it `isNamed`. */
export function AnswerCard({ fixture, isNamed, ...card }) {
  // Its headline names no breaker, so the grounds do that in large type.
  const isInDoubt = fixture.answer.kind === "in_doubt";
  return (
    <BigAnswer
      isInDoubt={isInDoubt}
      about={isNamed && dotted(fixture.name, fixture.room?.name, fixture.note)}
      headline={answerHeadline(fixture)}
      places={[...answerPlaces(fixture), ...answerPositions(fixture)]}
      grounds={answerGrounds(useHouse(), fixture)}
      pills={
        <>
          {!isInDoubt && <AnswerPill fixture={fixture} />}
          {fixture.conflict === "disagree" && <ConflictPill reason="disagree" />}
          {fixture.important && <ImportantPill />}
        </>
      }
      {...card}
    />
  );
}

/** A breaker that was asked for by its number, or that is all a search found. */
export function BreakerCard({ circuit, grounds }) {
  const link = useDetailLink("CircuitDetail", { circuitId: circuit.id });
  const house = useHouse();
  const feeds = [...circuit.feeds.map(panelTitle), ...roomsFed(house, circuit)];
  return (
    <BigAnswer
      about={circuit.label}
      headline={`Breaker ${circuit.slotName}`}
      places={[panelPlace(circuit.panel), ...positionLines([circuit])]}
      grounds={grounds || dotted(ratingText(circuit), listOf(feeds, 4), notOnText(house, circuit))}
      pills={
        <>
          <Pill of={circuit} />
          {circuit.looks.length > 0 && <LookPill />}
        </>
      }
      {...link}
    />
  );
}
