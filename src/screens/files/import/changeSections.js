import { Button } from "../../../components/Common/Buttons.js";
import { ChangeRow } from "./ChangeRow.js";

/** The preview's differences and fill-ins. `decide` takes `[key, isAccepted]` pairs. */
export function changeSections({ changes }, decide) {
  function section(title, note, own) {
    const plain = own.filter(({ caution }) => !caution);
    const areAllTicked = plain.every(({ isAccepted }) => isAccepted);
    const which =
      plain.length < own.length ? `the ${plain.length} without a warning` : `all ${own.length}`;
    const all = (
      <Button
        label={`${areAllTicked ? "Untick" : "Tick"} ${which}`}
        onPress={() => decide(plain.map(({ key }) => [key, !areAllTicked]))}
      />
    );
    return {
      title,
      note,
      items: plain.length > 1 ? [{ key: "all" }, ...own] : own,
      render: (change) =>
        change.key === "all" ? (
          all
        ) : (
          <ChangeRow change={change} onToggle={() => decide([[change.key, !change.isAccepted]])} />
        ),
    };
  }

  return [
    section(
      "Differences",
      "Tick those to take from the file. The rest stay as saved, and so does every observation.",
      changes.filter(({ isFill }) => !isFill),
    ),
    section(
      "To be filled in",
      "The record lacks these. Untick any that it should not get.",
      changes.filter(({ isFill }) => isFill),
    ),
  ];
}
