import { CircuitRow } from "../../components/Cards/CircuitRow.js";
import { LookRow } from "../../components/Cards/LookRow.js";
import { Page } from "../../components/Common/Page.js";
import { sectionList } from "../../components/Common/sectionList.js";
import { EmptyState } from "../../components/Common/Surfaces.js";
import { useHouse } from "../../context/HouseContext.js";
import {
  CONFLICT_ADVICE,
  CONFLICT_NAMES,
  conflictPlaces,
  conflictText,
} from "../../rules/evidence/statusText.js";

function conflictSection(house, reason) {
  return {
    title: CONFLICT_NAMES[reason],
    note: CONFLICT_ADVICE[reason],
    items: house.circuits.flatMap((circuit) =>
      circuit.conflicts
        .filter((conflict) => conflict.reason === reason)
        .map((conflict) => ({ key: `${circuit.id}:${conflict.key}`, circuit, conflict })),
    ),
    render: ({ circuit, conflict }) => (
      <CircuitRow
        circuit={circuit}
        detail={`${conflictPlaces(house, conflict)} · ${conflictText(conflict)}`}
      />
    ),
  };
}

export function ReviewScreen() {
  const house = useHouse();
  const list = sectionList([
    conflictSection(house, "disagree"),
    {
      title: "Needs a look",
      items: house.looks,
      render: (look) => <LookRow look={look} opensCircuit />,
    },
    conflictSection(house, "shared_room"),
  ]);
  const nothing = (
    <EmptyState icon="eye" title="Nothing to review" text="No recorded observations disagree." />
  );
  return (
    <Page title="Review" subtitle={house.name} list={{ ...list, ListEmptyComponent: nothing }} />
  );
}
