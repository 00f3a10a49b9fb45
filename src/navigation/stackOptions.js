export const STACK_OPTIONS = { headerShown: false, animation: "slide_from_right" };
