const BAD = "rgb(185, 28, 28)";

/** The texts on show that are drawn in red. */
export const redTexts = (app) =>
  app.page.evaluate(
    (red) =>
      [...document.querySelectorAll("[dir=auto]")]
        .filter((text) => text.checkVisibility() && getComputedStyle(text).color === red)
        .map((text) => text.textContent),
    BAD,
  );
