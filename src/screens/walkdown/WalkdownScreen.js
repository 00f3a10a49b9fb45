import { useFocusEffect, usePreventRemove } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { TapShield } from "../../components/Common/TapShield.js";
import { useSetting } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { keepScreenAwake } from "../../device/keepAwake";
import { stageOf } from "../../rules/walkdown/draft.js";
import { circuitsWalked } from "../../rules/walkdown/summary.js";
import { briefedSetting } from "../../services/settings.js";
import { selectDraft, walkdown } from "../../store/walkdownSlice.js";
import { BriefingCard } from "./BriefingCard.js";
import { CircuitStep } from "./CircuitStep.js";
import { FixtureStep } from "./FixtureStep.js";
import { RelinkPrompt } from "./RelinkPrompt.js";
import { ResultStep } from "./ResultStep.js";
import { SwitchBackPrompt, SwitchOffPrompt } from "./SwitchPrompts.js";
import { WarningPrompt } from "./WarningPrompt.js";

// `back` is what the header's button, the hardware button and the swipe all do on that stage.
const STAGES = {
  circuit: { Stage: CircuitStep, back: walkdown.leaving("summary") },
  fixture: { Stage: FixtureStep, back: walkdown.leaving("list") },
  result: { Stage: ResultStep, back: walkdown.entered({ step: 2 }) },
  relink: { Stage: RelinkPrompt, back: walkdown.relinkDismissed(), isPrompt: true },
  warning: { Stage: WarningPrompt, back: walkdown.promptCancelled(), isPrompt: true },
  switchOff: { Stage: SwitchOffPrompt, back: walkdown.promptCancelled(), isPrompt: true },
  switchBack: { Stage: SwitchBackPrompt, back: walkdown.promptCancelled(), isPrompt: true },
};

function leaveFinished(navigation, house, { exit, circuitId, startedAt, foundOff }) {
  const walk = { startedAt, foundOff };
  const hasNews = circuitsWalked(house, walk).length > 0 || foundOff.length > 0;
  if (exit === "detail")
    navigation.popTo("CircuitDetail", { circuitId, walk: hasNews ? walk : null });
  else if (hasNews) navigation.replace("WalkdownSummary", { walk });
  else navigation.goBack();
}

export function WalkdownScreen({ navigation }) {
  const house = useHouse();
  const draft = useSelector(selectDraft);
  const dispatch = useDispatch();
  const briefed = useSetting(briefedSetting(house.id));
  const [rereading, setRereading] = useState(false);
  const mayLeave = useRef(false);

  const stage = draft ? stageOf(house, draft) : "closed";
  const { Stage, back, isPrompt } = STAGES[stage] ?? {};
  // A reminder to switch a breaker back on comes even before the briefing.
  const briefing = Stage && stage !== "switchBack" && (!briefed || rereading);

  useFocusEffect(useCallback(() => keepScreenAwake("walkdown"), []));

  useEffect(() => {
    if (stage !== "finished") return;
    mayLeave.current = true;
    leaveFinished(navigation, house, draft);
    dispatch(walkdown.closed());
  }, [stage, navigation, house, draft, dispatch]);

  /** Leaves with the draft, and so its reminder, still in place. */
  function pause() {
    mayLeave.current = true;
    if (draft.circuitId) dispatch(walkdown.promptCancelled());
    navigation.goBack();
  }

  usePreventRemove(true, ({ data }) => {
    if (mayLeave.current || !Stage) navigation.dispatch(data.action);
    else if (rereading) setRereading(false);
    else if (stage === "switchBack" && !draft.circuitId) pause();
    else dispatch(back);
  });

  if (!Stage) return null;
  if (briefing) return <BriefingCard onRead={() => setRereading(false)} />;

  const menu = [{ label: "Before you start", icon: "info", onPress: () => setRereading(true) }];
  const circuit = house.circuitById.get(draft.next?.breaker.circuitId ?? draft.circuitId);
  const page = `${stage}:${circuit?.id}:${draft.receipt?.linkedElsewhere.length}`;
  const followsSave = stage === "fixture" && draft.receipt;
  return (
    <>
      <Stage
        key={isPrompt ? page : stage}
        draft={draft}
        circuit={circuit}
        menu={menu}
        onPause={pause}
      />
      {(isPrompt || followsSave) && <TapShield key={`shield:${page}`} />}
    </>
  );
}
