import { ScrollView, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { CircuitRow } from "../../components/Cards/CircuitRow.js";
import { PanelLoadCard } from "../../components/Cards/LoadCards.js";
import { LookRow } from "../../components/Cards/LookRow.js";
import { Button, Chip } from "../../components/Common/Buttons.js";
import { sectionList } from "../../components/Common/sectionList.js";
import { EmptyState } from "../../components/Common/Surfaces.js";
import { TabPage } from "../../components/Common/TabPage.js";
import { useIsNarrow } from "../../components/Common/useIsNarrow.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { useIsCramped } from "../../context/PaneContext.js";
import { hasNothingLeft, isUnresolved, leftToDo } from "../../rules/evidence/progress.js";
import { unresolvedText } from "../../rules/evidence/statusText.js";
import { countOf, dotted } from "../../rules/text/text.js";
import { auditPartChosen, selectAuditPart } from "../../store/listsSlice.js";
import { LoadRow } from "./LoadRow.js";
import { PlanningBanner } from "./PlanningBanner.js";

const renderLoad = (circuit) => <LoadRow circuit={circuit} />;

const highAmong = (circuits) => circuits.filter(({ load }) => load.high);

/** A circuit that has no percent is not known to be low. */
function highSection(circuits) {
  const unjudged = circuits.filter(({ load }) => load.percent === null).length;
  const note =
    unjudged > 0 ? `Not judged, for lack of watts or amps: ${countOf(unjudged, "circuit")}.` : "";
  const empty = `No recorded load reaches 80% of its breaker. ${note}`.trim();
  return { items: highAmong(circuits), note, empty, render: renderLoad };
}

const loadSection = (panel) => ({
  title: panel.name,
  items: panel.circuits,
  render: renderLoad,
});

const renderUnresolved = (circuit) => (
  <CircuitRow circuit={circuit} detail={unresolvedText(circuit)} />
);

/** One shows at a time, so that what is left to do is not buried under every circuit's load. */
function partsOf({ panels, circuits, looks }) {
  const unresolved = circuits.filter(isUnresolved);
  return {
    loads: { label: "Circuit loads", sections: panels.map(loadSection) },
    high: { label: `High · ${highAmong(circuits).length}`, sections: [highSection(circuits)] },
    legs: {
      label: "Leg totals",
      sections: [
        { items: panels, render: (panel) => <PanelLoadCard panel={panel} title={panel.name} /> },
      ],
    },
    unresolved: {
      label: `Unresolved · ${unresolved.length}`,
      sections: [
        {
          items: leftToDo(unresolved),
          empty:
            unresolved.length === 0 &&
            "Every circuit has linked fixtures, and each of its rooms was seen losing power.",
          render: renderUnresolved,
        },
        {
          title: "Nothing left to do",
          note: "These are tested, and more testing would not change how they read.",
          items: unresolved.filter(hasNothingLeft),
          render: renderUnresolved,
        },
      ],
    },
    looks: {
      label: `Needs a look · ${looks.length}`,
      sections: [
        {
          items: looks,
          empty: "Nothing recorded needs a look.",
          render: (look) => <LookRow look={look} opensCircuit />,
        },
      ],
    },
  };
}

export function AuditScreen() {
  const { sheet } = useAppearance();
  const house = useHouse();
  const dispatch = useDispatch();
  const openDetail = useOpenDetail();
  const cramped = useIsCramped();
  const isNarrow = useIsNarrow();
  const shown = useSelector((state) => selectAuditPart(state, house.id));

  if (house.circuits.length === 0) {
    return (
      <TabPage subtitle="Audit" footer={<PlanningBanner />}>
        <EmptyState
          icon="bar-chart-2"
          title="Nothing to audit yet"
          text="Add a panel and its circuits on the Panels tab."
        />
      </TabPage>
    );
  }

  const parts = partsOf(house);
  const traceButton = (
    <Button label="Outage trace" kind="main" onPress={() => openDetail("OutagePicker")} />
  );
  const group = { role: "radiogroup", "aria-label": "Show" };
  const chips = Object.entries(parts).map(([part, { label }]) => (
    <Chip
      key={part}
      label={label}
      chosen={part === shown}
      onPress={() => dispatch(auditPartChosen({ propertyId: house.id, part }))}
    />
  ));
  const high = highAmong(house.circuits).length;
  return (
    <TabPage
      subtitle={dotted("Audit", countOf(house.circuits.length, "circuit"), high && `${high} High`)}
      list={{ ...sectionList(parts[shown].sections), initialNumToRender: 5 }}
      footer={
        <>
          <PlanningBanner />
          {!cramped && traceButton}
        </>
      }
    >
      {cramped && traceButton}
      {isNarrow ? (
        <ScrollView
          horizontal
          {...group}
          style={sheet.edgeToEdge}
          contentContainerStyle={sheet.chipStrip}
        >
          {chips}
        </ScrollView>
      ) : (
        <View {...group} style={sheet.wrap}>
          {chips}
        </View>
      )}
    </TabPage>
  );
}
