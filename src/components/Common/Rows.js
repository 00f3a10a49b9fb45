import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { Icon } from "./Icon.js";
import { Tappable } from "./Tappable.js";
import { BodyText, QuietText } from "./Texts.js";

/**
 * A list's row; a control when it has `onPress`. `corner` sits opposite the title and drops below it
 * when short of room, `pills` go underneath, and `start` and `end` flank the whole.
 */
export function ListRow({
  title,
  detail,
  icon,
  start,
  corner,
  pills,
  end,
  chosen,
  children,
  ...props
}) {
  const { sheet } = useAppearance();
  const Frame = props.onPress ? Tappable : View;
  return (
    <Frame style={[sheet.listRow, chosen && sheet.chosen]} {...props}>
      {icon ? <Icon name={icon} /> : start}
      <View style={[sheet.grow, sheet.tightStack]}>
        <View style={sheet.spread}>
          <BodyText kind="strong">{title}</BodyText>
          {corner}
        </View>
        <QuietText>{detail}</QuietText>
        {children}
        {pills ? <View style={sheet.wrap}>{pills}</View> : null}
      </View>
      {end}
    </Frame>
  );
}

const ROUND = { borderRadius: 14 };
const DOT = { ...ROUND, width: 16, height: 16 };

export function TickRow({ ticked, role = "checkbox", ...props }) {
  const { sheet } = useAppearance();
  const box =
    role === "radio" ? (
      <View style={[sheet.tickBox, ROUND]}>{ticked && <View style={[DOT, sheet.filled]} />}</View>
    ) : (
      <View style={[sheet.tickBox, ticked && sheet.filled]}>
        {ticked && <Icon name="check" tone="onFill" size={18} />}
      </View>
    );
  return <ListRow role={role} aria-checked={ticked} chosen={ticked} start={box} {...props} />;
}
