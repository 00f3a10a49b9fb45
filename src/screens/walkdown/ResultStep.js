import { useState } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { Button, ButtonRow } from "../../components/Common/Buttons.js";
import { failureText } from "../../components/Common/failureText.js";
import { Icon } from "../../components/Common/Icon.js";
import { TickRow } from "../../components/Common/Rows.js";
import { ErrorNotice } from "../../components/Common/Surfaces.js";
import { Tappable } from "../../components/Common/Tappable.js";
import { BodyText, Heading } from "../../components/Common/Texts.js";
import { useIsNarrow } from "../../components/Common/useIsNarrow.js";
import { TextBox } from "../../components/Forms/Inputs.js";
import { announceSave } from "../../components/Walkdown/SaveNotice.js";
import { StepPage } from "../../components/Walkdown/StepPage.js";
import { SubjectRow } from "../../components/Walkdown/SubjectRow.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { sortBy } from "../../rules/collections.js";
import { lostPower, RESULTS, subjectKey } from "../../rules/evidence/observations.js";
import { RESULT_NAMES } from "../../rules/evidence/statusText.js";
import { fixtureAndRoom, placesText, tellApart } from "../../rules/rooms/fixtures.js";
import { countOf, dotted, listOf } from "../../rules/text/text.js";
import { fixturesAmong, linkable, subjectsOf } from "../../rules/walkdown/result.js";
import { nextBreakerText } from "../../rules/walkdown/walkdownText.js";
import { isAmongRest, walkdown } from "../../store/walkdownSlice.js";
import { saveResult } from "../../store/walkdownThunks.js";
import { RESULT_ICONS } from "../../styles/palettes.js";

function ResultChoice({ result, chosen, isCompact, ...control }) {
  const { sheet } = useAppearance();
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      style={[
        sheet.listRow,
        sheet.bigChoice,
        isCompact && sheet.compactChoice,
        chosen && sheet.chosen,
      ]}
      {...control}
    >
      <Icon name={isCompact && chosen ? "check" : RESULT_ICONS[result]} size={26} />
      <BodyText kind={isCompact ? "strong" : "heading"} style={!isCompact && sheet.grow}>
        {RESULT_NAMES[result]}
      </BodyText>
      {chosen && !isCompact && <Icon name="check" size={26} />}
    </Tappable>
  );
}

/** One result for every tick that has none of its own. */
function RestChoice({ ticks }) {
  const { sheet } = useAppearance();
  const dispatch = useDispatch();
  const rest = ticks.filter(isAmongRest);
  // Side by side, they leave the page to the rows.
  const isCompact = !useIsNarrow() && ticks.length > 1;
  const lead =
    rest.length === ticks.length ? `For all ${rest.length}` : `For the other ${rest.length}`;
  return (
    <View role="radiogroup" aria-label="Result" style={sheet.stack}>
      {ticks.length > 1 && (
        <Heading kind="strong">{rest.length > 0 ? lead : "Each has its own result"}</Heading>
      )}
      <View style={isCompact ? sheet.sideBySide : sheet.stack}>
        {RESULTS.map((result) => (
          <ResultChoice
            isCompact={isCompact}
            key={result}
            result={result}
            chosen={rest.length > 0 && rest.every((tick) => tick.result === result)}
            disabled={rest.length === 0}
            onPress={() => dispatch(walkdown.restChosen(result))}
          />
        ))}
      </View>
    </View>
  );
}

export function ResultStep({ walk, menu }) {
  const { house, draft, circuit } = walk;
  const { ticks } = draft;
  const dispatch = useDispatch();
  const [refusal, setRefusal] = useState(null);
  // Decided once, so that the rows stay where they are as they get their results.
  const [restKeys] = useState(() => new Set(ticks.filter(isAmongRest).map(subjectKey)));
  const hasRest = restKeys.size > 0;

  const rows = sortBy(ticks, (tick) => Number(!restKeys.has(subjectKey(tick))));
  const subjects = subjectsOf(house, rows);
  const unlinked = tellApart(linkable(fixturesAmong(house, ticks.filter(lostPower))));
  // A refusal speaks of what was entered then.
  const failure = refusal?.ticks === ticks && refusal.note === draft.note ? refusal.error : null;

  async function save(then) {
    try {
      announceSave(await dispatch(saveResult(then)));
    } catch (error) {
      setRefusal({ error, ticks, note: draft.note });
    }
  }

  return (
    <StepPage
      step={3}
      title="What did you see?"
      subtitle={
        ticks.length > 1
          ? dotted(countOf(ticks.length, "thing"), placesText(subjects))
          : fixtureAndRoom(subjects[0])
      }
      menu={menu}
      footer={
        <>
          <ErrorNotice message={failure && failureText(failure)} />
          <Button label="Save and next" kind="main" onPress={() => save("more")} />
          <ButtonRow>
            <Button label="Done" onPress={() => save("done")} />
            <Button label={nextBreakerText(walk)} onPress={() => save("nextBreaker")} />
          </ButtonRow>
        </>
      }
    >
      {hasRest && <RestChoice ticks={ticks} />}
      {(ticks.length > 1 || !hasRest) &&
        rows.map((tick, index) => (
          <SubjectRow
            key={subjectKey(tick)}
            name={subjects[index].name}
            detail={tick.areaText ? "Area" : subjects[index].room?.name}
            tick={tick}
            onResult={(result) => dispatch(walkdown.ticked([{ ...tick, result }]))}
          />
        ))}
      {unlinked.length > 0 && (
        <TickRow
          title={`Link ${listOf(unlinked, 2)} to breaker ${circuit.slotName}`}
          ticked={draft.link}
          onPress={() => dispatch(walkdown.entered({ link: !draft.link }))}
        />
      )}
      <TextBox
        label="Note (optional)"
        value={draft.note}
        error={failure?.fields?.note}
        onChangeText={(note) => dispatch(walkdown.noteTyped(note))}
      />
    </StepPage>
  );
}
