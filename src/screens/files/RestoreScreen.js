import { useState } from "react";

import { Button } from "../../components/Common/Buttons.js";
import { ListRow } from "../../components/Common/Rows.js";
import { EmptyState } from "../../components/Common/Surfaces.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { loadCipher } from "../../device/cipher";
import { BACKUP_FILE, readEnvelope } from "../../formats/backupEnvelope.js";
import { openBackup } from "../../services/backups.js";
import { saveSetting } from "../../services/settings.js";
import { PasswordFields } from "./PasswordFields.js";
import { RestoreChoice } from "./RestoreChoice.js";
import { TaskPage } from "./TaskPage.js";
import { useChosenFile } from "./useChosenFile.js";
import { useFileTask } from "./useFileTask.js";

export function RestoreScreen({ navigation, route }) {
  const db = useDatabase();
  const { ask } = useDialogs();
  const task = useFileTask({ password: "" });
  const { file, choose } = useChosenFile(task, BACKUP_FILE, ({ bytes }) => readEnvelope(bytes));
  const [backup, setBackup] = useState(null);

  const unlock = () =>
    task.run("Checking the backup…", async ({ password }) =>
      setBackup(await openBackup(await loadCipher(), password, file)),
    );

  const leave = () => navigation.popToTop();

  function finish(report) {
    // Ending the setup leads to Properties. Otherwise the screens below may show records now gone.
    if (route.name === "FirstRunRestore") saveSetting(db, "setupSeenAt", Date.now()).catch(leave);
    else leave();
    ask({ ...report, cancel: "OK" });
  }

  if (backup) return <RestoreChoice task={task} backup={backup} onDone={finish} />;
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
          <PasswordFields
            form={task.form}
            fields={[
              {
                name: "password",
                label: "Password",
                hint: "You will see what the backup holds before anything changes.",
                enterKeyHint: "go",
                onSubmitEditing: unlock,
              },
            ]}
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
