import { useState } from "react";
import { useDispatch } from "react-redux";

import { CircuitRow } from "../../components/Cards/CircuitRow.js";
import { Button, ButtonRow } from "../../components/Common/Buttons.js";
import { Pill } from "../../components/Common/Pills.js";
import { EmptyState } from "../../components/Common/Surfaces.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { SearchBox } from "../../components/Forms/Inputs.js";
import { OffReminders } from "../../components/Walkdown/OffReminders.js";
import { StepPage } from "../../components/Walkdown/StepPage.js";
import { useOpenDetail } from "../../context/DetailContext.js";
import { isTested } from "../../rules/evidence/progress.js";
import { filterCircuits } from "../../rules/search/circuitSearch.js";
import { nextToTest, withoutPower } from "../../rules/walkdown/plan.js";
import { chooseBreaker } from "../../store/walkdownThunks.js";

export function CircuitStep({ walk: { house, draft }, menu }) {
  const dispatch = useDispatch();
  const openDetail = useOpenDetail();
  const { chooseFrom } = useDialogs();
  const [query, setQuery] = useState("");

  const next = nextToTest(house, draft);
  const unpowered = new Set(withoutPower(house, draft));
  const ordered = next
    ? [next, ...house.circuits.filter((circuit) => circuit !== next)]
    : house.circuits;

  const choose = ({ id }) => dispatch(chooseBreaker(id));

  function addBreaker() {
    const panels = house.panels.map(({ id, name }) => ({
      label: name,
      onPress: () => openDetail("CircuitEditor", { panelId: id }),
    }));
    if (panels.length === 1) panels[0].onPress();
    else chooseFrom("On which panel?", panels);
  }

  const markOf = (circuit) => {
    if (circuit === next) return <Pill label="Next to test" icon="arrow-right" />;
    if (unpowered.has(circuit)) return <Pill label="Found already off" icon="slash" />;
    return isTested(circuit) && <Pill label="Tested" icon="check-square" />;
  };

  return (
    <StepPage
      step={1}
      title="Which breaker?"
      menu={menu}
      list={{
        data: filterCircuits(house, ordered, query),
        renderItem: ({ item }) => (
          <CircuitRow
            circuit={item}
            chosen={item === next}
            mark={markOf(item)}
            onPress={() => choose(item)}
          />
        ),
        ListEmptyComponent: (
          <EmptyState
            icon="search"
            title="No breaker to show"
            text="If it has not been entered yet, add it below."
          />
        ),
      }}
      footer={
        <ButtonRow>
          {house.panels.length > 0 && <Button label="Add breaker" onPress={addBreaker} />}
          {next && (
            <Button
              label={`Start with ${next.slotName}`}
              kind="main"
              onPress={() => choose(next)}
            />
          )}
        </ButtonRow>
      }
    >
      <OffReminders showsIn={(propertyId) => propertyId !== house.id} />
      <SearchBox label="Search breakers" value={query} onChangeText={setQuery} />
    </StepPage>
  );
}
