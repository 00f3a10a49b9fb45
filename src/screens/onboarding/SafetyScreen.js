import { Button } from "../../components/Common/Buttons.js";
import { Page } from "../../components/Common/Page.js";
import { Banner, Card } from "../../components/Common/Surfaces.js";
import { BodyText } from "../../components/Common/Texts.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { SAFETY_SCOPE } from "../../rules/text/safety.js";
import { saveSetting } from "../../services/settings.js";

export function SafetyScreen({ navigation, route }) {
  const db = useDatabase();
  const { attempt } = useDialogs();
  const isFirstRun = route.name === "FirstRunSafety";
  const acknowledge = () =>
    isFirstRun
      ? attempt(() => saveSetting(db, "safetyAcknowledgedAt", Date.now()))
      : navigation.goBack();

  return (
    <Page
      title="Safety"
      subtitle="Breaker Mapper"
      onBack={isFirstRun ? null : undefined}
      footer={<Button label="I understand" kind="main" onPress={acknowledge} />}
    >
      <Banner title="A record, not a safety test" />
      {SAFETY_SCOPE.map(({ title, text }) => (
        <Card key={title} title={title}>
          <BodyText>{text}</BodyText>
        </Card>
      ))}
    </Page>
  );
}
