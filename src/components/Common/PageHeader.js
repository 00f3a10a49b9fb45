import { useEffect, useRef } from "react";
import { View } from "react-native";

import { useLook } from "../../context/LookContext.js";
import { moveFocusTo } from "../../device/screenReader";
import { useTextScale } from "../../device/textSize";
import { LARGE_TEXT } from "../../styles/views.js";
import { IconButton } from "./Buttons.js";
import { useDialogs } from "./useDialogs.js";
import { useIsNarrow } from "./useIsNarrow.js";
import { Aside, Words } from "./Words.js";

const LONG_TITLE = 30;

const keepUnitsOnLine = (text) => text.replace(/(\d) ([AV]\b)/g, "$1\u00A0$2");

export function PageHeader({ title, subtitle, onBack, menu }) {
  const { sheet } = useLook();
  const { chooseFrom } = useDialogs();

  // Keyboards and screen readers start each page at its title.
  const heading = useRef(null);
  useEffect(() => void (heading.current && moveFocusTo(heading.current)), []);

  const back = onBack && <IconButton label="Back" icon="chevron-left" onPress={onBack} />;
  const more = menu && (
    <IconButton label="Menu" icon="more-horizontal" onPress={() => chooseFrom(title, menu)} />
  );
  // Large text gets the whole width, or its words would break apart between the buttons.
  const stacked = useTextScale() >= LARGE_TEXT && Boolean(back);
  const kind = useIsNarrow() || title.length > LONG_TITLE ? "strong" : "heading";

  return (
    <View style={[sheet.pageHeader, stacked && sheet.spread]}>
      {back}
      {stacked && more}
      <View style={stacked ? sheet.wholeLine : sheet.grow}>
        <Words ref={heading} role="heading" kind={kind} style={sheet.pageTitle}>
          {title}
        </Words>
        <Aside>{subtitle && keepUnitsOnLine(subtitle)}</Aside>
      </View>
      {!stacked && more}
    </View>
  );
}
