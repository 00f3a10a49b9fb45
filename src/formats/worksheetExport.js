import { utf8fromString } from "@exodus/bytes/utf8.js";

import { STATUS_NAMES } from "../rules/evidence/statusText.js";
import { countsDownColumns } from "../rules/panel/numbering.js";
import { seatName, startSeat } from "../rules/panel/slots.js";
import { csvText, guardFormula } from "./csv.js";
import { fileName } from "./fileNames.js";
import { mayBeThousands } from "./worksheetCells.js";
import { WORKSHEET_COLUMNS } from "./worksheetHeader.js";

// A fourth decimal keeps 1.125 from being refused as ambiguous on the way back in.
const numberCell = (number) => `${number ?? ""}${mayBeThousands(String(number)) ? "0" : ""}`;

const fixtureCells = ({ room, name, watts, important }) => [
  room?.name ?? "",
  name,
  numberCell(watts),
  important ? "yes" : "no",
];

/**
 * The start slot alone, since a spreadsheet turns 2/4 into a date. That would read back as odd and
 * even, so poles that are numbered down a column are spelled out as 2+3.
 */
const slotCell = (circuit) =>
  countsDownColumns(circuit.panel)
    ? circuit.slotName.replaceAll("/", "+")
    : seatName(startSeat(circuit));

function circuitRows(circuit) {
  const { panel, poles, amps, voltage, label, fixtures, status } = circuit;
  const start = [panel.name, slotCell(circuit), ...[poles, amps, voltage].map(numberCell), label];
  const linked = fixtures.length > 0 ? fixtures : [{ name: "" }];
  return linked.map((fixture) =>
    [...start, ...fixtureCells(fixture), STATUS_NAMES[status]].map(guardFormula),
  );
}

const csvFile = (name, rows) => ({ name, type: "text/csv", bytes: utf8fromString(csvText(rows)) });

/** A described house as `{ name, type, bytes }`, one row per circuit and linked fixture. */
export const exportFile = (house, time) =>
  csvFile(fileName(house.name, "circuits", "csv", time), [
    [...WORKSHEET_COLUMNS, "status"],
    ...house.circuits.flatMap(circuitRows),
  ]);

const EXAMPLE_ROWS = [
  "Main,1,2,30,240,Dryer,Laundry,Dryer,5000,no",
  "Main,2,1,20,120,Kitchen counters,Kitchen,Toaster,1200,no",
  "Main,2,1,20,120,Kitchen counters,Kitchen,Refrigerator,700,yes",
  "Main,4A,1,15,120,Hall lights,Hall,Ceiling light,,no",
  "Main,4B,1,15,120,Spare,,,,no",
];

export const exampleFile = (time) =>
  csvFile(fileName("Example", "worksheet", "csv", time), [
    WORKSHEET_COLUMNS,
    ...EXAMPLE_ROWS.map((row) => row.split(",")),
  ]);
