import { useState } from "react";
import { View } from "react-native";

import { SquareButton } from "../../components/Common/Buttons.js";
import { Card } from "../../components/Common/Surfaces.js";
import { BodyText, QuietText } from "../../components/Common/Texts.js";
import { ChoiceBox } from "../../components/Forms/ChoiceBox.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { useRecords, useUnits } from "../../context/DatabaseContext.js";
import { printDocument, sendPdf } from "../../device/files";
import { directoryDocument } from "../../formats/paper/directory.js";
import { legendDocument } from "../../formats/paper/legend.js";
import { reportDocument } from "../../formats/paper/report.js";
import { exportFile } from "../../formats/worksheetExport.js";
import { describeHouse } from "../../rules/records/house.js";
import { propertyOptions } from "./propertyOptions.js";
import { SendButtons } from "./SendButtons.js";

const PAPERS = [
  {
    what: "legend",
    label: "Export PDF legend",
    about: "One page for each panel’s door, with what every breaker feeds.",
    write: legendDocument,
  },
  {
    what: "room directory",
    label: "Export room directory",
    about: "Important equipment in large print, then each room’s fixtures and their breakers.",
    write: directoryDocument,
  },
  {
    what: "report",
    label: "Export report",
    about: "For an electrician or a client: circuits, loads, notes and conflicts.",
    write: reportDocument,
  },
];

// In a browser the export is the print dialog, so one button does both.
const PRINTS_APART = sendPdf !== printDocument;

function Export({ about, ...buttons }) {
  const { sheet } = useAppearance();
  return (
    <View style={sheet.tightStack}>
      <SendButtons stamp="lastExportAt" {...buttons} />
      <QuietText>{about}</QuietText>
    </View>
  );
}

function PaperExport({ house, write, ...buttons }) {
  const { task, what, disabled } = buttons;
  const units = useUnits();
  const documentAt = (time) => write(house, time, { units });
  const print = () =>
    task.run(`Preparing the ${what}…`, () => printDocument(documentAt(Date.now())));
  return (
    <Export
      {...buttons}
      icon={PRINTS_APART ? undefined : "printer"}
      make={(send, time) => sendPdf(documentAt(time), send)}
    >
      {PRINTS_APART && (
        <SquareButton
          label={`Print the ${what}`}
          icon="printer"
          exclusive
          disabled={disabled}
          onPress={print}
        />
      )}
    </Export>
  );
}

export function ExportCard({ task, propertyId }) {
  const records = useRecords();
  const options = propertyOptions(records);
  const [chosenId, setChosenId] = useState(propertyId);
  const house = describeHouse(records, chosenId) ?? describeHouse(records, options[0]?.value);
  const shared = { task, disabled: !house?.panels.length };

  return (
    <Card title="Print and export">
      {house && (
        <ChoiceBox label="Property" options={options} value={house.id} onChange={setChosenId} />
      )}
      {shared.disabled && (
        <BodyText>Add a property with a panel to have something to export.</BodyText>
      )}
      {PAPERS.map((paper) => (
        <PaperExport key={paper.what} {...shared} {...paper} house={house} />
      ))}
      <Export
        {...shared}
        label="Export CSV"
        icon="file-text"
        what="CSV"
        about="Opens in a spreadsheet. Only a backup holds notes, history and unlinked fixtures."
        make={(send, time) => send(exportFile(house, time))}
      />
    </Card>
  );
}
