import { expect } from "./test.js";

const TAPS_PER_TYPED_NAME = 3;

/** Runs in the page: brings a control into view by swipes of most of a screenful, and counts them. */
function swipeTo(control) {
  let swipes = 0;
  for (let frame = control.parentElement; frame; frame = frame.parentElement) {
    const { overflowX, overflowY } = getComputedStyle(frame);
    for (const [overflow, start, end, offset] of [
      [overflowY, "top", "bottom", "scrollTop"],
      [overflowX, "left", "right", "scrollLeft"],
    ]) {
      while (overflow === "auto") {
        const [box, view] = [control, frame].map((element) => element.getBoundingClientRect());
        const direction = Number(box[end] > view[end] + 1) - Number(box[start] < view[start] - 1);
        const before = frame[offset];
        frame[offset] += direction * 0.75 * (view[end] - view[start]);
        if (frame[offset] === before) break;
        swipes += 1;
      }
    }
  }
  return swipes;
}

/** A user who takes a suggestion where one is offered and types the name where none is, counting all. */
export function countingUser(app) {
  const user = {
    taps: 0,
    scrolls: 0,
    async reach(control) {
      user.scrolls += await control.evaluate(swipeTo);
    },
    async tap(target) {
      const control = typeof target === "string" || target.source ? app.button(target) : target;
      await user.reach(control);
      user.taps += 1;
      await app.press(control);
    },
    async type(opener, field, name) {
      await user.tap(opener);
      user.taps += TAPS_PER_TYPED_NAME - 1;
      await app.field(field).fill(name);
      await app.field(field).press("Enter");
      await app.dialog.waitFor({ state: "hidden" });
    },

    async openRoom(name) {
      const existing = app.named("radio", new RegExp(`^${name}( · \\d+)?$`));
      const grid = app.named("heading", "Which room?");
      await grid.or(app.button("All rooms")).waitFor();
      if (await existing.and(app.page.locator("[aria-checked=true]")).isVisible()) return;
      if (!(await grid.isVisible()))
        await user.tap((await app.button("Rooms").isVisible()) ? "Rooms" : "All rooms");
      await grid.waitFor();
      const chip = existing.or(app.button(`Add ${name}`));
      if (await chip.isVisible()) await user.tap(chip);
      else await user.type("Add Other room", "Room name", name);
      await expect(existing).toBeChecked();
    },

    /** Gives a fixture of the open room its result, and first adds it if the room lacks it. */
    async check(name, result) {
      const button = app.named("radio", `${result}: ${name}`);
      const more = app.button("More suggestions");
      // A list draws its further rows a moment later.
      const isListed = () =>
        button.waitFor({ timeout: 1000 }).then(
          () => true,
          () => false,
        );
      if (!(await isListed()) && (await more.isVisible())) await user.tap(more);
      if (!(await isListed())) await user.type("Other fixture", "Fixture name", name);
      await user.tap(button);
      await expect(button).toBeChecked();
    },
  };
  return user;
}
