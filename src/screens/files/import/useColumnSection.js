import { useState } from "react";
import { View } from "react-native";

import { Icon } from "../../../components/Common/Icon.js";
import { ListRow } from "../../../components/Common/Rows.js";
import { ChoiceBox } from "../../../components/Forms/ChoiceBox.js";
import { useAppearance } from "../../../context/AppearanceContext.js";
import { needsAttention } from "../../../formats/worksheet/columns.js";
import { columnName, sampleText } from "../../../formats/worksheet/planText.js";
import { ownTitle, ROLES } from "../../../formats/worksheet/titles.js";
import { unique } from "../../../rules/collections.js";
import { capitalise } from "../../../rules/text/text.js";

const ROLE_OPTIONS = [
  { value: "", label: "Not read" },
  ...ROLES.map((role) => ({ value: role, label: capitalise(role) })),
];

const STATUS_OPTION = { value: "status", label: "Status (never imported)" };

/** What each column is read as. Those with the app's own titles stay folded until they are asked for. */
export function useColumnSection({ columns }, onChange) {
  const { sheet } = useAppearance();
  const [showsAll, setShowsAll] = useState(false);
  const folded = showsAll ? [] : columns.filter((column) => !needsAttention(column));
  const shown = showsAll ? columns : columns.filter(needsAttention);

  const rest = (
    <ListRow
      title="Read as their titles say"
      detail={unique(folded.map(({ role }) => role)).join(", ")}
      end={<Icon name="chevron-down" />}
      onPress={() => setShowsAll(true)}
    />
  );
  const choice = (column) => (
    <View style={sheet.sectionStart}>
      <ChoiceBox
        label={columnName(column)}
        hint={sampleText(column)}
        options={
          ownTitle(column.title) === "status" ? [...ROLE_OPTIONS, STATUS_OPTION] : ROLE_OPTIONS
        }
        value={column.role ?? ""}
        onChange={(role) => {
          // The change may fold this column away, or take its role from a folded one.
          setShowsAll(true);
          onChange(column.key, role || null);
        }}
      />
    </View>
  );
  return {
    title: "Columns",
    note: shown.length > 0 && "Check what each is read as.",
    items: folded.length > 0 ? [...shown, { key: "rest" }] : shown,
    render: (column) => (column.key === "rest" ? rest : choice(column)),
  };
}
