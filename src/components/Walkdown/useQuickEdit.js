import { View } from "react-native";
import { useStore } from "react-redux";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useShowDialog } from "../../context/DialogContext.js";
import { describeHouse } from "../../rules/records/house.js";
import { fixtureAndRoom } from "../../rules/rooms/fixtures.js";
import { spotsFor } from "../../rules/walkdown/roomRows.js";
import { deleteFixture, describeFixture } from "../../services/fixtures.js";
import { selectDraft, walkdown } from "../../store/walkdownSlice.js";
import { Button, ButtonRow, Chip } from "../Common/Buttons.js";
import { ErrorNotice } from "../Common/Surfaces.js";
import { Heading } from "../Common/Texts.js";
import { TextField } from "../Forms/Fields.js";
import { useRecordForm } from "../Forms/useRecordForm.js";

function QuickEdit({ fixture, onRemove, close }) {
  const { sheet } = useAppearance();
  const db = useDatabase();
  const form = useRecordForm({ name: fixture.name, note: fixture.note });
  const saveAs = (changes) =>
    form.submit(async (values) =>
      close(await describeFixture(db, fixture.id, { ...values, ...changes })),
    );
  const spots = spotsFor(fixture);
  return (
    <>
      <Heading>{fixtureAndRoom(fixture)}</Heading>
      <TextField
        form={form}
        name="name"
        label="Fixture name"
        enterKeyHint="done"
        onSubmitEditing={saveAs}
      />
      {spots.length > 0 && (
        <View role="group" aria-label="Where it is" style={sheet.wrap}>
          {spots.map(({ spot, name }) => (
            <Chip key={spot} label={spot} onPress={() => saveAs({ name })} />
          ))}
        </View>
      )}
      <TextField form={form} name="note" label="Note (optional)" />
      <ErrorNotice message={form.failure} />
      {onRemove && (
        <Button
          label={`Remove ${fixture.name}`}
          kind="warning"
          icon="trash-2"
          onPress={() => form.submit(async () => close(await onRemove()))}
        />
      )}
      <ButtonRow>
        <Button label="Cancel" onPress={() => close()} />
        <Button label="Save" kind="main" onPress={saveAs} />
      </ButtonRow>
    </>
  );
}

/** Renames a fixture or gives it a note. One added by a slip can be removed until it has any record. */
export function useQuickEdit() {
  const db = useDatabase();
  const store = useStore();
  const show = useShowDialog();
  return (fixtureId) => {
    const { propertyId, addedIds } = selectDraft(store.getState());
    const fixture = describeHouse(db.records, propertyId).fixtureById.get(fixtureId);
    const isRemovable = addedIds.includes(fixture.id) && fixture.observations.length === 0;
    const remove = () => {
      store.dispatch(walkdown.unticked([{ fixtureId: fixture.id }]));
      return deleteFixture(db, fixture.id);
    };
    return show({ title: fixture.name, holdsTyping: true }, (close) => (
      <QuickEdit fixture={fixture} onRemove={isRemovable && remove} close={close} />
    ));
  };
}
