import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";

import type { HapticEffect, Haptics } from "@/services/dependencies";

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  tick: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const expoHaptics: Haptics = {
  // A device without a vibration motor rejects, which the learner need not know.
  play: (effect) => void EFFECTS[effect]().catch(() => undefined),
};
