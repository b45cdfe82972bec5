import { AccessibilityInfo, AppState, Dimensions } from "react-native";
import { addVolumeListener, getVolume, type VolumeResult } from "react-native-volume-manager";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { DeviceState } from "@/services/dependencies";

/** On iOS, getVolume() reads a hidden slider that holds 0 until the system has set it. */
export const FIRST_VOLUME_READ_DELAY_MS = 1000;

/** Follows the device for the lifetime of the process. */
export function observeDeviceState(): StoreApi<DeviceState> {
  const state = createStore<DeviceState>(() => ({
    isForeground: AppState.currentState !== "background",
    isScreenReaderOn: false,
    isMuted: false,
    fontScale: Dimensions.get("window").fontScale,
  }));
  // Android also reports the ring, alarm and call volumes. iOS and getVolume() give no type.
  const setVolume = ({ volume, type = "music" }: VolumeResult) => {
    if (type === "music") state.setState({ isMuted: volume === 0 });
  };
  const readVolume = () => void getVolume().then(setVolume);
  const setScreenReader = (isScreenReaderOn: boolean) => state.setState({ isScreenReaderOn });

  AppState.addEventListener("change", (status) => {
    // "inactive" covers the Control Center, where the learner may be turning up the volume.
    state.setState({ isForeground: status !== "background" });
    // Neither platform reports a volume change that happens in the background.
    if (status === "active") readVolume();
  });
  addVolumeListener(setVolume);
  setTimeout(readVolume, FIRST_VOLUME_READ_DELAY_MS);
  AccessibilityInfo.addEventListener("screenReaderChanged", setScreenReader);
  void AccessibilityInfo.isScreenReaderEnabled().then(setScreenReader);
  Dimensions.addEventListener("change", ({ window }) => state.setState({ fontScale: window.fontScale }));
  return state;
}
