import { Button } from "../../components/Common/Buttons.js";
import { Card } from "../../components/Common/Surfaces.js";
import { BodyText } from "../../components/Common/Texts.js";
import { BackupCard } from "./BackupCard.js";
import { ExampleButton } from "./ExampleButton.js";
import { ExportCard } from "./ExportCard.js";
import { TaskPage } from "./TaskPage.js";
import { useFileTask } from "./useFileTask.js";

export function FilesScreen({ navigation, route }) {
  const propertyId = route.params?.propertyId;
  const task = useFileTask({});
  const open = (screen, params) => () => navigation.navigate(screen, params);

  return (
    <TaskPage task={task} title="Files">
      <BackupCard>
        <Button label="Save encrypted backup" kind="main" icon="lock" onPress={open("Backup")} />
        <Button label="Restore backup" icon="rotate-ccw" onPress={open("Restore")} />
      </BackupCard>
      <ExportCard task={task} propertyId={propertyId} />
      <Card title="Import">
        <BodyText>Add circuits and fixtures from a spreadsheet that was saved as CSV.</BodyText>
        <Button label="Import worksheet" icon="download" onPress={open("Import", { propertyId })} />
        <ExampleButton task={task} />
      </Card>
    </TaskPage>
  );
}
