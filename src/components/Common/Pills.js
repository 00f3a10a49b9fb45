import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { ANSWER_NAMES } from "../../rules/evidence/answerText.js";
import { conflictCountText, statusLabel } from "../../rules/evidence/statusText.js";
import { statusIcon, statusTone, tallyStatus } from "../../styles/palettes.js";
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

/** The status `of` a circuit or a path: always a word and a shape as well as a colour. */
export function StatusPill({ of, label = statusLabel(of) }) {
  const { sheet, palette } = useAppearance();
  const tone = statusTone(of);
  return (
    <Pill
      label={label}
      tone={tone}
      icon={statusIcon(of)}
      mark={<View style={[sheet.dashedRing, { borderColor: palette[tone] }]} />}
    />
  );
}

export function ConflictPill({ reason, label }) {
  return reason ? <StatusPill of={{ status: "conflict", reason }} label={label} /> : null;
}

export function ConflictCount({ tally }) {
  return tally.conflicts > 0 ? (
    <StatusPill of={tallyStatus(tally)} label={conflictCountText(tally)} />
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
