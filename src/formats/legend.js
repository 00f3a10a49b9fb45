import { statusLabel } from "../rules/evidence/statusText.js";
import {
  briefAmpsText,
  circuitTitle,
  panelText,
  protectionText,
} from "../rules/panel/circuitText.js";
import { panelTiles } from "../rules/panel/grid.js";
import { seatName } from "../rules/panel/slots.js";
import { SAFETY_LINE } from "../rules/text/safety.js";
import { dotted } from "../rules/text/text.js";
import { fileName } from "./fileNames.js";
import { TEXT_BOX_CSS, textBox } from "./textBox.js";

// In px. A Letter page is 816 by 1056 to Chromium but 765 by 990 to iOS, so the sheet fits the
// smaller, and stops short of its end: a block of full height brings a blank page after it.
const MARGIN = 34;
const WIDTH = 696;
const HEAD_HEIGHT = 80;
const TABLE_HEIGHT = 798;
const FOOT_HEIGHT = 44;
const TALLEST_TRACK = 26;

const SLOT_WIDTH = 50;
const RATING_WIDTH = 80;
const LABEL_WIDTH = WIDTH / 2 - SLOT_WIDTH - RATING_WIDTH;

const KEY =
  "Unverified: not confirmed. Conflict: results differ. Shared room: it has other breakers too. Any label can be wrong.";

const CSS = `
@page { size: letter; margin: 0; }
body { margin: 0; color: #000; background: #fff; font-family: Helvetica, Arial, sans-serif;
  -webkit-text-size-adjust: none; }
section { padding-top: ${MARGIN}px; page-break-inside: avoid; }
section + section { page-break-before: always; }
.sheet { position: relative; width: ${WIDTH}px; margin: 0 auto;
  height: ${HEAD_HEIGHT + TABLE_HEIGHT + FOOT_HEIGHT}px; }
${TEXT_BOX_CSS}
.cell { border-top: 1px solid #000; }
.slot { border-left: 2px solid #000; border-right: 1px solid #000; padding: 0 1px;
  text-align: center; }
.end { text-align: right; }
.frame { position: absolute; box-sizing: border-box; width: 100%; border: solid #000;
  border-width: 1px 2px 1px 0; }`;

function tileBoxes({ seat, circuit, continued, left, top, span }, track) {
  const cell = (text, offset, width, box) =>
    textBox(text, {
      left: (left ? 0 : WIDTH / 2) + offset,
      top: HEAD_HEIGHT + top * track,
      width,
      height: span * track,
      ...box,
    });
  const { slotName = seatName(seat), label = "", status, reason } = circuit ?? {};
  const doubt = circuit && status !== "observed" && statusLabel(circuit);
  return [
    cell(slotName, 0, SLOT_WIDTH, { size: 13, bold: true, oneLine: true, className: "cell slot" }),
    cell(continued ? `Second pole of ${slotName}` : label, SLOT_WIDTH, LABEL_WIDTH, {
      size: 15,
      className: "cell",
    }),
    cell(
      circuit
        ? [briefAmpsText(circuit).replace(" ", "\u00A0"), protectionText(circuit), doubt]
            .filter(Boolean)
            .join(" ")
        : "",
      SLOT_WIDTH + LABEL_WIDTH,
      RATING_WIDTH,
      {
        size: 12,
        bold: reason === "disagree",
        className: "cell end",
      },
    ),
  ];
}

function panelPage(house, panel, date) {
  // A panel has as many tracks as slots: two to each row.
  const track = Math.min(TALLEST_TRACK, TABLE_HEIGHT / panel.slotCount);
  const tableHeight = track * panel.slotCount;
  const line = (text, top, height, size, bold) =>
    textBox(text, { left: 0, width: WIDTH, top, height, size, bold });
  const fedBy = panel.feeder && `Fed by ${circuitTitle(panel.feeder)}`;
  const footTop = HEAD_HEIGHT + tableHeight + 4;

  const parts = [
    line(panel.name, 0, 30, 24, true),
    line(dotted(house.name, date), 30, 20, 15),
    line(dotted(panelText(panel), fedBy), 50, 27, 13),
    ...panelTiles(panel).flatMap((tile) => tileBoxes(tile, track)),
    `<div class="frame" style="top:${HEAD_HEIGHT}px;height:${tableHeight + 1}px"></div>`,
    line(
      panel.circuits.some(({ amps }) => amps === null) ? `? A: amps unknown. ${KEY}` : KEY,
      footTop,
      14,
      11,
    ),
    line(SAFETY_LINE, footTop + 14, 26, 10, true),
  ];
  return `<section><div class="sheet">${parts.join("\n")}</div></section>`;
}

/** A described house as `{ name, html }`: a document with one Letter page for each panel. */
export function legendDocument(house, time) {
  const date = new Date(time).toLocaleDateString(undefined, {
    year: "numeric",
    month: "long",
    day: "numeric",
  });
  const pages = house.panels.map((panel) => panelPage(house, panel, date));
  return {
    name: fileName(house.name, "legend", "pdf", time),
    html: `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>Panel legend</title><style>${CSS}</style></head><body>${pages.join("")}</body></html>`,
  };
}
