import { useState } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { Button, ButtonRow } from "../../components/Common/Buttons.js";
import { failureText } from "../../components/Common/failureText.js";
import { Icon } from "../../components/Common/Icon.js";
import { TickRow } from "../../components/Common/Rows.js";
import { ErrorNotice } from "../../components/Common/Surfaces.js";
import { Tappable } from "../../components/Common/Tappable.js";
import { BodyText } from "../../components/Common/Texts.js";
import { TextBox } from "../../components/Forms/Inputs.js";
import { announceSave } from "../../components/Walkdown/SaveNotice.js";
import { StepPage } from "../../components/Walkdown/StepPage.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { hapticTick } from "../../device/haptics";
import { RESULTS } from "../../rules/evidence/observations.js";
import { RESULT_NAMES } from "../../rules/evidence/statusText.js";
import { tellApart } from "../../rules/rooms/fixtures.js";
import { listOf } from "../../rules/text/text.js";
import { fixturesAmong, linkable, subjectNames } from "../../rules/walkdown/result.js";
import { nextBreakerText } from "../../rules/walkdown/walkdownText.js";
import { walkdown } from "../../store/walkdownSlice.js";
import { saveResult } from "../../store/walkdownThunks.js";
import { RESULT_ICONS } from "../../styles/palettes.js";

function ResultChoice({ result, chosen, onPress }) {
  const { sheet } = useAppearance();
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      style={[sheet.listRow, sheet.bigChoice, chosen && sheet.chosen]}
      onPress={onPress}
    >
      <Icon name={RESULT_ICONS[result]} size={26} />
      <BodyText kind="heading" style={sheet.grow}>
        {RESULT_NAMES[result]}
      </BodyText>
      {chosen && <Icon name="check" size={26} />}
    </Tappable>
  );
}

export function ResultStep({ walk, menu }) {
  const { house, draft, circuit } = walk;
  const { sheet } = useAppearance();
  const dispatch = useDispatch();
  const [failure, setFailure] = useState(null);

  const names = subjectNames(house, draft.ticks);
  const unlinked = tellApart(linkable(fixturesAmong(house, draft.ticks)));

  function enter(fields) {
    setFailure(null);
    dispatch(walkdown.entered(fields));
  }

  async function save(then) {
    try {
      announceSave(await dispatch(saveResult(then)));
      hapticTick();
    } catch (error) {
      setFailure(error);
    }
  }

  return (
    <StepPage
      step={3}
      title="What did you see?"
      subtitle={listOf(names, 4)}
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
      <View role="radiogroup" aria-label="Result" style={sheet.stack}>
        {RESULTS.map((result) => (
          <ResultChoice
            key={result}
            result={result}
            chosen={result === draft.result}
            onPress={() => enter({ result })}
          />
        ))}
      </View>
      {draft.result === "lost_power" && unlinked.length > 0 && (
        <TickRow
          title={`Link ${listOf(unlinked, 2)} to breaker ${circuit.slotName}`}
          ticked={draft.link}
          onPress={() => enter({ link: !draft.link })}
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
