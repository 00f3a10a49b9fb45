import { createSlice } from "@reduxjs/toolkit";

import { isSameBreaker } from "../rules/walkdown/breakersOff.js";

const without = (record, breakers) =>
  record.filter((entry) => !breakers.some((breaker) => isSameBreaker(entry, breaker)));

/** Every breaker that may be off, in any property. rules/walkdown/breakersOff.js has the states. */
export const breakersOffSlice = createSlice({
  name: "breakersOff",
  initialState: [],
  reducers: {
    noted(record, { payload: breakers }) {
      const noted = [...without(record, breakers), ...breakers];
      return JSON.stringify(noted) === JSON.stringify(record) ? record : noted;
    },
    backOn: (record, { payload: breakers }) => without(record, breakers),
  },
});

export const breakersOff = breakersOffSlice.actions;

export const selectBreakersOff = (state) => state.breakersOff;
