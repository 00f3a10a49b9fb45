import { ConflictCard } from "../../components/Cards/ConflictCard.js";
import { EmptyTestRow } from "../../components/Cards/EmptyTestRow.js";
import { FixtureRow } from "../../components/Cards/FixtureRow.js";
import { CircuitLoadCard } from "../../components/Cards/LoadCards.js";
import { LookRow } from "../../components/Cards/LookRow.js";
import { ObservationRow } from "../../components/Cards/ObservationRow.js";
import { RetestOffer } from "../../components/Cards/RetestOffer.js";
import { WalkdownSummaryCard } from "../../components/Cards/WalkdownSummaryCard.js";
import { Button, ButtonRow } from "../../components/Common/Buttons.js";
import { DeletedRecord } from "../../components/Common/DeletedRecord.js";
import { Page } from "../../components/Common/Page.js";
import { Pill } from "../../components/Common/Pills.js";
import { sectionList } from "../../components/Common/sectionList.js";
import { Card, Notice } from "../../components/Common/Surfaces.js";
import { BodyText, QuietText } from "../../components/Common/Texts.js";
import { LabelOffer } from "../../components/Walkdown/LabelOffer.js";
import { useOffReminder } from "../../components/Walkdown/useOffReminder.js";
import { useStartWalkdown } from "../../components/Walkdown/useStartWalkdown.js";
import { useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { isSplitOutlet, ownFixtures } from "../../rules/evidence/answers.js";
import { newestFirst } from "../../rules/evidence/observations.js";
import {
  hasNothingLeft,
  isTested,
  needsRetest,
  testedFixtures,
} from "../../rules/evidence/progress.js";
import { notOnText, pathReasonText, STATUS_NAMES } from "../../rules/evidence/statusText.js";
import { legsText, positionText, ratingText } from "../../rules/panel/circuitText.js";
import { isFeeder } from "../../rules/panel/feeders.js";
import { countOf, dotted } from "../../rules/text/text.js";
import { labelFromEvidence } from "../../rules/walkdown/labels.js";
import { useDeleteCircuit } from "./useDeleteCircuit.js";

function StatusCard({ circuit }) {
  const house = useHouse();
  const { paths } = circuit;
  const fixtures = ownFixtures(circuit);
  return (
    <Card testID="circuit-status" title="Status" corner={<Pill of={circuit} />}>
      {paths.map((path) => (
        <BodyText
          key={path.key}
        >{`${path.name}: ${STATUS_NAMES[path.status].toLowerCase()}${path.reason ? ` (${pathReasonText(path)})` : ""}`}</BodyText>
      ))}
      <QuietText>
        {paths.length === 0 &&
          !isTested(circuit) &&
          "Nothing recorded yet. A walkdown shows what this breaker controls."}
      </QuietText>
      <QuietText>
        {dotted(
          fixtures.length > 0 &&
            `${testedFixtures(circuit).length} of ${countOf(fixtures.length, "fixture")} tested`,
          notOnText(house, circuit),
          hasNothingLeft(circuit) && "Nothing left to do",
        )}
      </QuietText>
    </Card>
  );
}

function SubPanelLink({ panel }) {
  const openDetail = useOpenDetail();
  return (
    <Notice
      icon="corner-right-down"
      title="Feeds"
      onPress={() => openDetail("Schedule", { panelId: panel.id })}
    >
      {panel.name}
    </Notice>
  );
}

function WalkJustDone({ walk }) {
  const openDetail = useOpenDetail();
  return (
    <WalkdownSummaryCard walk={walk}>
      <Button label="See summary" onPress={() => openDetail("WalkdownSummary", { walk })} />
    </WalkdownSummaryCard>
  );
}

const renderFixture = (fixture) => <FixtureRow fixture={fixture} />;

/** What must be put right, then what the breaker feeds, and only then its evidence and figures. */
function sectionsOf(house, circuit, walk) {
  const one = (render, isShown = true) => ({ items: isShown ? [circuit] : [], render });
  const conflicts = (reason) => ({
    items: circuit.conflicts.filter((conflict) => conflict.reason === reason),
    render: (conflict) => <ConflictCard circuit={circuit} conflict={conflict} />,
  });
  return [
    one(() => <WalkJustDone walk={walk} />, Boolean(walk)),
    one(() => <LabelOffer circuit={circuit} />, Boolean(labelFromEvidence(house, circuit))),
    conflicts("disagree"),
    { items: circuit.looks, render: (look) => <LookRow look={look} /> },
    one(() => <RetestOffer circuit={circuit} />, needsRetest(circuit)),
    one(() => <StatusCard circuit={circuit} />),
    { items: circuit.feeds, render: (panel) => <SubPanelLink panel={panel} /> },
    {
      title: "Fixtures",
      items: ownFixtures(circuit),
      empty: !isFeeder(circuit) && "No fixtures are linked yet.",
      render: renderFixture,
    },
    {
      title: "Also seen losing power",
      items: circuit.alsoCuts.filter((fixture) => !isSplitOutlet(fixture)),
      render: renderFixture,
    },
    conflicts("shared_room"),
    one(() => <CircuitLoadCard circuit={circuit} />),
    one(
      () => (
        <Card title="Notes">
          <BodyText selectable>{circuit.notes}</BodyText>
        </Card>
      ),
      Boolean(circuit.notes),
    ),
    {
      title: "History",
      items: newestFirst([...circuit.observations, ...circuit.emptyTests]),
      empty: "No observations yet.",
      render: (entry) =>
        entry.result ? (
          <ObservationRow observation={entry} />
        ) : (
          <EmptyTestRow circuit={circuit} test={entry} />
        ),
    },
  ];
}

export function CircuitDetailScreen({ route }) {
  const { circuitId, walk } = route.params;
  const house = useHouse();
  const circuit = house.circuitById.get(circuitId);
  const openDetail = useOpenDetail();
  const startWalkdown = useStartWalkdown();
  const offReminder = useOffReminder();
  const deleteCircuit = useDeleteCircuit();
  if (!circuit) return <DeletedRecord />;

  const { panel } = circuit;
  return (
    <Page
      title={circuit.label}
      subtitle={dotted(
        panel.name,
        `breaker ${circuit.slotName}`,
        legsText(panel, circuit),
        ratingText(circuit),
        positionText(circuit),
      )}
      menu={[
        {
          label: "Edit circuit",
          icon: "edit-2",
          onPress: () => openDetail("CircuitEditor", { circuitId }),
        },
        { label: "Delete circuit", icon: "trash-2", onPress: () => deleteCircuit(circuit) },
      ]}
      list={sectionList(sectionsOf(house, circuit, walk))}
      footer={
        <ButtonRow>
          <Button label="Link fixture" onPress={() => openDetail("LinkFixture", { circuitId })} />
          <Button label="Start walkdown" kind="main" onPress={() => startWalkdown({ circuitId })} />
        </ButtonRow>
      }
    >
      {offReminder}
    </Page>
  );
}
