import { useState } from "react";

import { Button } from "../../components/Common/Buttons.js";
import { TickRow } from "../../components/Common/Rows.js";
import { Card, Notice } from "../../components/Common/Surfaces.js";
import { BodyText, QuietText } from "../../components/Common/Texts.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { useDatabase, useRecords } from "../../context/DatabaseContext.js";
import { sumOf, toggled } from "../../rules/collections.js";
import { lossText } from "../../rules/evidence/statusText.js";
import { describeHouse } from "../../rules/records/house.js";
import { momentText } from "../../rules/text/dates.js";
import { countOf, findByName, listOf } from "../../rules/text/text.js";
import { restoreBackup } from "../../services/backups.js";
import { addFromBackup } from "../../services/propertyCopies.js";
import { TaskPage } from "./TaskPage.js";

const NAMES_SHOWN = 5;

const housesIn = (records) =>
  [...records.properties.keys()].map((id) => describeHouse(records, id));

const namesOf = (properties) =>
  listOf(
    properties.map(({ name }) => name),
    NAMES_SHOWN,
  );

function countsText(houses) {
  const total = (countIn) => sumOf(houses, countIn);
  const [observations, conflicts] = ["observations", "conflicts"].map((what) =>
    total(({ tally }) => tally[what]),
  );
  const counts = ["panel", "circuit", "fixture"].map((what) =>
    countOf(
      total((house) => house[`${what}s`].length),
      what,
    ),
  );
  return [...counts, lossText({ observations, conflicts })].join(", ");
}

function Holdings({ houses }) {
  return (
    <>
      <BodyText kind="strong">{namesOf(houses) || "No properties"}</BodyText>
      {houses.length > 0 && <BodyText>{countsText(houses)}</BodyText>}
    </>
  );
}

const alreadyHere = <BodyText kind="label">Already on this device</BodyText>;

/** What an opened backup holds, and the two ways to bring it in. `onDone` takes a title and a message. */
export function RestoreChoice({ task, backup, onDone }) {
  const db = useDatabase();
  const { ask } = useDialogs();
  const own = housesIn(useRecords());
  const held = housesIn(backup.records);
  const isHere = ({ id, name }) => own.some((house) => house.id === id) || findByName(own, name);
  const [ticked, setTicked] = useState(() =>
    held.filter((house) => held.length === 1 || !isHere(house)).map(({ id }) => id),
  );

  const replace = () =>
    task.run("Restoring the backup…", async () => {
      await restoreBackup(db, backup);
      const message = `This device now holds the backup of ${momentText(backup.savedAt)}.`;
      onDone({ title: "Backup restored", message });
    });
  const replaceAfterAsking = async () =>
    (await ask({
      title: "Replace all data?",
      message: `That deletes ${namesOf(own)} as recorded here, with ${countsText(own)}. Only the backup will be left.`,
      confirm: "Replace",
      kind: "destructive",
    })) && replace();
  const add = () =>
    task.run("Adding from the backup…", async () => {
      const added = await addFromBackup(db, backup, ticked);
      const message = `Added ${namesOf(added)}. Nothing else was changed.`;
      onDone({ title: `${countOf(added.length, "property", "properties")} added`, message });
    });

  // With nothing to lose, a backup that is taken whole comes back with its settings.
  const fillEmptyDevice = ticked.length === held.length ? replace : add;
  const count = ticked.length > 0 ? countOf(ticked.length, "property", "properties") : "properties";
  return (
    <TaskPage
      task={task}
      title="Restore backup"
      footer={
        own.length === 0 && (
          <Button label={`Restore ${count}`} kind="main" onPress={fillEmptyDevice} />
        )
      }
    >
      <Card title="The backup holds">
        <QuietText>{`Saved ${momentText(backup.savedAt)}`}</QuietText>
        {held.length > 1 ? (
          held.map((house) => (
            <TickRow
              key={house.id}
              title={house.name}
              detail={countsText([house])}
              ticked={ticked.includes(house.id)}
              onPress={() => setTicked(toggled(ticked, house.id))}
            >
              {isHere(house) && alreadyHere}
            </TickRow>
          ))
        ) : (
          <>
            <Holdings houses={held} />
            {held.some(isHere) && alreadyHere}
          </>
        )}
        {own.length > 0 && (
          <>
            <QuietText>
              Adding puts a copy beside your own properties, and changes none of them.
            </QuietText>
            {/* In the footer it would lie a thumb's slip from "Replace all data". */}
            <Button label={`Add ${count}`} kind="main" onPress={add} />
          </>
        )}
      </Card>
      {own.length > 0 && (
        <Card title="Or replace what is here">
          <Holdings houses={own} />
          <Notice tone="warn" title="This cannot be undone.">
            The whole backup takes the place of all of this. Whatever is not in it will be lost.
          </Notice>
          <Button label="Replace all data" kind="destructive" onPress={replaceAfterAsking} />
        </Card>
      )}
    </TaskPage>
  );
}
