import { CircuitRow } from "../../components/Cards/CircuitRow.js";
import { FixtureRow } from "../../components/Cards/FixtureRow.js";
import { DeletedRecord } from "../../components/Common/DeletedRecord.js";
import { Page } from "../../components/Common/Page.js";
import { ConflictPill } from "../../components/Common/Pills.js";
import { ListRow } from "../../components/Common/Rows.js";
import { sectionList } from "../../components/Common/sectionList.js";
import { Notice } from "../../components/Common/Surfaces.js";
import { QuietText } from "../../components/Common/Texts.js";
import { useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { filedRoomText, subjectText } from "../../rules/evidence/historyText.js";
import { traceOutage } from "../../rules/evidence/outage.js";
import { breakerName, circuitTitle } from "../../rules/panel/circuitText.js";
import { dayText } from "../../rules/text/dates.js";
import { countOf, dotted, listOf } from "../../rules/text/text.js";
import { PlanningBanner } from "./PlanningBanner.js";

const NOTHING_RECORDED = "Nothing recorded for this circuit";

function Sighting({ observation }) {
  const house = useHouse();
  const openDetail = useOpenDetail();
  const { circuitId, observedAt } = observation;
  const breaker = breakerName(house, house.circuitById.get(circuitId));
  return (
    <ListRow
      title={subjectText(house, observation)}
      detail={dotted(
        filedRoomText(house, observation),
        `Lost power ${dayText(observedAt)} with ${breaker} off`,
      )}
      onPress={() => openDetail("CircuitDetail", { circuitId })}
    />
  );
}

const renderFixture = (fixture) => <FixtureRow fixture={fixture} />;

const renderRoom = ({ name, conflict }) => (
  <ListRow icon="home" title={name} corner={<ConflictPill reason={conflict} />} />
);

function renderPossible(item) {
  if (item.answer) return renderFixture(item);
  return item.result ? <Sighting observation={item} /> : renderRoom(item);
}

const sectionsOf = (trace) => [
  { title: "Important fixtures", items: trace.important.cut, render: renderFixture },
  {
    title: "Important, not ruled out",
    note: "Nothing recorded shows that these keep their power.",
    items: trace.important.possible,
    render: renderFixture,
  },
  { title: "Rooms affected", items: trace.rooms, render: renderRoom },
  { title: "Fixtures affected", items: trace.ordinary, render: renderFixture },
  {
    title: "May also lose power",
    items: [...trace.alsoPossible, ...trace.sightings, ...trace.disputedRooms],
    render: renderPossible,
  },
  {
    title: "Could feed anything",
    items: trace.isEmpty ? [] : trace.unrecorded,
    render: (circuit) => <CircuitRow circuit={circuit} detail={NOTHING_RECORDED} />,
  },
];

function scopeText(house, selected, { subPanels }) {
  const breakers = selected.map((circuit) => breakerName(house, circuit));
  const names = subPanels.map(({ name }) => name);
  const below = names.length > 0 ? `, and so every circuit on ${listOf(names, 4)}` : "";
  return `With ${listOf(breakers, 6)} off${below}. Only what has been recorded is listed.`;
}

export function OutageScreen({ route }) {
  const house = useHouse();
  const selected = route.params.circuitIds.flatMap((id) => house.circuitById.get(id) ?? []);
  if (selected.length === 0) return <DeletedRecord />;

  const trace = traceOutage(house, selected);
  return (
    <Page
      title="Outage trace"
      subtitle={
        selected.length > 1 ? countOf(selected.length, "circuit") : circuitTitle(selected[0])
      }
      list={sectionList(sectionsOf(trace))}
      footer={<PlanningBanner>Things that are not listed may lose power too.</PlanningBanner>}
    >
      <QuietText>{scopeText(house, selected, trace)}</QuietText>
      {trace.isEmpty && (
        <Notice
          tone="warn"
          title={`${selected.length > 1 ? "Nothing recorded for these circuits" : NOTHING_RECORDED}.`}
        >
          Anything could lose power. A walkdown shows what does.
        </Notice>
      )}
    </Page>
  );
}
