import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";

import type { HapticEffect, Haptics } from "@/services/dependencies";

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  tick: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const expoHaptics: Haptics = {
  // A failed vibration is not worth a message.
  play: (effect) => void EFFECTS[effect]().catch(() => undefined),
};
