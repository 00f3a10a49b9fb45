import { BREAKERS_OFF_SETTING, DRAFT_SETTING, putSetting } from "../services/settings.js";
import { selectBreakersOff } from "./breakersOffSlice.js";
import { selectDraft, walkdown } from "./walkdownSlice.js";

const TYPING_PAUSE_MS = 400;

const SELECTORS = { [DRAFT_SETTING]: selectDraft, [BREAKERS_OFF_SETTING]: selectBreakersOff };

function asText(value) {
  return value === null || value.length === 0 ? null : JSON.stringify(value);
}

/** The `[key, text]` of each setting that is behind the state. */
const staleSettings = (state, settings) =>
  Object.entries(SELECTORS)
    .map(([key, select]) => [key, asText(select(state))])
    .filter(([key, text]) => text !== (settings.get(key)?.value ?? null));

/**
 * Copies the walkdown's draft and the breakers that may be off to the settings table, together.
 * At most one write waits in the queue, and a note is written once the typing pauses.
 */
export const keepStored = (db) => (store) => {
  let isQueued = false;
  let typingTimer;

  async function write() {
    clearTimeout(typingTimer);
    const state = store.getState();
    // A save stores the draft that follows it, and an older one must not come after that.
    if (isQueued || state.walkdown.saving || staleSettings(state, db.settings).length === 0) return;
    isQueued = true;
    const failed = await db
      .write(async (tx) => {
        isQueued = false;
        for (const [key, text] of staleSettings(store.getState(), tx.settings)) {
          await putSetting(tx, key, text);
        }
      })
      .then(
        () => false,
        () => true,
      );
    if (failed) isQueued = false;
    store.dispatch(walkdown.keepTried({ failed }));
    // The state may have gone back, meanwhile, to what was stored before this write.
    if (!failed) write();
  }

  return (next) => (action) => {
    const before = store.getState();
    const outcome = next(action);
    if (walkdown.noteTyped.match(action)) {
      clearTimeout(typingTimer);
      typingTimer = setTimeout(write, TYPING_PAUSE_MS);
    } else if (store.getState() !== before && !walkdown.keepTried.match(action)) {
      write();
    }
    return outcome;
  };
};
