import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useUnits } from "../../context/DatabaseContext.js";
import { isHigh, percentOf } from "../../rules/load/load.js";
import {
  atLeast,
  currentText,
  loadText,
  oneLegText,
  percentText,
  PLANNING_DISCLAIMER,
  powerText,
  totalsNotes,
  totalsText,
  withoutWattsText,
} from "../../rules/load/loadText.js";
import { legsIn } from "../../rules/panel/slots.js";
import { voltageNotes } from "../../rules/panel/voltage.js";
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
      <BodyText>{dotted(loadText(load, units), withoutWattsText(load))}</BodyText>
      {oneLeg && <BodyText>{`Feeds 120 V loads: ${oneLeg}`}</BodyText>}
      {circuit.feeds.map((panel) => (
        <BodyText key={panel.id}>{`Feeds ${panel.name}: ${totalsText(panel, units)}`}</BodyText>
      ))}
      <Notes lines={[...voltageNotes(circuit), PLANNING_DISCLAIMER]} />
    </Card>
  );
}

function LegBar({ panel: { totals, mainAmps }, leg }) {
  const { sheet } = useAppearance();
  const percent = mainAmps && percentOf(totals[leg], mainAmps);
  const high = Boolean(mainAmps) && isHigh(percent);
  // Without a main, the bars only compare the legs with each other.
  const full = mainAmps ?? Math.max(totals.L1, totals.L2);
  const share = mainAmps && `${percentText(percent)} of the ${mainAmps} A main`;
  return (
    <View style={sheet.tightStack}>
      <Figure text={`${leg} ${atLeast(totals, currentText(totals[leg]))}`} high={high} />
      <Meter fraction={totals[leg] / full} high={high} />
      <QuietText>{share}</QuietText>
    </View>
  );
}

/** A panel's current per leg. `title` replaces "Panel load" where several are listed. */
export function PanelLoadCard({ panel, title = "Panel load" }) {
  const { totals } = panel;
  const watts = capitalise(atLeast(totals, powerText(totals.watts, useUnits())));
  return (
    <Card testID="panel-load" title={title}>
      <BodyText>{dotted(watts, withoutWattsText(totals))}</BodyText>
      {legsIn(panel).map((leg) => (
        <LegBar key={leg} panel={panel} leg={leg} />
      ))}
      <Notes lines={totalsNotes(totals)} />
      <QuietText>{PLANNING_DISCLAIMER}</QuietText>
    </Card>
  );
}
