import * as v from "valibot";

import { RESULTS } from "../evidence/observations.js";
import { PROTECTIONS, UNLABELLED } from "../panel/circuitText.js";
import { NUMBERINGS, ODD_EVEN } from "../panel/numbering.js";
import { HALVES } from "../panel/slots.js";
import { SERVICE_TYPES } from "../panel/voltage.js";
import { FIXTURE_KINDS } from "../rooms/fixtures.js";
import { cleanLine, cleanText } from "../text/text.js";
import { InputError } from "./inputError.js";
import { LIMITS } from "./limits.js";
import { typedNumber, typedWatts } from "./measures.js";

// What each record's fields may hold, declared once for forms, import and restore.
// Numbers may arrive as the text that was typed.

const atMost = (length) => v.maxLength(length, `Use ${length} characters or fewer.`);

const line = (length) => v.pipe(v.optional(v.string(), ""), v.transform(cleanLine), atMost(length));

const name = (length, missing) => v.pipe(line(length), v.nonEmpty(missing));

const paragraph = v.pipe(v.nullish(v.string(), ""), v.transform(cleanText), atMost(LIMITS.notes));

const link = v.pipe(
  v.nullish(v.string(), ""),
  v.transform((id) => id || null),
);

function number({ min, max, step, optional, read = typedNumber }, message) {
  const allowed = (value) =>
    value === null
      ? Boolean(optional)
      : typeof value === "number" && value >= min && value <= max && (!step || value % step === 0);
  return v.pipe(v.nullish(v.unknown(), null), v.transform(read), v.check(allowed, message));
}

export const propertyFields = v.object({
  name: name(LIMITS.propertyName, "Enter a name for the property."),
});

export const panelFields = v.object({
  name: name(LIMITS.name, "Enter a name for the panel."),
  location: line(LIMITS.location),
  slotCount: number(
    { min: 2, max: LIMITS.slots, step: 2 },
    `Enter an even number of slots from 2 to ${LIMITS.slots}.`,
  ),
  serviceType: v.picklist(Object.keys(SERVICE_TYPES), "Choose a service type."),
  mainAmps: number(
    { min: 1, max: LIMITS.amps, step: 1, optional: true },
    `Enter whole amps from 1 to ${LIMITS.amps}, or leave it blank.`,
  ),
  numbering: v.optional(v.picklist(Object.keys(NUMBERINGS), "Choose a numbering."), ODD_EVEN),
  upsideDown: v.optional(v.boolean(), false),
  feederCircuitId: link,
});

export const circuitFields = v.pipe(
  v.object({
    label: v.pipe(
      line(LIMITS.name),
      v.transform((label) => label || UNLABELLED),
    ),
    startSlot: number({ min: 1, max: Infinity, step: 1 }, "Enter the slot’s number, such as 7."),
    startHalf: v.pipe(link, v.nullable(v.picklist(HALVES, "Choose the whole slot, A or B."))),
    poles: number({ min: 1, max: 3, step: 1 }, "Choose 1, 2 or 3 poles."),
    amps: number(
      { min: 1, max: LIMITS.amps, optional: true },
      `Enter amps from 1 to ${LIMITS.amps}, or leave it blank.`,
    ),
    protection: v.pipe(
      link,
      v.nullable(v.picklist(Object.keys(PROTECTIONS), "Choose GFCI, AFCI, both or none.")),
    ),
    voltage: number({ min: 1, max: Infinity }, "Choose a voltage."),
    multiWire: v.optional(v.boolean(), false),
    notes: paragraph,
  }),
  v.transform((circuit) => ({ ...circuit, multiWire: circuit.multiWire && circuit.poles === 2 })),
);

export const roomFields = v.object({ name: name(LIMITS.name, "Enter a name for the room.") });

export const fixtureFields = v.object({
  name: name(LIMITS.name, "Enter a name for the fixture."),
  roomId: link,
  kind: v.optional(v.picklist(Object.keys(FIXTURE_KINDS), "Choose a type."), "other"),
  watts: number(
    { min: 0, max: LIMITS.watts, optional: true, read: typedWatts },
    `Enter watts as a number from 0 to ${LIMITS.watts}, or leave it blank.`,
  ),
  important: v.optional(v.boolean(), false),
  circuitId: link,
  fedByBoth: v.optional(v.boolean(), false),
  note: paragraph,
});

export const namedFixtureFields = v.object({
  name: fixtureFields.entries.name,
  roomName: line(LIMITS.name),
});

export const areaFields = v.object({ name: name(LIMITS.name, "Enter a name for the area.") });

export const resultFields = v.object({
  result: v.picklist(RESULTS, "Choose what you saw."),
  note: v.pipe(
    paragraph,
    v.transform((note) => note || null),
  ),
});

/** The cleaned fields, or an InputError with the first message for each bad one. */
export function readFields(schema, input) {
  const { success, output, issues } = v.safeParse(schema, input, { abortPipeEarly: true });
  if (success) return output;
  throw new InputError(
    Object.fromEntries(issues.map((issue) => [v.getDotPath(issue) ?? "root", issue.message])),
  );
}
