const shared = {
  brandFill: "#7C3AED",
  deepFill: "#5B21B6",
  dangerFill: "#B91C1C",
  onFill: "#FFFFFF",
};

export const PALETTES = {
  light: {
    ...shared,
    brand: "#5B21B6",
    brandTint: "#F3E8FF",
    page: "#FBFAFF",
    surface: "#FFFFFF",
    outline: "#EADCFB",
    fieldEdge: "#9B8FB5",
    ink: "#1F1633",
    quiet: "#6B5E82",
    good: "#15803D",
    goodTint: "#F0FDF4",
    warn: "#B45309",
    warnTint: "#FFF7ED",
    bad: "#B91C1C",
    badTint: "#FEF2F2",
    scrim: "rgba(31, 22, 51, 0.45)",
    glow: "rgba(91, 33, 182, 0.10)",
  },
  dark: {
    ...shared,
    brand: "#C4B5FD",
    brandTint: "#1E1535",
    page: "#0F0D1A",
    surface: "#1A1726",
    outline: "#2D2640",
    fieldEdge: "#6B5E82",
    ink: "#E8E0F0",
    quiet: "#9B8FB5",
    good: "#4ADE80",
    goodTint: "#052E16",
    warn: "#FBBF24",
    warnTint: "#451A03",
    bad: "#F87171",
    badTint: "#2D0A0A",
    scrim: "rgba(0, 0, 0, 0.65)",
    glow: "rgba(0, 0, 0, 0.30)",
  },
};

/** Each names a text colour of the palette, and has a matching `<tone>Tint` ground. */
export const TONES = ["brand", "good", "warn", "bad"];

const STATUS_TONES = { observed: "good", unverified: "warn", conflict: "bad" };

// What a faultless walkdown leaves behind must not look like a failure, nor an old test like a success.
const REASON_TONES = {
  shared_room: "brand",
  still_on: "brand",
  nothing_lost: "brand",
  old_test: "warn",
};

const ICONS = {
  shared_room: "layers",
  old_test: "clock",
  observed: "check",
  unverified: "circle",
  conflict: "alert-triangle",
};

/** Takes a circuit or a path. */
export const statusTone = ({ status, reason }) => REASON_TONES[reason] ?? STATUS_TONES[status];

export const statusIcon = ({ status, reason }) => ICONS[reason] ?? ICONS[status];

/** A count of conflicts is red only where results disagree. */
export const tallyStatus = ({ conflicts, sharedRooms }) => ({
  status: "conflict",
  reason: conflicts > sharedRooms ? "disagree" : "shared_room",
});

export const RESULT_ICONS = { lost_power: "power", still_on: "zap", not_sure: "help-circle" };
