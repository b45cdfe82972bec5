import { createContext, useContext } from "react";

import { type Colors, LIGHT_COLORS } from "./colors";

export const ColorsContext = createContext(LIGHT_COLORS);

export function useColors(): Colors {
  return useContext(ColorsContext);
}
