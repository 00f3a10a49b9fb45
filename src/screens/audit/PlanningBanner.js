import { Notice } from "../../components/Common/Surfaces.js";
import { useTextScale } from "../../device/textSize";
import { LARGE_TEXT } from "../../styles/views.js";

/** For a footer, which never scrolls away. In large text it leaves out `children` to leave room. */
export function PlanningBanner({ children = "Not an electrical-code calculation." }) {
  const isBrief = useTextScale() >= LARGE_TEXT;
  return (
    <Notice testID="planning-banner" title="For planning only.">
      {!isBrief && children}
    </Notice>
  );
}
