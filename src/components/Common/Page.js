import { NavigationContext } from "@react-navigation/native";
import { useContext } from "react";
import {
  FlatList,
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AboveTabsContext } from "../../context/DetailContext.js";
import { useLook } from "../../context/LookContext.js";
import { drawListsPromptly } from "../../device/listScheduling";
import { useTextScale } from "../../device/textSize";
import { PageHeader } from "./PageHeader.js";

// Below this height, counted in normal-sized text, the header scrolls away to leave room for the work.
const ROOMY_HEIGHT = 480;

drawListsPromptly();

const keyOf = (item) => item.key ?? item.id;

/**
 * Every screen's frame.
 * - `menu`: `{ label, icon, onPress }` items; falsy ones are left out.
 * - `onBack`: replaces going back; null leaves the button out.
 * - `pinned` stays under the header and `footer` at the bottom.
 * - `list`: FlatList's props. Children then come before its items, which need a `key` or an `id`.
 * - `still`: the children fill the page and do not scroll.
 */
export function Page({ title, subtitle, menu, onBack, pinned, footer, list, still, children }) {
  const { sheet, palette } = useLook();
  const navigation = useContext(NavigationContext);
  const insets = useSafeAreaInsets();
  const paddingBottom = useContext(AboveTabsContext) ? 0 : insets.bottom;
  const headerScrolls = useWindowDimensions().height / useTextScale() < ROOMY_HEIGHT && !still;

  const back = onBack === undefined ? () => navigation.goBack() : onBack;
  const top = (
    <View style={headerScrolls && sheet.scrollingHeader}>
      <PageHeader title={title} subtitle={subtitle} menu={menu} onBack={back} />
      {pinned}
    </View>
  );
  const content = (
    <>
      {headerScrolls && top}
      {children}
    </>
  );
  const scrolling = {
    style: sheet.fill,
    contentContainerStyle: sheet.pageBody,
    keyboardShouldPersistTaps: "handled",
  };

  let body = <View style={sheet.fill}>{children}</View>;
  if (list) {
    const header = (children || headerScrolls) && <View style={sheet.stack}>{content}</View>;
    body = (
      <FlatList
        {...scrolling}
        keyExtractor={keyOf}
        windowSize={7}
        ListHeaderComponent={header || null}
        {...list}
      />
    );
  } else if (!still) {
    body = (
      <ScrollView {...scrolling} tabIndex={0}>
        {content}
      </ScrollView>
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={sheet.page}>
      <View style={{ height: insets.top, backgroundColor: palette.surface }} />
      {!headerScrolls && top}
      {body}
      <View style={[footer && sheet.pageFooter, { paddingBottom }]}>
        {footer ? <View style={sheet.footerBody}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
