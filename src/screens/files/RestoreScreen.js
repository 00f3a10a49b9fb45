import { useState } from "react";

import { Button } from "../../components/Common/Buttons.js";
import { ListRow } from "../../components/Common/Rows.js";
import { Card, EmptyState, Notice } from "../../components/Common/Surfaces.js";
import { BodyText, QuietText } from "../../components/Common/Texts.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { useDatabase, useRecords } from "../../context/DatabaseContext.js";
import { loadCipher } from "../../device/cipher";
import { BACKUP_FILE, readEnvelope } from "../../formats/backupEnvelope.js";
import { sumOf } from "../../rules/collections.js";
import { lossText } from "../../rules/evidence/statusText.js";
import { describeHouse } from "../../rules/records/house.js";
import { momentText } from "../../rules/text/dates.js";
import { countOf, listOf } from "../../rules/text/text.js";
import { openBackup, restoreBackup } from "../../services/backups.js";
import { PasswordField } from "./PasswordField.js";
import { TaskPage } from "./TaskPage.js";
import { useChosenFile } from "./useChosenFile.js";
import { useFileTask } from "./useFileTask.js";

const NAMES_SHOWN = 5;

function HoldingsCard({ title, records, children }) {
  const houses = [...records.properties.keys()].map((id) => describeHouse(records, id));
  const names = houses.map(({ name }) => name);
  const counts = [
    countOf(records.panels.size, "panel"),
    countOf(records.circuits.size, "circuit"),
    countOf(records.fixtures.size, "fixture"),
    lossText({
      observations: records.observations.size,
      conflicts: sumOf(houses, ({ tally }) => tally.conflicts),
    }),
  ];
  return (
    <Card title={title}>
      <BodyText kind="strong">{listOf(names, NAMES_SHOWN) || "No properties"}</BodyText>
      {houses.length > 0 && <BodyText>{counts.join(", ")}</BodyText>}
      {children}
    </Card>
  );
}

function Confirmation({ task, backup, navigation }) {
  const db = useDatabase();
  const records = useRecords();
  const { ask } = useDialogs();

  const replace = () =>
    task.run("Restoring the backup…", async () => {
      await restoreBackup(db, backup);
      // The screens below may show records that are now gone.
      navigation.popToTop();
      const message = `Your records are as they were on ${momentText(backup.savedAt)}.`;
      ask({ title: "Backup restored", message, cancel: "OK" });
    });

  return (
    <TaskPage
      task={task}
      title="Restore backup"
      footer={
        <>
          <Button label="Replace all data" kind="destructive" onPress={replace} />
          <Button label="Cancel" disabled={task.busy} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <HoldingsCard title="The backup holds" records={backup.records}>
        <QuietText>{`Saved ${momentText(backup.savedAt)}`}</QuietText>
      </HoldingsCard>
      <HoldingsCard title="It will replace" records={records} />
      {records.properties.size > 0 && (
        <Notice tone="warn" title="This cannot be undone.">
          Whatever is on this device and not in the backup will be lost.
        </Notice>
      )}
    </TaskPage>
  );
}

export function RestoreScreen({ navigation }) {
  const task = useFileTask({ password: "" });
  const { file, choose } = useChosenFile(task, BACKUP_FILE, ({ bytes }) => readEnvelope(bytes));
  const [backup, setBackup] = useState(null);

  const unlock = () =>
    task.run("Checking the backup…", async ({ password }) =>
      setBackup(await openBackup(await loadCipher(), password, file)),
    );

  if (backup) return <Confirmation task={task} backup={backup} navigation={navigation} />;
  return (
    <TaskPage
      task={task}
      title="Restore backup"
      footer={
        <Button
          label={file ? "Open backup" : "Choose a file"}
          kind="main"
          onPress={file ? unlock : choose}
        />
      }
    >
      {file ? (
        <>
          <ListRow
            icon="file"
            title={file.name}
            detail="Choose another file"
            exclusive
            onPress={choose}
          />
          <PasswordField
            form={task.form}
            name="password"
            label="Password"
            hint="You will see what the backup holds before anything is replaced."
            enterKeyHint="go"
            onSubmitEditing={unlock}
          />
        </>
      ) : (
        <EmptyState
          icon="lock"
          title="Choose a backup"
          text="It is a .json file that was saved from this app. You will need its password."
        />
      )}
    </TaskPage>
  );
}
