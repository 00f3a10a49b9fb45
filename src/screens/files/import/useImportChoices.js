import { useMemo, useState } from "react";

import { useDatabase } from "../../../context/DatabaseContext.js";
import { NO_CHOICES } from "../../../formats/worksheetPlan.js";
import { withBlanksFilled, withColumnRole } from "../../../formats/worksheetReader.js";
import { previewImport } from "../../../services/worksheets.js";

/** What the user decides in the preview, and the plan that comes of it. */
export function useImportChoices(file, propertyId) {
  const db = useDatabase();
  // Held still, or the import's own commit would redraw this as a preview that adds nothing.
  const [stored] = useState({ records: db.records, settings: db.settings });
  const [worksheet, setWorksheet] = useState(file);
  const [choices, setChoices] = useState(NO_CHOICES);
  const plan = useMemo(
    () => previewImport(stored, worksheet, { propertyId, choices }),
    [stored, worksheet, propertyId, choices],
  );

  const put = (part) => (entries) =>
    setChoices((before) => ({ ...before, [part]: new Map([...before[part], ...entries]) }));

  function readAgain(changed) {
    setWorksheet(changed);
    // They were given for what the rows said before.
    setChoices({ ...NO_CHOICES, panels: choices.panels });
  }

  return {
    records: stored.records,
    worksheet,
    choices,
    plan,
    answer: put("answers"),
    decide: put("decisions"),
    changePanel: (key, fields) => put("panels")([[key, { ...choices.panels.get(key), ...fields }]]),
    changeColumn: (key, role) => readAgain(withColumnRole(worksheet, key, role)),
    toggleBlanks: () => readAgain(withBlanksFilled(worksheet, !worksheet.fillsBlanks)),
    startOver: () => setChoices(NO_CHOICES),
  };
}
