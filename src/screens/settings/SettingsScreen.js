import { View } from "react-native";

import { Button, Chip } from "../../components/Common/Buttons.js";
import { Page } from "../../components/Common/Page.js";
import { Card } from "../../components/Common/Surfaces.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { Words } from "../../components/Common/Words.js";
import { useDatabase, useSetting } from "../../context/DatabaseContext.js";
import { useLook } from "../../context/LookContext.js";
import { POWER_UNITS } from "../../rules/loadWords.js";
import { SAFETY_LINE } from "../../rules/safety.js";
import { saveSetting } from "../../services/settings.js";
import { BackupCard } from "../files/BackupCard.js";

const APPEARANCES = { system: "Match device", light: "Light", dark: "Dark" };

/** The first of `labels` is the default. */
function SettingCard({ title, setting, labels }) {
  const { sheet } = useLook();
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
        <Words>{SAFETY_LINE}</Words>
        <Button label="Read the safety text" onPress={() => navigation.navigate("Safety")} />
      </Card>
    </Page>
  );
}
