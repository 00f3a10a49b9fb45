import { useDispatch } from "react-redux";

import { useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { openWalkdown } from "../../store/walkdownThunks.js";

/** `start()` opens or resumes the walkdown; `start({ circuitId, ticks })` opens it on one circuit. */
export function useStartWalkdown() {
  const { id: propertyId } = useHouse();
  const dispatch = useDispatch();
  const openDetail = useOpenDetail();
  return (target) => {
    dispatch(openWalkdown({ propertyId, ...target }));
    openDetail("Walkdown");
  };
}
