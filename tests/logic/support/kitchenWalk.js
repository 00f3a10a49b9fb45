import { openKitchen } from "./kitchen.js";
import { createWalker } from "./walker.js";

/** The kitchen with breakers 7, 9 and 11, and its walkdown open on step 1. */
export async function openKitchenWalk() {
  const home = await openKitchen();
  const nine = await home.circuit(home.panelId, 9);
  const eleven = await home.circuit(home.panelId, 11);
  const walker = createWalker(home);
  await walker.open();
  return {
    ...home,
    nine,
    eleven,
    walker,
    /** Goes from step 1 to step 2, and with `fixtureIds` on to step 3. */
    async switchOff(circuitId, ...fixtureIds) {
      await walker.choose(circuitId);
      await walker.switchedOff();
      if (fixtureIds.length > 0) await walker.tick(...fixtureIds.map((id) => ({ fixtureId: id })));
    },
  };
}
