import { configureStore } from "@reduxjs/toolkit";

import { DRAFT_SETTING, readSetting, saveSetting } from "../services/settings.js";
import { listsSlice } from "./listsSlice.js";
import { selectDraft, walkdown, walkdownSlice } from "./walkdownSlice.js";

/** Writes each change of the walkdown draft to the settings table. */
const keepDraft = (db) => (store) => (next) => (action) => {
  const before = selectDraft(store.getState());
  const outcome = next(action);
  const draft = selectDraft(store.getState());
  const text = draft && JSON.stringify(draft);
  // A save has stored its own draft already.
  const isStored = walkdown.saved.match(action) && text === readSetting(db, DRAFT_SETTING);
  if (draft !== before && !isStored) {
    const report = (failed) => () => store.dispatch(walkdown.keepTried({ failed }));
    saveSetting(db, DRAFT_SETTING, text).then(report(false), report(true));
  }
  return outcome;
};

export const createAppStore = (db) =>
  configureStore({
    reducer: { walkdown: walkdownSlice.reducer, lists: listsSlice.reducer },
    preloadedState: {
      walkdown: {
        ...walkdownSlice.getInitialState(),
        draft: JSON.parse(readSetting(db, DRAFT_SETTING) ?? "null"),
      },
    },
    middleware: (defaults) => defaults({ thunk: { extraArgument: { db } } }).concat(keepDraft(db)),
  });
