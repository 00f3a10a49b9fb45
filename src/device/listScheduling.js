// Phones draw a list's further rows promptly by themselves.
export const drawListsPromptly = () => {};
