import { sumOf } from "../rules/collections.js";
import { InputError } from "../rules/records/inputError.js";
import { LIMITS } from "../rules/records/limits.js";

// A backup is the records' JSON in base64, which takes 4 bytes for every 3. One megabyte is left
// for the settings.
const MOST_BYTES = ((LIMITS.backupMegabytes * 3) / 4 - 1) * 1024 * 1024;

// In UTF-8 the first take a second byte, and the others a third. A surrogate pair comes to four.
const BEYOND_ASCII = /[\u0080-\uFFFF]/g;
const THREE_BYTES = /[\u0800-\uD7FF\uE000-\uFFFF]/g;

/** Rows and tables are never changed, so each is measured once. */
function measuredOnce(measure) {
  const known = new WeakMap();
  return (object) => known.get(object) ?? known.set(object, measure(object)).get(object);
}

const rowBytes = measuredOnce((row) => {
  const json = `${JSON.stringify(row)},`;
  return json.length + sumOf([BEYOND_ASCII, THREE_BYTES], (kind) => json.match(kind)?.length ?? 0);
});

const tableBytes = measuredOnce((rows) => sumOf([...rows.values()], rowBytes));

const bytesOf = (records) => sumOf(Object.values(records), tableBytes);

/** Keeps the records small enough for one backup. A change that adds nothing is always allowed. */
export function refuseOutgrowingBackup(before, after) {
  if (bytesOf(after) <= MOST_BYTES || bytesOf(after) <= bytesOf(before)) return;
  throw new InputError({
    root: `Nothing was saved, because your records would no longer fit in a backup (${LIMITS.backupMegabytes} MB). To make room, back up a property alone and then delete it.`,
  });
}
