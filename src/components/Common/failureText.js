import { InputError } from "../../rules/records/inputError.js";

export const failureText = (error) =>
  error instanceof InputError
    ? error.message
    : `That could not be saved, and your records are unchanged. Check that the device has free space, then try again. (${error.message})`;
