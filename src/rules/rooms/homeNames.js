// General names for North American homes.

export const DEVICES_BY_KIND = {
  outlet: ["Outlet", "Counter outlet", "GFCI outlet", "Floor outlet"],
  light: [
    "Ceiling light",
    "Lamp",
    "Ceiling fan",
    "Recessed lights",
    "Wall light",
    "Closet light",
    "Cabinet lights",
    "Vanity light",
    "Stair light",
    "Porch light",
    "Floodlight",
    "Chandelier",
  ],
  appliance: [
    "Refrigerator",
    "Freezer",
    "Range",
    "Oven",
    "Cooktop",
    "Range hood",
    "Microwave",
    "Dishwasher",
    "Disposal",
    "Toaster",
    "Kettle",
    "Coffee maker",
    "Washer",
    "Dryer",
    "Water heater",
    "Furnace",
    "Boiler",
    "Heat pump",
    "Air conditioner",
    "Baseboard heater",
    "Space heater",
    "Dehumidifier",
    "Sump pump",
    "Well pump",
    "Pool pump",
    "Hot tub",
    "Exhaust fan",
    "Attic fan",
    "Hair dryer",
    "TV",
    "Computer",
    "Printer",
    "Router",
    "Garage door opener",
    "Car charger",
    "Medical equipment",
    "Oxygen concentrator",
    "CPAP machine",
  ],
  other: ["Smoke alarm", "Carbon monoxide alarm", "Security alarm", "Doorbell"],
};

/** Offered before a property's first walkdown. These start out important wherever they are added. */
export const MUST_NOT_LOSE_POWER = [
  "Medical equipment",
  "Oxygen concentrator",
  "CPAP machine",
  "Refrigerator",
  "Freezer",
  "Sump pump",
  "Security alarm",
  "Smoke alarm",
];

export const IMPORTANT_DEVICES = [...MUST_NOT_LOSE_POWER, "Carbon monoxide alarm"];

export const ROOM_NAMES = [
  "Kitchen",
  "Living room",
  "Dining room",
  "Main bedroom",
  "Bedroom",
  "Bathroom",
  "Hallway",
  "Laundry",
  "Basement",
  "Garage",
  "Outside",
  "Office",
  "Guest room",
  "Guest bathroom",
  "Family room",
  "Entry",
  "Attic",
  "Utility room",
  "Shed",
];

export const ANY_ROOM_DEVICES = ["Outlet", "Ceiling light", "Lamp", "Ceiling fan", "Smoke alarm"];

/** The first entry whose pattern is in a room's name gives the devices that suit it. */
export const DEVICES_BY_ROOM = [
  [
    /kitchen|pantry/,
    [
      "Counter outlet",
      "Ceiling light",
      "Refrigerator",
      "Range",
      "Microwave",
      "Dishwasher",
      "Disposal",
      "Range hood",
      "Cabinet lights",
      "Toaster",
      "Kettle",
      "Coffee maker",
      "Oven",
      "Outlet",
    ],
  ],
  [
    /bath|powder|toilet|ensuite/,
    ["Outlet", "Ceiling light", "Vanity light", "Exhaust fan", "Hair dryer"],
  ],
  [
    /bed|guest|nursery/,
    [
      ...ANY_ROOM_DEVICES,
      "Closet light",
      "TV",
      "Space heater",
      "Oxygen concentrator",
      "CPAP machine",
    ],
  ],
  [
    /living|family|\bden\b|lounge/,
    [...ANY_ROOM_DEVICES, "TV", "Router", "Recessed lights", "Air conditioner"],
  ],
  [/dining/, ["Outlet", "Ceiling light", "Chandelier", "Lamp", "Wall light"]],
  [/office|study/, [...ANY_ROOM_DEVICES, "Computer", "Printer", "Router"]],
  [
    /hall|stair|entry|foyer|landing/,
    [
      "Ceiling light",
      "Outlet",
      "Stair light",
      "Closet light",
      "Smoke alarm",
      "Carbon monoxide alarm",
      "Security alarm",
      "Doorbell",
    ],
  ],
  [/laundry/, ["Washer", "Dryer", "Outlet", "Ceiling light", "Exhaust fan", "Water heater"]],
  [
    /basement|utility|cellar|crawl|mechanical/,
    [
      "Outlet",
      "Ceiling light",
      "Furnace",
      "Water heater",
      "Sump pump",
      "Freezer",
      "Dehumidifier",
      "Boiler",
      "Well pump",
      "Smoke alarm",
      "Doorbell",
    ],
  ],
  [
    /garage|shed|shop|barn/,
    ["Outlet", "Ceiling light", "Garage door opener", "Car charger", "Freezer", "GFCI outlet"],
  ],
  [
    /outside|outdoor|porch|yard|patio|deck|garden/,
    ["Outlet", "Porch light", "Floodlight", "Air conditioner", "Heat pump", "Pool pump", "Hot tub"],
  ],
  [/attic|loft/, ["Ceiling light", "Outlet", "Attic fan", "Smoke alarm"]],
];

export const CIRCUIT_LABELS = [
  "Spare",
  "Lights",
  "Outlets",
  "Kitchen counters",
  "Range",
  "Dryer",
  "Water heater",
  "Air conditioner",
  "Furnace",
  "Refrigerator",
  "Dishwasher",
  "Microwave",
  "Washer",
  "Bathroom outlets",
  "Smoke alarms",
  "Sump pump",
];

const ANY_ROOM_SPOTS = ["by the door", "under the window", "in the corner", "on the far wall"];

/** Where an outlet may be. The first pattern that is in the room's name counts. */
export const SPOTS_BY_ROOM = [
  [
    /kitchen|pantry/,
    [
      "left of the sink",
      "right of the sink",
      "by the stove",
      "on the island",
      "by the fridge",
      "by the door",
    ],
  ],
  [
    /bath|powder|toilet|ensuite/,
    ["left of the sink", "right of the sink", "by the mirror", "by the door"],
  ],
  [/bed|guest|nursery/, ["left of the bed", "right of the bed", ...ANY_ROOM_SPOTS]],
  [/living|family|\bden\b|lounge/, ["behind the TV", "behind the sofa", ...ANY_ROOM_SPOTS]],
  [/office|study/, ["under the desk", ...ANY_ROOM_SPOTS]],
  [/laundry/, ["behind the washer", "by the sink", ...ANY_ROOM_SPOTS]],
  [
    /garage|shed|shop|barn|basement|cellar/,
    ["at the workbench", "on the ceiling", ...ANY_ROOM_SPOTS],
  ],
  [
    /outside|outdoor|porch|yard|patio|deck|garden/,
    ["at the front", "at the back", "on the side wall", "by the door"],
  ],
  [/^/, ANY_ROOM_SPOTS],
];
