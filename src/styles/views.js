import { GUTTER, TAP_TARGET } from "./layout.js";

/** From this text scale up, what is always in view has to be brief. */
export const LARGE_TEXT = 1.5;

// Leaves room for the mark of an open row.
const inset = { marginHorizontal: -8, paddingHorizontal: 8 };

const row = { flexDirection: "row", alignItems: "center" };

/** The map, search and audit. */
export const viewStyles = (palette) => ({
  underHeader: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 },
  groupedRow: {
    ...row,
    gap: 8,
    minHeight: TAP_TARGET,
    ...inset,
    borderTopWidth: 1,
    borderColor: palette.outline,
  },
  groupCard: { paddingTop: 14, paddingBottom: 6, gap: 0 },
  groupHead: { ...inset, paddingBottom: 10, minHeight: TAP_TARGET },
  mapRoom: { flex: 3, minWidth: 0 },
  mapViewport: { overflow: "hidden" },
  mapPicture: { flex: 1, minHeight: 0, alignItems: "center", justifyContent: "center" },
  unshrunk: { flexShrink: 0 },
  mapAside: {
    flex: 2,
    minWidth: 310,
    borderLeftWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  mapKey: {
    ...row,
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: 12,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: palette.outline,
  },
  mapKeyEntry: { ...row, gap: 5 },
  mapCaption: {
    paddingHorizontal: GUTTER,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  mapCaptionFilling: { flex: 1, minHeight: 128 },
  mapCaptionBody: { flexGrow: 1, justifyContent: "center" },
  mapCaptionScroll: { alignSelf: "stretch" },
  mapTools: { ...row, flexWrap: "wrap", gap: 8 },
  mapLeave: { flexGrow: 1 },
});
