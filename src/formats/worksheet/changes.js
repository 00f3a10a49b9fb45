/**
 * Collects what the file says differently from saved records. `decisions` maps a change's key to
 * whether the user accepted it. Undecided, only what the record lacks is accepted, and not even that
 * from a file that was imported before: then the user has cleared it since.
 */
export function startChanges(decisions, isRepeat) {
  const changes = [];
  /**
   * `values` are the columns of `record` to set, and `from` and `to` are their wording, with `from`
   * null where the record lacks it. A change with a `caution` is only ever ticked by hand. Returns
   * whether the change is accepted.
   */
  function offer({ table, record, subject }, what, { from, to, values, isDoubtful, caution }) {
    const key = `${record.id} ${what}`;
    const isFill = from === null && !isRepeat && !isDoubtful && !caution;
    const isAccepted = decisions.get(key) ?? isFill;
    changes.push({
      key,
      table,
      id: record.id,
      subject,
      what,
      from,
      to,
      values,
      caution,
      isFill,
      isAccepted,
    });
    return isAccepted;
  }
  return { changes, offer };
}
