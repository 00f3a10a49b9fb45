import { View } from "react-native";

import { useUnits } from "../../context/DatabaseContext.js";
import { useLook } from "../../context/LookContext.js";
import { isHigh, percentOf } from "../../rules/load.js";
import {
  atLeast,
  currentText,
  legsIn,
  loadText,
  oneLegText,
  percentText,
  PLANNING_DISCLAIMER,
  powerText,
  totalsNotes,
  totalsText,
  withoutWattsText,
} from "../../rules/loadWords.js";
import { capitalise, dotted } from "../../rules/text.js";
import { voltageNotes } from "../../rules/voltage.js";
import { HighPill } from "../Common/Pills.js";
import { Card, Meter } from "../Common/Surfaces.js";
import { Aside, Words } from "../Common/Words.js";

function Figure({ text, high }) {
  const { sheet } = useLook();
  return (
    <View style={sheet.spread}>
      <Words kind="strong">{text}</Words>
      {high && <HighPill />}
    </View>
  );
}

function Notes({ lines }) {
  return lines.map((line) => <Aside key={line}>{line}</Aside>);
}

export function CircuitLoadCard({ circuit }) {
  const units = useUnits();
  const { load } = circuit;
  const oneLeg = oneLegText(load);
  return (
    <Card
      testID="circuit-load"
      title="Load"
      corner={<Figure text={atLeast(load, percentText(load.percent))} high={load.high} />}
    >
      <Meter fraction={load.percent / 100} high={load.high} />
      <Words>{dotted(loadText(load, units), withoutWattsText(load))}</Words>
      {oneLeg && <Words>{`Feeds 120 V loads: ${oneLeg}`}</Words>}
      {circuit.feeds.map((panel) => (
        <Words key={panel.id}>{`Feeds ${panel.name}: ${totalsText(panel, units)}`}</Words>
      ))}
      <Notes lines={[...voltageNotes(circuit), PLANNING_DISCLAIMER]} />
    </Card>
  );
}

function LegBar({ panel: { totals, mainAmps }, leg }) {
  const { sheet } = useLook();
  const percent = mainAmps && percentOf(totals[leg], mainAmps);
  const high = Boolean(mainAmps) && isHigh(percent);
  // Without a main, the bars only compare the legs with each other.
  const full = mainAmps ?? Math.max(totals.L1, totals.L2);
  const share = mainAmps && `${percentText(percent)} of the ${mainAmps} A main`;
  return (
    <View style={sheet.tightStack}>
      <Figure text={`${leg} ${atLeast(totals, currentText(totals[leg]))}`} high={high} />
      <Meter fraction={totals[leg] / full} high={high} />
      <Aside>{share}</Aside>
    </View>
  );
}

/** A panel's current per leg. `title` replaces "Panel load" where several are listed. */
export function PanelLoadCard({ panel, title = "Panel load", withDisclaimer = true }) {
  const { totals } = panel;
  const watts = capitalise(atLeast(totals, powerText(totals.watts, useUnits())));
  return (
    <Card testID="panel-load" title={title}>
      <Words>{dotted(watts, withoutWattsText(totals))}</Words>
      {legsIn(panel).map((leg) => (
        <LegBar key={leg} panel={panel} leg={leg} />
      ))}
      <Notes lines={totalsNotes(totals)} />
      <Aside>{withDisclaimer && PLANNING_DISCLAIMER}</Aside>
    </Card>
  );
}
