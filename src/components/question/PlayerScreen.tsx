import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/common/AppText";
import { FocusedStatusBar } from "@/components/common/FocusedStatusBar";
import { IconButton } from "@/components/common/IconButton";
import { ProgressBar } from "@/components/common/ProgressBar";
import { StorageNotice } from "@/components/common/StorageNotice";
import { ToastHost } from "@/components/common/ToastHost";
import { useAppNavigation } from "@/components/navigation/routes";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { ON_PLAYER_COLORS, type Palette } from "@/theme/colors";
import { CENTERED_COLUMN, SCREEN_MARGIN } from "@/theme/metrics";
import { TABULAR_FIGURES } from "@/theme/typography";

type Props = { palette: Palette; title?: string; position?: { number: number; count: number }; children?: ReactNode };

const { text, track } = ON_PLAYER_COLORS;

/** The full-bleed frame of drills, exams and summaries. */
export function PlayerScreen({ palette, title, position, children }: Props) {
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const positionText = position && `Question ${position.number} of ${position.count}`;
  useAnnouncement(positionText ?? null);
  return (
    <View style={[styles.screen, { backgroundColor: palette.player, paddingTop: top }]}>
      <FocusedStatusBar barStyle="light" />
      {title !== undefined && (
        <View style={styles.header}>
          <View style={styles.side}>
            <IconButton icon="close" label="Close" size={22} color={text} onPress={() => navigation.goBack()} />
          </View>
          <AppText
            variant="heading"
            role="heading"
            color={text}
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            style={styles.title}
          >
            {title}
          </AppText>
          <AppText variant="strong" color={text} maxFontSizeMultiplier={1.15} style={[styles.side, styles.position]}>
            {position && `${position.number} / ${position.count}`}
          </AppText>
        </View>
      )}
      {position && positionText && (
        <View style={styles.progress}>
          <ProgressBar
            label={positionText}
            fraction={position.number / position.count}
            color={text}
            trackColor={track}
          />
        </View>
      )}
      <StorageNotice />
      {children}
      <ToastHost position={{ top }} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { ...CENTERED_COLUMN, flexDirection: "row", alignItems: "center", paddingHorizontal: 8 },
  side: { width: 76 },
  title: { flex: 1 },
  position: { ...TABULAR_FIGURES, textAlign: "right", paddingRight: SCREEN_MARGIN - 8 },
  progress: { ...CENTERED_COLUMN, paddingHorizontal: SCREEN_MARGIN },
});
