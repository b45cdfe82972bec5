import { useState } from "react";

import { useServices } from "./useServices";

export const DOUBLE_TAP_MS = 300;

/** For a button that appears where another was just pressed: ignores the second half of a double tap. */
export function useDoubleTapGuard(onPress: () => void): () => void {
  const { clock } = useServices();
  const [mountMs] = useState(() => clock.getMonotonicMs());
  return () => {
    if (clock.getMonotonicMs() - mountMs >= DOUBLE_TAP_MS) onPress();
  };
}
