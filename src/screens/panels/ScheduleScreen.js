import { useCallback, useMemo } from "react";
import { View } from "react-native";

import { PanelLoadCard } from "../../components/Cards/LoadCards.js";
import { Button, ButtonRow } from "../../components/Common/Buttons.js";
import { DeletedRecord } from "../../components/Common/DeletedRecord.js";
import { Page } from "../../components/Common/Page.js";
import { sectionList } from "../../components/Common/sectionList.js";
import { Notice } from "../../components/Common/Surfaces.js";
import { BreakerTile } from "../../components/Schedule/BreakerTile.js";
import { PanelBand } from "../../components/Schedule/PanelBand.js";
import { TrackHeights } from "../../components/Schedule/TrackHeights.js";
import { useOffReminder } from "../../components/Walkdown/useOffReminder.js";
import { useStartWalkdown } from "../../components/Walkdown/useStartWalkdown.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { usePaneWidth } from "../../context/PaneContext.js";
import { useTextScale } from "../../device/textSize";
import { circuitTitle, legsText, panelText } from "../../rules/panel/circuitText.js";
import { panelBands } from "../../rules/panel/grid.js";
import { inSlotOrder } from "../../rules/panel/slots.js";
import { PanelLegendChip } from "../files/LegendButton.js";
import { useDeletePanel } from "./useDeletePanel.js";

// Narrower than this, counted in normal-sized text, two columns would break words apart.
const TWO_COLUMN_WIDTH = 270;

const positionOf = ({ seat }) => ({ startSlot: seat.slot, startHalf: seat.half });

function asOneColumn({ panel, bands, onPress }) {
  const tiles = bands.flatMap((band) => band.tiles).filter(({ continued }) => !continued);
  return {
    items: inSlotOrder(
      tiles.map((tile) => ({ ...tile, ...positionOf(tile), poles: tile.circuit?.poles ?? 1 })),
    ),
    render: (tile) => <BreakerTile tile={tile} legs={legsText(panel, tile)} onPress={onPress} />,
  };
}

const asPanel = ({ panel, bands, onPress }) => ({
  items: bands.map((band) => ({ key: band.top, band })),
  render: ({ band }) => <PanelBand panel={panel} band={band} onPress={onPress} />,
});

function Schedule({ panel }) {
  const { sheet } = useAppearance();
  const panelId = panel.id;
  const bands = useMemo(() => panelBands(panel), [panel]);
  const openDetail = useOpenDetail();
  const startWalkdown = useStartWalkdown();
  const offReminder = useOffReminder();
  const deletePanel = useDeletePanel();
  const layOut = usePaneWidth() / useTextScale() < TWO_COLUMN_WIDTH ? asOneColumn : asPanel;

  const openTile = useCallback(
    (tile) =>
      tile.circuit
        ? openDetail("CircuitDetail", { circuitId: tile.circuit.id })
        : openDetail("CircuitEditor", { panelId, position: positionOf(tile) }),
    [openDetail, panelId],
  );
  const canWalk = panel.circuits.length > 0;

  return (
    <TrackHeights bands={bands}>
      <Page
        title={panel.name}
        subtitle={panelText(panel)}
        menu={[
          {
            label: "Edit panel",
            icon: "edit-2",
            onPress: () => openDetail("PanelEditor", { panelId }),
          },
          { label: "Delete panel", icon: "trash-2", onPress: () => deletePanel(panel) },
        ]}
        list={sectionList([
          layOut({ panel, bands, onPress: openTile }),
          { items: [panel], render: () => <PanelLoadCard panel={panel} /> },
        ])}
        footer={
          <ButtonRow>
            <Button
              label="Add circuit"
              kind={canWalk ? "plain" : "main"}
              onPress={() => openDetail("CircuitEditor", { panelId })}
            />
            {canWalk && (
              <Button
                label="Start walkdown"
                kind="main"
                onPress={() => startWalkdown({ panelId })}
              />
            )}
          </ButtonRow>
        }
      >
        {offReminder}
        {canWalk && (
          <View style={sheet.sideBySide}>
            <View style={sheet.half}>
              <Notice icon="share-2" title="Map" onPress={() => openDetail("Map", { panelId })}>
                of rooms
              </Notice>
            </View>
            <PanelLegendChip panel={panel} />
          </View>
        )}
        {panel.feeder && (
          <Notice
            icon="corner-left-up"
            title="Fed by"
            onPress={() => openTile({ circuit: panel.feeder })}
          >
            {circuitTitle(panel.feeder)}
          </Notice>
        )}
      </Page>
    </TrackHeights>
  );
}

export function ScheduleScreen({ route }) {
  const panel = useHouse().panelById.get(route.params.panelId);
  return panel ? <Schedule panel={panel} /> : <DeletedRecord />;
}
