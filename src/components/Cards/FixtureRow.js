import { useUnits } from "../../context/DatabaseContext.js";
import { useOpenDetail } from "../../context/DetailContext.js";
import { powerText } from "../../rules/load/loadText.js";
import { ImportantPill, StatusPill } from "../Common/Pills.js";
import { ListRow } from "../Common/Rows.js";
import { BodyText } from "../Common/Texts.js";

/** A fixture in a list; it opens the Fixture editor. */
export function FixtureRow({ fixture, detail, conflicted }) {
  const openDetail = useOpenDetail();
  const units = useUnits();
  const { id, name, watts, important } = fixture;
  return (
    <ListRow
      title={name}
      detail={detail}
      corner={watts !== null && <BodyText kind="strong">{powerText(watts, units)}</BodyText>}
      pills={
        (important || conflicted) && (
          <>
            {conflicted && <StatusPill status="conflict" />}
            {important && <ImportantPill />}
          </>
        )
      }
      onPress={() => openDetail("FixtureEditor", { fixtureId: id })}
    />
  );
}
