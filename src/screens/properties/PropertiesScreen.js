import { PropertyCard } from "../../components/Cards/PropertyCard.js";
import { Button } from "../../components/Common/Buttons.js";
import { Page } from "../../components/Common/Page.js";
import { Banner, EmptyState } from "../../components/Common/Surfaces.js";
import { SectionHeading } from "../../components/Common/Texts.js";
import { useRecords } from "../../context/DatabaseContext.js";
import { describeHouse } from "../../rules/records/house.js";
import { ResumeReminder } from "./ResumeReminder.js";
import { usePropertyActions } from "./usePropertyActions.js";

export function PropertiesScreen({ navigation }) {
  const records = useRecords();
  const { add, showOptions } = usePropertyActions();

  /** With `screen`, opens that on top of the Panels tab. */
  const open = (propertyId, screen) =>
    navigation.navigate("Property", {
      propertyId,
      ...(screen && { screen: "Panels", params: { screen, initial: false } }),
    });

  async function addAndOpen() {
    const propertyId = await add();
    if (propertyId) open(propertyId);
  }

  function renderItem({ item: { id } }) {
    const house = describeHouse(records, id);
    return (
      <PropertyCard
        house={house}
        onOpen={() => open(id)}
        onReview={() => open(id, "Review")}
        onOptions={() => showOptions(house)}
      />
    );
  }

  return (
    <Page
      title="Breaker Mapper"
      subtitle="Everything stays on this device"
      onBack={null}
      menu={[
        { label: "Files", icon: "folder", onPress: () => navigation.navigate("Files") },
        { label: "Settings", icon: "settings", onPress: () => navigation.navigate("Settings") },
      ]}
      list={{
        data: [...records.properties.values()],
        renderItem,
        initialNumToRender: 4,
        ListEmptyComponent: (
          <>
            <EmptyState
              icon="home"
              title="Add your first property"
              text="A property is one home or building, with its panels and rooms."
            />
            <Button
              label="Restore backup"
              icon="rotate-ccw"
              onPress={() => navigation.navigate("Restore")}
            />
          </>
        ),
      }}
      footer={
        <>
          <Button label="Add property" kind="main" onPress={addAndOpen} />
          <Button label="Import worksheet" onPress={() => navigation.navigate("Import")} />
        </>
      }
    >
      <ResumeReminder properties={records.properties} onResume={(id) => open(id, "Walkdown")} />
      <Banner
        title="Know what every breaker controls"
        text="Switch one off, tick what went dark, print the legend."
      />
      <SectionHeading>Properties</SectionHeading>
    </Page>
  );
}
