import { sortBy } from "../../rules/collections.js";
import { describeHouse } from "../../rules/records/house.js";
import { LIMITS } from "../../rules/records/limits.js";
import { cleanLine, findByName, nameKey } from "../../rules/text/text.js";
import { exportName } from "../worksheetExport.js";

// A described house never changes, and each of its panels is compared with many of the file's.
const namesByOwner = new WeakMap();

function namesAtSlots(owner) {
  if (!namesByOwner.has(owner)) {
    const names = owner.circuits.flatMap(({ startSlot, label, fixtures }) =>
      [label, ...fixtures.map(({ name }) => name)].map((name) => `${startSlot} ${nameKey(name)}`),
    );
    namesByOwner.set(owner, new Set(names));
  }
  return namesByOwner.get(owner);
}

/** The share of `rows` whose label or fixture is at the same slot in a described panel or house. */
export function likenessTo(owner, rows) {
  const saved = namesAtSlots(owner);
  const telling = rows.filter(({ place, label, fixture }) => place && (label || fixture));
  const found = telling.filter(({ place: { startSlot }, labelKey, fixture }) =>
    [labelKey, fixture.nameKey].some((key) => saved.has(`${startSlot} ${key}`)),
  );
  return found.length / (telling.length || 1);
}

const withoutTime = (name) => name.replace(/ \d{4}-\d\d-\d\d \d{6}.*$/, "");

/** The property that an export came from: by the file's name, or after a renaming by its rows. */
function sourceOf(records, { name, rows }, openId) {
  if (!rows.some(({ wasExported }) => wasExported)) return undefined;
  const properties = [...records.properties.values()];
  const named = properties.filter((one) => withoutTime(exportName(one, 0)) === withoutTime(name));
  if (named.length === 1) return named[0].id;

  const alike = (named.length > 0 ? named : properties)
    .map(({ id }) => ({ id, likeness: likenessTo(describeHouse(records, id), rows) }))
    .filter(({ likeness }) => named.length > 0 || likeness > 0.5);
  const openFirst = sortBy(alike, ({ id }) => Number(id !== openId));
  return sortBy(openFirst, ({ likeness }) => -likeness)[0]?.id;
}

/**
 * `{ propertyId, name }` for a chosen worksheet: an export's own property, else the one that is open,
 * else the one that took this file before or is named like it. Without any, the id is empty.
 */
export function firstTarget(records, worksheet, { openId, takenBy = [] } = {}) {
  const stem = worksheet.name.replace(/ circuits \d{4}-\d\d-\d\d \d{6}.*$|\.\w+$/, "");
  const name = cleanLine(stem.slice(0, LIMITS.propertyName));
  const propertyId =
    sourceOf(records, worksheet, openId) ??
    openId ??
    takenBy.find((id) => records.properties.has(id)) ??
    findByName([...records.properties.values()], name)?.id;
  return { name, propertyId: propertyId ?? "" };
}
