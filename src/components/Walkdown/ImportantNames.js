import { useHouse } from "../../context/HouseContext.js";
import { fixtureAndRoom } from "../../rules/rooms/fixtures.js";
import { listOf } from "../../rules/text/text.js";
import { warningsFor } from "../../rules/walkdown/warnings.js";
import { Notice } from "../Common/Surfaces.js";

function Names({ title, fixtures }) {
  return fixtures.length > 0 ? (
    <Notice testID="important-names" tone="warn" icon="heart" title={title}>
      {listOf(fixtures.map(fixtureAndRoom))}
    </Notice>
  ) : null;
}

/** Every important fixture that `circuit` cuts, and then every one that is not ruled out. */
export function ImportantNames({ circuit }) {
  const { cut, possible } = warningsFor(useHouse(), circuit);
  return (
    <>
      <Names title={`Recorded on ${circuit.slotName}, so expect to lose:`} fixtures={cut} />
      <Names title={`Not ruled out for ${circuit.slotName}:`} fixtures={possible} />
    </>
  );
}
