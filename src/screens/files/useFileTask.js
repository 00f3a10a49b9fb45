import { useEffect, useState } from "react";

import { useRecordForm } from "../../components/Forms/useRecordForm.js";
import { clearCachedCopies } from "../../device/files";
import { announce } from "../../device/screenReader";

// Parsing holds the thread, so the progress notice is drawn first.
const afterPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/**
 * A form whose submits are file work, one at a time. `run(progress, work)` shows `progress` while
 * `work(values)` lasts, and then the `{ saved, message }` that it resolves to, if any.
 */
export function useFileTask(defaultValues) {
  const form = useRecordForm(defaultValues);
  const [status, setStatus] = useState({});

  useEffect(() => {
    clearCachedCopies();
    return clearCachedCopies;
  }, []);

  const run = (progress, work) =>
    form.submit(async (values) => {
      let outcome;
      setStatus({ progress });
      try {
        await afterPaint();
        outcome = await work(values);
        if (outcome) announce(outcome.message);
      } finally {
        setStatus({ outcome });
      }
    });

  return {
    form,
    run,
    forgetOutcome: () => setStatus(({ progress }) => ({ progress })),
    ...status,
    busy: Boolean(status.progress),
  };
}
