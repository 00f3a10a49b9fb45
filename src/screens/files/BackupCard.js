import { Card } from "../../components/Common/Surfaces.js";
import { BodyText } from "../../components/Common/Texts.js";
import { useSetting } from "../../context/DatabaseContext.js";
import { momentText } from "../../rules/text/dates.js";
import { StorageWarning } from "./StorageWarning.js";

export function BackupCard({ children }) {
  const savedAt = useSetting("lastBackupAt");
  return (
    <Card title="Backup">
      <BodyText kind="strong" tone={savedAt ? "ink" : "warn"}>
        {savedAt ? `Last backup: ${momentText(Number(savedAt))}` : "No full backup on record"}
      </BodyText>
      <BodyText>
        Your records are kept out of cloud backups. If this device is lost, a backup that you saved
        from this app is the only copy.
      </BodyText>
      <StorageWarning />
      {children}
    </Card>
  );
}
