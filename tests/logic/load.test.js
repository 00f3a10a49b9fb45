import { legLoad, supplyLimit, toTenth } from "../../src/rules/load/load.js";
import {
  loadText,
  oneLegText,
  totalsNotes,
  totalsText,
  withoutWattsText,
} from "../../src/rules/load/loadText.js";
import { defaultVoltage, voltageNotes } from "../../src/rules/panel/voltage.js";
import { recordEmptyTest } from "../../src/services/observations.js";
import { openTestDatabase, openTestHome } from "../support/records.js";
import { seedSampleHouse } from "../support/sampleHouse.js";
import { isAccepted, refusalOf } from "./support/helpers.js";

let home;
beforeEach(async () => {
  home = await openTestHome();
});

/** Adds a circuit with one fixture for each of `wattages`, and returns it as described. */
async function loaded(slot, wattages, fields, panelId = home.panelId) {
  const circuitId = await home.circuit(panelId, slot, fields);
  for (const watts of wattages) await home.fixture("Heater", null, { watts, circuitId });
  return home.house().circuitById.get(circuitId);
}

const totalsOf = (panelId = home.panelId) => home.house().panelById.get(panelId).totals;

describe("voltage", () => {
  test.each([
    [1, [120], 120],
    [2, [208, 240], 240],
    [3, [208], 208],
  ])("%i poles take %j V and start at %i V", async (poles, allowed, usual) => {
    const accepted = [];
    for (const [index, voltage] of [110, 120, 208, 240].entries()) {
      const slot = [1, 2, 7, 8][index];
      if (await isAccepted(home.circuit(home.panelId, slot, { poles, voltage }))) {
        accepted.push(voltage);
      }
    }
    expect(accepted).toEqual(allowed);
    expect(defaultVoltage(poles)).toBe(usual);
  });

  test("a 120 V single panel takes only 1 pole", async () => {
    const panelId = await home.panel({ name: "Shed", serviceType: "single_120" });
    expect((await refusalOf(home.circuit(panelId, 1, { poles: 2 }))).poles).toMatch(/1-pole/);
  });

  test("208 V and 3 poles each carry their note", () => {
    const nameplate = expect.stringMatching(/does not supply 208 V.*nameplate/);
    const overstated = expect.stringMatching(/W ÷ V.*overstates/);
    expect(voltageNotes({ poles: 2, voltage: 240 })).toEqual([]);
    expect(voltageNotes({ poles: 2, voltage: 208 })).toEqual([nameplate]);
    expect(voltageNotes({ poles: 3, voltage: 208 })).toEqual([nameplate, overstated]);
  });
});

describe("a circuit’s figures", () => {
  test.each([
    [[1200, 600], {}, { watts: 1800, amps: 15, percent: 75, high: false }],
    [[174], {}, { amps: 1.5, percent: 7.3 }],
    [[1918], {}, { percent: 79.9, high: false }],
    [[1919], {}, { percent: 80, high: true }],
    [[4500], { poles: 2, amps: 30 }, { amps: 18.8, percent: 62.5 }],
    [[4160], { poles: 2, amps: 30, voltage: 208 }, { amps: 20, percent: 66.7 }],
    [[2080], { poles: 3, amps: 12.5 }, { amps: 10, percent: 80, high: true }],
    [[], {}, { watts: 0, amps: 0, percent: null, high: false }],
  ])("%j W on %j gives %j", async (wattages, fields, figures) => {
    expect((await loaded(1, wattages, fields)).load).toMatchObject(figures);
  });

  test("every whole wattage rounds half up, as exact arithmetic would", () => {
    const wrong = [];
    for (let watts = 0; watts <= 12000; watts += 1) {
      for (const divisor of [120, 208, 240]) {
        const tenths = Math.floor((watts * 20 + divisor) / (2 * divisor));
        if (toTenth(watts / divisor) !== tenths / 10) wrong.push([watts, divisor]);
      }
    }
    expect(wrong).toEqual([]);
  });

  test("missing watts make the figures read “at least”, and 0 W is not missing", async () => {
    const { load } = await loaded(1, [600, null, null, 0]);
    expect(loadText(load)).toBe("at least 600 W · 5.0 A");
    expect(withoutWattsText(load)).toBe("2 fixtures without watts");
    expect(loadText((await loaded(2, [1500])).load, "kilowatts")).toBe("1.5 kW · 12.5 A");
  });

  test("a multi-wire pair adds the worst case on one leg, which counts for High", async () => {
    const { load } = await loaded(1, [1500], { poles: 2, amps: 15, multiWire: true });
    expect(load).toMatchObject({ percent: 41.7, high: true });
    expect(oneLegText(load)).toBe("up to 83.3% on one leg, High");
  });

  test("only a 2-pole circuit keeps the multi-wire mark", async () => {
    expect(oneLegText((await loaded(1, [1500], { multiWire: true })).load)).toBeNull();
  });
});

