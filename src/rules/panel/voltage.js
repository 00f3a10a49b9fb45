export const SERVICE_TYPES = {
  split_120_240: { name: "120/240 V split-phase", volts: "120/240 V", poles: [1, 2, 3] },
  single_120: { name: "120 V single", volts: "120 V", poles: [1] },
};

export const SERVICE_OPTIONS = Object.entries(SERVICE_TYPES).map(([value, { name }]) => ({
  value,
  label: name,
}));

// The first of each is the default.
const VOLTAGES_BY_POLES = { 1: [120], 2: [240, 208], 3: [208] };

export const COMMON_AMPS = [15, 20, 25, 30, 40, 50, 60, 70, 100];

export const polesFor = (panel) => SERVICE_TYPES[panel.serviceType].poles;

export const voltagesFor = (poles) => VOLTAGES_BY_POLES[poles];

export const defaultVoltage = (poles) => voltagesFor(poles)[0];

/** What an electrician would want said beside a circuit's figures. */
export const voltageNotes = ({ poles, voltage }) =>
  [
    voltage === 208 &&
      "120/240 V service does not supply 208 V. The panel’s nameplate is worth a look.",
    poles === 3 && "The current shown is W ÷ V, which overstates a balanced three-phase load.",
  ].filter(Boolean);
