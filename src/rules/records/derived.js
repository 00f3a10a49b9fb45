/**
 * A prototype with a field for each of `derivations`, which is worked out from its object when it is
 * first read, and then kept. A spread leaves these fields out, whether they have been read or not.
 */
export function derivedFields(derivations) {
  const prototype = {};
  for (const [name, derive] of Object.entries(derivations)) {
    Object.defineProperty(prototype, name, {
      get() {
        const value = derive(this);
        Object.defineProperty(this, name, { value });
        return value;
      },
    });
  }
  return prototype;
}
