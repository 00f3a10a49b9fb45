import { useWatch } from "react-hook-form";

import { Button } from "../../../components/Common/Buttons.js";
import { ListRow } from "../../../components/Common/Rows.js";
import { sectionList } from "../../../components/Common/sectionList.js";
import { Card, Notice } from "../../../components/Common/Surfaces.js";
import { BodyText } from "../../../components/Common/Texts.js";
import { useDialogs } from "../../../components/Common/useDialogs.js";
import { ChoiceField, TextField } from "../../../components/Forms/Fields.js";
import { useDatabase } from "../../../context/DatabaseContext.js";
import {
  acceptedIn,
  addedText,
  openQuestionsIn,
  toReviewText,
  unlikeText,
} from "../../../formats/worksheet/planText.js";
import { describeHouse } from "../../../rules/records/house.js";
import { countOf } from "../../../rules/text/text.js";
import { importWorksheet } from "../../../services/worksheets.js";
import { propertyOptions } from "../propertyOptions.js";
import { TaskPage } from "../TaskPage.js";
import { BlanksChoice } from "./BlanksChoice.js";
import { changeSections } from "./changeSections.js";
import { importanceSection } from "./importanceSection.js";
import { PanelChoices } from "./PanelChoices.js";
import { questionSection } from "./questionSection.js";
import { additionSection, PlanCounts, rowSections } from "./reportSections.js";
import { useColumnSection } from "./useColumnSection.js";
import { useImportChoices } from "./useImportChoices.js";

// With more panels than this, each starts as one line.
const PANELS_OPEN = 3;

function Summary({ plan }) {
  const toReview = toReviewText(plan);
  return (
    <Card title={addedText(plan) ? "Will be added" : "Nothing new to add"}>
      <PlanCounts plan={plan} />
      {toReview ? <BodyText tone="warn">{`Below: ${toReview}`}</BodyText> : null}
    </Card>
  );
}

export function ImportPreview({ task, file, onChooseAnother, onImported }) {
  const db = useDatabase();
  const { ask } = useDialogs();
  const propertyId = useWatch({ control: task.form.control, name: "propertyId" });
  const { records, worksheet, choices, plan, ...user } = useImportChoices(file, propertyId);
  const columns = useColumnSection(worksheet, user.changeColumn);

  async function save() {
    const open = openQuestionsIn(plan).length;
    const question = {
      title: `${countOf(open, "question")} not answered`,
      message: "A row without an answer is left out. You can import the file again later.",
      confirm: "Import the rest",
      cancel: "Go back",
    };
    if (open > 0 && !(await ask(question))) return;
    await task.run("Importing…", async (target) => {
      const previewed = { records, plan };
      const done = await importWorksheet(db, worksheet, { ...target, choices, previewed });
      onImported({ ...done, columns: worksheet.columns });
    });
  }

  const panels = {
    title: "Panels",
    items: plan.unsettledPanels,
    render: (unsettled) => (
      <PanelChoices
        unsettled={unsettled}
        savedPanels={describeHouse(records, propertyId)?.panels ?? []}
        circuits={plan.allCircuits}
        startsOpen={plan.unsettledPanels.length <= PANELS_OPEN}
        onChange={(fields) => user.changePanel(unsettled.key, fields)}
      />
    ),
  };
  const sections = [
    columns,
    panels,
    questionSection(plan, user.answer),
    importanceSection(plan, user.decide),
    ...changeSections(plan, user.decide),
    ...rowSections(plan),
    additionSection(plan),
  ];
  const hasWork = Boolean(addedText(plan)) || acceptedIn(plan).length > 0;

  return (
    <TaskPage
      task={task}
      title="Import worksheet"
      subtitle="Nothing is saved yet"
      list={sectionList(sections)}
      footer={<Button label="Import" kind="main" disabled={!hasWork} onPress={save} />}
    >
      <ListRow
        icon="file"
        title={worksheet.name}
        detail="Choose another file"
        exclusive
        onPress={onChooseAnother}
      />
      <Summary plan={plan} />
      {plan.unsettledPanels
        .filter(({ unlike }) => unlike)
        .map((one) => (
          <Notice key={one.key} tone="warn">
            {`${unlikeText(one)} Its rows go into ${one.panel.isNew ? "a new panel, " : ""}${one.panel.name}. Change that under Panels.`}
          </Notice>
        ))}
      <BlanksChoice worksheet={worksheet} onToggle={user.toggleBlanks} />
      {records.properties.size > 0 && (
        <ChoiceField
          form={task.form}
          name="propertyId"
          label="Import into"
          options={[{ value: "", label: "A new property" }, ...propertyOptions(records)]}
          onEdit={user.startOver}
        />
      )}
      {!propertyId && <TextField form={task.form} name="name" label="Property name" />}
    </TaskPage>
  );
}
