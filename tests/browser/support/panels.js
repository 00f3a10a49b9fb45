import { startProperty } from "../../support/records.js";

/** Opens the schedule of a new panel, after `fill(home, panelId)` has added to it. */
export async function openPanelWith(app, panelFields, fill = () => {}) {
  await app.launchWith(async (db) => {
    const home = await startProperty(db);
    await fill(home, await home.panel(panelFields));
  });
  await app.openPanel();
}

export const optionsOf = (app, label) => app.picker(label).locator("option");
