import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

// A device without haptics is no reason to fail a save.
export const hapticTick = () => impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});
