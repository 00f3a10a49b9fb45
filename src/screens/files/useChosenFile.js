import { useEffect, useEffectEvent, useState } from "react";

import { useSinglePress } from "../../components/Common/useSinglePress.js";
import { pickFile } from "../../device/pickFile.js";

/**
 * Opens the picker as the screen appears, and again on `choose()`. `file` is the name of the chosen
 * file with what `read({ name, bytes })` made of it. A cancel changes nothing.
 */
export function useChosenFile(task, kind, read) {
  const [file, setFile] = useState(null);

  const choose = () =>
    task.run(`Opening the ${kind.name}…`, async () => {
      const picked = await pickFile(kind);
      if (!picked) return;
      // If this file is refused, the last one must not stay on show under its message.
      setFile(null);
      setFile({ name: picked.name, ...read(picked) });
    });

  const chooseFirst = useEffectEvent(useSinglePress(choose));
  useEffect(() => void chooseFirst(), []);

  return { file, choose };
}
