import { screen, waitFor } from "@testing-library/react-native";
import { Directory, File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { readFileSync } from "node:fs";
import { Platform } from "react-native";

import { BACKUP_V1, restoreFrom, seedConflictHouse } from "../support/files.js";
import { openTestDatabase } from "../support/records.js";
import { find, findText, launchWith, relaunch, tap, type } from "./support/phone.js";
import {
  cachedCopies,
  device,
  savedFiles,
  shared,
  willCancelFolder,
  willPick,
} from "./support/phoneFiles.js";
import { disk } from "./support/sqliteModule.js";

const storedSetting = (key) =>
  disk.sqlite.exec("SELECT value FROM settings WHERE key = ?", [key])[0]?.values[0][0];

const untilIdle = () =>
  waitFor(() => expect(screen.queryByText(/…$/)).toBeNull(), { timeout: 30_000 });

async function openFiles() {
  const home = await launchWith((db) => seedConflictHouse(db));
  await tap("Menu");
  await tap("Files");
  return home;
}

async function enterPasswords() {
  await tap("Save encrypted backup");
  await type("Password", "test1234");
  await type("Password again", "test1234");
}

function failOnce(method, implementation) {
  const spy = jest.spyOn(File.prototype, method).mockImplementation((...args) => {
    spy.mockRestore();
    return implementation(...args);
  });
}

describe("saving", () => {
  test("the CSV and the legend go into the chosen folder, and nothing stays cached", async () => {
    await openFiles();
    await tap("Export CSV");
    await findText(/^Saved Maple Street circuits .*\.csv/);
    await tap("Export PDF legend");
    await findText(/^Saved Maple Street legend .*\.pdf/);

    const [csv, pdf] = savedFiles().map(({ bytes }) => bytes.toString());
    expect(csv).toContain('"Toaster","1200","no","Conflict"');
    expect(pdf).toContain("Fed by Main 2/4");
    expect(printToFileAsync.mock.calls[0][0]).toMatchObject({ width: 612, height: 792 });
    expect(Number(storedSetting("lastExportAt"))).toBeGreaterThan(0);
    expect(cachedCopies()).toEqual([]);
  });

  test("a cancelled folder picker does nothing", async () => {
    await openFiles();
    willCancelFolder();
    await tap("Export PDF legend");
    await untilIdle();
    expect(Directory.pickDirectoryAsync).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(/saved,|^Saved/)).toBeNull();
    expect([savedFiles(), cachedCopies(), storedSetting("lastExportAt")]).toEqual([
      [],
      [],
      undefined,
    ]);
  });

  test.each([
    [
      "fails",
      () => {
        throw new Error("No space left");
      },
      /No space left/,
    ],
    ["fails silently", () => {}, /not written in full/],
  ])("a write that %s is shown, leaves no file and can be retried", async (_, write, cause) => {
    await openFiles();
    await enterPasswords();
    failOnce("write", write);
    await tap("Save backup");
    expect(await findText(cause)).toHaveTextContent(/your records are unchanged/);
    expect([savedFiles(), storedSetting("lastBackupAt")]).toEqual([[], undefined]);

    await tap("Save backup");
    await findText(/^Saved Breaker Mapper backup/);
    expect(savedFiles()).toHaveLength(1);
  });

  test("a share is never called saved, and only Android keeps its copy", async () => {
    await openFiles();
    await tap("Share the CSV");
    await findText(/cannot tell whether a shared file arrived/);
    expect(shared).toEqual([{ mimeType: "text/csv", text: expect.stringContaining("Toaster") }]);
    expect(storedSetting("lastExportAt")).toBeUndefined();
    await tap("Back");
    expect(cachedCopies()).toHaveLength(Platform.OS === "ios" ? 0 : 1);
  });

  test("a saved backup holds every record, and Settings says when it was made", async () => {
    const home = await openFiles();
    await findText("No full backup on record");
    await enterPasswords();
    await tap("Save backup");
    await findText(/^Saved Breaker Mapper backup/);

    const { db } = await openTestDatabase();
    await restoreFrom(db, savedFiles()[0].bytes);
    expect(db.records).toEqual(home.db.records);

    await relaunch();
    await tap("Menu");
    await tap("Settings");
    expect(await findText(/^Last backup: /)).toBeOnTheScreen();
    expect(screen.getByText(/kept out of cloud backups.*the only copy/)).toBeOnTheScreen();
  });

  test("without native encryption a backup is refused with that cause", async () => {
    device.hasNativeCrypto = false;
    await openFiles();
    await enterPasswords();
    await tap("Save backup");
    expect(await findText(/Expo Go lacks the encryption/)).toBeOnTheScreen();
    expect(savedFiles()).toEqual([]);
  });
});

describe("opening", () => {
  test("a restore from inside a property that it removes ends on Properties", async () => {
    await launchWith((db) => seedConflictHouse(db));
    await tap(/^Maple Street/);
    await find("button", /^Main/);
    await tap("Menu");
    await tap("Files");
    willPick("backup.json", readFileSync(BACKUP_V1));
    await tap("Restore backup");
    await type("Password", "wrong123");
    await tap("Open backup");
    await findText("Wrong password or damaged file");

    await type("Password", "test1234");
    await tap("Open backup");
    await tap("Replace all data");
    await tap("Replace");
    await tap("OK");
    expect(await find("button", /^Alder Lane/)).toBeOnTheScreen();
    expect(screen.queryByText("Maple Street")).toBeNull();
    expect(cachedCopies()).toEqual([]);
  });
});
