import * as v from "valibot";

import { RESULTS } from "../evidence/observations.js";
import { readStoredJson } from "../records/storedJson.js";
import { breakerShape, entriesShape } from "./breakersOff.js";

export const NOTHING_ENTERED = { ticks: [], note: "", link: true };

const VERSION = 2;

const id = v.nullish(v.string(), null);
const flag = v.optional(v.boolean(), false);
const list = (item) => v.optional(v.array(item), () => []);
const ids = list(v.string());

const seen = {
  result: v.nullish(v.picklist(RESULTS), null),
  // Whether the result came from step 3's choice for all the rest, and so follows that choice.
  withRest: flag,
};

const tick = v.union([
  v.object({ fixtureId: v.string(), ...seen }),
  v.object({ areaText: v.string(), ...seen }),
]);

const entered = {
  ticks: list(tick),
  note: v.optional(v.string(), ""),
  link: v.optional(v.boolean(), true),
};

const links = list(v.object({ id: v.string(), from: id }));

const receiptShape = v.object({
  circuitId: v.string(),
  text: v.string(),
  observationIds: ids,
  emptyTestIds: ids,
  relinked: links,
  linkedElsewhere: links,
  markedBoth: ids,
  conflicts: list(v.object({ reason: v.string(), text: v.string() })),
  entered: v.object(entered),
});

const promptShape = v.object({
  breaker: breakerShape,
  // What will be ticked once it is off.
  ticks: list(tick),
  // Whether the walkdown was opened on this breaker.
  requested: flag,
  // Whether its instruction is what the user is looking at.
  told: flag,
  warnedIds: ids,
});

// A search for one fixture's breaker, in place of the three steps.
const findShape = v.object({
  fixtureId: v.string(),
  hasPower: flag,
  rounds: list(v.object({ breakers: v.array(breakerShape), result: v.picklist(RESULTS) })),
  leftOut: list(breakerShape),
  oneAtATime: flag,
  repeatOffered: flag,
  // Consent: to darken several rooms, and to the round with this key.
  groupsAgreed: flag,
  agreedFor: id,
});

const draftShape = v.object({
  version: v.literal(VERSION),
  propertyId: v.string(),
  step: v.optional(v.picklist([1, 2, 3]), 1),
  // The panel whose breakers step 1 offers first.
  panelId: id,
  // The circuit of steps 2 and 3, and the room open in step 2.
  circuitId: id,
  roomId: id,
  ...entered,
  // The breaker to switch off next.
  next: v.nullish(promptShape, null),
  // Where the user is leaving to.
  exit: v.nullish(v.picklist(["list", "detail", "summary"]), null),
  // The last save, while it can be undone.
  receipt: v.fallback(v.nullable(receiptShape), null),
  // For each step that can be taken back, the breakers that it took to be back on.
  assumedOn: list(entriesShape),
  // What this walkdown has saved, by id, since a clock can be set back.
  savedIds: ids,
  passed: ids,
  foundOff: ids,
  // Important fixtures that the user has agreed to risk on any breaker.
  warnedIds: ids,
  addedIds: ids,
  droppedSomething: flag,
  find: v.nullish(findShape, null),
});

export const newDraft = (propertyId, find) =>
  v.parse(draftShape, { version: VERSION, propertyId, find });

export const promptFor = (breaker, extras) => v.parse(promptShape, { breaker, ...extras });

/** A stored draft with whatever it lacks filled in, or null if it cannot be resumed. */
export function readDraft(text) {
  const draft = readStoredJson(draftShape, text);
  return draft && (draft.step === 1 || draft.circuitId) ? draft : null;
}

/** Whether there is anything to resume. */
export const hasBegun = ({ circuitId, savedIds, passed, find }) =>
  Boolean(circuitId || find?.hasPower) || savedIds.length + passed.length > 0;
