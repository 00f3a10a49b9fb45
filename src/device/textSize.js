import { useWindowDimensions } from "react-native";

// Phones scale text by themselves.
export const textUnit = (size) => size;

export const useTextScale = () => useWindowDimensions().fontScale;
