import { ActivityIndicator } from "react-native";

import { Page } from "../../components/Common/Page.js";
import { ErrorNotice, Notice } from "../../components/Common/Surfaces.js";
import { useAppearance } from "../../context/AppearanceContext.js";

function TaskNotice({ task: { progress, outcome, form } }) {
  const { palette } = useAppearance();
  if (progress) {
    const spinner = <ActivityIndicator aria-label={progress} color={palette.brand} />;
    return (
      <Notice icon="clock" action={spinner}>
        {progress}
      </Notice>
    );
  }
  if (outcome) return <Notice tone={outcome.saved ? "good" : "brand"}>{outcome.message}</Notice>;
  return <ErrorNotice message={form.failure} />;
}

/** A Page for a task of useFileTask. Its progress, outcome or failure is always in view. */
export function TaskPage({ task, footer, ...page }) {
  const hasNotice = task.progress || task.outcome || task.form.failure;
  const bottom = (
    <>
      <TaskNotice task={task} />
      {footer}
    </>
  );
  return <Page {...page} footer={hasNotice || footer ? bottom : null} />;
}
