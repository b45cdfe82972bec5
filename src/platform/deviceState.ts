import { AccessibilityInfo, AppState, Dimensions } from "react-native";
import { addVolumeListener, getVolume } from "react-native-volume-manager";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { DeviceState } from "@/services/dependencies";

/** Follows the device for the lifetime of the process. */
export function observeDeviceState(): StoreApi<DeviceState> {
  const state = createStore<DeviceState>(() => ({
    isForeground: AppState.currentState !== "background",
    isScreenReaderOn: false,
    isMuted: false,
    fontScale: Dimensions.get("window").fontScale,
  }));
  const setVolume = ({ volume }: { volume: number }) => state.setState({ isMuted: volume === 0 });
  const setScreenReader = (isScreenReaderOn: boolean) => state.setState({ isScreenReaderOn });

  AppState.addEventListener("change", (status) => {
    // "inactive" covers the Control Center, where the learner may be turning up the volume.
    state.setState({ isForeground: status !== "background" });
    if (status === "active") void getVolume().then(setVolume);
  });
  addVolumeListener(setVolume);
  void getVolume().then(setVolume);
  AccessibilityInfo.addEventListener("screenReaderChanged", setScreenReader);
  void AccessibilityInfo.isScreenReaderEnabled().then(setScreenReader);
  Dimensions.addEventListener("change", ({ window }) => state.setState({ fontScale: window.fontScale }));
  return state;
}
