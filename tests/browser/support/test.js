import { test as base, expect } from "@playwright/test";

import { appOn } from "./app.js";

export { expect };

/** Every test fails on a console error, or on a request that leaves the app's own address. */
export const test = base.extend({
  // Console errors that a test provokes on purpose.
  expectedErrors: [null, { option: true }],

  app: async ({ page, context, expectedErrors }, run) => {
    const address = process.env.APP_ADDRESS;
    const problems = [];
    const note = (text) => expectedErrors?.test(text) || problems.push(text);
    context.on("console", (message) => message.type() === "error" && note(message.text()));
    context.on("weberror", (failure) => note(String(failure.error().stack)));
    context.on("request", (request) => {
      const url = request.url().replace(/^blob:/, "");
      if (!url.startsWith(address) && !/^(data|about):/.test(url))
        problems.push(`Request to ${url}`);
    });
    await run(appOn(page, address));
    expect(problems).toEqual([]);
  },
});
