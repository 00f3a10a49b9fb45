import { useDispatch, useSelector } from "react-redux";

import { announce } from "../../device/screenReader";
import { CONFLICT_ADVICE } from "../../rules/evidence/conflictText.js";
import { statusLabel } from "../../rules/evidence/statusText.js";
import { savedText } from "../../rules/walkdown/walkdownText.js";
import { selectDraft } from "../../store/walkdownSlice.js";
import { undoSave } from "../../store/walkdownThunks.js";
import { Chip } from "../Common/Buttons.js";
import { Notice, StatusNotice } from "../Common/Surfaces.js";
import { useDialogs } from "../Common/useDialogs.js";

const conflictNews = ({ reason, text }) =>
  reason === "disagree"
    ? `${text}. Both observations are kept, and you can carry on.`
    : `${text} ${CONFLICT_ADVICE.shared_room} Both observations are kept.`;

export const announceSave = (receipt) =>
  announce(
    [savedText(receipt), ...receipt.conflicts.map((c) => `Conflict. ${conflictNews(c)}`)].join(" "),
  );

/** The last save with its Undo, and any conflict that it is part of. */
export function SaveNotice() {
  const { receipt } = useSelector(selectDraft);
  const dispatch = useDispatch();
  const { attempt } = useDialogs();
  if (!receipt) return null;

  const undo = async () => (await attempt(() => dispatch(undoSave()))) && announce("Undone.");
  return (
    <>
      <Notice tone="good" action={<Chip label="Undo" onPress={undo} />}>
        {savedText(receipt)}
      </Notice>
      {receipt.conflicts.map((conflict, index) => (
        <StatusNotice
          key={index}
          of={{ status: "conflict", ...conflict }}
          title={`${statusLabel({ status: "conflict", ...conflict })}.`}
        >
          {conflictNews(conflict)}
        </StatusNotice>
      ))}
    </>
  );
}
