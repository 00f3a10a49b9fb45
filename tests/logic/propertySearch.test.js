import { fixtureAndRoom } from "../../src/rules/rooms/fixtures.js";
import { filterCircuits, matchLines } from "../../src/rules/search/circuitSearch.js";
import { searchProperty, shorterQuery } from "../../src/rules/search/propertySearch.js";
import { openTestDatabase, openTestHome, startProperty } from "../support/records.js";
import { seedSampleHouse } from "../support/sampleHouse.js";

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

function found(text) {
  const house = home.house();
  const { words, numbered, panels, stayedOn } = searchProperty(house, text);
  return [...numbered, ...panels.flatMap(({ circuits }) => circuits), ...stayedOn].map((circuit) =>
    [circuit.slotName, ...matchLines(house, circuit, words)].join(" | "),
  );
}

test.each([
  ["COUNTERS", ["1 | Label: Counters"]],
  [" kitch ", ["1 | Room: Kitchen"]],
  ["12", ["10/12", "1 | Fixture: Outlet 12 (Kitchen)"]],
  ["slot 7b", ["7B"]],
  ["crawl", ["7B | Area: Crawl space (lost power)"]],
  ["aquar", ["7B | Tested here: Aquarium (stayed on, so it may not be on this breaker)"]],
  ["den", ["7B | Room: Den (stayed on, so it may not be on this breaker)"]],
  [`cafe's 30”`, [`1 | Notes: …spring after the café’s 30" range went in, at 100% cost to…`]],
  ["%", [`1 | Notes: …went in, at 100% cost to the owner of the day and…`]],
  ["_", ["7B | Label: Desk_2"]],
  ["c%s", []],
  [".*", []],
  ["sauna", []],
  ["  ", []],
])("searching for %j", (text, expected) => expect(found(text)).toEqual(expected));

describe("in the sample house", () => {
  let sample;
  beforeAll(async () => (sample = await seedSampleHouse((await openTestDatabase()).db)));

  const titleOf = ({ panel, slotName }) => `${panel.name} ${slotName}`;
  const search = (text) => searchProperty(sample.house(), text);

  test.each([
    ["dining room light", "Ceiling light (Dining room)", "Main 19"],
    ["kitchen toaster", "Toaster (Kitchen)", "Main 9"],
    ["toaster kitchen", "Toaster (Kitchen)", "Main 9"],
    ["which breaker is the fridge on?", "Refrigerator (Kitchen)", "Main 13"],
    ["what turns off the fridge", "Refrigerator (Kitchen)", "Main 13"],
    ["washing machine", "Washer (Laundry)", "Main 14"],
    ["laundry plugs", "Outlet (Laundry)", "Main 14"],
    ["bedroom lamp", "Lamp (Bedroom)", "Main 23B"],
    ["main bedroom lamp", "Lamp (Main bedroom)", "Main 23A"],
    ["garage outlet 3", "Outlet 3 (Garage)", "Garage 2"],
    ["guest room light", "Ceiling light (Guest room)", "Main 27"],
  ])("%j leads with %s on %s", (text, name, breaker) => {
    const { numbered, rooms, fixtures } = search(text);
    expect([numbered, rooms]).toEqual([[], []]);
    expect([fixtureAndRoom(fixtures[0]), ...fixtures[0].answer.breakers.map(titleOf)]).toEqual([
      name,
      breaker,
    ]);
  });

  test.each([
    ["breaker 3", ["Main 1/3", "Garage 1/3"]],
    ["Garage 2", ["Garage 2"]],
    ["garage panel #2", ["Garage 2"]],
    ["circuit 23", ["Main 23A", "Main 23B"]],
  ])("%j leads with %j, as every list of breakers does", (text, expected) => {
    const house = sample.house();
    expect(search(text).numbered.map(titleOf)).toEqual(expected);
    expect(
      filterCircuits(house, house.circuits, text).slice(0, expected.length).map(titleOf),
    ).toEqual(expected);
  });

  test.each([
    ["toaster", "Toaster"],
    ["washer", "Washer"],
    ["garage outlet 3", "Outlet 3"],
  ])("%j has one answer, that of %s", (text, name) => expect(search(text).lead.name).toBe(name));

  test.each(["outlet", "garage plug", "ceiling light", "bedroom lamp"])(
    "%j fits several fixtures alike, so none is the answer",
    (text) => {
      expect(search(text).fixtures.length).toBeGreaterThan(1);
      expect(search(text).lead).toBeNull();
    },
  );

  test("a room’s name gives its fixtures by breaker", () => {
    const [{ room, groups }] = search("Kitchen").rooms;
    expect(room.name).toBe("Kitchen");
    expect(
      groups.map(({ circuit, fixtures }) => `${circuit.slotName}: ${fixtures.length}`),
    ).toEqual(["1/3: 1", "9: 4", "11: 2", "13: 1", "15: 2", "17: 2", "19: 2"]);
  });

  test("a query that finds nothing offers its most telling part", () => {
    expect(search("kitchen old toaster").count).toBe(0);
    expect(shorterQuery(sample.house(), "kitchen old toaster")).toBe("kitchen toaster");
    expect(shorterQuery(sample.house(), "sauna")).toBeUndefined();
  });

  test("a room is found without its apostrophe", async () => {
    await sample.fixture("Radio", "Mom’s bedroom");
    expect(search("moms bedroom").rooms.map(({ room }) => room.name)).toEqual(["Mom’s bedroom"]);
  });

  test("a circuit that matches only through something that stayed on comes last", async () => {
    const toaster = sample.house().fixtures.find(({ name }) => name === "Toaster");
    await sample.observe(sample.circuitIds["Main 1"], toaster.id, "still_on");
    const house = sample.house();
    expect(search("toaster").stayedOn.map(titleOf)).toEqual(["Main 1/3"]);
    expect(filterCircuits(house, house.circuits, "toaster").map(titleOf)).toEqual([
      "Main 9",
      "Main 1/3",
    ]);
  });
});
