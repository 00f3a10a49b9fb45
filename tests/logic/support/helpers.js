import { InputError } from "../../../src/rules/records/inputError.js";

export const LOST = "lost_power";
export const STILL = "still_on";
export const UNSURE = "not_sure";

/** The messages, by field, with which the rules refuse a write. */
export async function refusalOf(write) {
  const outcome = await write.catch((error) => error);
  expect(outcome).toBeInstanceOf(InputError);
  return outcome.fields;
}

/** Whether the rules accept a write. Any failure but a refusal is thrown on. */
export const isAccepted = (write) =>
  write.then(
    () => true,
    (error) => (error instanceof InputError ? false : Promise.reject(error)),
  );

/** Lets a random whole number choose among whatever exists at that moment. */
export const pick = (items, roll) => items[roll % items.length];

/** Makes each reading of the clock later than the last, so that "newest" is never a tie. */
export function tickTheClock() {
  const realNow = Date.now;
  let time = realNow();
  beforeAll(() => void (Date.now = () => (time += 1)));
  afterAll(() => void (Date.now = realNow));
}
