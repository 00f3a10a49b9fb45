import { useFocusEffect, usePreventRemove } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { KeptPage } from "../../components/Common/KeptPage.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { useSetting } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { keepScreenAwake } from "../../device/keepAwake";
import { roundKey } from "../../rules/find/rounds.js";
import { stageOf, walkOf } from "../../rules/walkdown/stage.js";
import { circuitsWalked } from "../../rules/walkdown/summary.js";
import { briefedSetting } from "../../services/settings.js";
import { selectBreakersOff } from "../../store/breakersOffSlice.js";
import { selectDraft, walkdown } from "../../store/walkdownSlice.js";
import { goBack, STAGES } from "../../store/walkdownStages.js";
import { pause, undoSave } from "../../store/walkdownThunks.js";
import {
  FindExhaustedPrompt,
  FindRepeatPrompt,
  FindStartPrompt,
  FindWarningPrompt,
} from "../find/FindPrompts.js";
import { FindRound } from "../find/FindRound.js";
import { BriefingCard } from "./BriefingCard.js";
import { CircuitStep } from "./CircuitStep.js";
import { FixtureStep } from "./FixtureStep.js";
import { RelinkPrompt } from "./RelinkPrompt.js";
import { ResultStep } from "./ResultStep.js";
import {
  DidYouSwitchPrompt,
  FoundOffPrompt,
  SwitchBackPrompt,
  SwitchOffPrompt,
} from "./SwitchPrompts.js";
import { WarningPrompt } from "./WarningPrompt.js";

const PAGES = {
  circuit: CircuitStep,
  result: ResultStep,
  relink: RelinkPrompt,
  didYouSwitch: DidYouSwitchPrompt,
  foundOff: FoundOffPrompt,
  warning: WarningPrompt,
  switchOff: SwitchOffPrompt,
  switchBack: SwitchBackPrompt,
  findStart: FindStartPrompt,
  findWarning: FindWarningPrompt,
  findRound: FindRound,
  findRepeat: FindRepeatPrompt,
  findExhausted: FindExhaustedPrompt,
};

const TAKE_BACK = {
  title: "Take the last answer back?",
  message: "That deletes the Lost power that was just saved.",
  confirm: "Take it back",
  cancel: "Keep it and leave",
};

function leaveFinished(navigation, house, { exit, circuitId, savedIds, foundOff, find, receipt }) {
  if (find)
    return receipt
      ? navigation.popTo("FixtureEditor", { fixtureId: find.fixtureId })
      : navigation.goBack();
  const walk = { savedIds, foundOff };
  const hasNews = circuitsWalked(house, walk).length > 0 || foundOff.length > 0;
  if (exit === "detail")
    navigation.popTo("CircuitDetail", { circuitId, walk: hasNews ? walk : null });
  else if (hasNews) navigation.replace("WalkdownSummary", { walk });
  else navigation.goBack();
}

export function WalkdownScreen({ navigation }) {
  const house = useHouse();
  const draft = useSelector(selectDraft);
  const breakers = useSelector(selectBreakersOff);
  const dispatch = useDispatch();
  const briefed = useSetting(briefedSetting(house.id));
  const [rereading, setRereading] = useState(false);
  const { ask, attempt } = useDialogs();
  const mayLeave = useRef(false);
  const menu = useMemo(
    () => [{ label: "Before you start", icon: "info", onPress: () => setRereading(true) }],
    [],
  );

  const walk = draft && walkOf(house, draft, breakers);
  const stage = walk ? stageOf(walk) : "closed";
  const isOpen = stage in STAGES;
  // A reminder to switch a breaker back on comes even before the briefing.
  const briefing = isOpen && stage !== "switchBack" && (!briefed || rereading);
  const page = [
    stage,
    walk?.circuit?.id,
    draft?.receipt?.linkedElsewhere[0]?.id,
    walk?.round && roundKey(walk.round),
    draft?.find?.rounds.length,
  ].join(":");

  useFocusEffect(useCallback(() => keepScreenAwake("walkdown"), []));

  const onShow = !briefing && STAGES[stage]?.onShow;
  useEffect(() => void (onShow && dispatch(onShow)), [onShow, page, dispatch]);

  useEffect(() => {
    if (stage !== "finished") return;
    mayLeave.current = true;
    leaveFinished(navigation, house, draft);
    dispatch(walkdown.closed());
  }, [stage, navigation, house, draft, dispatch]);

  usePreventRemove(true, async ({ data }) => {
    if (rereading) return setRereading(false);
    // Back takes a search's answer back, but its last one is an observation by now.
    if (stage === "switchBack" && draft.find && draft.receipt && !mayLeave.current) {
      const takesBack = await ask(TAKE_BACK);
      if (takesBack) await attempt(() => dispatch(undoSave()));
      if (takesBack !== false) return;
    }
    if (mayLeave.current || !isOpen || dispatch(goBack())) navigation.dispatch(data.action);
  });

  /** The draft, and the reminder, stay in place. */
  function leaveForNow() {
    mayLeave.current = true;
    dispatch(pause());
    navigation.goBack();
  }

  if (!isOpen) return null;
  if (briefing) return <BriefingCard onRead={() => setRereading(false)} />;

  // Step 2 stays mounted under step 3, so that a save comes back to it at once, and to the same rows.
  const Stage = PAGES[stage];
  return (
    <>
      {["fixture", "result"].includes(stage) && (
        <KeptPage isHidden={stage !== "fixture"}>
          <FixtureStep
            key={`${walk.circuit.id}:${draft.roomId}`}
            circuit={walk.circuit}
            roomId={draft.roomId}
            menu={menu}
          />
        </KeptPage>
      )}
      {Stage && <Stage key={page} walk={walk} menu={menu} onPause={leaveForNow} />}
    </>
  );
}
