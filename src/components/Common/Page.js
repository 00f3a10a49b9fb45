import { NavigationContext } from "@react-navigation/native";
import { Children, memo, useCallback, useContext, useState } from "react";
import {
  FlatList,
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppearance } from "../../context/AppearanceContext.js";
import { AboveTabsContext } from "../../context/DetailContext.js";
import { useKeyboardHeight } from "../../device/keyboard";
import { useTextScale } from "../../device/textSize";
import { PageHeader } from "./PageHeader.js";

// To leave room for the work, the header scrolls away on a screen shorter than this (counted in
// normal-sized text). So does a header or footer that long names or large text make too tall.
const ROOMY_HEIGHT = 480;
// Above a keyboard the header gives way in the same room, and in less than this the footer too.
const TYPING_HEIGHT = 280;
const HEADER_SHARE = 0.3;
const FOOTER_SHARE = 0.4;

/** Whether the view given the returned onLayout is taller than `limit`. */
function useIsTallerThan(limit) {
  const [isTaller, setIsTaller] = useState(false);
  // In a browser a covered screen measures 0.
  return [
    isTaller,
    ({ nativeEvent: { layout } }) => layout.height > 0 && setIsTaller(layout.height > limit),
  ];
}

// FlatList redraws all its rows each time that it adds or measures one.
const Row = memo(function Row({ item, renderItem }) {
  return renderItem({ item });
});

function RowList({ renderItem, ...list }) {
  const renderRow = useCallback(
    ({ item }) => <Row item={item} renderItem={renderItem} />,
    [renderItem],
  );
  return (
    <FlatList
      keyExtractor={keyOf}
      initialNumToRender={6}
      windowSize={3}
      renderItem={renderRow}
      {...list}
    />
  );
}

const keyOf = (item) => item.key ?? item.id;

/**
 * Every screen's frame.
 * - `menu`: `{ label, icon, onPress }` items; falsy ones are left out.
 * - `onBack`: replaces going back; null leaves the button out.
 * - `pinned` stays under the header and `footer` at the bottom. So does `search`, even while typing.
 * - `list`: FlatList's props. Children then come before its items, which need a `key` or an `id`.
 * - `readFirst`: the footer comes after the children, so that it cannot be answered unread.
 * - `still`: the children fill the page and do not scroll.
 */
export function Page({
  title,
  subtitle,
  menu,
  onBack,
  pinned,
  search,
  footer,
  list,
  still,
  readFirst,
  children,
}) {
  const { sheet, palette } = useAppearance();
  const navigation = useContext(NavigationContext);
  const insets = useSafeAreaInsets();
  const homeBarHeight = useContext(AboveTabsContext) ? 0 : insets.bottom;
  const { height } = useWindowDimensions();
  const [headerIsTall, measureHeader] = useIsTallerThan(height * HEADER_SHARE);
  const [footerIsTall, measureFooter] = useIsTallerThan(height * FOOTER_SHARE);
  const textScale = useTextScale();
  const keyboardHeight = useKeyboardHeight();
  const isLeftLessThan = (room) =>
    keyboardHeight > 0 && (height - keyboardHeight) / textScale < room;
  const headerScrolls = (height / textScale < ROOMY_HEIGHT || headerIsTall) && !still;
  // The end of a list may be far away, so a list's footer always stays.
  const footerScrolls = (readFirst || footerIsTall) && !list && !still;

  const back = onBack === undefined ? () => navigation.goBack() : onBack;
  const top = (
    <View style={headerScrolls && sheet.scrollingHeader} onLayout={measureHeader}>
      <View style={isLeftLessThan(ROOMY_HEIGHT) && sheet.hidden}>
        <PageHeader title={title} subtitle={subtitle} menu={menu} onBack={back} />
        {pinned}
      </View>
      {search && <View style={sheet.underHeader}>{search}</View>}
    </View>
  );
  const content = (
    <>
      {headerScrolls && top}
      {children}
    </>
  );
  const bottom = footer ? (
    <View
      style={[
        sheet.pageFooter,
        footerScrolls ? sheet.scrollingFooter : isLeftLessThan(TYPING_HEIGHT) && sheet.hidden,
      ]}
      onLayout={measureFooter}
    >
      <View style={sheet.footerBody}>{footer}</View>
    </View>
  ) : null;
  const scrolling = {
    style: sheet.fill,
    contentContainerStyle: [sheet.pageBody, footerScrolls && sheet.fullHeight],
    keyboardShouldPersistTaps: "handled",
    // A keyboard can then scroll a page that has no controls.
    tabIndex: 0,
  };

  let body = <View style={sheet.fill}>{children}</View>;
  if (list) {
    const header = (Children.toArray(children).length > 0 || headerScrolls) && (
      <View style={sheet.stack}>{content}</View>
    );
    body = <RowList {...scrolling} ListHeaderComponent={header || null} {...list} />;
  } else if (!still) {
    body = (
      <ScrollView {...scrolling}>
        {content}
        {footerScrolls && bottom}
      </ScrollView>
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={sheet.page}>
      <View style={{ height: insets.top, backgroundColor: palette.surface }} />
      {!headerScrolls && top}
      {body}
      {!footerScrolls && bottom}
      <View
        style={{ height: homeBarHeight, backgroundColor: footer ? palette.surface : palette.page }}
      />
    </KeyboardAvoidingView>
  );
}
