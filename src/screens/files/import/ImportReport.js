import { Button } from "../../../components/Common/Buttons.js";
import { Page } from "../../../components/Common/Page.js";
import { sectionList } from "../../../components/Common/sectionList.js";
import { Card } from "../../../components/Common/Surfaces.js";
import { QuietText } from "../../../components/Common/Texts.js";
import { useDatabase } from "../../../context/DatabaseContext.js";
import { needsAttention } from "../../../formats/worksheet/columns.js";
import { LEAVE_OUT } from "../../../formats/worksheet/matching.js";
import {
  acceptedIn,
  addedText,
  columnText,
  newPanelText,
  questionSubject,
} from "../../../formats/worksheet/planText.js";
import { reportLine } from "../../../formats/worksheetPlan.js";
import { ChangeRow } from "./ChangeRow.js";
import { additionSection, noticeSection, PlanCounts, rowSections } from "./reportSections.js";

const changeSection = (title, items) => ({
  title,
  items,
  render: (change) => <ChangeRow change={change} />,
});

function sectionsOf(plan, columns) {
  const heldBack = plan.questions.filter(({ answer }) => !answer || answer === LEAVE_OUT);
  const heldBackLine = (one) => reportLine({ ...one, cause: questionSubject(one) });
  return [
    ...rowSections(plan),
    noticeSection("Left out", "warn", heldBack, heldBackLine),
    changeSection("Taken from the file", acceptedIn(plan)),
    changeSection(
      "Kept as saved",
      plan.changes.filter(({ isAccepted }) => !isAccepted),
    ),
    noticeSection("Columns", "brand", columns.filter(needsAttention), columnText),
    noticeSection("New panels", "brand", plan.panels, (one) => `${one.name}: ${newPanelText(one)}`),
    additionSection(plan),
  ];
}

export function ImportReport({ navigation, propertyId, plan, columns }) {
  const { name } = useDatabase().records.properties.get(propertyId);
  const openProperty = () =>
    navigation.reset({
      index: 1,
      routes: [navigation.getState().routes[0], { name: "Property", params: { propertyId } }],
    });

  return (
    <Page
      title="Import report"
      subtitle={name}
      list={sectionList(sectionsOf(plan, columns))}
      footer={<Button label="Open property" kind="main" onPress={openProperty} />}
    >
      <Card title={addedText(plan) ? "Added" : "Changed"}>
        <PlanCounts plan={plan} />
        <QuietText>
          {plan.skipped.length > 0 &&
            "Correct the skipped rows and import the file into this property again."}
        </QuietText>
      </Card>
    </Page>
  );
}
