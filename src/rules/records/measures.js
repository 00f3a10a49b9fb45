// Numbers as people type them, in a form or in a worksheet.

/** Reads "1200", "1,200", "7.5" and the "7,5" of a keypad with a decimal comma. Blank is null. */
export function typedNumber(input) {
  if (typeof input !== "string") return input ?? null;
  const text = input.trim();
  if (text === "") return null;
  if (/^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(text)) return Number(text.replaceAll(",", ""));
  return /^(\d+\.?\d*|\.\d+|\d+,\d{1,2})$/.test(text) ? Number(text.replace(",", ".")) : NaN;
}

export const saysUnknown = (text) => /^(\?*|[-–—]+|n\/a|unknown)$/i.test(text);

/** Units for readMeasure: each spelling with its power of ten. */
export const unitsOf = (names, power = 0) => names.split(" ").map((name) => [name, power]);

export const WATT_UNITS = new Map([...unitsOf("w watt watts"), ...unitsOf("kw", 3)]);

// The thousands of 1 200 and 1.200,5, which can be read only one way.
const CLEAR_GROUPS = /^[1-9]\d{0,2}(( \d{3}){1,2}(?!\d)|(\.\d{3}){1,2}(?=,\d{1,2}(?!\d)))/;

/** "~1.2 kW" as `{ value, digits, shift }`: 1200, "1.2" and 3. The value is NaN if it is no number. */
export function readMeasure(text, units) {
  const plain = text
    .toLowerCase()
    .replace(/^[~≈] ?/, "")
    .replace(CLEAR_GROUPS, (digits) => digits.replace(/\D/g, ""));
  const [, digits = "", exponent = 0, unit] =
    /^([\d.,]+)(?:e([+-]?\d{1,3}))?[ -]?([a-z]*)$/.exec(plain) ?? [];
  const shift = (unit ? units.get(unit) : 0) + Number(exponent);
  if (Number.isNaN((typedNumber(digits) ?? NaN) + shift)) return { value: NaN, digits, shift };
  // Shifted as text, since 1.1 * 1000 is not 1100 in floating point.
  const decimal = digits.replace(/,(?=\d{1,2}$)/, ".").replaceAll(",", "");
  return { value: Number(`${decimal}e${shift}`), digits, shift };
}

export function typedWatts(input) {
  if (typeof input !== "string") return input ?? null;
  return saysUnknown(input.trim()) ? null : readMeasure(input.trim(), WATT_UNITS).value;
}
