import { View } from "react-native";

import { Button, Chip } from "../../components/Common/Buttons.js";
import { Page } from "../../components/Common/Page.js";
import { Card } from "../../components/Common/Surfaces.js";
import { BodyText } from "../../components/Common/Texts.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { useDatabase, useSetting } from "../../context/DatabaseContext.js";
import { POWER_UNITS } from "../../rules/load/loadText.js";
import { SAFETY_LINE } from "../../rules/text/safety.js";
import { saveSetting } from "../../services/settings.js";
import { BackupCard } from "../files/BackupCard.js";

const APPEARANCES = { system: "Match device", light: "Light", dark: "Dark" };

/** The first of `labels` is the default. */
function SettingCard({ title, setting, labels }) {
  const { sheet } = useAppearance();
  const db = useDatabase();
  const { attempt } = useDialogs();
  const current = useSetting(setting) ?? Object.keys(labels)[0];
  return (
    <Card title={title}>
      <View role="radiogroup" aria-label={title} style={sheet.wrap}>
        {Object.entries(labels).map(([value, label]) => (
          <Chip
            key={value}
            label={label}
            chosen={value === current}
            onPress={() => attempt(() => saveSetting(db, setting, value))}
          />
        ))}
      </View>
    </Card>
  );
}

export function SettingsScreen({ navigation }) {
  return (
    <Page title="Settings">
      <SettingCard title="Appearance" setting="appearance" labels={APPEARANCES} />
      <SettingCard title="Units" setting="units" labels={POWER_UNITS} />
      <BackupCard>
        <Button label="Open Files" onPress={() => navigation.navigate("Files")} />
      </BackupCard>
      <Card title="Safety">
        <BodyText>{SAFETY_LINE}</BodyText>
        <Button label="Read the safety text" onPress={() => navigation.navigate("Safety")} />
      </Card>
    </Page>
  );
}
