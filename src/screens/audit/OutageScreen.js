import { CircuitRow } from "../../components/Cards/CircuitRow.js";
import { FixtureRow } from "../../components/Cards/FixtureRow.js";
import { DeletedRecord } from "../../components/Common/DeletedRecord.js";
import { Page } from "../../components/Common/Page.js";
import { ImportantPill, StatusPill } from "../../components/Common/Pills.js";
import { ListRow } from "../../components/Common/Rows.js";
import { sectionList } from "../../components/Common/sectionList.js";
import { Notice } from "../../components/Common/Surfaces.js";
import { QuietText } from "../../components/Common/Texts.js";
import { useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { importantInDoubt, traceOutage } from "../../rules/evidence/outage.js";
import { isInConflict } from "../../rules/evidence/status.js";
import { filedRoomText, fixtureSummary, subjectText } from "../../rules/evidence/statusText.js";
import { breakerName, circuitTitle } from "../../rules/panel/circuitText.js";
import { dayText } from "../../rules/text/dates.js";
import { countOf, dotted, listOf } from "../../rules/text/text.js";
import { PlanningBanner } from "./PlanningBanner.js";

const NOTHING_RECORDED = "Nothing recorded for this circuit";

function TracedFixture({ fixture }) {
  return (
    <FixtureRow
      fixture={fixture}
      detail={dotted(fixture.room?.name, fixtureSummary(useHouse(), fixture))}
      conflicted={isInConflict(fixture, fixture.circuit)}
    />
  );
}

function Sighting({ observation, fixture }) {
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
      pills={fixture?.important && <ImportantPill />}
      onPress={() => openDetail("CircuitDetail", { circuitId })}
    />
  );
}

const renderFixture = (fixture) => <TracedFixture fixture={fixture} />;

const renderRoom = ({ name, conflicted }) => (
  <ListRow icon="home" title={name} corner={conflicted && <StatusPill status="conflict" />} />
);

/** Named near the top, since their own sections may lie below a long list. */
function doubtSection(trace) {
  const names = importantInDoubt(trace).map(({ name }) => name);
  return {
    items: names.length > 0 ? [{ key: "doubt" }] : [],
    render: () => (
      <Notice tone="warn" title={`${countOf(names.length, "important fixture")} not ruled out:`}>
        {`${listOf(names, 4)}. See below.`}
      </Notice>
    ),
  };
}

const sectionsOf = (trace) => [
  { title: "Important fixtures", items: trace.important, render: renderFixture },
  doubtSection(trace),
  { title: "Rooms affected", items: trace.rooms, render: renderRoom },
  { title: "Fixtures affected", items: trace.ordinary, render: renderFixture },
  {
    title: "May also lose power",
    items: [...trace.seen, ...trace.disputedRooms],
    render: (item) =>
      item.observation ? (
        <Sighting observation={item.observation} fixture={item.fixture} />
      ) : (
        renderRoom(item)
      ),
  },
  { title: "Important, breaker unknown", items: trace.unknown, render: renderFixture },
  {
    title: "Important, breaker not confirmed",
    note: "These are linked to other breakers, but no walkdown has confirmed that.",
    items: trace.unconfirmed,
    render: renderFixture,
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
