import { useEffect, useState } from "react";

import { Notice } from "../../components/Common/Surfaces.js";
import { mayClearRecords } from "../../device/storage";

/** Shows only in a browser that has not agreed to keep the app's data. */
export function StorageWarning() {
  const [isAtRisk, setIsAtRisk] = useState(false);
  useEffect(() => void mayClearRecords().then((mayClear) => mayClear && setIsAtRisk(true)), []);
  return isAtRisk ? (
    <Notice tone="warn" title="This browser may clear your records.">
      It has not agreed to keep them, so save a backup after each day’s work.
    </Notice>
  ) : null;
}
