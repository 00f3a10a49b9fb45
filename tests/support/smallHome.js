import { findByName } from "../../src/rules/text/text.js";
import { briefedSetting, saveSetting } from "../../src/services/settings.js";
import { startProperty } from "./records.js";

/** Breakers 9, 11 and 13; a Toaster linked to 9, a Kettle to 11 and an unlinked Lamp, all in the Kitchen. */
export const smallHome =
  (more = () => {}) =>
  async (db) => {
    const home = await startProperty(db);
    const panelId = await home.panel({ location: "Basement" });
    const nine = await home.circuit(panelId, 9, { label: "Counters" });
    const eleven = await home.circuit(panelId, 11, { label: "Island" });
    const thirteen = await home.circuit(panelId, 13);
    await home.fixture("Kettle", "Kitchen", { circuitId: eleven });
    await home.fixture("Lamp", "Kitchen");
    await home.fixture("Toaster", "Kitchen", { circuitId: nine });
    await saveSetting(db, briefedSetting(home.propertyId), 1);
    await more(home, { panelId, nine, eleven, thirteen });
    return home;
  };

export const fixtureNamed = (home, name) => findByName(home.house().fixtures, name).id;
