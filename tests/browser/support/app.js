import { saveSetting } from "../../../src/services/settings.js";
import { openTestDatabase } from "../../support/records.js";
import { writeStoredBytes } from "./storedDatabase.js";

/** Runs in the page: waits while a guard against double taps lies over the control. */
async function untilUnshielded(control) {
  const isOver = (shield) => shield.parentElement.contains(control);
  while ([...document.querySelectorAll("[data-testid=tap-shield]")].some(isOver)) {
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
}

/** The app as a user meets it: controls by role and name, and only what is showing. */
export function appOn(page, address) {
  const named = (role, name) => page.getByRole(role, { name, exact: typeof name === "string" });

  /** Waits for the guard against double taps to drop. */
  const settle = () =>
    page.waitForFunction(() => !document.querySelector("[data-testid=tap-shield]"));

  async function press(control) {
    await control.evaluate(untilUnshielded);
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

    /** Lists draw only what is near the screen, so this scrolls down until `target` is there. */
    async scrollTo(target) {
      const { width, height } = page.viewportSize();
      for (let turns = 0; turns < 100 && !(await target.first().isVisible()); turns += 1) {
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
