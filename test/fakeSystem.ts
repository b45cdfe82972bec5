import { BackHandler } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners = new Set<BackListener>();

/** Controls the parts of the system that the app reaches through React Native instead of its dependencies. */
export function installFakeSystem(): void {
  beforeEach(() => {
    setReduceMotion(false);

    jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, listener) => {
      backListeners.add(listener);
      return { remove: () => void backListeners.delete(listener) };
    });
  });
}

/** Applies to the components that render afterwards. */
export function setReduceMotion(isOn: boolean): void {
  jest.mocked(useReducedMotion).mockReturnValue(isOn);
}

/** Like Android, calls the newest listener first and stops at the one that handles the event. */
export function emitHardwareBack(): void {
  [...backListeners].reverse().some((listener) => listener({ type: "hardwareBackPress", timeStamp: Date.now() }));
}
