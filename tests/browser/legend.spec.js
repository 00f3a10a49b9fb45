import { legendDocument } from "../../src/formats/legend.js";
import { seedConflictHouse } from "../support/files.js";
import { openTestDatabase, startProperty } from "../support/records.js";
import { expect, test } from "./support/test.js";

const DAY = new Date(2027, 0, 6, 12).getTime();

const LONGEST = [
  "Kitchen counters by the window, pantry, dining room and hall",
  "W".repeat(60),
  "UPSTAIRS BEDROOM OUTLETS + WORKSHOP DEHUMIDIFIER & SUMP PUMP",
];

async function pageSizes(page) {
  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString("latin1");
  return [...pdf.matchAll(/\/MediaBox \[0 0 (\d+ \d+)\]/g)].map(([, size]) => size);
}

const spilledTexts = (page) =>
  page.$$eval(".box", (boxes) =>
    boxes
      .filter((box) => {
        const [outer, inner] = [box, box.firstChild].map((part) => part.getBoundingClientRect());
        return inner.height > outer.height || inner.right > outer.right;
      })
      .map((box) => box.textContent),
  );

test("every panel size takes one Letter page, with the longest names whole", async ({ page }) => {
  const { db } = await openTestDatabase();
  const home = await startProperty(db, "W".repeat(80));
  const sizes = [2, 4, 12, 30, 32, 42, 60, 82, 84];
  for (const slotCount of sizes) {
    const name = `${slotCount}`.padEnd(60, "W");
    const panelId = await home.panel({ name, slotCount, location: "W".repeat(120) });
    for (let slot = 1; slot <= slotCount; slot += 1) {
      const label = LONGEST[slot % LONGEST.length];
      const isQuad = slotCount >= 12 && [10, 12].includes(slot);
      if (isQuad && slot === 12) continue;
      for (const half of "AB") {
        await home.circuit(panelId, slot + half, { label, amps: 2000, poles: isQuad ? 2 : 1 });
      }
    }
  }
  await page.setContent(legendDocument(home.house(), DAY).html);
  expect(await pageSizes(page)).toEqual(sizes.map(() => "612 792"));
  expect(await spilledTexts(page)).toEqual([]);
});

test("the legend is laid out like the panel, marks doubt in words and keeps text as text", async ({
  page,
}) => {
  const home = await seedConflictHouse((await openTestDatabase()).db, "<i>Home</i> & co");
  const markup = '<img src=x onerror="alert(1)">';
  await home.circuit(home.house().panels[0].id, 1, { label: markup, amps: 15 });
  await page.setContent(legendDocument(home.house(), DAY).html);

  const [main, garage] = await page.locator("section").all();
  await expect(main).toContainText(/<i>Home<\/i> & co · .*2027/);
  await expect(main).toContainText(/9\s+Counters\s+20\sA Conflict/);
  await expect(main).toContainText(/Garage feed\s+60\sA Unverified/);
  await expect(garage).toContainText("Fed by Main 2/4");
  await expect(garage).toContainText("Never open the panel cover");
  await expect(page.locator("img, i")).toHaveCount(0);

  const boxOf = (text) => main.locator(".box", { hasText: text }).boundingBox();
  const [one, feed, nine] = await Promise.all([markup, "Garage feed", "Counters"].map(boxOf));
  expect([feed.y, feed.height]).toEqual([one.y, 2 * one.height]);
  expect(feed.x).toBeGreaterThan(one.x + one.width);
  expect([nine.x, nine.y]).toEqual([one.x, one.y + 4 * one.height]);
});
