import { configureStore } from "@reduxjs/toolkit";

import { readBreakersOff } from "../rules/walkdown/breakersOff.js";
import { readDraft } from "../rules/walkdown/draft.js";
import { BREAKERS_OFF_SETTING, DRAFT_SETTING, readSetting } from "../services/settings.js";
import { breakersOffSlice } from "./breakersOffSlice.js";
import { keepStored } from "./keepStored.js";
import { listsSlice } from "./listsSlice.js";
import { walkdownSlice } from "./walkdownSlice.js";

export const createAppStore = (db) =>
  configureStore({
    reducer: {
      walkdown: walkdownSlice.reducer,
      breakersOff: breakersOffSlice.reducer,
      lists: listsSlice.reducer,
    },
    preloadedState: {
      walkdown: {
        ...walkdownSlice.getInitialState(),
        draft: readDraft(readSetting(db, DRAFT_SETTING)),
      },
      breakersOff: readBreakersOff(readSetting(db, BREAKERS_OFF_SETTING)),
    },
    middleware: (defaults) => defaults({ thunk: { extraArgument: { db } } }).concat(keepStored(db)),
  });

const stores = new WeakMap();

/** One for each open database, so that it outlives a remount as the database does. */
export const appStoreOf = (db) => stores.get(db) ?? stores.set(db, createAppStore(db)).get(db);
