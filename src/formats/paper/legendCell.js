import {
  briefAmpsText,
  panelTitle,
  PROTECTIONS,
  protectionText,
  UNLABELLED,
} from "../../rules/panel/circuitText.js";
import { cautionText, fedBy } from "./feeds.js";
import { feedsWordings } from "./feedsText.js";
import { markup, ownWords } from "./html.js";
import { cutToWidth, lineCount, measure, runsMarkup, widthOf } from "./lettering.js";

// What stands beside a slot's number. `type` is `{ size, labelSize, leading, air, width }`, in px.

const GAP = 6;
const LEAST_LABEL_SHARE = 0.2;

export const CELL_CSS = `
.row { display: flex; align-items: baseline; }
.single .feeds { margin-left: ${GAP}px; }
.label { font-weight: bold; min-width: 0; }
.single { white-space: nowrap; }
.rating { flex: none; margin-left: auto; padding-left: ${GAP}px; white-space: nowrap; }`;

const ratingOf = (circuit, protection) =>
  [briefAmpsText(circuit), protection].filter(Boolean).join(" ");

function cautionRuns(circuit, options) {
  const text = cautionText(circuit, options);
  return text ? [{ text: `[${text}]`, bold: circuit.reason === "disagree", italic: true }] : [];
}

/** A tile's texts, measured once for all the sizes that are tried. */
export function entryOf(house, { circuit, continued }) {
  const label = {
    text: continued ? `Second pole of ${circuit.slotName}` : circuit.label,
    bold: true,
  };
  const feeds = continued
    ? feedsWordings([], [])
    : feedsWordings(fedBy(house, circuit), circuit.feeds.map(panelTitle));
  const caution = cautionRuns(circuit);
  const rating = ratingOf(circuit, protectionText(circuit));
  return {
    circuit,
    label,
    rating,
    caution,
    feeds,
    labelWords: measure([label]),
    ratingWords: measure([{ text: rating }]),
    wholeWords: measure([...caution, ...feeds.runsAt(0)]),
  };
}

const labelRoom = (entry, { size, width }) => width - GAP - widthOf(entry.ratingWords, size);

const labelLines = (entry, type) =>
  lineCount(entry.labelWords, type.labelSize, labelRoom(entry, type));

const heightOf = (labels, feeds, { size, labelSize, leading, air }) =>
  air + leading * (labels * labelSize + feeds * size);

export const wholeHeight = (entry, type) =>
  heightOf(labelLines(entry, type), lineCount(entry.wholeWords, type.size, type.width), type);

/** The caution is never left out, whatever else is. */
function fullestThatFits(caution, { runsAt, last }, fits) {
  const runsOf = (step) => [...caution, ...runsAt(step)];
  if (fits(measure(runsOf(0)))) return runsOf(0);
  // By halving, since a feeder may have hundreds of wordings.
  let [tooLong, shortEnough] = [0, last];
  while (shortEnough - tooLong > 1) {
    const step = Math.floor((tooLong + shortEnough) / 2);
    if (fits(measure(runsOf(step)))) shortEnough = step;
    else tooLong = step;
  }
  return runsOf(shortEnough);
}

const labelMarkup = ({ text }, size) =>
  markup`<span class="label" style="font-size:${size}px">${ownWords(text)}</span>`;

function stacked(entry, type, height) {
  const { size, labelSize, width } = type;
  const isWhole = wholeHeight(entry, type) <= height;
  const label = isWhole ? entry.label : cutToWidth(entry.label, labelSize, labelRoom(entry, type));
  const fits = (words) => heightOf(1, lineCount(words, size, width), type) <= height;
  const runs = fullestThatFits(entry.caution, entry.feeds, fits);
  if (!fits(measure(runs))) return null;
  return markup`
<div class="row">${labelMarkup(label, labelSize)} <span class="rating">${entry.rating}</span></div>
<p class="feeds">${runsMarkup(runs)}</p>`;
}

/** For half a slot on a crowded page. The label gives way to important fixtures, down to its share. */
function singleLine({ circuit, label, feeds }, { size, width }) {
  const rating = ratingOf(circuit, PROTECTIONS[circuit.protection]?.brief);
  const caution = cautionRuns(circuit, { brief: true });
  const widthOfRuns = (runs) => widthOf(measure(runs), size);
  const room = width - 2 * GAP - widthOfRuns([{ text: rating }]);
  const leftBy = (step) => room - widthOfRuns([...caution, ...feeds.runsAt(step)]);

  const share = Math.max(leftBy(feeds.essential), LEAST_LABEL_SHARE * room);
  const saysNothing = label.text === UNLABELLED && feeds.last > 0;
  const cut = saysNothing
    ? { text: "" }
    : cutToWidth(label, size, Math.min(share, leftBy(feeds.last)));
  const fits = (words) => widthOf(words, size) <= room - widthOfRuns([cut]);
  return markup`
<div class="row single">${labelMarkup(cut, size)}
<span class="feeds">${runsMarkup(fullestThatFits(caution, feeds, fits))}</span>
<span class="rating">${rating}</span></div>`;
}

/** As much of an entry as fits `height`. */
export const entryMarkup = (entry, type, height) =>
  stacked(entry, type, height) ?? singleLine(entry, type);
