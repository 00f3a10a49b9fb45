const formats = new Map();

// Making a DateTimeFormat is slow, above all on Android, so each is made once.
function dateText(time, withTime, alwaysYear) {
  const withYear = alwaysYear || new Date(time).getFullYear() !== new Date().getFullYear();
  const key = `${withYear}:${withTime}`;
  if (!formats.has(key)) {
    const options = {
      month: "short",
      day: "numeric",
      ...(withYear && { year: "numeric" }),
      ...(withTime && { hour: "numeric", minute: "2-digit" }),
    };
    formats.set(key, new Intl.DateTimeFormat(undefined, options));
  }
  return formats.get(key).format(time);
}

export const dayText = (time) => dateText(time, false);

export const momentText = (time) => dateText(time, true);

// Paper outlasts the year, so these always name it.

export const paperDayText = (time) => dateText(time, false, true);

export const paperMomentText = (time) => dateText(time, true, true);

/** Makes every format ahead, so that no tap has to. */
export function prepareDateTexts() {
  for (const textOf of [dayText, momentText, paperDayText, paperMomentText]) textOf(Date.now());
}
