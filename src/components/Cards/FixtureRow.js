import { useUnits } from "../../context/DatabaseContext.js";
import { useDetailLink } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { answerText } from "../../rules/evidence/answerText.js";
import { powerText } from "../../rules/load/loadText.js";
import { dotted } from "../../rules/text/text.js";
import { AnswerPill, ConflictPill, ImportantPill } from "../Common/Pills.js";
import { ListRow } from "../Common/Rows.js";
import { BodyText, QuietText } from "../Common/Texts.js";

/** A fixture in a list, with its answer; it opens the fixture's own page. */
export function FixtureRow({ fixture, underRoom, ...row }) {
  const house = useHouse();
  const link = useDetailLink("FixtureEditor", { fixtureId: fixture.id });
  const units = useUnits();
  const { name, room, watts, important } = fixture;
  // That its room is shared is news about the room, and casts no doubt on its answer.
  const conflict = (underRoom || fixture.conflict === "disagree") && fixture.conflict;
  const needsNotice = ["in_doubt", "two_breakers"].includes(fixture.answer.kind);
  return (
    <ListRow
      title={name}
      detail={dotted(!underRoom && room?.name, answerText(house, fixture))}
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
      {...link}
      {...row}
    >
      <QuietText>{fixture.note}</QuietText>
    </ListRow>
  );
}
