import { nameKey } from "../text/text.js";

export const RESULTS = ["lost_power", "still_on", "not_sure"];

export const lostPower = ({ result }) => result === "lost_power";

export const stayedOn = ({ result }) => result === "still_on";

export const isDefinite = (observation) => lostPower(observation) || stayedOn(observation);

export const hasBothResults = (observations) =>
  observations.some(lostPower) && observations.some(stayedOn);

/** What an observation or a walkdown tick is about: a fixture, or an area by its name. */
export const subjectKey = ({ fixtureId, areaText }) => fixtureId ?? `area:${nameKey(areaText)}`;

export const placeKey = (observation) => observation.roomId ?? subjectKey(observation);

/** What a test remembers of the handle that was off. */
export const handleOf = ({ slotName, panel, revision }) => ({
  slotName,
  panelId: panel.id,
  panelName: panel.name,
  revision,
});

/**
 * Its circuit has changed slot or panel since, so it speaks of another handle. A circuit's `revision`
 * counts the changes that do as much and leave both as they were.
 */
export const isOld = (test, circuit) =>
  test.slotName !== circuit.slotName ||
  test.panelId !== circuit.panelId ||
  test.revision !== circuit.revision;

/** The slot that an old test was made on: "7", or "7 in Garage". */
export function formerSlot(test, circuit) {
  if (test.panelId !== circuit.panelId) return `${test.slotName} in ${test.panelName}`;
  return test.slotName === circuit.slotName
    ? `${test.slotName} in an earlier layout`
    : test.slotName;
}

export const newestFirst = (observations) =>
  [...observations].sort((a, b) => b.observedAt - a.observedAt || (a.id < b.id ? -1 : 1));

/** One word for some observations: disagree, lost_power, still_on, not_sure or never_tested. */
export function findingOf(observations) {
  if (hasBothResults(observations)) return "disagree";
  return RESULTS.find((result) => observations.some((o) => o.result === result)) ?? "never_tested";
}
