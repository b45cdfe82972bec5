import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/common/AppText";

import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLayout } from "@/hooks/useLayout";
import { useServices } from "@/hooks/useServices";
import { ON_PLAYER_COLORS } from "@/theme/colors";
import { CENTERED_COLUMN, MIN_TOUCH_SIZE, SCREEN_MARGIN } from "@/theme/metrics";

import { Waveform } from "./Waveform";

type Props = {
  promptText: string | null;
  replay: { label: string; onPress: () => void; disabled?: boolean };
  /** The play button or the countdown. */
  center: ReactNode;
  footer?: ReactNode;
};

const { text, highlight, onHighlight } = ON_PLAYER_COLORS;
const VOLUME_HINT = "Turn up the volume";

export function PlayerControls({ promptText, replay, center, footer }: Props) {
  const { isCompact } = useLayout();
  const isMuted = useStore(useServices().deviceState, (device) => device.isMuted);
  return (
    <ScrollView bounces={false} contentContainerStyle={[styles.content, isCompact && styles.compactContent]}>
      {promptText !== null && (
        <AppText
          variant={isCompact ? "strong" : "title"}
          color={text}
          isGerman
          isCentered
          maxFontSizeMultiplier={1.2}
          style={!isCompact && styles.prompt}
        >
          {promptText}
        </AppText>
      )}
      <View style={styles.transport}>
        <Touchable {...replay} style={[styles.side, replay.disabled && styles.disabled]}>
          <Icon name="replay" size={isCompact ? 20 : 24} color={text} />
          <AppText variant="chip" color={text} isCentered maxFontSizeMultiplier={1.1}>
            {replay.label}
          </AppText>
        </Touchable>
        {center}
        <View style={styles.side}>{isMuted ? <VolumeHint /> : <Waveform />}</View>
      </View>
      {footer}
    </ScrollView>
  );
}

function VolumeHint() {
  useAnnouncement(VOLUME_HINT);
  return (
    <View style={styles.hint}>
      <Icon name="muted" size={14} color={onHighlight} />
      <AppText variant="chip" color={onHighlight} isCentered maxFontSizeMultiplier={1.1}>
        {VOLUME_HINT}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CENTERED_COLUMN,
    maxWidth: 440,
    flexGrow: 1,
    justifyContent: "center",
    gap: 16,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  compactContent: { gap: 5, paddingVertical: 4 },
  hint: {
    maxWidth: 94,
    alignItems: "center",
    paddingHorizontal: 8,
    paddingTop: 6,
    paddingBottom: 2,
    borderRadius: 12,
    backgroundColor: highlight,
  },
  prompt: { fontSize: 20, lineHeight: 26 },
  transport: { flexDirection: "row", alignItems: "center", gap: 4 },
  side: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center", gap: 3 },
  disabled: { opacity: 0.45 },
});
