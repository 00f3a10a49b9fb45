import { useHouse } from "../../context/HouseContext.js";
import { progressText } from "../../rules/evidence/statusText.js";
import { achievedLines, leftLines } from "../../rules/walkdown/summary.js";
import { ConflictCount } from "../Common/Pills.js";
import { Card, Meter } from "../Common/Surfaces.js";
import { BodyText } from "../Common/Texts.js";

export function WalkdownSummaryCard({ walk, children }) {
  const house = useHouse();
  const { tally } = house;
  const achieved = achievedLines(house, walk).join(" ");
  return (
    <Card title={progressText(tally)}>
      <Meter fraction={tally.tested / tally.circuits} />
      {achieved ? <BodyText kind="strong">{achieved}</BodyText> : null}
      <BodyText>{leftLines(house, walk).join(" ")}</BodyText>
      <ConflictCount tally={tally} />
      {children}
    </Card>
  );
}
