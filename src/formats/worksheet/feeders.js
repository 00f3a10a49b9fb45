import { groupBy, indexById } from "../../rules/collections.js";
import { circuitTitle } from "../../rules/panel/circuitText.js";
import { feederProblem } from "../../rules/panel/fit.js";
import { labelNames } from "../../rules/rooms/suggestions.js";
import { nameKey } from "../../rules/text/text.js";
import { inQuotes } from "./report.js";
import { readSlot } from "./slotCell.js";

// Settles what feeds each panel: the user's choice, the `fed by` column, or a label that says so.

const FEEDS_A_PANEL = /panel|\bsub\b|\bfeed/i;

// Each label is tried on each new panel, which past this many would hold the preview up.
const MOST_PANELS_GUESSED = 200;

// "Sub-panel", "sub panel" and "subpanel" are one word.
const spelling = (text) =>
  nameKey(text)
    .replace(/-/g, " ")
    .replace(/\bsub ?panel/g, "sub panel");

const PANEL_AND_SLOT =
  /^(.*?)[\s,:#]*(?:\b(?:breaker|slot|circuit)s?\b[\s#]*)?(\d[\dabtlr/,+&\s–-]*)$/i;

/** The circuit that "Main 1/3" names, or "1/3" alone where only one other panel could be meant. */
function circuitNamed({ fedBy, panel }, circuitsByPanel) {
  const others = [...circuitsByPanel.keys()].filter((key) => key !== panel.key);
  const whole = nameKey(fedBy);
  // A panel's name may end in a number itself.
  const named = others.filter((key) => whole.startsWith(key)).sort((a, b) => b.length - a.length);
  for (const key of named.length > 0 || others.length > 1 ? named : others) {
    const rest = whole.startsWith(key) ? whole.slice(key.length) : whole;
    const [, words, slot = ""] = PANEL_AND_SLOT.exec(rest) ?? [];
    const { place } = /^\W*(panel)?$/.test(words) ? readSlot(slot.trim()) : {};
    const found = circuitsByPanel
      .get(key)
      .find((one) => one.startSlot === place?.startSlot && one.startHalf === place.startHalf);
    if (found) return found;
  }
  return null;
}

/**
 * Sets each new panel's `feeder`, with `feederIsGuess` or `feederProblem` to show beside it, and offers
 * the file's feeder for a saved panel. `circuits` are all that the property would have.
 */
export function settleFeeders({ targets, savedPanels, circuits }, choices, { offer, report }) {
  const newPanels = targets.map(({ panel }) => panel).filter(({ isNew }) => isNew);
  const links = [...savedPanels, ...newPanels].map(({ id, feederCircuitId }) => ({
    id,
    feederCircuitId,
    propertyId: "",
  }));
  const rows = { panels: indexById(links), circuits: indexById(circuits) };
  const problemWith = (panel, feeder) =>
    feederProblem({ ...panel, propertyId: "", feederCircuitId: feeder.id }, rows)?.cause;
  const nameInFile = new Map(targets.map(({ panel, rows: [row] }) => [panel.id, row.panel.key]));
  const namesInFile = new Set(nameInFile.values());
  // Where the file's "Main" is not the saved Main, "fed by Main 1/3" means the file's.
  const nameable = circuits.filter(
    ({ panel }) => nameInFile.has(panel.id) || !namesInFile.has(nameKey(panel.name)),
  );
  const byName = groupBy(nameable, ({ panel }) => nameInFile.get(panel.id) ?? nameKey(panel.name));
  const labelled = circuits
    .filter(({ poles, label }) => poles > 1 && FEEDS_A_PANEL.test(label))
    .map((circuit) => ({ circuit, key: spelling(circuit.label) }));

  function feederInFile(panel, row) {
    const feeder = circuitNamed(row, byName);
    const cause = feeder ? problemWith(panel, feeder) : "it names no breaker, as “Main 1/3” would";
    if (cause) report.remark(row, `fed by ${inQuotes(row.fedBy)} is left out: ${cause}`);
    return cause ? null : feeder;
  }

  function feederByLabel(panel) {
    // The first panel of a house is its main one, whatever a label such as "Main feed" says.
    const isFirst = savedPanels.length === 0 && panel === newPanels[0];
    if (isFirst || newPanels.length > MOST_PANELS_GUESSED) return null;
    const name = spelling(panel.name);
    const named = labelled
      .filter(({ key }) => key.includes(name) && labelNames(key, name))
      .map(({ circuit }) => circuit)
      .filter(({ panelId }) => panelId !== panel.id);
    return named.length === 1 && !problemWith(panel, named[0]) ? named[0] : null;
  }

  function feedNew(panel, row) {
    const chosenId = choices.get(panel.key)?.feederId;
    if (chosenId === undefined) {
      panel.feeder = row ? feederInFile(panel, row) : feederByLabel(panel);
      panel.feederIsGuess = Boolean(panel.feeder) && !row;
    } else {
      const chosen = rows.circuits.get(chosenId);
      panel.feederProblem = chosen && problemWith(panel, chosen);
      panel.feeder = panel.feederProblem ? null : chosen;
    }
    panel.feederCircuitId = panel.feeder?.id;
    return panel.feeder;
  }

  function feedSaved(panel, row) {
    const feeder = row && feederInFile(panel, row);
    if (!feeder || feeder.id === panel.feederCircuitId) return null;
    const isAccepted = offer({ table: "panels", record: panel, subject: panel.name }, "fed by", {
      from: panel.feeder && circuitTitle(panel.feeder),
      to: circuitTitle(feeder),
      values: { feederCircuitId: feeder.id },
    });
    return isAccepted ? feeder : null;
  }

  for (const { panel, rows: own } of targets) {
    const row = own.find(({ fedBy }) => fedBy);
    const feeder = (panel.isNew ? feedNew : feedSaved)(panel, row);
    if (feeder) rows.panels.get(panel.id).feederCircuitId = feeder.id;
  }
}
