import { useMemo } from "react";

import { TickRow } from "../../../components/Common/Rows.js";
import { countBlanks } from "../../../formats/worksheet/blanks.js";
import { countOf, listOf } from "../../../rules/text/text.js";

/** Counts the slots and rooms that may be merged cells, and offers to read them so. */
export function BlanksChoice({ worksheet: { rows, fillsBlanks = false }, onToggle }) {
  const counts = useMemo(() => Object.entries(countBlanks(rows)), [rows]);
  const blanks = listOf(
    counts.filter(([, count]) => count > 0).map(([role, count]) => countOf(count, `blank ${role}`)),
  );
  if (!blanks) return null;
  const result = fillsBlanks
    ? "Each is read from the row above."
    : "Tick this if they are merged cells. Otherwise those fixtures get no breaker or no room.";
  return (
    <TickRow
      title="Blank slots and rooms are the same as above"
      detail={`The file has ${blanks} below filled ones. ${result}`}
      ticked={fillsBlanks}
      onPress={onToggle}
    />
  );
}
