import { PanelCard } from "../../components/Cards/PanelCard.js";
import { Button, ButtonRow } from "../../components/Common/Buttons.js";
import { ListRow } from "../../components/Common/Rows.js";
import { EmptyState, StatusNotice } from "../../components/Common/Surfaces.js";
import { TabPage } from "../../components/Common/TabPage.js";
import { useOffReminder } from "../../components/Walkdown/useOffReminder.js";
import { useStartWalkdown } from "../../components/Walkdown/useStartWalkdown.js";
import { useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { conflictCountText } from "../../rules/evidence/statusText.js";
import { countOf, dotted } from "../../rules/text/text.js";
import { tallyStatus } from "../../styles/palettes.js";

export function PanelListScreen() {
  const { panels, tally, looks } = useHouse();
  const openDetail = useOpenDetail();
  const startWalkdown = useStartWalkdown();
  const offReminder = useOffReminder();
  const toReview = dotted(
    tally.conflicts > 0 && conflictCountText(tally),
    looks.length > 0 && countOf(looks.length, "thing needs a look", "things need a look"),
  );
  // Amber where only something that needs a look calls for attention.
  const needsMore = looks.length > 0 && tally.conflicts === tally.sharedRooms;
  const canWalk = tally.circuits > 0;

  return (
    <TabPage
      subtitle={dotted(countOf(panels.length, "panel"), countOf(tally.circuits, "circuit"))}
      list={{
        data: panels,
        renderItem: ({ item }) => <PanelCard panel={item} />,
        ListFooterComponent: canWalk ? (
          <ListRow
            icon="crosshair"
            title="Find its breaker"
            detail="For one light, outlet or appliance, in a few trips"
            onPress={() => openDetail("NameFixture")}
          />
        ) : null,
        ListEmptyComponent: (
          <EmptyState
            icon="grid"
            title="Add your first panel"
            text="Open only its door, and count the numbered slots."
          />
        ),
      }}
      footer={
        <ButtonRow>
          <Button
            label="Add panel"
            kind={canWalk ? "plain" : "main"}
            onPress={() => openDetail("PanelEditor", {})}
          />
          {canWalk && <Button label="Start walkdown" kind="main" onPress={startWalkdown} />}
        </ButtonRow>
      }
    >
      {offReminder}
      {toReview ? (
        <StatusNotice
          of={needsMore ? { status: "unverified" } : tallyStatus(tally)}
          title="Review:"
          onPress={() => openDetail("Review")}
        >
          {toReview}
        </StatusNotice>
      ) : null}
    </TabPage>
  );
}
