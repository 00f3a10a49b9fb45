import { useCallback, useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { Button } from "../../components/Common/Buttons.js";
import { Page } from "../../components/Common/Page.js";
import { Pill } from "../../components/Common/Pills.js";
import { TickRow } from "../../components/Common/Rows.js";
import { EmptyState } from "../../components/Common/Surfaces.js";
import { SearchBox } from "../../components/Forms/Inputs.js";
import { useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { toggled } from "../../rules/collections.js";
import { circuitTitle } from "../../rules/panel/circuitText.js";
import { filterCircuits } from "../../rules/search/circuitSearch.js";
import { countOf } from "../../rules/text/text.js";
import { outageTicked, selectOutageTicks } from "../../store/listsSlice.js";
import { PlanningBanner } from "./PlanningBanner.js";

export function OutagePickerScreen({ navigation }) {
  const dispatch = useDispatch();
  const house = useHouse();
  const openDetail = useOpenDetail();
  const [query, setQuery] = useState("");
  const tickedIds = useSelector((state) => selectOutageTicks(state, house.id)) ?? [];
  const circuitIds = tickedIds.filter((id) => house.circuitById.has(id));
  const setTickedIds = useCallback(
    (ids) => dispatch(outageTicked({ propertyId: house.id, circuitIds: ids })),
    [dispatch, house.id],
  );

  // Going back ends the choice. A tablet's list that takes the pane, by a reset, only interrupts it.
  useEffect(
    () =>
      navigation.addListener(
        "beforeRemove",
        ({ data }) => data.action.type !== "RESET" && setTickedIds([]),
      ),
    [navigation, setTickedIds],
  );

  return (
    <Page
      title="Outage trace"
      subtitle="Which breakers would be off?"
      list={{
        data: filterCircuits(house, house.circuits, query),
        renderItem: ({ item }) => (
          <TickRow
            title={circuitTitle(item)}
            pills={<Pill of={item} />}
            ticked={circuitIds.includes(item.id)}
            onPress={() => setTickedIds(toggled(circuitIds, item.id))}
          />
        ),
        ListEmptyComponent: (
          <EmptyState icon="search" title="No circuit matches" text="Try a slot, label or room." />
        ),
      }}
      footer={
        <>
          <PlanningBanner>It shows only what has been recorded.</PlanningBanner>
          <Button
            label={
              circuitIds.length > 0
                ? `Trace ${countOf(circuitIds.length, "circuit")}`
                : "Tick a circuit"
            }
            kind="main"
            disabled={circuitIds.length === 0}
            onPress={() => openDetail("Outage", { circuitIds })}
          />
        </>
      }
    >
      <SearchBox label="Search circuits" value={query} onChangeText={setQuery} />
    </Page>
  );
}
