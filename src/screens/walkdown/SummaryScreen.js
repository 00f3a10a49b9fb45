import { CircuitRow } from "../../components/Cards/CircuitRow.js";
import { WalkdownSummaryCard } from "../../components/Cards/WalkdownSummaryCard.js";
import { Button } from "../../components/Common/Buttons.js";
import { sectionList } from "../../components/Common/sectionList.js";
import { QuietText } from "../../components/Common/Texts.js";
import { useOffReminder } from "../../components/Walkdown/useOffReminder.js";
import { useHouse } from "../../context/HouseContext.js";
import { leftToDo } from "../../rules/evidence/progress.js";
import { unresolvedText } from "../../rules/evidence/statusText.js";
import { dotted } from "../../rules/text/text.js";
import { labelFromEvidence } from "../../rules/walkdown/labels.js";
import { resultLines } from "../../rules/walkdown/result.js";
import { circuitsWalked } from "../../rules/walkdown/summary.js";
import { LegendButton } from "../files/LegendButton.js";
import { TaskPage } from "../files/TaskPage.js";
import { useFileTask } from "../files/useFileTask.js";
import { BetterLabels } from "./BetterLabels.js";

export function SummaryScreen({ navigation, route }) {
  const house = useHouse();
  const task = useFileTask({});
  const offReminder = useOffReminder();
  const { walk } = route.params;
  const walked = circuitsWalked(house, walk);
  const offers = walked
    .map(({ circuit }) => ({ id: circuit.id, circuit, label: labelFromEvidence(house, circuit) }))
    .filter(({ label }) => label);

  return (
    <TaskPage
      task={task}
      title="Walkdown summary"
      subtitle={house.name}
      footer={<Button label="Close" kind="main" onPress={() => navigation.goBack()} />}
      list={sectionList([
        {
          items: offers.length > 0 ? [{ key: "labels" }] : [],
          render: () => <BetterLabels offers={offers} />,
        },
        {
          title: "What is left",
          items: leftToDo(house.circuits),
          render: (circuit) => <CircuitRow circuit={circuit} detail={unresolvedText(circuit)} />,
        },
        {
          title: "What you learned",
          items: walked,
          render: ({ circuit, observations }) => (
            <CircuitRow circuit={circuit} detail={dotted(...resultLines(house, observations))} />
          ),
        },
      ])}
    >
      {offReminder}
      <WalkdownSummaryCard walk={walk}>
        <LegendButton task={task} house={house} label="Print the legend" />
        <Button label="Save a backup" icon="lock" onPress={() => navigation.navigate("Backup")} />
        <QuietText>This device holds the only copy of your records.</QuietText>
      </WalkdownSummaryCard>
    </TaskPage>
  );
}
