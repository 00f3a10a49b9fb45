import { useNavigation } from "@react-navigation/native";

import { useHouse } from "../../context/HouseContext.js";
import { useStartWalkdown } from "../Walkdown/useStartWalkdown.js";
import { Page } from "./Page.js";

/** The Page of a property tab's list, with the property's name and menu. */
export function TabPage(page) {
  const house = useHouse();
  const navigation = useNavigation();
  const startWalkdown = useStartWalkdown();
  const menu = [
    house.panels.length > 0 && { label: "Walkdown", icon: "power", onPress: startWalkdown },
    {
      label: "Files",
      icon: "folder",
      onPress: () => navigation.navigate("Files", { propertyId: house.id }),
    },
  ];
  return <Page title={house.name} menu={menu} {...page} />;
}
