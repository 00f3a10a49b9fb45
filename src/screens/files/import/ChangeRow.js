import { View } from "react-native";

import { ListRow, TickRow } from "../../../components/Common/Rows.js";
import { BodyText, QuietText } from "../../../components/Common/Texts.js";
import { useAppearance } from "../../../context/AppearanceContext.js";

const LINES_SHOWN = 8;

/** A change, old beside new. With `onToggle` the user can accept or decline it. */
export function ChangeRow({ change, onToggle }) {
  const { subject, what, from, to, caution, isAccepted } = change;
  const { sheet } = useAppearance();
  const side = (heading, text, kind) => (
    <View style={sheet.grow}>
      <QuietText>{heading}</QuietText>
      <BodyText kind={kind} numberOfLines={LINES_SHOWN}>
        {text}
      </BodyText>
    </View>
  );
  const old = from ?? "none";
  const sides = (
    <View style={sheet.sideBySide}>
      {side("Saved", old, "detail")}
      {side("In the file", to, "label")}
    </View>
  );
  const title = `${subject}: ${what}`;
  if (!onToggle) return <ListRow title={title}>{sides}</ListRow>;
  return (
    <TickRow
      title={title}
      aria-label={[`${title}, from ${old} to ${to}`, caution].filter(Boolean).join(". ")}
      ticked={isAccepted}
      onPress={onToggle}
    >
      {sides}
      {caution ? (
        <BodyText kind="detail" tone="warn">
          {caution}
        </BodyText>
      ) : null}
    </TickRow>
  );
}
