import { useDialogs } from "../../components/Common/useDialogs.js";
import { useAskName } from "../../components/Forms/useAskName.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { lossText } from "../../rules/evidence/statusText.js";
import { InputError } from "../../rules/records/inputError.js";
import { cleanLine, countOf, searchKey } from "../../rules/text/text.js";
import { deleteProperty, saveProperty } from "../../services/properties.js";

export function usePropertyActions() {
  const db = useDatabase();
  const askName = useAskName();
  const { chooseFrom } = useDialogs();

  const name = (house) =>
    askName({
      title: house ? "Rename property" : "Add property",
      field: "Property name",
      name: house?.name,
      save: (typed) => saveProperty(db, { id: house?.id, name: typed }),
    });

  const remove = (house) =>
    askName({
      title: `Delete ${house.name}?`,
      message: `Its ${countOf(house.panels.length, "panel")}, ${countOf(house.tally.circuits, "circuit")}, ${countOf(house.fixtures.length, "fixture")}, ${lossText(house.tally)} go with it. This cannot be undone.`,
      field: "Type its name to confirm",
      confirm: "Delete",
      kind: "destructive",
      save(typed) {
        if (searchKey(cleanLine(typed)) === searchKey(house.name))
          return deleteProperty(db, house.id);
        throw new InputError({ name: `Type “${house.name}” to delete it.` });
      },
    });

  return {
    add: () => name(),
    showOptions: (house) =>
      chooseFrom(house.name, [
        { label: "Rename property", icon: "edit-2", onPress: () => name(house) },
        { label: "Delete property", icon: "trash-2", onPress: () => remove(house) },
      ]),
  };
}
