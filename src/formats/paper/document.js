import { paperDayText } from "../../rules/text/dates.js";
import { SAFETY_LINE } from "../../rules/text/safety.js";
import { dotted } from "../../rules/text/text.js";
import { fileName } from "../fileNames.js";
import { cssString, markup, ownWords, wholePage } from "./html.js";

// A document is `{ name, html, margin }`, with its margin in points. All of it is black on white,
// since printers leave backgrounds out.

export const IMPORTANT_MARK = "★";

const BASE_CSS = `
body { margin: 0; color: #000; background: #fff; font-family: Helvetica, Arial, sans-serif;
  overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
h1, h2, h3, p { margin: 0; }`;

export const printedText = (house, time) => dotted(house.name, `Printed ${paperDayText(time)}`);

export function paperDocument({ house, time, what, margin, css, body }) {
  const name = fileName(house.name, what, "pdf", time);
  const page = `@page { size: letter; margin: ${margin}pt; }`;
  const title = name.replace(/\.pdf$/, "");
  return { name, margin, html: wholePage({ title, css: page + BASE_CSS + css, body }) };
}

const FLOWING_CSS = `
@page { @bottom-right { content: "Page " counter(page) " of " counter(pages);
  font: 9pt Helvetica, Arial, sans-serif; } }
body { font-size: 10pt; line-height: 1.25; }
header { margin-bottom: 8pt; }
h1 { font-size: 22pt; }
h2 { font-size: 15pt; margin: 16pt 0 4pt; }
h3 { font-size: 11pt; }
h2, h3 { break-after: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 2.5pt 8pt 2.5pt 0; border-bottom: 0.5pt solid #000; text-align: left;
  vertical-align: top; }
thead th { border-bottom-width: 1.5pt; }
tr, .together { break-inside: avoid; }
.small, .note { font-size: 9pt; }
.note { white-space: pre-wrap; font-style: italic; }
.safety { margin-top: 4pt; padding: 4pt 6pt; border: 1pt solid #000; font-size: 9pt;
  font-weight: bold; }`;

/** A document that runs over as many pages as it needs. */
export function flowingDocument({ css, ...document }) {
  const foot = `@page { @bottom-left { content: ${cssString(printedText(document.house, document.time))};
  font: 9pt Helvetica, Arial, sans-serif; } }`;
  return paperDocument({ ...document, margin: 40, css: FLOWING_CSS + foot + css });
}

/** Answers leave this year out of their dates, and paper outlasts it. */
export const documentHead = (title, house, time) => markup`
<header>
  <h1>${title}</h1>
  <p>${printedText(house, time)}. Dates without a year are in ${new Date(time).getFullYear()}.</p>
  <p class="safety">${SAFETY_LINE}</p>
</header>`;

/** A paragraph for each of `texts` that is not empty. */
export const lines = (texts, className) =>
  texts.filter(Boolean).map((text) => markup`<p class="${className}">${text}</p>`);

export const noteLine = (note) => lines([note && ownWords(note)], "note");

export const fixtureName = ({ important, name }) =>
  important ? markup`<b>${IMPORTANT_MARK}&nbsp;${ownWords(name)}</b>` : ownWords(name);

/** `widths` are percents, and each of `rows` is an array of cells. `head` repeats on each page. */
export const table = ({ widths, head, rows }) => markup`
<table>
  <colgroup>${widths.map((width) => markup`<col style="width:${width}%">`)}</colgroup>
  ${head && markup`<thead><tr>${head}</tr></thead>`}
  ${rows.map((cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`)}
</table>`;
