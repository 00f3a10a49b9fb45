import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "../components/Common/Icon.js";
import { Tappable } from "../components/Common/Tappable.js";
import { BodyText } from "../components/Common/Texts.js";
import { useAppearance } from "../context/AppearanceContext.js";
import { useTextScale } from "../device/textSize";
import { LARGE_TEXT } from "../styles/views.js";
import { TABS } from "./propertyRoutes.js";

const LABEL_SIZE = 13;

export function TabBar({ current, onChoose }) {
  const { sheet } = useAppearance();
  const paddingBottom = useSafeAreaInsets().bottom;
  // Four names share one line, so they stop growing where they would break apart.
  const fontSize = LABEL_SIZE * Math.min(useTextScale(), LARGE_TEXT);
  return (
    <View role="tablist" style={[sheet.pageFooter, sheet.tabBar, { paddingBottom }]}>
      {Object.entries(TABS).map(([tab, { icon }]) => {
        const tone = tab === current ? "brand" : "quiet";
        return (
          <Tappable
            key={tab}
            role="tab"
            aria-selected={tab === current}
            style={sheet.tab}
            onPress={() => onChoose(tab)}
          >
            <View style={[sheet.tabIcon, tab === current && sheet.tinted]}>
              <Icon name={icon} tone={tone} />
            </View>
            <BodyText
              kind="tag"
              tone={tone}
              allowFontScaling={false}
              style={{ fontSize, lineHeight: fontSize * 1.4 }}
            >
              {tab}
            </BodyText>
          </Tappable>
        );
      })}
    </View>
  );
}
