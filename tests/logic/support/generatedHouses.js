import { slotsIn } from "../../../src/rules/panel/numbering.js";
import { hasRoomFor } from "../../../src/rules/panel/slots.js";
import { ROOM_NAMES } from "../../../src/rules/rooms/homeNames.js";
import { deviceDefaults, devicesFor } from "../../../src/rules/rooms/suggestions.js";
import { startProperty } from "../../support/records.js";

const TWO_POLES = ["Range", "Dryer", "Water heater", "Air conditioner"];

/**
 * Enters a house as they are often wired: a breaker for each large appliance, and others shared by the
 * lights, or the outlets, of a room or two. `rolls` is an endless stream of whole numbers.
 */
export async function generateHouse(db, rolls) {
  const roll = (count) => rolls.next().value % count;
  const home = await startProperty(db);
  const panel = { slotCount: 84 };
  const panelId = await home.panel(panel);
  const addCircuit = (label, poles, amps) => {
    const stored = home.house().panels[0];
    const free = slotsIn(stored).filter((startSlot) =>
      hasRoomFor(stored, stored.circuits, { startSlot, startHalf: null, poles }),
    );
    return home.circuit(panelId, free[roll(4)], { label, poles, amps });
  };

  const shared = {};
  for (const room of ROOM_NAMES.filter(() => roll(3) > 0)) {
    for (const name of devicesFor({ name: room }, "").filter(() => roll(3) > 0)) {
      const { kind, important } = deviceDefaults(name);
      const use = kind === "light" ? "lights" : "outlets";
      let circuitId;
      if (TWO_POLES.includes(name)) circuitId = await addCircuit(name, 2, 30);
      else if (kind === "appliance" && roll(4) === 0) circuitId = await addCircuit(name, 1, 20);
      else {
        if (!shared[use] || roll(4) === 0)
          shared[use] = await addCircuit(`${room} ${use}`, 1, [15, 20][roll(2)]);
        circuitId = shared[use];
      }
      await home.fixture(name, room, { kind, important: important && roll(2) === 0, circuitId });
    }
  }
  return home;
}
