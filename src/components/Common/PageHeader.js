import { useEffect, useRef } from "react";
import { View } from "react-native";

import { useLook } from "../../context/LookContext.js";
import { moveFocusTo } from "../../device/screenReader";
import { IconButton } from "./Buttons.js";
import { useDialogs } from "./useDialogs.js";
import { Aside, Words } from "./Words.js";

const LONG_TITLE = 30;

export function PageHeader({ title, subtitle, onBack, menu }) {
  const { sheet } = useLook();
  const { chooseFrom } = useDialogs();

  // Keyboards and screen readers start each page at its title.
  const heading = useRef(null);
  useEffect(() => void (heading.current && moveFocusTo(heading.current)), []);

  return (
    <View style={sheet.pageHeader}>
      {onBack && <IconButton label="Back" icon="chevron-left" onPress={onBack} />}
      <View style={sheet.grow}>
        <Words
          ref={heading}
          role="heading"
          kind={title.length > LONG_TITLE ? "strong" : "heading"}
          style={sheet.pageTitle}
        >
          {title}
        </Words>
        <Aside>{subtitle}</Aside>
      </View>
      {menu && (
        <IconButton label="Menu" icon="more-horizontal" onPress={() => chooseFrom(title, menu)} />
      )}
    </View>
  );
}
