import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";

import { Button } from "../../components/Common/Buttons.js";
import { ListRow } from "../../components/Common/Rows.js";
import { sectionList } from "../../components/Common/sectionList.js";
import { Card } from "../../components/Common/Surfaces.js";
import { BodyText, QuietText } from "../../components/Common/Texts.js";
import { ChoiceField, TextField } from "../../components/Forms/Fields.js";
import { useDatabase, useRecords } from "../../context/DatabaseContext.js";
import { inQuotes } from "../../formats/worksheetCells.js";
import { planImport } from "../../formats/worksheetPlan.js";
import { describeHouse } from "../../rules/records/house.js";
import { listOf } from "../../rules/text/text.js";
import { importWorksheet } from "../../services/worksheets.js";
import { addedText, leftOutText, reportSections } from "./importReport.js";
import { NewPanelCard } from "./NewPanelCard.js";
import { propertyOptions } from "./propertyOptions.js";
import { TaskPage } from "./TaskPage.js";

const COLUMNS_SHOWN = 6;

export function ImportPreview({ task, worksheet, onChooseAnother, onImported }) {
  const db = useDatabase();
  const currentRecords = useRecords();
  // Held still, or the import's own commit would redraw this as a preview that adds nothing.
  const [records] = useState(currentRecords);
  const propertyId = useWatch({ control: task.form.control, name: "propertyId" });
  const [panelChoices, setPanelChoices] = useState(new Map());
  const plan = useMemo(
    () => planImport(worksheet, describeHouse(records, propertyId), panelChoices),
    [worksheet, records, propertyId, panelChoices],
  );
  const added = addedText(plan);
  const ignored = listOf(worksheet.ignoredColumns.map(inQuotes), COLUMNS_SHOWN);

  const save = () =>
    task.run("Importing…", async (target) =>
      onImported(
        await importWorksheet(db, worksheet, {
          ...target,
          panelChoices,
          previewed: { records, plan },
        }),
      ),
    );

  const newPanels = {
    title: "New panels",
    items: plan.newPanels,
    render: (panel) => (
      <NewPanelCard
        panel={panel}
        onChange={(choice) => setPanelChoices(new Map(panelChoices).set(panel.key, choice))}
      />
    ),
  };

  return (
    <TaskPage
      task={task}
      title="Import worksheet"
      subtitle="Nothing is saved until you tap Import"
      list={sectionList([newPanels, ...reportSections(plan)])}
      footer={<Button label="Import" kind="main" disabled={!added} onPress={save} />}
    >
      <ListRow
        icon="file"
        title={worksheet.name}
        detail="Choose another file"
        exclusive
        onPress={onChooseAnother}
      />
      <Card title={added ? "Will be added" : "Nothing new to add"}>
        {added ? <BodyText kind="strong">{added}</BodyText> : null}
        <BodyText tone={plan.skipped.length > 0 ? "warn" : "ink"}>{leftOutText(plan)}</BodyText>
        <QuietText>{ignored && `Columns that are not read: ${ignored}.`}</QuietText>
      </Card>
      {records.properties.size > 0 && (
        <ChoiceField
          form={task.form}
          name="propertyId"
          label="Import into"
          options={[{ value: "", label: "A new property" }, ...propertyOptions(records)]}
        />
      )}
      {!propertyId && <TextField form={task.form} name="name" label="Property name" />}
    </TaskPage>
  );
}
