import { nameKey } from "../text/text.js";

// Whole labels only: a range hood, a gas dryer and a hair dryer are all on one pole.
const USUALLY_TWO_POLES =
  /^(electric )?(range|stove|(wall )?oven|cooktop|(clothes )?dryer|water heater|air conditioner|central air|heat pump|(car|ev) charger|hot tub|well pump|sub-?panel)$/;

export const suggestsTwoPoles = (label) => USUALLY_TWO_POLES.test(nameKey(label));
