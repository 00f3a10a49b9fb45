import { saveSetting } from "../../../src/services/settings.js";
import { openTestDatabase } from "../../support/records.js";
import { writeStoredBytes } from "./storedDatabase.js";

// Two taps this close, in time and in px, are one double tap to the app.
const DOUBLE_TAP = { time: 400, distance: 40 };

/** Runs in the page: whether the last tap was on or near the control, or may be once it is in view. */
function isNearLastTap(control, distance) {
  if (window.lastTap === undefined) {
    window.lastTap = null;
    addEventListener("click", (tap) => tap.isTrusted && (window.lastTap = tap), true);
  }
  const last = window.lastTap;
  const { left, top, width, height } = control.getBoundingClientRect();
  const isInView =
    top >= 0 &&
    top + height <= innerHeight &&
    control.contains(document.elementFromPoint(left + width / 2, top + height / 2));
  return (
    Boolean(last) &&
    (!isInView ||
      control.contains(last.target) ||
      Math.hypot(left + width / 2 - last.x, top + height / 2 - last.y) < distance)
  );
}

/** Runs in the page. A list may drop a row that is drawn but out of view, so finding and showing are one step. */
function showFirst([element]) {
  if (!element?.checkVisibility()) return false;
  element.scrollIntoView({ block: "nearest" });
  return true;
}

/** The app as a user meets it: controls by role and name, and only what is showing. */
export function appOn(page, address) {
  const named = (role, name) => page.getByRole(role, { name, exact: typeof name === "string" });

  /** Lets the time pass in which another tap would make a double tap. */
  const settle = () => page.waitForTimeout(DOUBLE_TAP.time);

  async function press(control) {
    if (await control.evaluate(isNearLastTap, DOUBLE_TAP.distance)) await settle();
    await control.click();
  }

  const app = {
    page,
    named,
    press,
    settle,
    button: (name) => named("button", name),
    field: (name) => named("textbox", name),
    picker: (name) => named("combobox", name),
    text: (text) => page.getByText(text, { exact: false }).filter({ visible: true }),
    part: (testID) => page.getByTestId(testID).filter({ visible: true }),
    dialog: page.getByRole("dialog"),
    tap: (name) => press(app.button(name)),
    tapInDialog: (name) => press(app.dialog.getByRole("button", { name, exact: true })),
    tab: (name) => press(named("tab", name)),
    tick: (name) => press(named("checkbox", name)),
    pick: (name) => press(named("radio", name)),
    choose: (name, label) => app.picker(name).selectOption({ label }),
    async menu(item) {
      await press(app.button("Menu").last());
      await app.tapInDialog(item);
    },

    launch: () => page.goto(address),

    /**
     * Starts past the first run, on records that `fill(db, connection)` makes through the services.
     * Resolves to what `fill` returned.
     */
    async launchWith(fill = () => {}) {
      const { db, connection } = await openTestDatabase();
      await saveSetting(db, "safetyAcknowledgedAt", 1);
      await saveSetting(db, "setupSeenAt", 1);
      const made = await fill(db, connection);
      await app.launch();
      await app.button("I understand").waitFor();
      await writeStoredBytes(page, connection.sqlite.export());
      await app.launch();
      return made;
    },

    /** From Properties. */
    openProperty: (name = "Maple Street") => app.tap(new RegExp(`^${name}`)),
    async openPanel(name = "Main") {
      await app.openProperty();
      await app.tap(new RegExp(`^${name}`));
    },
    async openCircuit(slotName, panel) {
      await app.openPanel(panel);
      await press(await app.scrollTo(app.breaker(slotName)));
    },
    breaker: (slotName) => app.button(new RegExp(`^Breaker ${slotName},`)),

    /** Lists draw only what is near the screen, so this scrolls down until `target` is on it. */
    async scrollTo(target) {
      const { width, height } = page.viewportSize();
      for (let turns = 0; turns < 100 && !(await target.evaluateAll(showFirst)); turns += 1) {
        await page.waitForTimeout(100);
        if (turns < 3) continue;
        await page.mouse.move(width * 0.7, height / 2);
        await page.mouse.wheel(0, 400);
      }
      return target;
    },
  };
  return app;
}
