import * as v from "valibot";

/** What a setting's JSON holds if it has this shape, and otherwise null. */
export function readStoredJson(shape, text) {
  const { success, output } = v.safeParse(v.pipe(v.string(), v.parseJson(), shape), text);
  return success ? output : null;
}
