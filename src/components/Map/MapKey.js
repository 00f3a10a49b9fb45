import { memo } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { useAppearance } from "../../context/AppearanceContext.js";
import { CONFLICT_NAMES, STATUS_NAMES } from "../../rules/evidence/statusText.js";
import { BodyText } from "../Common/Texts.js";
import { PathLines } from "./PathLines.js";

const [WIDTH, HEIGHT] = [40, 18];

const SAMPLE = { key: "sample", from: { x: 0, y: HEIGHT / 2 }, to: { x: WIDTH, y: HEIGHT / 2 } };

// These have a colour of their own, and are listed where the panel has one.
const VARIANTS = [
  { status: "conflict", reason: "shared_room", name: CONFLICT_NAMES.shared_room },
  { status: "observed", reason: "old_test", name: "Old test" },
];

export const MapKey = memo(function MapKey({ panel }) {
  const reasons = panel.circuits.flatMap(({ paths }) => paths.map(({ reason }) => reason));
  const entries = [
    ...Object.entries(STATUS_NAMES).map(([status, name]) => ({ status, name })),
    ...VARIANTS.filter(({ reason }) => reasons.includes(reason)),
  ];
  const { sheet } = useAppearance();
  return (
    <View testID="map-key" style={sheet.mapKey}>
      {entries.map(({ name, ...look }) => (
        <View key={name} style={sheet.mapKeyEntry}>
          <Svg aria-hidden width={WIDTH} height={HEIGHT}>
            <PathLines lines={[{ ...SAMPLE, ...look }]} />
          </Svg>
          <BodyText kind="fine">{name}</BodyText>
        </View>
      ))}
    </View>
  );
});
