import { useEffect, useRef } from "react";
import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { moveFocusTo } from "../../device/screenReader";
import { useTextScale } from "../../device/textSize";
import { keepUnitsOnLine } from "../../rules/text/text.js";
import { LARGE_TEXT } from "../../styles/views.js";
import { SquareButton } from "./Buttons.js";
import { useIsPageHidden } from "./KeptPage.js";
import { BodyText, QuietText } from "./Texts.js";
import { useDialogs } from "./useDialogs.js";
import { useIsNarrow } from "./useIsNarrow.js";

const LONG_TITLE = 30;

export function PageHeader({ title, subtitle, onBack, menu }) {
  const { sheet } = useAppearance();
  const { chooseFrom } = useDialogs();

  // Keyboards and screen readers start each page at its title.
  const heading = useRef(null);
  const hidden = useIsPageHidden();
  useEffect(() => void (!hidden && heading.current && moveFocusTo(heading.current)), [hidden]);

  const back = onBack && <SquareButton label="Back" icon="chevron-left" onPress={onBack} />;
  const more = menu && (
    <SquareButton label="Menu" icon="more-horizontal" onPress={() => chooseFrom(title, menu)} />
  );
  // Large text gets the whole width, or its words would break apart between the buttons.
  const stacked = useTextScale() >= LARGE_TEXT && Boolean(back);
  const kind = useIsNarrow() || title.length > LONG_TITLE ? "strong" : "heading";

  return (
    <View style={[sheet.pageHeader, stacked && sheet.spread]}>
      {back}
      {stacked && more}
      <View style={stacked ? sheet.wholeLine : sheet.grow}>
        <BodyText ref={heading} role="heading" kind={kind} style={sheet.withoutFocusRing}>
          {title}
        </BodyText>
        <QuietText>{subtitle && keepUnitsOnLine(subtitle)}</QuietText>
      </View>
      {!stacked && more}
    </View>
  );
}
