import { utf8fromString } from "@exodus/bytes/utf8.js";

import { isConfirmed } from "../rules/evidence/answers.js";
import { STATUS_NAMES } from "../rules/evidence/statusText.js";
import { countsDownColumns } from "../rules/panel/numbering.js";
import { seatName, startSeat } from "../rules/panel/slots.js";
import { csvText, guardFormula } from "./csv.js";
import { refuseOversize } from "./fileError.js";
import { fileName } from "./fileNames.js";
import { mayBeThousands, voltageCell } from "./worksheet/cells.js";
import { WORKSHEET_COLUMNS } from "./worksheet/titles.js";

export const EXPORT_FILE = { name: "CSV export", megabytes: 100 };

const HEADER = [...WORKSHEET_COLUMNS, "status"];
const HEADER_BYTES = utf8fromString(csvText([HEADER]));

/** Whether a file starts exactly as the app writes an export. */
export const isExport = (bytes) => HEADER_BYTES.every((byte, index) => bytes[index] === byte);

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

/** The circuit's status, except that Observed must be true of the row's own fixture. */
function statusCell(circuit, fixture) {
  const isVouchedFor = fixture && isConfirmed(fixture) && fixture.answer.lostOn.includes(circuit);
  const isOverstated = circuit.status === "observed" && !isVouchedFor;
  return STATUS_NAMES[isOverstated ? "unverified" : circuit.status];
}

function circuitRows(circuit) {
  const { panel, poles, amps, label, fixtures } = circuit;
  const rating = [numberCell(poles), numberCell(amps), voltageCell(circuit)];
  const start = [panel.name, slotCell(circuit), ...rating, label];
  return (fixtures.length > 0 ? fixtures : [null]).map((fixture) =>
    [...start, ...fixtureCells(fixture ?? { name: "" }), statusCell(circuit, fixture)].map(
      guardFormula,
    ),
  );
}

const csvFile = (name, rows) => ({ name, type: "text/csv", bytes: utf8fromString(csvText(rows)) });

export const exportName = (property, time) => fileName(property.name, "circuits", "csv", time);

/** A described house as `{ name, type, bytes }`, one row per circuit and linked fixture. */
export function exportFile(house, time) {
  const file = csvFile(exportName(house, time), [HEADER, ...house.circuits.flatMap(circuitRows)]);
  // Import would not take it back.
  refuseOversize(file.bytes.length, EXPORT_FILE);
  return file;
}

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
