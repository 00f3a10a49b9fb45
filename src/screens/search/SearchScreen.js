import { memo, useDeferredValue, useMemo, useRef } from "react";
import { useWindowDimensions, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { AnswerCard, BreakerCard } from "../../components/Cards/AnswerCard.js";
import { CircuitRow } from "../../components/Cards/CircuitRow.js";
import { FixtureRow } from "../../components/Cards/FixtureRow.js";
import { Button } from "../../components/Common/Buttons.js";
import { sectionList } from "../../components/Common/sectionList.js";
import { EmptyState } from "../../components/Common/Surfaces.js";
import { TabPage } from "../../components/Common/TabPage.js";
import { BodyText } from "../../components/Common/Texts.js";
import { FindButton } from "../../components/Find/FindButton.js";
import { SearchBox } from "../../components/Forms/Inputs.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { useDetailLink, useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { matchLines } from "../../rules/search/circuitSearch.js";
import { searchProperty, shorterQuery } from "../../rules/search/propertySearch.js";
import { countOf } from "../../rules/text/text.js";
import { searchTyped, selectSearchText } from "../../store/listsSlice.js";
import { BreakerGroup } from "./BreakerGroup.js";

// About the least that a result takes, with its share of the bars above and below the list.
const ROW_HEIGHT = 80;

// Most keystrokes leave most rows as they were.
const CircuitHit = memo(function CircuitHit({ circuit, matched }) {
  return (
    <CircuitRow circuit={circuit}>
      {matched ? <BodyText kind="detail">{matched}</BodyText> : null}
    </CircuitRow>
  );
});

const FixtureHit = memo(FixtureRow);

function LeadAnswer({ fixture }) {
  const { sheet } = useAppearance();
  const link = useDetailLink("FixtureEditor", { fixtureId: fixture.id });
  return (
    <View style={sheet.stack}>
      <AnswerCard isNamed fixture={fixture} {...link} />
      <FindButton fixture={fixture} />
    </View>
  );
}

function sectionsOf(house, found) {
  const { words, lead, numbered, rooms, fixtures, panels, stayedOn } = found;
  const matched = (circuit) => matchLines(house, circuit, words).join("\n");
  const circuitRow = (circuit) => <CircuitHit circuit={circuit} matched={matched(circuit)} />;

  return [
    { items: numbered, render: (circuit) => <BreakerCard circuit={circuit} /> },
    ...rooms.map(({ room, groups }) => ({
      title: room.name,
      items: groups.map((group) => ({ id: group.circuit?.id ?? "unknown", ...group })),
      render: ({ circuit, fixtures: own }) => <BreakerGroup circuit={circuit} fixtures={own} />,
    })),
    {
      title: lead !== fixtures[0] && (rooms.length > 0 ? "In other rooms" : "Fixtures"),
      items: fixtures,
      render: (fixture) =>
        fixture === lead ? <LeadAnswer fixture={fixture} /> : <FixtureHit fixture={fixture} />,
    },
    ...panels.map(({ panel, circuits }) => ({
      title: panel.name,
      items: circuits,
      render: (circuit) =>
        circuit === lead ? (
          <BreakerCard circuit={circuit} grounds={matched(circuit)} />
        ) : (
          circuitRow(circuit)
        ),
    })),
    { title: "Stayed on with these off", items: stayedOn, render: circuitRow },
  ];
}

export function SearchScreen() {
  const house = useHouse();
  const dispatch = useDispatch();
  const openDetail = useOpenDetail();
  const results = useRef(null);
  const text = useSelector((state) => selectSearchText(state, house.id));
  const found = useMemo(() => searchProperty(house, text), [house, text]);
  const rows = useMemo(() => sectionList(sectionsOf(house, found)), [house, found]);
  const query = found.words.length > 0;
  // A keystroke would replace three screenfuls at once, so those out of sight wait for its frame.
  const isJustTyped = useDeferredValue(text) !== text;
  const screenful = Math.ceil(useWindowDimensions().height / ROW_HEIGHT);

  function search(typed) {
    results.current?.scrollToOffset({ offset: 0, animated: false });
    dispatch(searchTyped({ propertyId: house.id, text: typed }));
  }

  const shorter = found.count === 0 && shorterQuery(house, text);
  const nothing = (
    <>
      <EmptyState
        icon="search"
        title={query ? "Nothing recorded matches" : "Find a breaker"}
        text={
          query
            ? "Try fewer words, or another name for it."
            : "Ask as you would aloud: “hall light”, “kitchen” or “breaker 7”."
        }
      />
      {shorter ? (
        <Button label={`Search “${shorter}”`} icon="search" onPress={() => search(shorter)} />
      ) : null}
      {query && house.circuits.length > 0 && (
        <Button
          label="Find its breaker"
          kind="main"
          icon="crosshair"
          onPress={() => openDetail("NameFixture", { query: text })}
        />
      )}
    </>
  );

  return (
    <TabPage
      subtitle={query ? countOf(found.count, "result") : "Search"}
      search={<SearchBox label="Search this property" value={text} onChangeText={search} />}
      list={{
        ...rows,
        data: isJustTyped ? rows.data.slice(0, screenful) : rows.data,
        ref: results,
        ListEmptyComponent: nothing,
        // The next keystroke has to wait for a batch.
        maxToRenderPerBatch: 4,
      }}
    />
  );
}
