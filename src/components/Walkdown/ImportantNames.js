import { useHouse } from "../../context/HouseContext.js";
import { shortName } from "../../rules/panel/circuitText.js";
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

/** Every important fixture that `circuits` cut, and then every one that is not ruled out. */
export function ImportantNames({ circuits, onePerLine }) {
  const house = useHouse();
  const { cut, possible } = warningsFor(house, circuits);
  const which = circuits.length > 1 ? "these breakers" : shortName(house, circuits[0]);
  return (
    <>
      <Names
        title={`Recorded on ${which}, so expect to lose:`}
        fixtures={cut}
        onePerLine={onePerLine}
      />
      <Names title={`Not ruled out for ${which}:`} fixtures={possible} onePerLine={onePerLine} />
    </>
  );
}
