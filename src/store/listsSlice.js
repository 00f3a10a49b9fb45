import { createSlice } from "@reduxjs/toolkit";

/** What each property's tabs remember. Their lists remount when a tablet is turned. */
export const listsSlice = createSlice({
  name: "lists",
  initialState: { searchText: {}, auditPart: {}, outageTicks: {} },
  reducers: {
    searchTyped(state, { payload: { propertyId, text } }) {
      state.searchText[propertyId] = text;
    },
    auditPartChosen(state, { payload: { propertyId, part } }) {
      state.auditPart[propertyId] = part;
    },
    outageTicked(state, { payload: { propertyId, circuitIds } }) {
      state.outageTicks[propertyId] = circuitIds;
    },
  },
  selectors: {
    selectOutageTicks: (state, propertyId) => state.outageTicks[propertyId],
    selectSearchText: (state, propertyId) => state.searchText[propertyId] ?? "",
    selectAuditPart: (state, propertyId) => state.auditPart[propertyId] ?? "loads",
  },
});

export const { searchTyped, auditPartChosen, outageTicked } = listsSlice.actions;

export const { selectSearchText, selectAuditPart, selectOutageTicks } = listsSlice.selectors;
