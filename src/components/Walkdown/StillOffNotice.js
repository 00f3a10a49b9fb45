import { maybeOffText, withoutPowerText } from "../../rules/walkdown/walkdownText.js";
import { importantNamesOn } from "../../rules/walkdown/warnings.js";
import { Notice } from "../Common/Surfaces.js";

/** On a page that asks for nothing to be switched: what is off meanwhile. */
export function StillOffNotice({ walk: { house, off } }) {
  return off.length > 0 ? (
    <Notice tone="warn" icon="power" title={maybeOffText(house, off)}>
      {withoutPowerText(importantNamesOn(house, off))}
    </Notice>
  ) : null;
}
