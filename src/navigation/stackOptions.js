export const STACK_OPTIONS = {
  headerShown: false,
  animation: "slide_from_right",
  // From iOS 26 a rightward drag anywhere would mean Back, on the map and the strips of chips too.
  fullScreenGestureEnabled: false,
};
