import { useStore } from "zustand";

import { useServices } from "./useServices";

export function useIsClipPlaying(): boolean {
  return useStore(useServices().clipPlayer.state, ({ playingPath }) => playingPath !== null);
}
