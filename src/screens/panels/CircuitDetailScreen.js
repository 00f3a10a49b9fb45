import { View } from "react-native";

import { ConflictCard } from "../../components/Cards/ConflictCard.js";
import { FixtureRow } from "../../components/Cards/FixtureRow.js";
import { CircuitLoadCard } from "../../components/Cards/LoadCards.js";
import { LookRow } from "../../components/Cards/LookRow.js";
import { ObservationRow } from "../../components/Cards/ObservationRow.js";
import { WalkdownSummaryCard } from "../../components/Cards/WalkdownSummaryCard.js";
import { Button, ButtonRow } from "../../components/Common/Buttons.js";
import { DeletedRecord } from "../../components/Common/DeletedRecord.js";
import { Page } from "../../components/Common/Page.js";
import { StatusPill } from "../../components/Common/Pills.js";
import { sectionList } from "../../components/Common/sectionList.js";
import { Card, Notice } from "../../components/Common/Surfaces.js";
import { BodyText, QuietText } from "../../components/Common/Texts.js";
import { LabelOffer } from "../../components/Walkdown/LabelOffer.js";
import { useOffReminder } from "../../components/Walkdown/useOffReminder.js";
import { useStartWalkdown } from "../../components/Walkdown/useStartWalkdown.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { isInConflict } from "../../rules/evidence/status.js";
import {
  fixtureEvidenceText,
  pathReasonText,
  STATUS_NAMES,
} from "../../rules/evidence/statusText.js";
import { legsText, ratingText } from "../../rules/panel/circuitText.js";
import { countOf, dotted } from "../../rules/text/text.js";
import { useDeleteCircuit } from "./useDeleteCircuit.js";

function StatusCard({ circuit }) {
  const { sheet } = useAppearance();
  const { paths, status, fixtures, testedFixtures } = circuit;
  return (
    <Card testID="circuit-status" title="Status" corner={<StatusPill status={status} />}>
      {paths.map((path) => (
        <View key={path.key} accessible style={sheet.tightStack}>
          <BodyText>{`${path.name}: ${STATUS_NAMES[path.status].toLowerCase()}${path.reason ? ` (${pathReasonText(path)})` : ""}`}</BodyText>
        </View>
      ))}
      <QuietText>
        {paths.length === 0 && "Nothing recorded yet. A walkdown shows what this breaker controls."}
      </QuietText>
      <QuietText>
        {fixtures.length > 0 &&
          `${testedFixtures} of ${countOf(fixtures.length, "fixture")} tested`}
      </QuietText>
    </Card>
  );
}

function Overview({ circuit, walk }) {
  const { sheet } = useAppearance();
  const openDetail = useOpenDetail();
  return (
    <View style={sheet.stack}>
      {walk && (
        <WalkdownSummaryCard walk={walk}>
          <Button label="See summary" onPress={() => openDetail("WalkdownSummary", { walk })} />
        </WalkdownSummaryCard>
      )}
      <LabelOffer circuit={circuit} />
      <StatusCard circuit={circuit} />
      {circuit.feeds.map(({ id, name }) => (
        <Notice
          key={id}
          icon="corner-right-down"
          title="Feeds"
          onPress={() => openDetail("Schedule", { panelId: id })}
        >
          {name}
        </Notice>
      ))}
      <CircuitLoadCard circuit={circuit} />
      {circuit.notes ? (
        <Card title="Notes">
          <BodyText selectable>{circuit.notes}</BodyText>
        </Card>
      ) : null}
    </View>
  );
}

export function CircuitDetailScreen({ route }) {
  const { circuitId, walk } = route.params;
  const circuit = useHouse().circuitById.get(circuitId);
  const openDetail = useOpenDetail();
  const startWalkdown = useStartWalkdown();
  const offReminder = useOffReminder();
  const deleteCircuit = useDeleteCircuit();
  if (!circuit) return <DeletedRecord />;

  const { panel } = circuit;
  const list = sectionList([
    {
      items: circuit.conflicts,
      render: (conflict) => <ConflictCard circuit={circuit} conflict={conflict} />,
    },
    { items: circuit.looks, render: (look) => <LookRow look={look} /> },
    { items: [circuit], render: () => <Overview circuit={circuit} walk={walk} /> },
    {
      title: "Fixtures",
      items: circuit.fixtures,
      empty: "No fixtures are linked yet.",
      render: (fixture) => (
        <FixtureRow
          fixture={fixture}
          detail={dotted(fixture.room?.name, fixtureEvidenceText(fixture, circuit))}
          conflicted={isInConflict(fixture, circuit)}
        />
      ),
    },
    {
      title: "History",
      items: circuit.observations,
      empty: "No observations yet.",
      render: (observation) => <ObservationRow observation={observation} />,
    },
  ]);

  return (
    <Page
      title={circuit.label}
      subtitle={dotted(
        panel.name,
        `breaker ${circuit.slotName}`,
        legsText(panel, circuit),
        ratingText(circuit),
      )}
      menu={[
        {
          label: "Edit circuit",
          icon: "edit-2",
          onPress: () => openDetail("CircuitEditor", { circuitId }),
        },
        { label: "Delete circuit", icon: "trash-2", onPress: () => deleteCircuit(circuit) },
      ]}
      list={{ ...list, initialNumToRender: 3 }}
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
