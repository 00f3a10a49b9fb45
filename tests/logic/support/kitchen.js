import { openTestHome } from "../../support/records.js";
import { editFixture } from "./edits.js";

/** Circuit 7, and three unlinked fixtures: Toaster and Ceiling light in Kitchen, Lamp in Den. */
export async function openKitchen() {
  const home = await openTestHome();
  const seven = await home.circuit(home.panelId, 7);
  return {
    ...home,
    seven,
    toaster: await home.fixture("Toaster", "Kitchen"),
    light: await home.fixture("Ceiling light", "Kitchen"),
    lamp: await home.fixture("Lamp", "Den"),
    read: (circuitId = seven) => home.house().circuitById.get(circuitId),
    link: (fixtureId, circuitId = seven) => editFixture(home.db, fixtureId, { circuitId }),
    move: async (fixtureId, roomName) =>
      editFixture(home.db, fixtureId, { roomId: roomName && (await home.room(roomName)) }),
    /** Records each result in turn on circuit 7. */
    async see(subject, ...results) {
      for (const result of results) await home.observe(seven, subject, result);
    },
  };
}

/** Adds a sub-panel below a new feeder, and one circuit on it. */
export async function addSubPanel(home, parentId = home.panelId, name = "Garage") {
  const feeder = await home.circuit(parentId, 10, { poles: 2 });
  const panelId = await home.panel({ name, feederCircuitId: feeder });
  return { feeder, panelId, below: await home.circuit(panelId, 1) };
}
