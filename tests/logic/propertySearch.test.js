import { matchLines, searchProperty } from "../../src/rules/search/propertySearch.js";
import { openTestHome, startProperty } from "../support/records.js";

let home;

beforeAll(async () => {
  home = await openTestHome();
  const { panelId } = home;
  const notes = `Rewired in the spring after the café’s\n30" range went in, at 100% cost to the owner of the day and no one else`;
  const counters = await home.circuit(panelId, 1, { label: "Counters", notes });
  const office = await home.circuit(panelId, "7B", { label: "Desk_2" });
  await home.circuit(panelId, 10, { poles: 2, label: "Dryer" });
  await home.fixture("Outlet 12", "Kitchen", { circuitId: counters });
  await home.observe(office, { areaText: "Crawl space" }, "lost_power");
  await home.observe(office, await home.fixture("Aquarium", "Den"), "still_on");

  const elsewhere = await startProperty(home.db, "Cabin");
  await elsewhere.circuit(await elsewhere.panel(), 1, { label: "Counters and sauna" });
});

const found = (text) =>
  searchProperty(home.house(), text).panels.flatMap(({ hits }) =>
    hits.map((hit) => [hit.circuit.slotName, ...matchLines(hit)].join(" | ")),
  );

test.each([
  ["COUNTERS", ["1 | Label: Counters"]],
  [" kitch ", ["1 | Room: Kitchen"]],
  ["12", ["10/12 | Slot: 10/12", "1 | Fixture: Outlet 12 (Kitchen)"]],
  ["7b", ["7B | Slot: 7B"]],
  ["crawl", ["7B | Area: Crawl space (lost power)"]],
  ["aquar", ["7B | Tested here: Aquarium (stayed on, so it may not be on this breaker)"]],
  ["den", ["7B | Room: Den (stayed on, so it may not be on this breaker)"]],
  [`cafe's 30”`, [`1 | Notes: …spring after the café’s 30" range went in, at 100% cost to the…`]],
  ["%", [`1 | Notes: …went in, at 100% cost to the owner of the day and…`]],
  ["_", ["7B | Label: Desk_2"]],
  ["c%s", []],
  [".*", []],
  ["sauna", []],
  ["  ", []],
])("searching for %j", (text, expected) => expect(found(text)).toEqual(expected));

test.each(["aquarium", "den"])("%j finds the fixture that has no circuit", (text) =>
  expect(searchProperty(home.house(), text).unlinked).toMatchObject([{ name: "Aquarium" }]),
);
