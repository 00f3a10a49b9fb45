// A browser scrolls the page clear of its keyboard.
export const useKeyboardHeight = () => 0;
