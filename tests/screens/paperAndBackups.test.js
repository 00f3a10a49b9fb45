import { screen, waitFor } from "@testing-library/react-native";
import { printAsync, printToFileAsync } from "expo-print";
import { readFileSync } from "node:fs";
import { Platform } from "react-native";

import { BACKUP_V1, restoreFrom, seedConflictHouse } from "../support/files.js";
import { openTestDatabase } from "../support/records.js";
import { choose, find, findText, launchFresh, launchWith, tap, type } from "./support/phone.js";
import {
  cachedCopies,
  readSharedLate,
  savedFiles,
  willCancelPrinting,
  willPick,
} from "./support/phoneFiles.js";
import { disk } from "./support/sqliteModule.js";

const HOUR = 60 * 60 * 1000;

afterEach(() => jest.restoreAllMocks());

async function openFiles() {
  await tap("Menu");
  await tap("Files");
}

async function enterPasswords() {
  await launchWith(async (db) => {
    await seedConflictHouse(db);
    await seedConflictHouse(db, "Birch Road");
  });
  await openFiles();
  await tap("Save encrypted backup");
  await type("Password", "test1234");
  await type("Password again", "test1234");
}

describe("printing", () => {
  test("one tap on a schedule prints that panel alone, and a cancel is no error", async () => {
    await launchWith((db) => seedConflictHouse(db));
    await tap(/^Maple Street/);
    await tap(/^Garage/);
    willCancelPrinting();
    await tap("Print the legend");
    const [[{ html, ...page }]] = printAsync.mock.calls;
    expect(page).toMatchObject({ width: 612, height: 792, textZoom: 100, margins: { top: 0 } });
    expect(html.match(/<section>/g)).toHaveLength(1);
    expect(html).toContain("Fed by Main 2/4");
    expect(screen.queryByText("Not printed")).toBeNull();

    printAsync.mockRejectedValueOnce(new Error("No print service"));
    await tap("Print the legend");
    expect(await findText(/could not be printed.*No print service/)).toBeOnTheScreen();
  });

  test("Files prints and saves the longer documents, with the margins that iOS needs", async () => {
    await launchWith((db) => seedConflictHouse(db));
    await openFiles();
    await tap("Export room directory");
    await findText(/^Saved Maple Street room directory .*\.pdf/);
    expect(savedFiles()[0].bytes.toString()).toContain("Important equipment");
    const margins = { top: 40, right: 40, bottom: 40, left: 40 };
    expect(printToFileAsync.mock.calls[0][0].margins).toEqual(margins);

    await tap("Print the report");
    await waitFor(() => expect(printAsync).toHaveBeenCalled());
    expect(printAsync.mock.calls[0][0]).toMatchObject({
      html: expect.stringContaining("Circuit report"),
      margins,
    });
    expect(cachedCopies()).toEqual([]);
  });
});

describe("backups", () => {
  test("one property is saved alone, and is not the last backup of the rest", async () => {
    await enterPasswords();
    await choose("What to back up", "Birch Road");
    await tap("Save backup");
    await findText(/^Saved Birch Road backup/);
    await tap("Back");
    await findText("No full backup on record");

    const { db } = await openTestDatabase();
    await restoreFrom(db, savedFiles()[0].bytes);
    expect([...db.records.properties.values()]).toMatchObject([{ name: "Birch Road" }]);
  });

  test("a backup that was written is called saved, though a full disk cannot take its date", async () => {
    await enterPasswords();
    disk.sqlite.exec(`CREATE TEMP TRIGGER full BEFORE INSERT ON settings
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
    await tap("Save backup");
    expect(await findText(/^Saved Breaker Mapper backup/)).toHaveTextContent(/could not note/);
    expect(savedFiles()).toHaveLength(1);
  });

  test("a shared backup counts once the user says that it arrived", async () => {
    await enterPasswords();
    await tap("Share the backup");
    await tap("I have the file");
    await findText("That file is your last backup.");
    await tap("Back");
    expect(await findText(/^Last backup: /)).toBeOnTheScreen();
  });

  test("on Android a shared backup outlasts the screen and the next share, for a day", async () => {
    await enterPasswords();
    await tap("Share the backup");
    await tap("Try again");
    await tap("Back");
    await findText("No full backup on record");
    await tap("Share the CSV");
    await findText(/cannot tell/);

    const reopenFilesAfter = async (hours) => {
      const now = Date.now;
      await tap("Back");
      const clock = jest.spyOn(Date, "now").mockImplementation(() => now() + hours * HOUR);
      await openFiles();
      await find("button", "Export CSV");
      clock.mockRestore();
    };
    await reopenFilesAfter(23);
    expect(cachedCopies()).toHaveLength(Platform.OS === "ios" ? 0 : 2);
    if (Platform.OS === "android") {
      const { db } = await openTestDatabase();
      await restoreFrom(db, readSharedLate(0));
      expect(db.records.properties.size).toBe(2);
    }
    await reopenFilesAfter(25);
    expect(cachedCopies()).toEqual([]);
  });

  test("a fresh install restores from its setup page, with the password shown as typed", async () => {
    await launchFresh();
    await tap("I understand");
    willPick("backup.json", readFileSync(BACKUP_V1));
    await tap("Restore backup");
    await type("Password", "test1234");
    expect(screen.getByLabelText("Password").props.secureTextEntry).toBe(true);
    await tap("Show password", "checkbox");
    expect(screen.getByLabelText("Password").props).toMatchObject({
      secureTextEntry: false,
      keyboardType: Platform.OS === "ios" ? "ascii-capable" : "visible-password",
    });
    await tap("Open backup");
    await tap("Restore 1 property");
    await tap("OK");
    expect(await find("button", /^Alder Lane/)).toBeOnTheScreen();
  });
});
