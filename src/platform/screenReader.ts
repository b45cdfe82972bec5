import { AccessibilityInfo } from "react-native";

import type { ScreenReader } from "@/services/dependencies";

export const systemScreenReader: ScreenReader = {
  // Without `queue`, VoiceOver cuts a verdict off when the next message follows it.
  announce: (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
};
