import { Text } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";

/** All text. `kind` is a name in typography.js; `tone` is a text colour of the palette. */
export function BodyText({ kind = "body", tone = "ink", style, ...props }) {
  const { sheet } = useAppearance();
  return <Text style={[sheet[kind], sheet[`${tone}Text`], style]} {...props} />;
}

/** A quiet line that takes no room when it has nothing to say. */
export function QuietText({ kind = "detail", style, ...props }) {
  const { sheet } = useAppearance();
  return props.children ? <Text style={[sheet[kind], sheet.quietText, style]} {...props} /> : null;
}

export function Heading({ kind = "heading", ...props }) {
  return <BodyText role="heading" aria-level={2} kind={kind} {...props} />;
}

export function SectionHeading(props) {
  const { sheet } = useAppearance();
  return <Heading kind="section" style={sheet.sectionStart} {...props} />;
}
