import { Platform, Text } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { ANSWER_NAMES } from "../../rules/evidence/answerText.js";
import { conflictCountText, statusLabel } from "../../rules/evidence/statusText.js";
import { statusIcon, statusTone, tallyStatus } from "../../styles/palettes.js";
import { glyphOf } from "./Icon.js";

/**
 * One text with its icon inside, since a schedule has dozens.
 * `of` a circuit or a path, it shows the status: always a word and a shape as well as a colour.
 */
export function Pill({
  of,
  label = statusLabel(of),
  tone = of ? statusTone(of) : "brand",
  icon = of && statusIcon(of),
}) {
  const { sheet } = useAppearance();
  return (
    <Text
      accessibilityLabel={Platform.OS === "web" ? undefined : label}
      style={[sheet.tag, sheet.pill, sheet[`${tone}Ground`], sheet[`${tone}Text`]]}
    >
      {icon && <Text aria-hidden style={sheet.icon}>{`${glyphOf(icon)}\u00A0`}</Text>}
      {label}
    </Text>
  );
}

export function ConflictPill({ reason, label }) {
  return reason ? <Pill of={{ status: "conflict", reason }} label={label} /> : null;
}

export function ConflictCount({ tally }) {
  return tally.conflicts > 0 ? (
    <Pill of={tallyStatus(tally)} label={conflictCountText(tally)} />
  ) : null;
}

const ANSWER_MARKS = {
  confirmed: { tone: "good", icon: "check" },
  two_breakers: { tone: "warn", icon: "git-branch" },
  in_doubt: { tone: "warn", icon: "alert-circle" },
};

/** How sure the record is of a fixture's breaker. */
export function AnswerPill({ fixture: { answer } }) {
  return (
    <Pill
      label={ANSWER_NAMES[answer.kind]}
      tone="warn"
      icon="help-circle"
      {...ANSWER_MARKS[answer.kind]}
    />
  );
}

export function LookPill() {
  return <Pill label="Needs a look" tone="warn" icon="eye" />;
}

export function HighPill() {
  return <Pill label="High" tone="bad" icon="trending-up" />;
}

export function ImportantPill() {
  return <Pill label="Important" icon="heart" />;
}
