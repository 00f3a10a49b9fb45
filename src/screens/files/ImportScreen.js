import { useState } from "react";

import { Button } from "../../components/Common/Buttons.js";
import { Page } from "../../components/Common/Page.js";
import { sectionList } from "../../components/Common/sectionList.js";
import { Card } from "../../components/Common/Surfaces.js";
import { BodyText, QuietText } from "../../components/Common/Texts.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { WORKSHEET_COLUMNS } from "../../formats/worksheetHeader.js";
import { readWorksheet, WORKSHEET_FILE } from "../../formats/worksheetReader.js";
import { LIMITS } from "../../rules/records/limits.js";
import { cleanLine, findByName } from "../../rules/text/text.js";
import { ExampleButton } from "./ExampleButton.js";
import { ImportPreview } from "./ImportPreview.js";
import { addedText, leftOutText, reportSections } from "./importReport.js";
import { TaskPage } from "./TaskPage.js";
import { useChosenFile } from "./useChosenFile.js";
import { useFileTask } from "./useFileTask.js";

function ImportReport({ navigation, propertyId, plan }) {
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
      list={sectionList(reportSections(plan))}
      footer={<Button label="Open property" kind="main" onPress={openProperty} />}
    >
      <Card title="Added">
        <BodyText kind="strong">{addedText(plan)}</BodyText>
        <BodyText>{leftOutText(plan)}</BodyText>
        <QuietText>
          {plan.skipped.length > 0 &&
            "Correct the skipped rows and import the file into this property again. Nothing is added twice."}
        </QuietText>
      </Card>
    </Page>
  );
}

/** A worksheet goes into the property that was open, else the one named like its file, else a new one. */
function firstTarget({ properties }, openId, fileName) {
  const name = cleanLine(fileName.replace(/\.\w+$/, "").slice(0, LIMITS.propertyName));
  return { name, propertyId: openId ?? findByName([...properties.values()], name)?.id ?? "" };
}

export function ImportScreen({ navigation, route }) {
  const db = useDatabase();
  const task = useFileTask({ propertyId: "", name: "" });
  const [imported, setImported] = useState(null);
  const { file, choose } = useChosenFile(task, WORKSHEET_FILE, ({ name, bytes }) => {
    task.form.reset(firstTarget(db.records, route.params?.propertyId, name));
    return readWorksheet(bytes);
  });

  if (imported) return <ImportReport navigation={navigation} {...imported} />;
  if (file) {
    return (
      <ImportPreview
        task={task}
        worksheet={file}
        onChooseAnother={choose}
        onImported={setImported}
      />
    );
  }
  return (
    <TaskPage
      task={task}
      title="Import worksheet"
      footer={<Button label="Choose a file" kind="main" onPress={choose} />}
    >
      <Card title="What a worksheet is">
        <BodyText>
          A spreadsheet saved as CSV, with a row for each fixture and these columns:
        </BodyText>
        <BodyText kind="strong">{WORKSHEET_COLUMNS.join(", ")}</BodyText>
        <BodyText>
          Only panel, slot and amps are needed. You see a preview first, and import only ever adds.
        </BodyText>
        <ExampleButton task={task} />
      </Card>
    </TaskPage>
  );
}
