export async function startWalkdown(app) {
  await app.openProperty();
  await app.tap("Start walkdown");
}

/** From Properties to step 2 on breaker 9. */
export async function switchNineOff(app) {
  await startWalkdown(app);
  await app.tap("Start with 9");
  await app.tap("I switched 9 off");
}

/** From step 2 to step 3, with a result chosen. */
export async function report(app, fixture, result) {
  await app.tick(new RegExp(`^${fixture}`));
  await app.tap("Continue (1)");
  await app.pick(result);
}

export const instruction = (app) => app.named("heading", /^Switch /);

export async function restart(app) {
  // The draft is written just after each tap; a person takes longer than this to close an app.
  await app.page.waitForTimeout(500);
  await app.page.reload();
}
