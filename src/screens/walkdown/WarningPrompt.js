import { useDispatch } from "react-redux";

import { WarningPage } from "../../components/Walkdown/WarningPage.js";
import { goAhead, moveOn } from "../../store/walkdownThunks.js";

export function WarningPrompt({ walk }) {
  const dispatch = useDispatch();
  return (
    <WarningPage
      walk={walk}
      circuits={[walk.circuit]}
      onDecline={() => dispatch(moveOn())}
      onGoAhead={() => dispatch(goAhead())}
    />
  );
}
