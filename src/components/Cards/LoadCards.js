import { memo } from "react";
import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useUnits } from "../../context/DatabaseContext.js";
import { hasWatts, legLoad, supplyLimit } from "../../rules/load/load.js";
import {
  atLeast,
  currentText,
  loadNotes,
  loadText,
  noTotalsText,
  oneLegText,
  percentText,
  PLANNING_DISCLAIMER,
  powerText,
  totalsNotes,
  withoutWattsText,
} from "../../rules/load/loadText.js";
import { legsIn } from "../../rules/panel/numbering.js";
import { capitalise, dotted } from "../../rules/text/text.js";
import { HighPill } from "../Common/Pills.js";
import { Card, Meter } from "../Common/Surfaces.js";
import { BodyText, QuietText } from "../Common/Texts.js";

function Figure({ text, high }) {
  const { sheet } = useAppearance();
  return (
    <View style={sheet.spread}>
      <BodyText kind="strong">{text}</BodyText>
      {high && <HighPill />}
    </View>
  );
}

function Notes({ lines }) {
  return lines.map((line) => <QuietText key={line}>{line}</QuietText>);
}

/** A circuit's share of its rating, where both are known. */
export function LoadMeter({ load: { percent, oneLegPercent, high } }) {
  return percent === null ? null : (
    <Meter fraction={(oneLegPercent ?? percent) / 100} high={high} />
  );
}

export function CircuitLoadCard({ circuit }) {
  const units = useUnits();
  const { load } = circuit;
  const oneLeg = oneLegText(load);
  return (
    <Card
      testID="circuit-load"
      title="Load"
      corner={
        load.percent !== null && (
          <Figure text={atLeast(load, percentText(load.percent))} high={load.high && !oneLeg} />
        )
      }
    >
      <LoadMeter load={load} />
      <BodyText>{dotted(loadText(load, units), withoutWattsText(load))}</BodyText>
      {oneLeg && (
        <BodyText
          kind={load.high ? "strong" : "body"}
          tone={load.high ? "bad" : "ink"}
        >{`${circuit.multiWire ? "Feeds 120 V loads" : "With its multi-wire circuits"}: ${oneLeg}`}</BodyText>
      )}
      <Notes lines={[...loadNotes(circuit, units), PLANNING_DISCLAIMER]} />
    </Card>
  );
}

function LegBar({ panel, leg }) {
  const { sheet } = useAppearance();
  const { current, percent, fraction, high } = legLoad(panel, leg);
  const limit = supplyLimit(panel);
  // One leg without a rating has nothing to be measured against.
  const hasScale = Boolean(limit) || legsIn(panel).length > 1;
  return (
    <View style={sheet.tightStack}>
      <Figure text={`${leg} ${atLeast(panel.totals, currentText(current))}`} high={high} />
      {hasScale && <Meter fraction={fraction} high={high} />}
      <QuietText>
        {limit && `${percentText(percent)} of the ${limit.amps} A ${limit.name}`}
      </QuietText>
    </View>
  );
}

/** A panel's current per leg. `title` replaces "Panel load" where several are listed. */
export const PanelLoadCard = memo(function PanelLoadCard({ panel, title = "Panel load" }) {
  const units = useUnits();
  const { totals } = panel;
  const watts = hasWatts(totals)
    ? atLeast(totals, powerText(totals.watts, units))
    : noTotalsText(panel);
  return (
    <Card testID="panel-load" title={title}>
      <BodyText>{dotted(capitalise(watts), withoutWattsText(totals))}</BodyText>
      {hasWatts(totals) && legsIn(panel).map((leg) => <LegBar key={leg} panel={panel} leg={leg} />)}
      <Notes lines={[...totalsNotes(panel), PLANNING_DISCLAIMER]} />
    </Card>
  );
});
