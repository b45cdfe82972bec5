import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader speak `message` whenever it changes. Covered screens stay mounted, and stay silent. */
export function useAnnouncement(message: string | null): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    // Without `queue`, VoiceOver cuts a verdict off when the next message follows it.
    // React Native for Web lacks the method.
    if (message && isFocused) AccessibilityInfo.announceForAccessibilityWithOptions?.(message, { queue: true });
  }, [message, isFocused]);
}
