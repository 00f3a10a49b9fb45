import { readFile, stat } from "node:fs/promises";
import path from "node:path";

import { openDatabase } from "../src/database/database.js";
import { refuseOversize } from "../src/formats/fileError.js";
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

  for (const title of worksheet.ignoredColumns) console.error(`Ignored column: ${title}`);
  for (const row of plan.skipped) console.error(`Skipped ${reportLine(row)}`);
  for (const row of plan.adjusted) console.error(`Adjusted ${reportLine(row)}`);
}

await checkWorksheet(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
