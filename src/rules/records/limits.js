export const LIMITS = {
  propertyName: 80,
  name: 60,
  location: 120,
  notes: 2000,
  slots: 84,
  amps: 2000,
  watts: 1000000,
  backupMegabytes: 100,
};
