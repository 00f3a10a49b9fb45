import { chromium } from "@playwright/test";

import { findChromium } from "../../../scripts/support/chromium.js";
import { appOn } from "./app.js";

const FROZEN = "The database is frozen in a write.";

/** Runs in the database's worker. Stops it for good before its `nth` write to the named file. */
function freezeWorker({ fileName, nth, signal }) {
  const { prototype } = globalThis.FileSystemSyncAccessHandle;
  const { write } = prototype;
  let writes = 0;
  prototype.write = function (...args) {
    const header = new Uint8Array(64);
    this.read(header, { at: 0 });
    if (new TextDecoder().decode(header).includes(`${fileName}\0`) && (writes += 1) === nth) {
      console.log(signal);
      for (;;);
    }
    return write.apply(this, args);
  };
}

/** Starts a browser on the profile in `folder`, which outlives it. */
export async function startKillableBrowser(folder) {
  const context = await chromium.launchPersistentContext(folder, {
    executablePath: findChromium(),
  });
  const [page] = context.pages();

  /** SIGKILL for each of this browser's processes, so that none can flush or tidy anything. */
  async function kill() {
    const session = await context.browser().newBrowserCDPSession();
    const { processInfo } = await session.send("SystemInfo.getProcessInfo");
    const closed = context.waitForEvent("close");
    for (const { id } of processInfo) {
      try {
        process.kill(id, "SIGKILL");
      } catch (error) {
        if (error.code !== "ESRCH") throw error;
      }
    }
    await closed;
  }

  async function killOnceFrozen(act) {
    const frozen = page.waitForEvent("console", {
      predicate: (message) => message.text() === FROZEN,
      timeout: 60_000,
    });
    await Promise.all([frozen, act()]);
    await kill();
  }

  const app = appOn(page, process.env.APP_ADDRESS);
  return {
    app,
    kill,
    close: () => context.close(),
    /** Kills the browser when what `act` starts is about to make its `nth` write to a file. */
    async killDuring(act, moment) {
      await page.workers()[0].evaluate(freezeWorker, { ...moment, signal: FROZEN });
      await killOnceFrozen(act);
    },
    /** The same for the writes of a launch, which begin as soon as the worker has loaded. */
    async killOnLaunch(moment) {
      const trap = `(${freezeWorker})(${JSON.stringify({ ...moment, signal: FROZEN })});`;
      await context.route("**/worker-*.js", async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, body: trap + (await response.text()) });
      });
      await killOnceFrozen(app.launch);
    },
  };
}