describe("leg totals", () => {
  test("1 pole adds to its leg, 2 poles to both, and 3 poles are left out", async () => {
    await loaded(1, [1200]);
    await loaded("3A", [240]);
    await loaded("3B", [120]);
    await loaded(2, [4800], { poles: 2 });
    await loaded(5, [9000], { poles: 3 });
    expect(totalsOf()).toMatchObject({ L1: 30, L2: 23 });
    expect(totalsNotes(home.house().panels[0]).join()).toContain("1 3-pole circuit");
  });

  test("sub-panels are carried up any depth, their L1 on the feeder’s first slot", async () => {
    const toGarage = await loaded(3, [480], { poles: 2 });
    const garage = await home.panel({ name: "Garage", feederCircuitId: toGarage.id });
    const toShed = await loaded(1, [], { poles: 2 }, garage);
    const shed = await home.panel({ name: "Shed", feederCircuitId: toShed.id });
    const toCoop = await loaded(3, [], {}, shed);
    const coop = await home.panel({
      name: "Coop",
      serviceType: "single_120",
      feederCircuitId: toCoop.id,
    });
    await loaded(1, [1200], {}, shed);
    await loaded(3, [120, null], {}, coop);

    expect(totalsOf(shed)).toMatchObject({ L1: 10, L2: 1 });
    expect(totalsOf(garage)).toMatchObject({ L1: 10, L2: 1 });
    expect(totalsText(home.house().panels[0])).toBe("at least 1800 W · L1 3.0 A · L2 12.0 A");
    expect(totalsNotes(home.house().panels[0]).join()).toContain("leg for leg");
    expect(home.house().circuitById.get(toGarage.id).load).toMatchObject({ watts: 1800, amps: 12 });
  });
});

describe("a feeder", () => {
  async function subPanelWith(fields, circuits) {
    const { id } = await loaded(3, [], { poles: 2, amps: 60 });
    const panelId = await home.panel({ name: "Garage", feederCircuitId: id, ...fields });
    for (const [slot, watts, poles] of circuits) await loaded(slot, [watts], { poles }, panelId);
    return home.house().panelById.get(panelId);
  }

  test("carries what is below it, and its busier leg decides High", async () => {
    const { feeder } = await subPanelWith({}, [
      [1, 300, 1],
      [3, 1920, 1],
      [2, 9600, 2],
    ]);
    expect(feeder.load).toMatchObject({ watts: 11820, amps: 56, percent: 93.3, high: true });
  });

  test("carries a 3-pole circuit that the leg totals leave out", async () => {
    const { feeder } = await subPanelWith({}, [[1, 10400, 3]]);
    expect(feeder.load).toMatchObject({ watts: 10400, amps: 50, high: true });
    expect(totalsText(feeder.feeds[0])).toBe("No leg totals");
  });

  test.each([
    [100, { amps: 60, name: "feeder" }, false],
    [50, { amps: 50, name: "main" }, true],
  ])("limits a sub-panel with a %i A main to %j", async (mainAmps, limit, high) => {
    const panel = await subPanelWith({ mainAmps }, [[1, 4800, 1]]);
    expect([supplyLimit(panel), legLoad(panel, "L1").high]).toEqual([limit, high]);
  });
});

