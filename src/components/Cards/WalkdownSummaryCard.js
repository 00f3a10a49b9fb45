import { useHouse } from "../../context/HouseContext.js";
import { progressText } from "../../rules/evidenceWords.js";
import { summaryLines } from "../../rules/walkdownSummary.js";
import { ConflictCount } from "../Common/Pills.js";
import { Card, Meter } from "../Common/Surfaces.js";
import { Words } from "../Common/Words.js";

export function WalkdownSummaryCard({ walk, children }) {
  const house = useHouse();
  const { tally } = house;
  return (
    <Card title={progressText(tally)} corner={<ConflictCount count={tally.conflicts} />}>
      <Meter fraction={tally.tested / tally.circuits} />
      <Words>{summaryLines(house, walk).join(" ")}</Words>
      {children}
    </Card>
  );
}
