import { memo } from "react";
import useLatestCallback from "use-latest-callback";

/** memo for a control whose `handler` prop is a new function each time. A tap calls the latest one. */
export function memoControl(Control, handler = "onPress") {
  const Drawn = memo(Control);
  return function MemoControl(props) {
    return <Drawn {...props} {...{ [handler]: useLatestCallback(props[handler]) }} />;
  };
}
