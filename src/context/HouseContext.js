import { createContext, useContext } from "react";

export const HouseContext = createContext(null);

/** The open property, as describeHouse gives it. Every screen inside the property tabs has one. */
export const useHouse = () => useContext(HouseContext);
