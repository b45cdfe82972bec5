import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useStore } from "zustand";

import type { Category } from "@/data/packSchemas";
import { CLIP_UNAVAILABLE_TOAST } from "@/services/toasts";
import { SETTINGS_RECORD } from "@/storage/records";

import { useServices } from "./useServices";

/** Stops a preview when the screen loses focus. Call it once in each screen that has previews. */
export function useStopClipOnBlur(): void {
  const { clipPlayer } = useServices();
  useFocusEffect(useCallback(() => () => clipPlayer.stop(), [clipPlayer]));
}

/** Plays one item of an installed pack outside a drill. */
export function useClipPreview(category: Category, itemId: string | undefined) {
  const { packLibrary, clipPlayer, records, toasts } = useServices();
  const navigation = useNavigation();
  const [audioPath, setAudioPath] = useState<string>();
  const isPlaying = useStore(clipPlayer.state, ({ playingPath }) => playingPath === audioPath);

  async function togglePlayback() {
    if (isPlaying) return clipPlayer.stop();
    const clip = (await packLibrary.loadClips(category)).find(({ item }) => item.id === itemId);
    const { defaultSpeed } = await records.read(SETTINGS_RECORD);
    // The first read of a manifest is slow, and a late play would interrupt the clip of the next screen.
    if (!navigation.isFocused()) return;
    setAudioPath(clip?.audioPath);
    if (!clip || (await clipPlayer.play(clip.audioPath, defaultSpeed)) === "failed")
      toasts.show(CLIP_UNAVAILABLE_TOAST);
  }

  return { isPlaying, togglePlayback: () => void togglePlayback() };
}
