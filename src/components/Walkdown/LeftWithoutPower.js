import { useHouse } from "../../context/HouseContext.js";
import { backOnText, withoutPowerText } from "../../rules/walkdown/walkdownText.js";
import { importantNamesOn } from "../../rules/walkdown/warnings.js";
import { Notice } from "../Common/Surfaces.js";

/** The important fixtures that wait for these breakers to be switched back on. */
export function LeftWithoutPower({ off }) {
  const text = withoutPowerText(importantNamesOn(useHouse(), off));
  return (
    text && (
      <Notice
        tone="warn"
        icon="heart"
        title={text}
      >{`That lasts until ${backOnText(off)}.`}</Notice>
    )
  );
}
