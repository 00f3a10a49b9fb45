import { useState } from "react";
import { useWatch } from "react-hook-form";

import { Button, ButtonRow } from "../../components/Common/Buttons.js";
import { Notice } from "../../components/Common/Surfaces.js";
import { BodyText } from "../../components/Common/Texts.js";
import { ChoiceField } from "../../components/Forms/Fields.js";
import { useDatabase, useRecords } from "../../context/DatabaseContext.js";
import { loadCipher } from "../../device/cipher";
import { sentences } from "../../rules/text/text.js";
import { backupFile, SHORTEST_PASSWORD } from "../../services/backups.js";
import { saveSetting } from "../../services/settings.js";
import { PasswordFields } from "./PasswordFields.js";
import { propertyOptions } from "./propertyOptions.js";
import { SendButtons } from "./SendButtons.js";
import { TaskPage } from "./TaskPage.js";
import { useFileTask } from "./useFileTask.js";

const FIELDS = [
  { name: "password", label: "Password", hint: `At least ${SHORTEST_PASSWORD} characters.` },
  { name: "repeated", label: "Password again" },
];

const NOT_NOTED = "The app could not note the date of this backup. Check the device’s free space.";

function Contents({ form, onEdit }) {
  const options = propertyOptions(useRecords());
  const propertyId = useWatch({ control: form.control, name: "propertyId" });
  const about = propertyId
    ? "The file holds this property alone, with its notes and history. It does not count as your last backup."
    : "One file holds every property, with its notes and history. Keep a copy off this device.";
  if (options.length < 2) return <BodyText>{about}</BodyText>;
  return (
    <ChoiceField
      form={form}
      name="propertyId"
      label="What to back up"
      options={[{ value: "", label: `All ${options.length} properties` }, ...options]}
      hint={about}
      onEdit={onEdit}
    />
  );
}

export function BackupScreen() {
  const db = useDatabase();
  const task = useFileTask({ propertyId: "", password: "", repeated: "" });
  // The time of a full backup that was shared or downloaded. Only the user can see if it arrived.
  const [unconfirmedAt, setUnconfirmedAt] = useState(null);

  /** The file exists whether or not its date can be stored. */
  const asLastBackup = (time, message) =>
    saveSetting(db, "lastBackupAt", time).then(
      () => ({ saved: true, message }),
      () => ({ saved: true, message: sentences(message, NOT_NOTED) }),
    );

  async function make(send, time, values) {
    const outcome = await send(await backupFile(db, await loadCipher(), values, time));
    if (!outcome || values.propertyId) return outcome;
    if (outcome.saved) return asLastBackup(time, outcome.message);
    setUnconfirmedAt(time);
    return outcome;
  }

  /** What was said of the last file must not pass for news of the next. */
  function startOver() {
    setUnconfirmedAt(null);
    task.forgetOutcome();
  }

  const confirm = () =>
    task.run("Noting the date…", () => {
      setUnconfirmedAt(null);
      return asLastBackup(unconfirmedAt, "That file is your last backup.");
    });

  const footer =
    unconfirmedAt === null ? (
      <SendButtons task={task} label="Save backup" kind="main" what="backup" make={make} />
    ) : (
      <ButtonRow>
        <Button label="Try again" onPress={startOver} />
        <Button label="I have the file" kind="main" onPress={confirm} />
      </ButtonRow>
    );
  return (
    <TaskPage task={task} title="Save encrypted backup" footer={footer}>
      <Contents form={task.form} onEdit={startOver} />
      <PasswordFields form={task.form} fields={FIELDS} />
      <Notice tone="warn" title="Write the password down.">
        Without it nobody can open the backup, and it cannot be reset.
      </Notice>
    </TaskPage>
  );
}
