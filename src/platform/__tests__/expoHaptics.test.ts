import { impactAsync, notificationAsync } from "expo-haptics";

import { expoHaptics } from "../expoHaptics";

jest.mock("expo-haptics", () => ({
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: { Light: "light" },
  NotificationFeedbackType: { Success: "success", Error: "error" },
}));

test("plays a tick as a light impact", () => {
  expoHaptics.play("tick");
  expect(impactAsync).toHaveBeenLastCalledWith("light");
});

test.each(["success", "error"] as const)("plays %s as a notification of that type", (effect) => {
  expoHaptics.play(effect);
  expect(notificationAsync).toHaveBeenLastCalledWith(effect);
});
