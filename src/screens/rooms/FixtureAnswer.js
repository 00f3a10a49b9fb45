import { AnswerCard } from "../../components/Cards/AnswerCard.js";
import { Button } from "../../components/Common/Buttons.js";
import { QuietText } from "../../components/Common/Texts.js";
import { FindButton } from "../../components/Find/FindButton.js";
import { useStartWalkdown } from "../../components/Walkdown/useStartWalkdown.js";

/** The top of a fixture's page: its answer, with the test that would settle it. */
export function FixtureAnswer({ fixture }) {
  const startWalkdown = useStartWalkdown();
  const { kind, doubt } = fixture.answer;
  const toTest = doubt?.claimed;
  return (
    <AnswerCard fixture={fixture}>
      {kind === "in_doubt" && (
        <QuietText>
          {doubt.cause === "lost_elsewhere"
            ? "If the link is wrong, change it below. If an observation is, delete it in the history."
            : "If an observation is mistaken, delete it in the history below."}
        </QuietText>
      )}
      {toTest && (
        <Button
          label="Test again"
          icon="power"
          onPress={() =>
            startWalkdown({ circuitId: toTest.id, ticks: [{ fixtureId: fixture.id }] })
          }
        />
      )}
      <FindButton fixture={fixture} />
    </AnswerCard>
  );
}
