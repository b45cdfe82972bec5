import { AccessibilityInfo, AppState, Dimensions } from "react-native";
import { addVolumeListener, getVolume } from "react-native-volume-manager";

import { FIRST_VOLUME_READ_DELAY_MS, observeDeviceState } from "../deviceState";

jest.mock("react-native", () => ({
  AccessibilityInfo: { addEventListener: jest.fn(), isScreenReaderEnabled: async () => false },
  AppState: { currentState: "active", addEventListener: jest.fn() },
  Dimensions: { get: () => ({ fontScale: 1 }), addEventListener: jest.fn() },
}));
jest.mock("react-native-volume-manager", () => ({ addVolumeListener: jest.fn(), getVolume: jest.fn() }));

/** Calls the listener that was passed to `subscribe`. */
async function emitEvent(subscribe: unknown, event: unknown) {
  (subscribe as jest.Mock).mock.calls[0].at(-1)(event);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  jest.mocked(getVolume).mockResolvedValue({ volume: 0 });
});
afterEach(() => jest.useRealTimers());

test("reads the volume only after the launch delay", async () => {
  const state = observeDeviceState();
  await jest.advanceTimersByTimeAsync(FIRST_VOLUME_READ_DELAY_MS - 1);
  expect(state.getState().isMuted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(state.getState().isMuted).toBe(true);
});

test.each([
  ["the iOS volume", { volume: 0 }, true],
  ["the Android media volume", { volume: 0, type: "music" }, true],
  ["the Android ring volume", { volume: 0, type: "ring" }, false],
])("when %s drops to 0 (%j), isMuted is %s", async (_name, event, expectedIsMuted) => {
  const state = observeDeviceState();
  await emitEvent(addVolumeListener, event);
  expect(state.getState().isMuted).toBe(expectedIsMuted);
});

test("reads the volume on return to the foreground", async () => {
  const state = observeDeviceState();
  await emitEvent(AppState.addEventListener, "active");
  expect(state.getState().isMuted).toBe(true);
});

test.each([
  ["background", false],
  ["inactive", true],
])("in the app state %s, isForeground is %s", async (status, expectedIsForeground) => {
  const state = observeDeviceState();
  await emitEvent(AppState.addEventListener, status);
  expect(state.getState().isForeground).toBe(expectedIsForeground);
});

test("follows the screen reader", async () => {
  const state = observeDeviceState();
  await jest.advanceTimersByTimeAsync(0);
  await emitEvent(AccessibilityInfo.addEventListener, true);
  expect(state.getState().isScreenReaderOn).toBe(true);
});

test("follows the font scale", async () => {
  const state = observeDeviceState();
  await emitEvent(Dimensions.addEventListener, { window: { fontScale: 2 } });
  expect(state.getState().fontScale).toBe(2);
});
