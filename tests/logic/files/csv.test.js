import * as fc from "fast-check";

import { csvText, guardFormula, unguardFormula } from "../../../src/formats/csv.js";
import { fileName } from "../../../src/formats/fileNames.js";
import { cellsOf } from "../../support/files.js";

const awkwardText = fc.string({ unit: fc.constantFrom(..."\",;\r\n\t '=+-@aé😀") });

test.each([
  [
    "a,b\r\n1,2\r\n",
    [
      ["a", "b"],
      ["1", "2"],
    ],
  ],
  ["a\rb\n\nc", [["a"], ["b"], [""], ["c"]]],
  ["a,,", [["a", "", ""]]],
  ['"a, b","say ""hi""",""', [["a, b", 'say "hi"', ""]]],
  ['"two\r\nlines",x', [["two\r\nlines", "x"]]],
  ['a, "b, c" ,d', [["a", "b, c", "d"]]],
  ['30" range,24" oven', [['30" range', '24" oven']]],
  ['"Big" lamp,x', [['"Big" lamp', "x"]]],
])("%j is split into its cells", (text, rows) => {
  expect(cellsOf(text)).toEqual(rows);
});

test.each(['a\n"b,c\nd', 'a\n"b,c\nd,"e"'])("the unclosed quote in %j names its row", (text) => {
  expect(() => cellsOf(text)).toThrow("Row 2 has an unclosed quote");
});

test("any rows survive being written and read", () => {
  fc.assert(
    fc.property(fc.array(fc.array(awkwardText, { minLength: 1 })), (rows) => {
      const text = csvText(rows);
      expect(text[0]).toBe("\uFEFF");
      expect(cellsOf(text.slice(1))).toEqual(rows);
    }),
    { seed: 7, numRuns: 300 },
  );
});

test("guarded text never starts a formula, and comes back as it was", () => {
  fc.assert(
    fc.property(awkwardText, (text) => {
      expect(guardFormula(text)).not.toMatch(/^[=+\-@]/);
      expect(unguardFormula(guardFormula(text))).toBe(text);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test("a file name holds no path, and fits a file system", () => {
  const time = new Date(2027, 0, 6, 14, 5, 2);
  expect(fileName("../Unit 4/B: up", "legend", "pdf", time)).toBe(
    "Unit 4 B up legend 2027-01-06 140502.pdf",
  );
  expect(Buffer.byteLength(fileName("家".repeat(80), "legend", "pdf", time))).toBeLessThan(255);
});
