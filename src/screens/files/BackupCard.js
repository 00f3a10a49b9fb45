import { Card } from "../../components/Common/Surfaces.js";
import { Words } from "../../components/Common/Words.js";
import { useSetting } from "../../context/DatabaseContext.js";
import { momentText } from "../../rules/evidenceWords.js";

export function BackupCard({ children }) {
  const savedAt = useSetting("lastBackupAt");
  return (
    <Card title="Backup">
      <Words kind="strong" tone={savedAt ? "ink" : "warn"}>
        {savedAt ? `Last backup: ${momentText(Number(savedAt))}` : "No backup saved yet"}
      </Words>
      <Words>
        Your records are kept out of cloud backups. If this device is lost, a backup that you saved
        from this app is the only copy.
      </Words>
      {children}
    </Card>
  );
}
