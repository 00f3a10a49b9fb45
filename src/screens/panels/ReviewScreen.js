import { CircuitRow } from "../../components/Cards/CircuitRow.js";
import { LookRow } from "../../components/Cards/LookRow.js";
import { Page } from "../../components/Common/Page.js";
import { sectionList } from "../../components/Common/sectionList.js";
import { EmptyState } from "../../components/Common/Surfaces.js";
import { QuietText } from "../../components/Common/Texts.js";
import { useHouse } from "../../context/HouseContext.js";
import {
  CONFLICT_ADVICE,
  conflictPlaces,
  conflictText,
  otherBreakersText,
} from "../../rules/evidence/conflictText.js";
import { reviewOf } from "../../rules/evidence/review.js";
import { CONFLICT_NAMES } from "../../rules/evidence/statusText.js";
import { dotted } from "../../rules/text/text.js";

const conflictSection = (house, reason, items) => ({
  title: CONFLICT_NAMES[reason],
  note: CONFLICT_ADVICE[reason],
  items,
  render: ({ circuit, conflict }) => (
    <CircuitRow
      circuit={circuit}
      detail={dotted(conflictPlaces(house, conflict), conflictText(conflict))}
    >
      <QuietText>{reason === "shared_room" && otherBreakersText(house, conflict)}</QuietText>
    </CircuitRow>
  ),
});

export function ReviewScreen() {
  const house = useHouse();
  const { disagreements, looks, sharedRooms } = reviewOf(house);
  const list = sectionList([
    conflictSection(house, "disagree", disagreements),
    { title: "Needs a look", items: looks, render: (look) => <LookRow look={look} opensCircuit /> },
    conflictSection(house, "shared_room", sharedRooms),
  ]);
  const nothing = (
    <EmptyState icon="eye" title="Nothing to review" text="No recorded observations disagree." />
  );
  return (
    <Page title="Review" subtitle={house.name} list={{ ...list, ListEmptyComponent: nothing }} />
  );
}
