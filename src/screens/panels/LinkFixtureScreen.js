import { useState } from "react";

import { Button, ButtonRow } from "../../components/Common/Buttons.js";
import { DeletedRecord } from "../../components/Common/DeletedRecord.js";
import { Page } from "../../components/Common/Page.js";
import { TickRow } from "../../components/Common/Rows.js";
import { EmptyState } from "../../components/Common/Surfaces.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { SearchBox } from "../../components/Forms/Inputs.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { sortBy, toggled } from "../../rules/collections.js";
import { answerText } from "../../rules/evidence/answerText.js";
import { circuitTitle } from "../../rules/panel/circuitText.js";
import { fixtureAndRoom } from "../../rules/rooms/fixtures.js";
import { findFixtures } from "../../rules/search/fixtureSearch.js";
import { wordsOf } from "../../rules/search/query.js";
import { linkFixtures } from "../../services/fixtures.js";

export function LinkFixtureScreen({ navigation, route }) {
  const db = useDatabase();
  const house = useHouse();
  const { attempt } = useDialogs();
  const [query, setQuery] = useState("");
  const [tickedIds, setTickedIds] = useState([]);
  const { circuitId } = route.params;
  const circuit = house.circuitById.get(circuitId);
  if (!circuit) return <DeletedRecord />;

  const candidates = findFixtures(house, wordsOf(query)).filter(
    (fixture) => fixture.circuit !== circuit,
  );
  const link = async () =>
    (await attempt(() => linkFixtures(db, tickedIds, circuitId))) &&
    navigation.isFocused() &&
    navigation.goBack();

  return (
    <Page
      title="Link fixture"
      subtitle={circuitTitle(circuit)}
      list={{
        data: sortBy(candidates, (fixture) => Number(Boolean(fixture.circuit))),
        renderItem: ({ item }) => (
          <TickRow
            title={fixtureAndRoom(item)}
            detail={answerText(house, item)}
            ticked={tickedIds.includes(item.id)}
            onPress={() => setTickedIds(toggled(tickedIds, item.id))}
          />
        ),
        ListEmptyComponent: (
          <EmptyState icon="link" title="No fixture to link" text="Add a new one below." />
        ),
      }}
      footer={
        <ButtonRow>
          <Button
            label="New fixture"
            onPress={() => navigation.replace("FixtureEditor", { circuitId })}
          />
          {tickedIds.length > 0 && (
            <Button label={`Link ${tickedIds.length}`} kind="main" onPress={link} />
          )}
        </ButtonRow>
      }
    >
      <SearchBox label="Search fixtures" value={query} onChangeText={setQuery} />
    </Page>
  );
}
