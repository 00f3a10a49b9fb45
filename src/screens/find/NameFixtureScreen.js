import { useWatch } from "react-hook-form";

import { FixtureRow } from "../../components/Cards/FixtureRow.js";
import { Button } from "../../components/Common/Buttons.js";
import { Page } from "../../components/Common/Page.js";
import { sectionList } from "../../components/Common/sectionList.js";
import { ErrorNotice } from "../../components/Common/Surfaces.js";
import { TextField } from "../../components/Forms/Fields.js";
import { useRecordForm } from "../../components/Forms/useRecordForm.js";
import { useStartWalkdown } from "../../components/Walkdown/useStartWalkdown.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { isConfirmed } from "../../rules/evidence/answers.js";
import { fixtureFromQuery } from "../../rules/find/findText.js";
import { deviceNames, roomNames } from "../../rules/rooms/suggestions.js";
import { findFixtures } from "../../rules/search/fixtureSearch.js";
import { wordsOf } from "../../rules/search/query.js";
import { findByName } from "../../rules/text/text.js";
import { nameFixture } from "../../services/fixtures.js";

const MOST_MATCHES = 20;

/** Where a search begins when its fixture is not on show: choose one, or name a new one and its room. */
export function NameFixtureScreen({ navigation, route }) {
  const db = useDatabase();
  const house = useHouse();
  const startWalkdown = useStartWalkdown((screen) => navigation.replace(screen));
  const form = useRecordForm(fixtureFromQuery(house, route.params?.query ?? ""));
  const [name, roomName] = useWatch({ control: form.control, name: ["name", "roomName"] });

  const words = wordsOf(`${name} ${roomName}`);
  const matches =
    words.length > 0
      ? findFixtures(house, words)
      : house.fixtures.filter((fixture) => !isConfirmed(fixture));
  const start = () =>
    form.submit(async (values) =>
      startWalkdown({ findId: await nameFixture(db, { ...values, propertyId: house.id }) }),
    );

  return (
    <Page
      title="Find its breaker"
      subtitle="One fixture, in a few trips"
      footer={
        <>
          <ErrorNotice message={form.failure} />
          <Button label="Start the search" kind="main" onPress={start} />
        </>
      }
      list={sectionList([
        {
          title: "Already recorded",
          items: matches.slice(0, MOST_MATCHES),
          render: (fixture) =>
            fixture.answer.kind === "confirmed" ? (
              <FixtureRow fixture={fixture} />
            ) : (
              <FixtureRow fixture={fixture} onPress={() => startWalkdown({ findId: fixture.id })} />
            ),
        },
      ])}
    >
      <TextField
        form={form}
        name="roomName"
        label="Room (optional)"
        suggestions={[...house.rooms.map((room) => room.name), ...roomNames(house)]}
      />
      <TextField
        form={form}
        name="name"
        label="Fixture name"
        suggestions={deviceNames(house, findByName(house.rooms, roomName) ?? { name: roomName })}
      />
    </Page>
  );
}
