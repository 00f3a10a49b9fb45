import { screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import { seedConflictHouse, worksheetOf } from "../support/files.js";
import { choose, find, findText, launchWith, layOutLists, tap } from "./support/phone.js";
import { cachedCopies, willPick } from "./support/phoneFiles.js";
import { disk } from "./support/sqliteModule.js";

async function preview(name, content, fill = () => {}) {
  await launchWith(fill);
  willPick(name, content);
  await tap("Import worksheet");
}

test("a worksheet is previewed, sized and imported, and its copy is deleted", async () => {
  await preview("Cabin.csv", worksheetOf("Main,1,1,20,120,Stove", "Main,50,1,15,120,Loft"));
  await findText("row 3: slot 50 exceeds 42. Left out: “Loft”");
  expect(cachedCopies()).toEqual([]);
  await choose("Slots", "60");
  await findText("1 panel and 2 circuits");
  await tap("Import");
  await tap("Open property");
  await tap(/^Main/);
  expect(await find("button", /^Breaker 1, Stove/)).toBeOnTheScreen();
});

test("a column is given a role, and a difference is ticked", async () => {
  await preview("Maple Street.csv", "slot,Pencil,room\n9,Worktop,", (db) => seedConflictHouse(db));
  await findText("Nothing new to add");
  await choose("Column B “Pencil”", "Label");
  layOutLists();
  await tap("Main 9 · Counters: label, from Counters to Worktop", "checkbox");
  await tap("Import");
  await find("heading", "Import report");
  expect(disk.sqlite.exec("SELECT label FROM circuits WHERE startSlot = 9")[0].values).toEqual([
    ["Worktop"],
  ]);
});

test("UTF-16 is read, though a phone's TextDecoder lacks it", async () => {
  await preview("Cabin.txt", Buffer.from(`\uFEFF${worksheetOf("Été,1,1,20")}`, "utf16le"));
  expect(await find("heading", "Été")).toBeOnTheScreen();
});

test("a cancelled picker does nothing, and a failed read is shown", async () => {
  await launchWith(() => {});
  await tap("Import worksheet");
  await find("button", "Choose a file");
  await waitFor(() => expect(screen.queryByText(/…$/)).toBeNull(), { timeout: 30_000 });
  expect(getDocumentAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/could not/)).toBeNull();

  willPick("Cabin.csv", worksheetOf("Main,1,1,20"));
  const read = jest.spyOn(File.prototype, "bytes").mockRejectedValue(new Error("I/O error"));
  await tap("Choose a file");
  expect(await findText(/could not be read.*I\/O error/)).toBeOnTheScreen();
  expect(cachedCopies()).toEqual([]);
  read.mockRestore();
});

test("an oversize file is refused before it is read", async () => {
  const read = jest.spyOn(File.prototype, "bytes");
  await preview("film.mp4", Buffer.alloc(101 * 1024 * 1024));
  await findText(/larger than 100 MB/);
  expect(read).not.toHaveBeenCalled();
  expect(cachedCopies()).toEqual([]);
  read.mockRestore();
});
