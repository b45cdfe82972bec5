import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "./useServices";

/** Announces `message` whenever it changes, but only on the focused screen: the others stay mounted. */
export function useAnnouncement(message: string | null): void {
  const { screenReader, deviceState } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (message && isFocused && deviceState.getState().isScreenReaderOn) screenReader.announce(message);
  }, [message, isFocused, screenReader, deviceState]);
}
