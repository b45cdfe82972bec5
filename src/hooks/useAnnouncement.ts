import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "./useServices";

/** Has a screen reader speak `message` whenever it changes. Covered screens stay mounted, and stay silent. */
export function useAnnouncement(message: string | null): void {
  const { screenReader, deviceState } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (message && isFocused && deviceState.getState().isScreenReaderOn) screenReader.announce(message);
  }, [message, isFocused, screenReader, deviceState]);
}
