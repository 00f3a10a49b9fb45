import { useHouse } from "../../context/HouseContext.js";
import { fixtureAndRoom } from "../../rules/rooms/fixtures.js";
import { listOf } from "../../rules/text/text.js";
import { warningsFor } from "../../rules/walkdown/warnings.js";
import { Notice } from "../Common/Surfaces.js";
import { BodyText } from "../Common/Texts.js";

function Names({ title, fixtures, onePerLine }) {
  const names = fixtures.map(fixtureAndRoom);
  return names.length > 0 ? (
    <Notice testID="important-names" tone="warn" icon="heart" title={title}>
      {onePerLine ? <BodyText kind="strong">{`\n${names.join("\n")}`}</BodyText> : listOf(names)}
    </Notice>
  ) : null;
}

/** Every important fixture that `circuit` cuts, and then every one that is not ruled out. */
export function ImportantNames({ circuit, onePerLine }) {
  const { cut, possible } = warningsFor(useHouse(), circuit);
  return (
    <>
      <Names
        title={`Recorded on ${circuit.slotName}, so expect to lose:`}
        fixtures={cut}
        onePerLine={onePerLine}
      />
      <Names
        title={`Not ruled out for ${circuit.slotName}:`}
        fixtures={possible}
        onePerLine={onePerLine}
      />
    </>
  );
}
