import { useSelector } from "react-redux";

import { useHouse } from "../../context/HouseContext.js";
import { listOf } from "../../rules/text/text.js";
import { importantUntraced } from "../../rules/walkdown/plan.js";
import { selectDraft } from "../../store/walkdownSlice.js";
import { Notice } from "../Common/Surfaces.js";

/** The standing line for important fixtures that the user has been warned of. */
export function UnknownImportantLine() {
  const { warnedIds } = useSelector(selectDraft);
  const names = importantUntraced(useHouse())
    .filter(({ id }) => warnedIds.includes(id))
    .map(({ name }) => name);
  return names.length > 0 ? (
    <Notice tone="warn" icon="heart" title="Important, breaker unknown:">
      {listOf(names, 3)}
    </Notice>
  ) : null;
}
