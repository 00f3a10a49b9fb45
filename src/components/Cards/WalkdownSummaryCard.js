import { useHouse } from "../../context/HouseContext.js";
import { progressText } from "../../rules/evidence/statusText.js";
import { summaryLines } from "../../rules/walkdown/summary.js";
import { ConflictCount } from "../Common/Pills.js";
import { Card, Meter } from "../Common/Surfaces.js";
import { BodyText } from "../Common/Texts.js";

export function WalkdownSummaryCard({ walk, children }) {
  const house = useHouse();
  const { tally } = house;
  return (
    <Card title={progressText(tally)} corner={<ConflictCount tally={tally} />}>
      <Meter fraction={tally.tested / tally.circuits} />
      <BodyText>{summaryLines(house, walk).join(" ")}</BodyText>
      {children}
    </Card>
  );
}
