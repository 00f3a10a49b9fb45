import { Text } from "react-native";

import { useLook } from "../../context/LookContext.js";

/** All text. `kind` is a name in typography.js; `tone` is a text colour of the palette. */
export function Words({ kind = "body", tone = "ink", style, ...props }) {
  const { sheet } = useLook();
  return <Text style={[sheet[kind], sheet[`${tone}Text`], style]} {...props} />;
}

/** A quiet line that takes no room when it has nothing to say. */
export function Aside({ children, ...props }) {
  return children ? (
    <Words kind="detail" tone="quiet" {...props}>
      {children}
    </Words>
  ) : null;
}

export function Heading({ kind = "heading", ...props }) {
  return <Words role="heading" aria-level={2} kind={kind} {...props} />;
}

export function SectionTitle(props) {
  const { sheet } = useLook();
  return <Heading kind="section" style={sheet.sectionTitle} {...props} />;
}
