import { ListRow } from "../../../components/Common/Rows.js";
import { Notice } from "../../../components/Common/Surfaces.js";
import { BodyText } from "../../../components/Common/Texts.js";
import {
  addedText,
  additionsOf,
  additionText,
  changedText,
  importanceText,
  leftOutText,
} from "../../../formats/worksheet/planText.js";
import { reportLine } from "../../../formats/worksheetPlan.js";

// What the preview and the report share: the counts, and sections for sectionList.

export function PlanCounts({ plan }) {
  const done = [addedText(plan), changedText(plan)].filter(Boolean);
  const importance = importanceText(plan);
  return (
    <>
      {done.map((text) => (
        <BodyText key={text} kind="strong">
          {text}
        </BodyText>
      ))}
      <BodyText tone={plan.skipped.length > 0 ? "warn" : "ink"}>{leftOutText(plan)}</BodyText>
      {importance ? <BodyText>{importance}</BodyText> : null}
    </>
  );
}

export const noticeSection = (title, tone, items, textOf = reportLine) => ({
  title,
  items,
  render: (item) => <Notice tone={tone}>{textOf(item)}</Notice>,
});

export const rowSections = ({ skipped, adjusted }) => [
  noticeSection("Skipped rows", "warn", skipped),
  noticeSection("Adjusted rows", "brand", adjusted),
];

function AdditionRow({ addition }) {
  const { title, rating, names } = additionText(addition);
  return (
    <ListRow title={title} detail={rating}>
      {names.length > 0 && <BodyText kind="detail">{names.join("\n")}</BodyText>}
    </ListRow>
  );
}

export const additionSection = (plan) => ({
  title: "New breakers and fixtures",
  items: additionsOf(plan),
  render: (addition) => <AdditionRow addition={addition} />,
});
