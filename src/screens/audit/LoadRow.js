import { CircuitRow } from "../../components/Cards/CircuitRow.js";
import { HighPill } from "../../components/Common/Pills.js";
import { Meter } from "../../components/Common/Surfaces.js";
import { Aside, Words } from "../../components/Common/Words.js";
import { useUnits } from "../../context/DatabaseContext.js";
import {
  loadText,
  oneLegText,
  percentText,
  totalsText,
  withoutWattsText,
} from "../../rules/loadWords.js";
import { capitalise, dotted } from "../../rules/text.js";
import { voltageNotes } from "../../rules/voltage.js";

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
      <Words>{capitalise(dotted(loadText(load, units), percentText(load.percent)))}</Words>
      <Meter fraction={load.percent / 100} high={load.high} />
      <Aside>{remarks.filter(Boolean).join("\n")}</Aside>
    </CircuitRow>
  );
}
