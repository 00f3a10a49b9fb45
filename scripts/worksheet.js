import { readFile, stat } from "node:fs/promises";
import path from "node:path";

import { openDatabase } from "../src/database/database.js";
import { refuseOversize } from "../src/formats/fileError.js";
import { needsAttention } from "../src/formats/worksheet/columns.js";
import { columnText, newPanelText, placedFixtureText } from "../src/formats/worksheet/planText.js";
import { exportFile } from "../src/formats/worksheetExport.js";
import { reportLine } from "../src/formats/worksheetPlan.js";
import { readWorksheet, WORKSHEET_FILE } from "../src/formats/worksheetReader.js";
import { describeHouse } from "../src/rules/records/house.js";
import { importWorksheet } from "../src/services/worksheets.js";
import { openMemoryConnection } from "./support/memoryConnection.js";

async function checkWorksheet(names) {
  if (names.length !== 1) throw new Error("Usage: npm run -s worksheet -- FILE");
  // npm runs scripts in the package's folder, and INIT_CWD is where the user is.
  const file = path.resolve(process.env.INIT_CWD ?? "", names[0]);
  refuseOversize((await stat(file)).size, WORKSHEET_FILE);
  const worksheet = readWorksheet(await readFile(file));

  const db = await openDatabase(await openMemoryConnection());
  const { propertyId, plan } = await importWorksheet(db, worksheet, { name: "Worksheet" });
  process.stdout.write(exportFile(describeHouse(db.records, propertyId), Date.now()).bytes);

  for (const column of worksheet.columns.filter(needsAttention)) console.error(columnText(column));
  for (const panel of plan.panels) console.error(`New panel ${panel.name}: ${newPanelText(panel)}`);
  for (const fixture of plan.fixtures.filter(({ circuit }) => !circuit)) {
    const mark = fixture.important ? ", important" : "";
    console.error(`Added ${placedFixtureText(fixture)}${mark}; an export leaves it out`);
  }
  for (const { fixture } of plan.importance ?? []) {
    console.error(`Marked ${placedFixtureText(fixture)} important, going by its name`);
  }
  for (const row of plan.skipped) console.error(`Skipped ${reportLine(row)}`);
  for (const row of plan.adjusted) console.error(`Adjusted ${reportLine(row)}`);
}

await checkWorksheet(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
