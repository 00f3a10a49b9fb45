import { TickRow } from "../../../components/Common/Rows.js";
import { placedFixtureText } from "../../../formats/worksheet/planText.js";

/** The new fixtures that may be important. `decide` takes `[key, isImportant]` pairs. */
export const importanceSection = ({ importance }, decide) => ({
  title: "Must these keep their power?",
  note: "The file has no important column. A walkdown warns before it switches off one that is ticked. You can mark others after the import.",
  items: importance ?? [],
  render: ({ key, fixture }) => (
    <TickRow
      title={placedFixtureText(fixture)}
      ticked={fixture.important}
      onPress={() => decide([[key, !fixture.important]])}
    />
  ),
});
