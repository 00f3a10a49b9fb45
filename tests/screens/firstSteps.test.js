import { screen } from "@testing-library/react-native";
import { readFileSync } from "node:fs";

import { FORMAT_1 } from "../support/files.js";
import {
  choose,
  find,
  findText,
  launchFresh,
  launchOn,
  launchWith,
  relaunch,
  remount,
  tap,
  type,
} from "./support/phone.js";

test("a new user enters a 2-pole circuit, and finds it after a restart", async () => {
  await launchFresh();
  await tap("I understand");
  await tap("Get started");
  await tap("Add property");
  await type("Property name", "Maple Street");
  await tap("Save");
  await tap("Add panel");
  await type("Slots", "12");
  await tap("Save");
  await tap("Add circuit");
  await type("Label (optional)", "Dryer");
  await choose("Poles", "2 poles");
  await choose("Amps", "30 A");
  await tap("Save");

  await relaunch();
  await tap(/^Maple Street/);
  await tap(/^Main/);
  expect(await find("button", "Breaker 1/3, Dryer, 30 A · 240 V, Unverified")).toBeOnTheScreen();
});

test("data from a newer version is refused and left alone", async () => {
  await launchWith((db, connection) => connection.execAsync("PRAGMA user_version = 99"));
  expect(await findText("Your records are from a newer version")).toBeOnTheScreen();
  await relaunch();
  expect(await findText(/The data has format 99/)).toBeOnTheScreen();
  expect(screen.queryByText("I understand")).toBeNull();
});

test("saving still works after Android has remounted the app", async () => {
  await launchWith(() => {});
  await remount();
  await tap("Add property");
  await type("Property name", "Cabin");
  await tap("Save");
  await find("button", "Add panel");
  await relaunch();
  expect(await find("button", /^Cabin/)).toBeOnTheScreen();
});

test("the first release's database opens, and its walkdown resumes", async () => {
  await launchOn(readFileSync(FORMAT_1.database));
  await tap(/Breakers 11 and 13 \(Main\) may still be off/);
  expect(await screen.findByLabelText("Note (optional)")).toHaveDisplayValue("Went out at once");
});
