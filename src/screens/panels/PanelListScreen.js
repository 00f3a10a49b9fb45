import { PanelCard } from "../../components/Cards/PanelCard.js";
import { Button, ButtonRow } from "../../components/Common/Buttons.js";
import { EmptyState, Notice } from "../../components/Common/Surfaces.js";
import { TabPage } from "../../components/Common/TabPage.js";
import { useOffReminder } from "../../components/Walkdown/useOffReminder.js";
import { useStartWalkdown } from "../../components/Walkdown/useStartWalkdown.js";
import { useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { countOf, dotted } from "../../rules/text/text.js";

export function PanelListScreen() {
  const { panels, tally, looks } = useHouse();
  const openDetail = useOpenDetail();
  const startWalkdown = useStartWalkdown();
  const offReminder = useOffReminder();
  const toReview = dotted(
    tally.conflicts > 0 && countOf(tally.conflicts, "conflict"),
    looks.length > 0 && countOf(looks.length, "thing needs a look", "things need a look"),
  );
  const canWalk = tally.circuits > 0;

  return (
    <TabPage
      subtitle={dotted(countOf(panels.length, "panel"), countOf(tally.circuits, "circuit"))}
      list={{
        data: panels,
        renderItem: ({ item }) => (
          <PanelCard panel={item} onPress={() => openDetail("Schedule", { panelId: item.id })} />
        ),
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
        <Notice
          tone={tally.conflicts > 0 ? "bad" : "warn"}
          title="Review:"
          onPress={() => openDetail("Review")}
        >
          {toReview}
        </Notice>
      ) : null}
    </TabPage>
  );
}
