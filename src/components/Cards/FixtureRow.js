import { useUnits } from "../../context/DatabaseContext.js";
import { useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { answerText } from "../../rules/evidence/answerText.js";
import { powerText } from "../../rules/load/loadText.js";
import { dotted } from "../../rules/text/text.js";
import { AnswerPill, ConflictPill, ImportantPill } from "../Common/Pills.js";
import { ListRow } from "../Common/Rows.js";
import { BodyText } from "../Common/Texts.js";

/** A fixture in a list, with its answer; it opens the fixture's own page. */
export function FixtureRow({ fixture, withRoom = true }) {
  const house = useHouse();
  const openDetail = useOpenDetail();
  const units = useUnits();
  const { id, name, room, watts, important, conflict } = fixture;
  const needsNotice = ["in_doubt", "two_breakers"].includes(fixture.answer.kind);
  return (
    <ListRow
      title={name}
      detail={dotted(withRoom && room?.name, answerText(house, fixture))}
      corner={watts !== null && <BodyText kind="strong">{powerText(watts, units)}</BodyText>}
      pills={
        (important || conflict || needsNotice) && (
          <>
            {needsNotice && <AnswerPill fixture={fixture} />}
            <ConflictPill reason={conflict} />
            {important && <ImportantPill />}
          </>
        )
      }
      onPress={() => openDetail("FixtureEditor", { fixtureId: id })}
    />
  );
}
