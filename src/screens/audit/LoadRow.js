import { CircuitRow } from "../../components/Cards/CircuitRow.js";
import { HighPill } from "../../components/Common/Pills.js";
import { Meter } from "../../components/Common/Surfaces.js";
import { BodyText, QuietText } from "../../components/Common/Texts.js";
import { useUnits } from "../../context/DatabaseContext.js";
import {
  loadText,
  oneLegText,
  percentText,
  totalsText,
  withoutWattsText,
} from "../../rules/load/loadText.js";
import { voltageNotes } from "../../rules/panel/voltage.js";
import { capitalise, dotted } from "../../rules/text/text.js";

export function LoadRow({ circuit }) {
  const units = useUnits();
  const { load } = circuit;
  const oneLeg = oneLegText(load);
  const remarks = [
    withoutWattsText(load),
    oneLeg && capitalise(oneLeg),
    ...circuit.feeds.map((panel) => `Feeds ${panel.name}: ${totalsText(panel, units)}`),
    ...voltageNotes(circuit),
  ];
  return (
    <CircuitRow circuit={circuit} mark={load.high && <HighPill />}>
      <BodyText>{capitalise(dotted(loadText(load, units), percentText(load.percent)))}</BodyText>
      <Meter fraction={load.percent / 100} high={load.high} />
      <QuietText>{remarks.filter(Boolean).join("\n")}</QuietText>
    </CircuitRow>
  );
}
