import { groupBy, sortBy, sumOf } from "../../rules/collections.js";
import { nameKey } from "../../rules/text/text.js";
import { IMPORTANT_MARK } from "./document.js";
import { cutToWidth } from "./lettering.js";

export const UNSURE_MARK = "?";
export const POINTER_MARK = "†";

const SHORT_NAME_EMS = 11;

function marked({ isSure, inDoubt, alsoOn }, given) {
  // The 2 of "Outlet 2" would pass for a slot at the start of a line.
  const name = given.replace(/ (?=\d+$)/, "\u00A0");
  if (inDoubt) return `${name} (in doubt)`;
  if (alsoOn) return `${name} (also on ${alsoOn})`;
  return isSure ? name : name + UNSURE_MARK;
}

// A part is `{ runs, hides }`: some text, and how many of the things fed it leaves unnamed.

function importantPart(fed, isBrief) {
  const { name, room } = fed;
  const shown = isBrief ? cutToWidth({ text: name }, 1, SHORT_NAME_EMS).text : name;
  const lead = { text: `${IMPORTANT_MARK}\u00A0${marked(fed, shown)}`, bold: true };
  return { runs: room && !isBrief ? [lead, { text: `(${room.name})` }] : [lead], hides: 0 };
}

function roomPart([room, fed], isBrief) {
  const isWholeRoom = fed.length === 1 && nameKey(fed[0].name) === nameKey(room?.name ?? "");
  if (isBrief && room && !isWholeRoom) {
    const isSure = fed.every((one) => one.isSure);
    return { runs: [{ text: marked({ isSure }, room.name) }], hides: fed.length };
  }
  const names = fed.map((one) => marked(one, one.name)).join(", ");
  return { runs: [{ text: room && !isWholeRoom ? `${room.name}: ${names}` : names }], hides: 0 };
}

function withSemicolons(parts) {
  const ended = (runs) => [...runs.slice(0, -1), { ...runs.at(-1), text: `${runs.at(-1).text};` }];
  return parts.flatMap(({ runs }, at) => (at < parts.length - 1 ? ended(runs) : runs));
}

/**
 * Ever shorter ways to say what a breaker feeds: `runsAt(0)` is whole, and `runsAt(last)` only points
 * to the directory. Rooms lose their fixtures, then go, then sub-panels, and important fixtures last.
 * At `essential` only the important fixtures are left, briefly named.
 */
export function feedsWordings(allFed, subPanels) {
  const important = allFed.filter((fed) => fed.important);
  const ordinary = allFed.filter((fed) => !fed.important);
  const rooms = sortBy([...groupBy(ordinary, ({ room }) => room)], ([room, fed]) =>
    room ? -fed.length : 0,
  );
  const panels = subPanels.map((title) => ({ runs: [{ text: `Feeds ${title}` }], hides: 0 }));
  const othersGone = 2 * rooms.length + panels.length;

  function runsAt(step) {
    const roomsWhole = rooms.length - step;
    const keep = (items, goneAt) => items.slice(0, Math.max(0, goneAt - step));
    const shown = {
      important: keep(important, othersGone + 1 + important.length),
      panels: keep(panels, othersGone),
      rooms: keep(rooms, 2 * rooms.length),
    };
    const parts = [
      ...shown.important.map((fed) => importantPart(fed, step > othersGone)),
      ...shown.panels,
      ...shown.rooms.map((room, at) => roomPart(room, at >= roomsWhole)),
    ];
    const listed =
      shown.important.length + shown.panels.length + sumOf(shown.rooms, ([, fed]) => fed.length);
    const hidden = allFed.length + panels.length - listed + sumOf(parts, ({ hides }) => hides);
    const star = shown.important.length < important.length ? `${IMPORTANT_MARK}\u00A0` : "";
    const count = hidden > 0 ? `+${hidden}` : "";
    const pointer = { text: star + count + POINTER_MARK, italic: true };
    return [...withSemicolons(parts), ...(hidden > 0 || step > othersGone ? [pointer] : [])];
  }

  const last = important.length > 0 ? othersGone + 1 + important.length : othersGone;
  return { runsAt, essential: Math.min(othersGone + 1, last), last };
}
