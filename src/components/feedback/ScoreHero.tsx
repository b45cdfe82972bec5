import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Confetti } from "@/components/common/Confetti";
import { ProgressRing } from "@/components/common/ProgressRing";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLayout } from "@/hooks/useLayout";
import { ON_PLAYER_COLORS } from "@/theme/colors";

/** `verdict` is German, and `children` form the line beneath it. */
type Props = { value: string; caption: string; fraction: number; verdict: string; children: ReactNode };

const { text, track, highlight } = ON_PLAYER_COLORS;

/** The score of a drill or an exam, on a player background. */
export function ScoreHero({ value, caption, fraction, verdict, children }: Props) {
  const { isCompact } = useLayout();
  const isPerfect = fraction === 1;
  useAnnouncement(`Finished: ${value} ${caption}`);
  return (
    <View style={[styles.hero, isCompact && styles.compactHero]}>
      <View style={styles.ring}>
        <ProgressRing
          label={`${value} ${caption}`}
          fraction={fraction}
          size={isCompact ? 116 : 160}
          strokeWidth={isCompact ? 9 : 12}
          color={isPerfect ? highlight : text}
          trackColor={track}
        >
          <AppText variant="display" color={text} style={isCompact && styles.compactValue}>
            {value}
          </AppText>
          <AppText color={text} maxFontSizeMultiplier={1.1}>
            {caption}
          </AppText>
        </ProgressRing>
        {isPerfect && <Confetti />}
      </View>
      <AppText variant="screenTitle" role="heading" color={text} isGerman isCentered maxFontSizeMultiplier={1.1}>
        {verdict}
      </AppText>
      <View style={styles.line}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 16,
    paddingVertical: 24,
  },
  compactHero: { gap: 0, paddingVertical: 14 },
  ring: { marginBottom: 8 },
  compactValue: { fontSize: 30, lineHeight: 34 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center" },
});
