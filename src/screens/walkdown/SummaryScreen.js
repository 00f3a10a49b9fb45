import { View } from "react-native";

import { CircuitRow } from "../../components/Cards/CircuitRow.js";
import { WalkdownSummaryCard } from "../../components/Cards/WalkdownSummaryCard.js";
import { Button } from "../../components/Common/Buttons.js";
import { Page } from "../../components/Common/Page.js";
import { sectionList } from "../../components/Common/sectionList.js";
import { LabelOffer } from "../../components/Walkdown/LabelOffer.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { leftToDo } from "../../rules/evidence/progress.js";
import { unresolvedText } from "../../rules/evidence/statusText.js";
import { circuitsWalked, learnedText } from "../../rules/walkdown/summary.js";

export function SummaryScreen({ navigation, route }) {
  const { sheet } = useAppearance();
  const house = useHouse();
  const { walk } = route.params;
  return (
    <Page
      title="Walkdown summary"
      subtitle={house.name}
      footer={<Button label="Close" kind="main" onPress={() => navigation.goBack()} />}
      list={sectionList([
        {
          title: "What you learned",
          items: circuitsWalked(house, walk),
          render: (circuit) => (
            <View style={sheet.tightStack}>
              <CircuitRow circuit={circuit} detail={learnedText(circuit, walk)} />
              <LabelOffer circuit={circuit} />
            </View>
          ),
        },
        {
          title: "What is left",
          items: leftToDo(house.circuits),
          render: (circuit) => <CircuitRow circuit={circuit} detail={unresolvedText(circuit)} />,
        },
      ])}
    >
      <WalkdownSummaryCard walk={walk} />
    </Page>
  );
}
