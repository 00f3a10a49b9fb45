import { useRef } from "react";
import { useWatch } from "react-hook-form";

import { CircuitRow } from "../../components/Cards/CircuitRow.js";
import { LookRow } from "../../components/Cards/LookRow.js";
import { ObservationRow } from "../../components/Cards/ObservationRow.js";
import { Button } from "../../components/Common/Buttons.js";
import { DeletedRecord } from "../../components/Common/DeletedRecord.js";
import { sectionList } from "../../components/Common/sectionList.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { optionsFrom } from "../../components/Forms/ChoiceBox.js";
import { asTyped, ChoiceField, TextField, TickField } from "../../components/Forms/Fields.js";
import { FormPage } from "../../components/Forms/FormPage.js";
import { useRecordForm } from "../../components/Forms/useRecordForm.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { newestFirst } from "../../rules/evidence/observations.js";
import { circuitTitle } from "../../rules/panel/circuitText.js";
import { FIXTURE_KINDS } from "../../rules/rooms/fixtures.js";
import { deviceDefaults, deviceNames } from "../../rules/rooms/suggestions.js";
import { deleteFixture, saveFixture } from "../../services/fixtures.js";
import { FixtureAnswer } from "./FixtureAnswer.js";
import { useAskRoomName } from "./useRoomActions.js";

const NEW_ROOM = "new room";

const recordSections = (house, fixture) => [
  {
    items: house.looks.filter(({ fixtureId }) => fixtureId === fixture.id),
    render: (look) => <LookRow look={look} />,
  },
  {
    title: fixture.answer.cutBy.length > 1 ? "Breakers" : "Breaker",
    items: fixture.answer.cutBy,
    render: (circuit) => <CircuitRow circuit={circuit} />,
  },
  {
    title: "History",
    items: newestFirst(fixture.observations),
    empty: "Never tested.",
    render: (observation) => <ObservationRow observation={observation} withBreaker />,
  },
];

function FixtureForm({ navigation, house, fixture, preset }) {
  const db = useDatabase();
  const askRoomName = useAskRoomName();
  const { confirmDelete } = useDialogs();
  const start = fixture ?? { name: "", kind: "other", important: false, ...preset };
  const form = useRecordForm(
    {
      name: start.name,
      roomId: start.roomId ?? "",
      kind: start.kind,
      watts: asTyped(start.watts),
      important: start.important,
      circuitId: start.circuitId ?? "",
      note: start.note ?? "",
      fedByBoth: Boolean(start.fedByBoth),
    },
    { isStored: Boolean(fixture) },
  );
  const roomId = useWatch({ control: form.control, name: "roomId" });
  // A new fixture's type and importance follow its name until the user sets them.
  const setByUser = useRef({ kind: Boolean(fixture), important: Boolean(fixture) });

  function followName(name) {
    for (const [field, value] of Object.entries(deviceDefaults(name))) {
      if (!setByUser.current[field]) form.setValue(field, value);
    }
  }
  async function chooseRoom(chosen) {
    if (chosen === NEW_ROOM)
      form.setValue("roomId", (await askRoomName()) ?? roomId, { shouldDirty: true });
  }
  const save = () =>
    form.submit(async (values) => {
      await saveFixture(db, { ...values, id: fixture?.id, propertyId: house.id });
      navigation.goBack();
    });
  const remove = () =>
    confirmDelete({
      title: `Delete ${fixture.name}?`,
      message: "Its observations, and any conflict that they are part of, stay on record.",
      remove: () => deleteFixture(db, fixture.id),
    });

  const rooms = house.rooms.map(({ id, name }) => ({ value: id, label: name }));
  const circuits = house.circuits.map((circuit) => ({
    value: circuit.id,
    label: circuitTitle(circuit),
  }));
  return (
    <FormPage
      form={form}
      title={fixture?.name ?? "Add fixture"}
      subtitle={fixture ? (fixture.room?.name ?? "No room") : house.name}
      list={fixture && sectionList(recordSections(house, fixture))}
      footer={<Button label="Save" kind="main" onPress={save} />}
    >
      {fixture && <FixtureAnswer fixture={fixture} />}
      {fixture?.answer.lostOn.length === 2 && (
        <TickField
          form={form}
          name="fedByBoth"
          title="Fed by both: a split outlet"
          detail="Its two halves are on different breakers."
        />
      )}
      <TextField
        form={form}
        name="name"
        label="Fixture name"
        suggestions={deviceNames(house, house.roomById.get(roomId))}
        onEdit={followName}
      />
      <ChoiceField
        form={form}
        name="roomId"
        label="Room"
        options={[
          { value: "", label: "No room" },
          ...rooms,
          { value: NEW_ROOM, label: "New room…" },
        ]}
        onEdit={chooseRoom}
      />
      <TextField form={form} name="note" label="Note (optional)" placeholder="Behind the sofa" />
      <ChoiceField
        form={form}
        name="kind"
        label="Type"
        options={optionsFrom(FIXTURE_KINDS)}
        onEdit={() => (setByUser.current.kind = true)}
      />
      <TextField
        form={form}
        name="watts"
        label="Nameplate watts (optional)"
        inputMode="decimal"
        hint="From the label on the device."
      />
      <TickField
        form={form}
        name="important"
        title="Important for outage"
        detail="You are warned before a walkdown may cut it."
        onEdit={() => (setByUser.current.important = true)}
      />
      <ChoiceField
        form={form}
        name="circuitId"
        label="Linked circuit (optional)"
        options={[{ value: "", label: "Breaker unknown" }, ...circuits]}
      />
      {fixture && <Button label="Delete fixture" kind="warning" icon="trash-2" onPress={remove} />}
    </FormPage>
  );
}

export function FixtureEditorScreen({ navigation, route }) {
  const house = useHouse();
  const { fixtureId, ...preset } = route.params;
  const fixture = house.fixtureById.get(fixtureId);
  return fixtureId && !fixture ? (
    <DeletedRecord />
  ) : (
    <FixtureForm {...{ navigation, house, fixture, preset }} />
  );
}
