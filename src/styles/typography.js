// One family per weight: on Android, fontWeight drops a loaded font. Its picker looks a family up by
// the name of the file that app.json copies to the assets.
export const FONTS = {
  regular: "AtkinsonHyperlegibleNext_500Medium",
  heavy: "AtkinsonHyperlegibleNext_800ExtraBold",
};

const SCALE = {
  answer: [FONTS.heavy, 40, 46],
  display: [FONTS.heavy, 30, 37],
  section: [FONTS.heavy, 26, 32],
  heading: [FONTS.heavy, 21, 27],
  strong: [FONTS.heavy, 17, 23],
  body: [FONTS.regular, 17, 24],
  label: [FONTS.heavy, 15, 20],
  detail: [FONTS.regular, 15, 20],
  tag: [FONTS.heavy, 13, 18],
  fine: [FONTS.regular, 13, 18],
};

/** `textUnit` turns a size into one that follows the user's text size. */
export const typography = (textUnit) =>
  Object.fromEntries(
    Object.entries(SCALE).map(([name, [fontFamily, size, leading]]) => [
      name,
      {
        fontFamily,
        fontSize: textUnit(size),
        lineHeight: textUnit(leading),
        flexShrink: 1,
        minWidth: 0,
      },
    ]),
  );
