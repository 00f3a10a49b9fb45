import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { STATUS_NAMES } from "../../rules/evidence/statusText.js";
import { countOf } from "../../rules/text/text.js";
import { STATUS_TONES } from "../../styles/palettes.js";
import { Icon } from "./Icon.js";
import { BodyText } from "./Texts.js";

export function Pill({ label, tone = "brand", icon, mark }) {
  const { sheet } = useAppearance();
  return (
    <View style={[sheet.pill, sheet[`${tone}Ground`]]}>
      {icon ? <Icon name={icon} tone={tone} size={14} /> : mark}
      <BodyText kind="tag" tone={tone}>
        {label}
      </BodyText>
    </View>
  );
}

const STATUS_ICONS = { observed: "check", conflict: "alert-triangle" };

/** A status is always a word and a shape as well as a colour. */
export function StatusPill({ status, label = STATUS_NAMES[status] }) {
  const { sheet } = useAppearance();
  return (
    <Pill
      label={label}
      tone={STATUS_TONES[status]}
      icon={STATUS_ICONS[status]}
      mark={<View style={sheet.dashedRing} />}
    />
  );
}

export function ConflictCount({ count }) {
  return count > 0 ? <StatusPill status="conflict" label={countOf(count, "conflict")} /> : null;
}

export function HighPill() {
  return <Pill label="High" tone="bad" icon="trending-up" />;
}

export function ImportantPill() {
  return <Pill label="Important" icon="heart" />;
}
