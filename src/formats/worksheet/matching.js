import { groupBy, sortBy, unique } from "../../rules/collections.js";
import { nameKey } from "../../rules/text/text.js";

// Decides which of the file's fixtures are saved already. A listed fixture is
// `{ row, nameKey, roomKey, circuit }`, and gets the `saved` one that it is or a `question`.

/** The answers to a question besides a saved fixture's id. */
export const IS_NEW = "new";
export const LEAVE_OUT = "leave out";

const ALIKE_SHOWN = 5;
const CANDIDATES_SHOWN = 8;

const name = (one) => one.nameKey;
const room = (one) => one.roomKey;
const breaker = (one) => one.circuit?.id ?? "";
const sharing =
  (...traits) =>
  (one) =>
    traits.map((trait) => trait(one)).join("\n");

// From the most alike to the least. `only` narrows the saved fixtures that count.
const SAME = [
  { keyOf: sharing(room, name, breaker) },
  { keyOf: sharing(room, name) },
  // Named before the walkdown, and still waiting for its room and breaker.
  { keyOf: name, only: (saved) => !saved.roomKey && !saved.circuit },
];
const LIKELY = [
  { keyOf: sharing(name, breaker), only: (saved) => saved.circuit },
  // An unlinked area may be this fixture, saved under its room's name.
  {
    keyOf: sharing(room, breaker),
    only: (saved) => saved.roomKey && (saved.circuit || saved.fixture.kind === "area"),
  },
  // A row that leaves the room blank says nothing against it.
  { keyOf: name, when: (listed) => !listed.roomKey },
];
const FAINT = [
  { keyOf: name, only: (saved) => saved.circuit },
  { keyOf: breaker, only: (saved) => saved.circuit },
  { keyOf: room, only: (saved) => saved.circuit && saved.roomKey },
];
const UNLINKED = [
  { keyOf: name, only: (saved) => !saved.circuit },
  { keyOf: room, only: (saved) => !saved.circuit && saved.roomKey },
];

const grouped = (saved, { keyOf, only = () => true }) => groupBy(saved.filter(only), keyOf);

const untaken = (saved) => saved.filter(({ isTaken }) => !isTaken);

function take(listed, saved) {
  listed.saved = saved.fixture;
  saved.isTaken = true;
}

function matchSame(listed, saved) {
  for (const rule of SAME) {
    const left = grouped(untaken(saved).reverse(), rule);
    if (left.size === 0) continue;
    for (const one of listed) {
      const match = !one.saved && left.get(rule.keyOf(one))?.pop();
      if (match) take(one, match);
    }
  }
}

function takeAnswered(unmatched, lacking, answers) {
  const byId = new Map(lacking.map((saved) => [saved.fixture.id, saved]));
  for (const one of unmatched) {
    const saved = byId.get(answers.get(one.row.key));
    if (saved && !saved.isTaken) take(one, saved);
  }
}

function alikeTo(one, rules) {
  const found = new Set(one.saved && [one.saved]);
  for (const { keyOf, when = () => true, groups } of rules) {
    const alike = (when(one) && groups.get(keyOf(one))) || [];
    for (const { fixture } of alike.slice(0, ALIKE_SHOWN)) found.add(fixture);
  }
  return [...found].slice(0, ALIKE_SHOWN);
}

/**
 * Matches one to one. A question is `{ alike, candidates, answer }`. The candidates are those `alike`,
 * and then, for a row that is known to have been saved once, any that the file lacks.
 */
export function matchFixtures(listed, savedFixtures, { answers, isRepeat }) {
  const saved = savedFixtures.map((fixture) => ({
    fixture,
    nameKey: nameKey(fixture.name),
    roomKey: nameKey(fixture.room?.name ?? ""),
    circuit: fixture.circuit,
  }));
  if (saved.length === 0 && !isRepeat) return;
  matchSame(listed, saved);
  const unmatched = listed.filter((one) => !one.saved);
  takeAnswered(unmatched, untaken(saved), answers);

  const lacking = untaken(saved);
  const indexed = (rules) => rules.map((rule) => ({ ...rule, groups: grouped(lacking, rule) }));
  const likely = indexed(LIKELY);
  const likelyOrFaint = [...likely, ...indexed(FAINT)];
  const unlinked = indexed(UNLINKED);
  // An export lists only linked fixtures, so those are the likelier to be missed.
  const anyLacking = sortBy(lacking, ({ circuit }) => Number(!circuit))
    .slice(0, CANDIDATES_SHOWN)
    .map(({ fixture }) => fixture);
  // A file that lists most of the house would have listed the rest, had it not changed.
  const linked = saved.filter(({ circuit }) => circuit);
  const listsMost = 2 * untaken(linked).length < linked.length;

  for (const one of unmatched) {
    const wasSaved = isRepeat || (one.row.wasExported && lacking.length > 0);
    const alike = alikeTo(one, wasSaved || listsMost ? likelyOrFaint : likely);
    const others = wasSaved ? [...alikeTo(one, unlinked), ...anyLacking] : [];
    const candidates = unique([...alike, ...others]).slice(0, CANDIDATES_SHOWN);
    const given = answers.get(one.row.key);
    if (candidates.length === 0 && !wasSaved && given !== LEAVE_OUT) continue;
    const answer = one.saved?.id ?? ([IS_NEW, LEAVE_OUT].includes(given) ? given : null);
    one.question = { alike, candidates, answer };
  }
}

/** `[key, answer]` pairs that make each row the saved fixture most like it, or else leave it out. */
export function noneIsNew(questions) {
  const taken = new Set(questions.map(({ answer }) => answer));
  return questions.map(({ key, alike, answer }) => {
    const id = alike.find((one) => one.id === answer || !taken.has(one.id))?.id;
    taken.add(id);
    return [key, id ?? LEAVE_OUT];
  });
}
