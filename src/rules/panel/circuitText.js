import { unique } from "../collections.js";
import { dotted } from "../text/text.js";
import { legsOf } from "./slots.js";
import { SERVICE_TYPES } from "./voltage.js";

export const UNLABELLED = "Unlabelled";

export const ratingText = ({ amps, voltage }) => `${amps} A · ${voltage} V`;

export const legsText = (panel, circuit) => unique(legsOf(panel, circuit)).join(" + ");

export const panelText = ({ location, serviceType, mainAmps }) =>
  dotted(location, SERVICE_TYPES[serviceType].volts, mainAmps && `${mainAmps} A`);

/** "breaker 9", with its panel where the house has several. */
export const breakerName = (house, { slotName, panel }) =>
  house.panels.length > 1 ? `breaker ${slotName} (${panel.name})` : `breaker ${slotName}`;

/** "9", or "Main 9" where the house has several panels. */
export const shortName = (house, { slotName, panel }) =>
  house.panels.length > 1 ? `${panel.name} ${slotName}` : slotName;

export const panelTitle = ({ name }) => (/panel/i.test(name) ? name : `${name} panel`);

/** "Main panel · Basement": where to go. */
export const panelPlace = (panel) => dotted(panelTitle(panel), panel.location);

/** "Main 9 · Kitchen counters", for lists that span panels. */
export const circuitTitle = ({ panel, slotName, label }) =>
  dotted(`${panel.name} ${slotName}`, label);

/** Where the walkdown sends the user: "Main · Basement · 20 A". */
export const whereText = ({ panel, amps }) => dotted(panel.name, panel.location, `${amps} A`);
