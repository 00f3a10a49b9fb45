/**
 * Switches what each round marks in its drawing, and answers by whether any of `cutters`, the breakers that
 * cut the fixture, is off. Goes ahead at each warning. Resolves to the rounds' instructions.
 */
export async function searchTruthfully(app, cutters) {
  const instructions = [];
  const round = (number) => app.named("heading", `Round ${number}`);
  const ending = app.named(
    "heading",
    /^(Before you go|Not found|Keep or move\?|Every breaker left .*)$/,
  );
  for (;;) {
    const next = round(instructions.length + 1);
    await next.or(app.button("Go ahead")).or(ending).first().waitFor();
    if (await ending.first().isVisible()) return instructions;
    if (!(await next.isVisible())) await app.tap("Go ahead");
    await next.waitFor();
    instructions.push(await app.part("round-instruction").innerText());

    const off = await app
      .part("panel-sketch")
      .evaluateAll((sketches) =>
        sketches.flatMap((sketch) =>
          [
            ...sketch.querySelectorAll('[data-testid="mark:OFF"], [data-testid="mark:stays off"]'),
          ].map((tile) => `${sketch.ariaLabel.split(" ")[0]} ${tile.textContent.split(" ")[0]}`),
        ),
      );
    await app.tap(off.some((name) => cutters.includes(name)) ? "Lost power" : "Still on");
  }
}
