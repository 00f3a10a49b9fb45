import { InteractionManager } from "react-native";

// Lists otherwise draw further rows in idle callbacks, which Chromium can hold back until the next
// frame, leaving a list cut short. With a deadline they use timers.
export const drawListsPromptly = () => InteractionManager.setDeadline(8);
