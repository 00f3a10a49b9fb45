import { GUTTER, TAP_TARGET } from "./layout.js";

/** Step 2's rows and what sits around them. */
export const walkdownStyles = (palette) => ({
  // Closer together and wider than other rows, so that a room fits on the screen.
  subjectRow: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -10,
    marginVertical: -3,
    paddingRight: 4,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  stackedSubjectRow: { flexWrap: "wrap", paddingBottom: 4 },
  offeredRow: {
    borderStyle: "dashed",
    borderColor: palette.fieldEdge,
    backgroundColor: palette.page,
  },
  subjectName: {
    flex: 1,
    minWidth: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 56,
    paddingLeft: 10,
    paddingVertical: 6,
  },
  smallTickBox: { width: 22, height: 22, borderRadius: 7 },
  offerMark: { borderColor: "transparent" },
  noAction: { width: TAP_TARGET },
  results: { flexDirection: "row", gap: 2 },
  stackedResults: { width: "100%", flexWrap: "wrap", paddingLeft: 4 },
  resultButton: {
    minWidth: TAP_TARGET,
    minHeight: TAP_TARGET,
    flexGrow: 1,
    paddingHorizontal: 3,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 14,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  compactChoice: {
    flex: 1,
    flexDirection: "column",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 4,
  },
  spotQuestion: { maxWidth: 110 },
  spotStrip: { gap: 8, alignItems: "center", paddingHorizontal: GUTTER },
});
