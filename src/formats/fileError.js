import { InputError } from "../rules/records/inputError.js";

/** A refusal of a whole file. */
export const fileError = (message) => new InputError({ root: message });

const MEGABYTE = 1024 * 1024;

/** `kind` is `{ name, megabytes }`. */
export function refuseOversize(size, kind) {
  if (size > kind.megabytes * MEGABYTE) {
    throw fileError(`This file is larger than ${kind.megabytes} MB, the limit for a ${kind.name}.`);
  }
}
