import { Notice } from "../../components/Common/Surfaces.js";
import { BodyText } from "../../components/Common/Texts.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { loadCipher } from "../../device/cipher";
import { backupFile, SHORTEST_PASSWORD } from "../../services/backups.js";
import { PasswordField } from "./PasswordField.js";
import { SendButtons } from "./SendButtons.js";
import { TaskPage } from "./TaskPage.js";
import { useFileTask } from "./useFileTask.js";

export function BackupScreen() {
  const db = useDatabase();
  const task = useFileTask({ password: "", repeated: "" });
  const make = async (send, time, passwords) =>
    send(await backupFile(db, await loadCipher(), passwords, time));

  return (
    <TaskPage
      task={task}
      title="Save encrypted backup"
      footer={
        <SendButtons
          task={task}
          label="Save backup"
          kind="main"
          what="backup"
          stamp="lastBackupAt"
          make={make}
        />
      }
    >
      <BodyText>
        One file holds every property, with its notes and history. Keep a copy off this device.
      </BodyText>
      <PasswordField
        form={task.form}
        name="password"
        label="Password"
        hint={`At least ${SHORTEST_PASSWORD} characters.`}
      />
      <PasswordField form={task.form} name="repeated" label="Password again" />
      <Notice tone="warn" title="Write the password down.">
        Without it nobody can open the backup, and it cannot be reset.
      </Notice>
    </TaskPage>
  );
}
