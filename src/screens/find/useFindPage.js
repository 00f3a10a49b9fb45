import { useDispatch } from "react-redux";

import { leftText } from "../../rules/find/findText.js";
import { dotted } from "../../rules/text/text.js";
import { walkdown } from "../../store/walkdownSlice.js";

/** What every page of a search shares: how many breakers are left, and the ways to stop or change pace. */
export function useFindPage({ draft, round }, menu) {
  const dispatch = useDispatch();
  const { oneAtATime } = draft.find;
  const stop = () => dispatch(walkdown.leaving("summary"));
  const pace = {
    label: oneAtATime ? "Use groups" : "One at a time",
    onPress: () => dispatch(walkdown.paceChosen(!oneAtATime)),
  };
  const page = {
    subtitle: dotted(round.fixture.name, leftText(round)),
    menu: [
      { ...pace, icon: "list" },
      { label: "Stop the search", icon: "x", onPress: stop },
      ...menu,
    ],
  };
  return { page, pace, stop };
}
