// In dp, at a zoom of 1.

export const MAP_TEXT = { size: 12, leading: 14, inset: 5 };

/** Where the first row of slots starts, below the legs' names. */
export const BUS_TOP = 24;

/** A row of slots, with the gap below it. */
export const ROW = 38;

export const GAP = 4;

/** From the centre line to the breakers. */
export const STUB_END = 19;
