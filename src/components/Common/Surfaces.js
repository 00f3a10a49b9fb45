import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useSpokenAlert } from "../../device/screenReader";
import { statusIcon, statusTone } from "../../styles/palettes.js";
import { Icon } from "./Icon.js";
import { Tappable } from "./Tappable.js";
import { BodyText, Heading } from "./Texts.js";

/** `corner` sits opposite the title. */
export function Card({ title, corner, children, ...props }) {
  const { sheet } = useAppearance();
  return (
    <View style={sheet.card} {...props}>
      {title ? (
        <View style={sheet.spread}>
          <Heading>{title}</Heading>
          {corner}
        </View>
      ) : null}
      {children}
    </View>
  );
}

export function Banner({ title, text }) {
  const { sheet } = useAppearance();
  return (
    <View style={sheet.banner}>
      <Heading kind="display" tone="onFill">
        {title}
      </Heading>
      {text ? <BodyText tone="onFill">{text}</BodyText> : null}
    </View>
  );
}

const NOTICE_ICONS = { brand: "info", good: "check", warn: "alert-circle", bad: "alert-triangle" };

/** A tinted message. `title` leads it in heavy type; `action` is a control at its end. */
export function Notice({
  tone = "brand",
  icon = NOTICE_ICONS[tone],
  title,
  children,
  action,
  ...props
}) {
  const { sheet } = useAppearance();
  const Frame = props.onPress ? Tappable : View;
  return (
    <Frame style={[sheet.notice, sheet[`${tone}Ground`]]} {...props}>
      <Icon name={icon} tone={tone} size={20} />
      <BodyText kind="detail" tone={tone} style={sheet.grow}>
        {title ? (
          <BodyText kind="label" tone={tone}>
            {title}{" "}
          </BodyText>
        ) : null}
        {children}
      </BodyText>
      {props.onPress ? <Icon name="chevron-right" tone={tone} size={20} /> : action}
    </Frame>
  );
}

/** A Notice in the tone of a status. */
export function StatusNotice({ of, ...notice }) {
  return (
    <Notice
      tone={statusTone(of)}
      icon={of.status === "unverified" ? undefined : statusIcon(of)}
      {...notice}
    />
  );
}

export function ErrorNotice({ message }) {
  useSpokenAlert(message);
  return message ? (
    <Notice tone="bad" role="alert">
      {message}
    </Notice>
  ) : null;
}

export function EmptyState({ icon, title, text }) {
  const { sheet } = useAppearance();
  return (
    <View style={sheet.emptyState}>
      <View style={sheet.emblem}>
        <Icon name={icon} size={32} />
      </View>
      <Heading style={sheet.centredText}>{title}</Heading>
      <BodyText tone="quiet" style={sheet.centredText}>
        {text}
      </BodyText>
    </View>
  );
}

/** A bar for a figure that is also written out beside it. */
export function Meter({ fraction, high }) {
  const { sheet, palette } = useAppearance();
  const width = `${Math.min(fraction || 0, 1) * 100}%`;
  return (
    <View aria-hidden style={sheet.meter}>
      <View
        style={[sheet.meterBar, { width, backgroundColor: high ? palette.bad : palette.brandFill }]}
      />
    </View>
  );
}
