import { TroublePage } from "../../components/Common/CrashGuard.js";

const CAUSES = {
  NewerDatabaseError: {
    title: "Your records are from a newer version",
    text: "Update the app to open them. Nothing has been changed or deleted.",
  },
  DamagedDatabaseError: {
    title: "Your records are damaged",
    text: "The app cannot read them, and has not changed or deleted them. To start again, reinstall the app or clear its stored data, which erases these records for good. Then restore your latest backup.",
  },
  OtherTabError: {
    title: "The app is open in another tab",
    text: "Close the other tab, then restart here. Nothing has been changed or deleted.",
  },
};

const UNKNOWN_CAUSE = {
  title: "Your records could not be opened",
  text: "Nothing has been changed or deleted. Check that the device has free space, then restart.",
};

export function CannotOpenScreen({ error }) {
  return <TroublePage {...(CAUSES[error.name] ?? UNKNOWN_CAUSE)} error={error} />;
}
