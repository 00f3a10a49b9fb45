import { memo } from "react";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { CircuitRow } from "../../components/Cards/CircuitRow.js";
import { FixtureRow } from "../../components/Cards/FixtureRow.js";
import { sectionList } from "../../components/Common/sectionList.js";
import { EmptyState } from "../../components/Common/Surfaces.js";
import { TabPage } from "../../components/Common/TabPage.js";
import { BodyText } from "../../components/Common/Texts.js";
import { SearchBox } from "../../components/Forms/Inputs.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { sumOf } from "../../rules/collections.js";
import { fixtureSummary } from "../../rules/evidence/statusText.js";
import { matchLines, searchProperty } from "../../rules/search/propertySearch.js";
import { countOf, dotted } from "../../rules/text/text.js";
import { searchTyped, selectSearchText } from "../../store/listsSlice.js";

// Most keystrokes leave most rows as they were.
const Hit = memo(function Hit({ circuit, matched }) {
  return (
    <CircuitRow circuit={circuit}>
      <BodyText kind="detail">{matched}</BodyText>
    </CircuitRow>
  );
});

const renderHit = (hit) => <Hit circuit={hit.circuit} matched={matchLines(hit).join("\n")} />;

export function SearchScreen() {
  const { sheet } = useAppearance();
  const house = useHouse();
  const dispatch = useDispatch();
  const text = useSelector((state) => selectSearchText(state, house.id));
  const { query, panels, unlinked } = searchProperty(house, text);
  const count = sumOf(panels, ({ hits }) => hits.length) + unlinked.length;

  const list = sectionList([
    ...panels.map(({ panel, hits }) => ({ title: panel.name, items: hits, render: renderHit })),
    {
      title: "Breaker unknown",
      items: unlinked,
      render: (fixture) => (
        <FixtureRow
          fixture={fixture}
          detail={dotted(fixture.room?.name, fixtureSummary(house, fixture))}
        />
      ),
    },
  ]);
  const nothing = (
    <EmptyState
      icon="search"
      title={query ? "Nothing recorded matches" : "Find a breaker"}
      text={
        query
          ? "Try fewer letters, or another name for it."
          : "Type a label, room, fixture, slot number or words from a note."
      }
    />
  );

  return (
    <TabPage
      subtitle={query ? countOf(count, "result") : "Search"}
      pinned={
        <View style={sheet.underHeader}>
          <SearchBox
            label="Search this property"
            value={text}
            onChangeText={(typed) => dispatch(searchTyped({ propertyId: house.id, text: typed }))}
          />
        </View>
      }
      list={{
        ...list,
        ListEmptyComponent: nothing,
        // A keystroke may redraw every row that is mounted.
        initialNumToRender: 6,
        maxToRenderPerBatch: 4,
        windowSize: 3,
      }}
    />
  );
}
