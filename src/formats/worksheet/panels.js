import { groupBy, sortBy } from "../../rules/collections.js";
import { countsDownColumns, DOWN_COLUMNS, ODD_EVEN } from "../../rules/panel/numbering.js";
import { lastSlotOf, liesWithin } from "../../rules/panel/slots.js";
import { LIMITS } from "../../rules/records/limits.js";
import { freeName } from "../../rules/rooms/suggestions.js";
import { cleanLine, nameKey } from "../../rules/text/text.js";
import { polesSaid } from "./breaker.js";
import { shortened } from "./cells.js";
import { likenessTo } from "./likeness.js";
import { inQuotes } from "./report.js";
import { unlikenessTo } from "./unlikeness.js";

// Settles which panel each of the file's panels is: a saved one, or a new one with its layout.

const USUAL_PANEL = { slotCount: 42, serviceType: "split_120_240", numbering: ODD_EVEN };

const placeOf = ({ place, rating }) => ({
  startSlot: place.startSlot,
  poles: polesSaid(rating) ?? 1,
});

function slotsNeededBy(rows, numbering) {
  const lasts = rows.map((row) => lastSlotOf({ numbering }, placeOf(row)));
  const last = lasts.reduce(
    (most, slot) => (slot <= LIMITS.slots ? Math.max(most, slot) : most),
    0,
  );
  return last + (last % 2);
}

/** Down each column, the count says where the second column starts. The fewest that fit is the best guess. */
function fewestSlots(rows) {
  const places = rows.map(placeOf).filter(({ startSlot }) => startSlot <= LIMITS.slots);
  for (let slotCount = 2; slotCount <= LIMITS.slots; slotCount += 2) {
    const panel = { slotCount, numbering: DOWN_COLUMNS };
    if (places.every((place) => liesWithin(panel, place))) return slotCount;
  }
  return USUAL_PANEL.slotCount;
}

function newPanel({ key, name }, rows, choice, report) {
  const wide = rows.filter(({ rating }) => polesSaid(rating) > 1);
  const spelled = wide.filter(({ place }) => place.numbering);
  const spelledStarts = new Set(spelled.map(({ place }) => place.startSlot));
  const isSpelledDown =
    spelled.length > 0 &&
    spelled.every(({ place }) => place.numbering === DOWN_COLUMNS) &&
    // A later row may leave out the second slot that an earlier one spelled.
    wide.every(({ place }) => spelledStarts.has(place.startSlot));
  const numbering = choice.numbering ?? (isSpelledDown ? DOWN_COLUMNS : ODD_EVEN);
  const slotsNeeded = slotsNeededBy(rows, numbering);
  // In a sheet that someone typed, a high slot may be a slip. In an export it is not.
  const usual = Math.max(USUAL_PANEL.slotCount, rows[0].wasExported ? slotsNeeded : 0);
  const panel = {
    id: `new panel ${key}`,
    isNew: true,
    name,
    serviceType: choice.serviceType ?? USUAL_PANEL.serviceType,
    numbering,
    slotCount: choice.slotCount ?? (countsDownColumns({ numbering }) ? fewestSlots(rows) : usual),
    slotsNeeded,
    circuits: [],
  };
  if (isSpelledDown && countsDownColumns(panel)) {
    report.remark(
      spelled[0],
      `slot ${inQuotes(spelled[0].place.text)} shows that ${name} is numbered down each column; check its number of slots`,
    );
  }
  return panel;
}

/** The saved panel that these rows describe under another name, as after a renaming. */
function renamedPanel(rows, others) {
  const alike = others.map((panel) => ({ panel, likeness: likenessTo(panel, rows) }));
  const [best] = sortBy(alike, ({ likeness }) => -likeness);
  return best?.likeness > 0.5 ? best.panel : undefined;
}

/**
 * `targets` has each panel that gets rows, as `{ panel, rows }`. `unsettled` has those of the file
 * that it does not name like a saved one, or that are `unlike` the saved one of their name, as
 * `{ key, nameInFile, name, choice, panel, unlike }`. `choices` is by that key.
 */
export function settlePanels(rows, savedPanels, { choices, isRepeat }, report) {
  const saved = new Map(savedPanels.map((panel) => [nameKey(panel.name), panel]));
  const inFile = groupBy(rows, ({ panel }) => panel.key);
  let unnamed = savedPanels.filter(({ name }) => !inFile.has(nameKey(name)));
  const takenNames = [...savedPanels, ...[...inFile.values()].map(([{ panel }]) => panel)];
  // Not "Main 2", which reads like a breaker.
  const otherName = (name) => freeName(takenNames, shortened(`Other ${name}`, LIMITS.name));

  const named = [...inFile].map(([key, own]) => {
    const { name: nameInFile, isAssumed } = own[0].panel;
    const unlike = saved.has(key) ? unlikenessTo(saved.get(key), own) : null;
    const isSettled = saved.has(key) && !isAssumed && !unlike;
    const choice = choices.get(key) ?? {};
    const renamed =
      isSettled || "name" in choice
        ? undefined
        : renamedPanel(own, [saved.get(key), ...unnamed].filter(Boolean));
    if (renamed) unnamed = unnamed.filter((panel) => panel !== renamed);
    const typed = shortened(cleanLine(choice.name ?? ""), LIMITS.name);
    // A file that was imported before differs because the user has edited the panel since.
    const isAnother = unlike && !isRepeat;
    const name = typed || renamed?.name || (isAnother ? otherName(nameInFile) : nameInFile);
    return { key, nameInFile, name, choice, isSettled, unlike };
  });

  const keyAfterNaming = new Map(named.map(({ key, name }) => [key, nameKey(name)]));
  const rowsByName = groupBy(rows, ({ panel }) => keyAfterNaming.get(panel.key));
  const targets = new Map();
  for (const one of named) {
    const key = nameKey(one.name);
    const own = rowsByName.get(key);
    if (targets.has(key)) continue;
    const panel = saved.get(key) ?? { ...newPanel(one, own, one.choice, report), key: one.key };
    targets.set(key, { panel, rows: own });
  }
  return {
    targets: [...targets.values()],
    unsettled: named
      .filter(({ isSettled }) => !isSettled)
      .map((one) => ({ ...one, panel: targets.get(nameKey(one.name)).panel })),
  };
}
