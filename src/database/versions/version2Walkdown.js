// Format 1 kept the breakers that may be off inside the walkdown's draft, and never checked it.
// Whatever else is wrong with a draft, its reminders are taken out first.

const READ_DRAFT = `
SELECT value FROM settings
WHERE key = 'walkdownDraft' AND CASE WHEN json_valid(value) THEN json_type(value) = 'object' END`;

const READ_PROPERTY = `
SELECT id, name FROM properties WHERE id = coalesce(
  (SELECT propertyId FROM panels JOIN circuits ON panelId = panels.id WHERE circuits.id = ?), ?)`;

const READ_SAVED = "SELECT json_group_array(id) AS ids FROM observations WHERE observedAt >= ?";

const WRITE_BOTH = `
INSERT OR REPLACE INTO settings VALUES ('walkdownDraft', ?), ('breakersOff', ?)`;

function remindersIn({ off, next }) {
  const asked = next?.told && { ...next.breaker, unsure: true };
  return [off, next?.wasOff || asked].flat().filter((breaker) => breaker?.slotName);
}

async function withProperty(connection, draft, breaker) {
  // Only a breaker that was inherited from another property's walkdown has that property's name.
  const { circuitId, slotName, panelName, propertyName, unsure } = breaker;
  const ids = [circuitId, !propertyName && draft.propertyId].map(String);
  const property = await connection.getFirstAsync(READ_PROPERTY, ids);
  return {
    propertyId: property?.id,
    propertyName: property?.name ?? propertyName,
    circuitId,
    panelName,
    slotName,
    state: unsure ? "asked" : "off",
  };
}

export async function upgradeWalkdown(connection) {
  const stored = await connection.getFirstAsync(READ_DRAFT);
  if (!stored) return;
  const draft = JSON.parse(stored.value);

  const breakersOff = [];
  for (const breaker of remindersIn(draft)) {
    breakersOff.push(await withProperty(connection, draft, breaker));
  }
  const saved = await connection.getFirstAsync(READ_SAVED, [Number(draft.startedAt) || null]);
  const { ticks, result, receipt } = draft;
  const upgraded = {
    ...draft,
    version: 2,
    off: undefined,
    savedIds: JSON.parse(saved.ids),
    // One result served all the ticks.
    ticks: ticks?.map?.((tick) => ({ ...tick, result, withRest: true })),
    receipt: receipt && { ...receipt, text: `Saved: ${receipt.names?.join?.(", ")}.` },
  };
  await connection.runAsync(WRITE_BOTH, [JSON.stringify(upgraded), JSON.stringify(breakersOff)]);
}
