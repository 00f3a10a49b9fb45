import { useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { Button, SquareButton } from "../../components/Common/Buttons.js";
import { DeletedRecord } from "../../components/Common/DeletedRecord.js";
import { Page } from "../../components/Common/Page.js";
import { EmptyState } from "../../components/Common/Surfaces.js";
import { Tappable } from "../../components/Common/Tappable.js";
import { BodyText } from "../../components/Common/Texts.js";
import { MapCanvas } from "../../components/Map/MapCanvas.js";
import { MapCaption } from "../../components/Map/MapCaption.js";
import { MapKey } from "../../components/Map/MapKey.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { useIsCramped, usePaneWidth } from "../../context/PaneContext.js";
import { useTextScale } from "../../device/textSize";
import { circuitPathsText, placePathsText } from "../../rules/map/paths.js";
import { layoutText } from "../../rules/panel/circuitText.js";
import { dotted } from "../../rules/text/text.js";
import { LARGE_TEXT } from "../../styles/views.js";

const ZOOM_STEP = 1.5;

const headingOf = (panel) => ({ title: "Map", subtitle: dotted(panel.name, layoutText(panel)) });

/** Null where the chosen breaker or place has since left the panel. */
function choiceText(panel, choice) {
  if (choice?.placeKey) return placePathsText(panel, choice.placeKey);
  const circuit = panel.circuits.find(({ id }) => id === choice?.circuitId);
  return circuit ? circuitPathsText(circuit) : null;
}

function MapTools({ canvas, onLeave }) {
  const { sheet } = useAppearance();
  return (
    <View style={sheet.mapTools}>
      <View style={sheet.mapLeave}>
        <Button label="Text view" onPress={onLeave} />
      </View>
      <SquareButton
        label="Zoom out"
        icon="zoom-out"
        repeats
        onPress={() => canvas.current?.zoomBy(1 / ZOOM_STEP)}
      />
      <SquareButton
        label="Zoom in"
        icon="zoom-in"
        repeats
        onPress={() => canvas.current?.zoomBy(ZOOM_STEP)}
      />
      <SquareButton label="Fit to screen" icon="maximize" onPress={() => canvas.current?.fit()} />
    </View>
  );
}

/** Its page never scrolls, since on Android a scrolling page takes the map's vertical drags. */
function DrawnMap({ panel, onLeave }) {
  const { sheet } = useAppearance();
  const house = useHouse();
  const isCramped = useIsCramped();
  const isLandscape = usePaneWidth() > useWindowDimensions().height;
  const isBeside = isCramped && isLandscape;
  const canvas = useRef(null);
  const [tapped, setTapped] = useState(null);
  const text = choiceText(panel, tapped);
  const choice = text ? tapped : null;

  const tools = <MapTools canvas={canvas} onLeave={onLeave} />;
  const caption = (
    <MapCaption
      fills={isCramped}
      text={text}
      circuitId={choice?.circuitId}
      subPanel={house.panelById.get(choice?.placeKey)}
    >
      {isCramped && <MapKey panel={panel} />}
    </MapCaption>
  );
  return (
    <Page
      {...headingOf(panel)}
      still
      pinned={!isCramped && <MapKey panel={panel} />}
      footer={!isBeside && tools}
    >
      <View style={isBeside ? sheet.panes : sheet.fill}>
        <MapCanvas ref={canvas} panel={panel} choice={choice} onChoose={setTapped} />
        {isBeside ? (
          <View style={sheet.mapAside}>
            {caption}
            <View style={sheet.footerBody}>{tools}</View>
          </View>
        ) : (
          caption
        )}
      </View>
    </Page>
  );
}

function WrittenMap({ panel, onLeave }) {
  const { sheet } = useAppearance();
  const openDetail = useOpenDetail();
  const renderItem = ({ item }) => (
    <Tappable
      style={sheet.listRow}
      onPress={() => openDetail("CircuitDetail", { circuitId: item.id })}
    >
      <BodyText>{circuitPathsText(item)}</BodyText>
    </Tappable>
  );
  const nothing = (
    <EmptyState icon="share-2" title="No circuits yet" text="Add them on the panel’s schedule." />
  );
  return (
    <Page
      {...headingOf(panel)}
      list={{ data: panel.circuits, renderItem, ListEmptyComponent: nothing }}
      footer={<Button label="Drawing" onPress={onLeave} />}
    />
  );
}

export function MapScreen({ route }) {
  const panel = useHouse().panelById.get(route.params.panelId);
  // The drawing's text grows only by zooming, so whoever needs large text starts on the Text view.
  const [asText, setAsText] = useState(useTextScale() >= LARGE_TEXT);
  if (!panel) return <DeletedRecord />;

  const Shown = asText ? WrittenMap : DrawnMap;
  return <Shown panel={panel} onLeave={() => setAsText(!asText)} />;
}
