import { useState } from "react";

import { Button } from "../../components/Common/Buttons.js";
import { Card } from "../../components/Common/Surfaces.js";
import { BodyText } from "../../components/Common/Texts.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { firstTarget } from "../../formats/worksheet/likeness.js";
import { WORKSHEET_COLUMNS } from "../../formats/worksheet/titles.js";
import { readWorksheet, WORKSHEET_FILE } from "../../formats/worksheetReader.js";
import { propertiesThatTook } from "../../services/worksheets.js";
import { ExampleButton } from "./ExampleButton.js";
import { ImportPreview } from "./import/ImportPreview.js";
import { ImportReport } from "./import/ImportReport.js";
import { TaskPage } from "./TaskPage.js";
import { useChosenFile } from "./useChosenFile.js";
import { useFileTask } from "./useFileTask.js";

export function ImportScreen({ navigation, route }) {
  const db = useDatabase();
  const task = useFileTask({ propertyId: "", name: "" });
  const [imported, setImported] = useState(null);
  const { file, choose } = useChosenFile(task, WORKSHEET_FILE, ({ name, bytes }) => {
    const worksheet = { ...readWorksheet(bytes), name };
    const hints = { openId: route.params?.propertyId, takenBy: propertiesThatTook(db, worksheet) };
    task.form.reset(firstTarget(db.records, worksheet, hints));
    return worksheet;
  });

  if (imported) return <ImportReport navigation={navigation} {...imported} />;
  if (file) {
    return (
      <ImportPreview
        key={`${file.name} ${file.digest}`}
        task={task}
        file={file}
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
          Your own list of breakers, or the app’s export, saved from a spreadsheet as CSV. It needs
          a column of breaker numbers, and may have any of these:
        </BodyText>
        <BodyText kind="strong">{WORKSHEET_COLUMNS.join(", ")}</BodyText>
        <BodyText>
          A preview comes first. Import deletes nothing, and replaces only what you tick.
        </BodyText>
        <ExampleButton task={task} />
      </Card>
    </TaskPage>
  );
}
