import { Button } from "../../components/Common/Buttons.js";
import { Icon } from "../../components/Common/Icon.js";
import { Page } from "../../components/Common/Page.js";
import { Banner, Card } from "../../components/Common/Surfaces.js";
import { BodyText } from "../../components/Common/Texts.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { saveSetting } from "../../services/settings.js";
import { StorageWarning } from "../files/StorageWarning.js";

const CARDS = [
  {
    icon: "home",
    title: "1. Add a property",
    text: "Name the home or building that you are mapping.",
  },
  {
    icon: "grid",
    title: "2. Add a panel",
    text: "Open only its door, and count the numbered slots.",
  },
  {
    icon: "toggle-left",
    title: "3. Add circuits",
    text: "Enter the amps on each breaker’s handle. A walkdown then finds what it controls.",
  },
];

export function SetupScreen({ navigation }) {
  const db = useDatabase();
  const { attempt } = useDialogs();
  const finish = () => attempt(() => saveSetting(db, "setupSeenAt", Date.now()));
  return (
    <Page
      title="Setup"
      subtitle="Breaker Mapper"
      onBack={null}
      footer={
        <>
          <Button label="Get started" kind="main" onPress={finish} />
          <Button label="Restore backup" onPress={() => navigation.navigate("FirstRunRestore")} />
        </>
      }
    >
      <Banner title="Three steps to begin" />
      {CARDS.map(({ icon, title, text }) => (
        <Card key={title} title={title} corner={<Icon name={icon} size={26} />}>
          <BodyText>{text}</BodyText>
        </Card>
      ))}
      <StorageWarning />
    </Page>
  );
}
