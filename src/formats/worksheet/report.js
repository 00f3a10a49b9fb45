const SHOWN_LENGTH = 40;

export const inQuotes = (text) =>
  `“${text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH)}…` : text}”`;

/** Collects why rows are skipped or adjusted. Both lists come out in the file's order. */
export function startReport() {
  const causes = new Map();
  const remarks = new Map();
  const lineOf = ({ key, number }, cause) => ({ key, number, cause });
  return {
    skip: (row, cause) => void causes.set(row, cause),
    remark: (row, remark) => void remarks.set(row, [...(remarks.get(row) ?? []), remark]),
    linesFor(rows) {
      const skipped = [];
      const adjusted = [];
      for (const row of rows) {
        if (causes.has(row)) skipped.push({ ...lineOf(row, causes.get(row)), leftOut: row.name });
        else if (row.remarks.length > 0 || remarks.has(row)) {
          adjusted.push(lineOf(row, row.remarks.concat(remarks.get(row) ?? []).join("; ")));
        }
      }
      return { skipped, adjusted };
    },
  };
}
