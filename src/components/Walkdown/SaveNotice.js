import { useDispatch, useSelector } from "react-redux";

import { hapticTick } from "../../device/haptics.js";
import { announce } from "../../device/screenReader";
import { statusLabel } from "../../rules/evidence/statusText.js";
import { conflictNews } from "../../rules/walkdown/walkdownText.js";
import { selectDraft } from "../../store/walkdownSlice.js";
import { undoSave } from "../../store/walkdownThunks.js";
import { Chip } from "../Common/Buttons.js";
import { StatusNotice } from "../Common/Surfaces.js";
import { useDialogs } from "../Common/useDialogs.js";
import { useMayDropTicks } from "./useMayDropTicks.js";

export function announceSave(receipt) {
  const news = conflictNews(receipt);
  announce(news ? `${receipt.text} Conflict. ${news.text}` : receipt.text);
  hapticTick();
}

/** The last save with its Undo, and any conflict that it is part of. */
export function SaveNotice() {
  const receipt = useSelector((state) => selectDraft(state)?.receipt);
  const dispatch = useDispatch();
  const { attempt } = useDialogs();
  const mayDropTicks = useMayDropTicks();
  if (!receipt) return null;

  const undo = async () =>
    (await mayDropTicks("Undo brings back the last save in their place.")) &&
    (await attempt(() => dispatch(undoSave()))) &&
    announce("Undone.");
  const news = conflictNews(receipt);
  const of = news ? { status: "conflict", reason: news.reason } : { status: "observed" };
  return (
    <StatusNotice
      testID="save-notice"
      of={of}
      action={<Chip label="Undo" exclusive onPress={undo} />}
    >
      {news ? `${receipt.text} ${statusLabel(of)}. ${news.text}` : receipt.text}
    </StatusNotice>
  );
}
