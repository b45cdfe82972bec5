import { createStore, type StoreApi } from "zustand/vanilla";

import type { DeviceState } from "@/services/dependencies";

/** A browser reveals neither volume, screen reader nor font scale, so the URL's query sets them. */
export function observeBrowserDeviceState(query: URLSearchParams): StoreApi<DeviceState> {
  const state = createStore<DeviceState>(() => ({
    isForeground: !document.hidden,
    isScreenReaderOn: query.has("screenReader"),
    isMuted: query.has("muted"),
    fontScale: Number(query.get("fontScale") ?? 1),
  }));
  document.addEventListener("visibilitychange", () => state.setState({ isForeground: !document.hidden }));
  return state;
}
