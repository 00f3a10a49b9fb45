import { GUTTER, TAP_TARGET } from "./layout.js";

export const TILE_GAP = 6;

/** The panel schedule, conflicts and the walkdown. */
export const drawingStyles = (palette) => ({
  band: { flexDirection: "row", gap: 4, marginVertical: -TILE_GAP / 2 },
  bandSide: { flex: 1, minWidth: 0, gap: TILE_GAP },
  busbar: { gap: TILE_GAP },
  leg: {
    minWidth: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    backgroundColor: palette.brandTint,
  },
  tile: {
    minHeight: TAP_TARGET,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  emptyTile: {
    borderStyle: "dashed",
    borderColor: palette.fieldEdge,
    backgroundColor: palette.page,
  },
  conflictTile: { borderColor: palette.bad },
  tileBody: { paddingHorizontal: 10, paddingVertical: 8, gap: 2 },
  slotPreview: { flexShrink: 1, columnGap: 6 },

  conflictSide: { flexGrow: 1, flexBasis: 115, gap: 8 },
  sighting: { padding: 10, gap: 2, borderRadius: 18, borderWidth: 1, borderColor: palette.outline },
  spreadTight: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },

  offBar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    backgroundColor: palette.deepFill,
  },
  stepper: { flexDirection: "row", gap: 6 },
  step: {
    flexGrow: 1,
    flexShrink: 1,
    paddingTop: 4,
    borderTopWidth: 6,
    borderColor: palette.outline,
  },
  stepReached: { borderColor: palette.brandFill },
  chipStrip: { gap: 8, paddingHorizontal: GUTTER },
  edgeToEdge: { marginHorizontal: -GUTTER, flexGrow: 0 },
  bigChoice: { minHeight: 72 },
});
