import { createSlice } from "@reduxjs/toolkit";

/** What each property's tabs remember. Their lists remount when a tablet is turned. */
export const listsSlice = createSlice({
  name: "lists",
  initialState: { searchText: {}, auditPart: {} },
  reducers: {
    searchTyped(state, { payload: { propertyId, text } }) {
      state.searchText[propertyId] = text;
    },
    auditPartChosen(state, { payload: { propertyId, part } }) {
      state.auditPart[propertyId] = part;
    },
  },
  selectors: {
    selectSearchText: (state, propertyId) => state.searchText[propertyId] ?? "",
    selectAuditPart: (state, propertyId) => state.auditPart[propertyId] ?? "loads",
  },
});

export const { searchTyped, auditPartChosen } = listsSlice.actions;

export const { selectSearchText, selectAuditPart } = listsSlice.selectors;
