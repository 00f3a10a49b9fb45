import { readFile } from "node:fs/promises";

/** Taps `button` and answers the file chooser that opens. */
export async function pickWith(app, button, name, content) {
  const opened = app.page.waitForEvent("filechooser");
  await app.tap(button);
  await (await opened).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(content) });
}

/** Taps `button` and resolves to the `{ name, bytes }` that it downloads. */
export async function downloadWith(app, button) {
  const started = app.page.waitForEvent("download");
  await app.tap(button);
  const download = await started;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export const typePassword = (app, label, password) =>
  app.page.getByLabel(label, { exact: true }).fill(password);
