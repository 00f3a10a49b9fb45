import { CircuitRow } from "../../components/Cards/CircuitRow.js";
import { LoadMeter } from "../../components/Cards/LoadCards.js";
import { HighPill } from "../../components/Common/Pills.js";
import { BodyText, QuietText } from "../../components/Common/Texts.js";
import { useUnits } from "../../context/DatabaseContext.js";
import {
  loadNotes,
  loadText,
  oneLegText,
  percentText,
  withoutWattsText,
} from "../../rules/load/loadText.js";
import { capitalise, dotted } from "../../rules/text/text.js";

export function LoadRow({ circuit }) {
  const units = useUnits();
  const { load } = circuit;
  const oneLeg = oneLegText(load);
  const remarks = [
    withoutWattsText(load),
    oneLeg && capitalise(oneLeg),
    ...loadNotes(circuit, units),
  ];
  return (
    <CircuitRow circuit={circuit} mark={load.high && <HighPill />}>
      <BodyText>
        {capitalise(
          dotted(loadText(load, units), load.percent !== null && percentText(load.percent)),
        )}
      </BodyText>
      <LoadMeter load={load} />
      <QuietText>{remarks.filter(Boolean).join("\n")}</QuietText>
    </CircuitRow>
  );
}