test("no figure is given without watts, and no percent without amps", async () => {
  const { load } = await loaded(1, [null]);
  expect([loadText(load), load.percent]).toEqual(["No watts recorded", null]);
  expect((await loaded(2, [9000], { amps: null })).load).toMatchObject({
    amps: 75,
    percent: null,
    high: false,
  });
  expect(totalsNotes(home.house().panels[0])).toEqual([expect.stringContaining("busier leg")]);
});

test("the sample house gives its known figures", async () => {
  const sample = await seedSampleHouse((await openTestDatabase()).db);
  const { panels, circuits, rooms, fixtures, circuitById } = sample.house();
  expect([panels, circuits, rooms, fixtures].map(({ length }) => length)).toEqual([2, 30, 16, 100]);

  const { load } = circuitById.get(sample.circuitIds["Main 9"]);
  expect(loadText(load)).toBe("at least 1800 W · 15.0 A");
  expect(load).toMatchObject({ percent: 75, withoutWatts: 2 });

  const high = circuits.filter((circuit) => circuit.load.high);
  expect(high.map((c) => [c.panel.name, c.slotName, c.load.percent])).toEqual([
    ["Main", "1/3", 80],
    ["Main", "15", 81.3],
    ["Main", "27", 85.2],
  ]);
  expect(totalsText(panels[1])).toBe("at least 9328 W · L1 42.2 A · L2 35.6 A");
  expect(totalsText(panels[0])).toContain("L1 209.1 A · L2 206.7 A");
  expect(legLoad(panels[0], "L1")).toMatchObject({ percent: 104.6, high: false });
  expect(loadText(panels[1].feeder.load)).toBe("at least 9328 W · 42.2 A");
  expect(panels[1].feeder.load.percent).toBe(70.3);
});

describe("what a total cannot vouch for", () => {
  async function subPanel(feederFields, panelFields) {
    const feederCircuitId = await home.circuit(home.panelId, 2, { poles: 2, ...feederFields });
    const panelId = await home.panel({ name: "Shed", feederCircuitId, ...panelFields });
    return {
      panelId,
      feeder: () => home.house().circuitById.get(feederCircuitId),
      panel: () => home.house().panelById.get(panelId),
    };
  }

  test("a circuit with nothing linked makes its feeder read “at least”, unless it cut nothing", async () => {
    const { panelId, feeder } = await subPanel({ amps: 30 });
    await loaded(1, [1200], {}, panelId);
    const bare = await home.circuit(panelId, 3);
    expect(loadText(feeder().load)).toBe("at least 1200 W · 10.0 A");
    expect(withoutWattsText(feeder().load)).toBe("1 circuit with nothing linked");
    await recordEmptyTest(home.db, bare);
    expect(loadText(feeder().load)).toBe("1200 W · 10.0 A");
  });

  test("behind a feeder of unknown amps, the main can only show a load to be High", async () => {
    const { panelId, panel } = await subPanel({ amps: null }, { mainAmps: 100 });
    await loaded(1, [7560], {}, panelId);
    expect(legLoad(panel(), "L1")).toMatchObject({ percent: null, high: false });
    await loaded(2, [2400], {}, panelId);
    expect(legLoad(panel(), "L1")).toMatchObject({ percent: 83, high: true });
  });

  test("a multi-wire circuit’s worst case reaches its feeder, and shows without amps", async () => {
    const { panelId, feeder } = await subPanel({ amps: 30 });
    await loaded(1, [120], {}, panelId);
    const pair = await loaded(2, [3600], { poles: 2, amps: null, multiWire: true }, panelId);
    expect(oneLegText(pair.load)).toBe("up to 30.0 A on one leg");
    expect(feeder().load.percent).toBe(53.3);
    expect(oneLegText(feeder().load)).toBe("up to 103.3% on one leg, High");
  });
});
