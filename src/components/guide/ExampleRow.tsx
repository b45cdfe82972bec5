import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { PreviewIcon } from "@/components/common/PreviewIcon";
import { Touchable } from "@/components/common/Touchable";
import type { GuideExample } from "@/data/guides";
import type { Category } from "@/data/packSchemas";
import { groupUnbreakableParts, splitTranscriptLine } from "@/data/transcriptParts";
import { useClipPreview } from "@/hooks/useClipPreview";
import { CARD_PADDING } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";

/** `itemId` is undefined while the pack is not installed. */
type Props = { example: GuideExample; category: Category; itemId: string | undefined };

/** Inserts soft hyphens, at which a long number word can wrap. */
function insertBreakPoints(german: string): string {
  return splitTranscriptLine(german)
    .map((parts) =>
      groupUnbreakableParts(parts)
        .map((group) => group.map(({ text }) => text).join(""))
        .join("\u00ad"),
    )
    .join(" ");
}

export function ExampleRow({ example: { german, answer }, category, itemId }: Props) {
  const tone = useColors().categories[category];
  const { isPlaying, togglePlayback } = useClipPreview(category, itemId);
  return (
    <Touchable
      label={`${german}: ${answer}`}
      accessibilityLanguage="de-DE"
      disabled={itemId === undefined}
      onPress={togglePlayback}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="strong" android_hyphenationFrequency="normal">
          {insertBreakPoints(german)}
        </AppText>
        <AppText variant="strong" color={tone.text}>
          {answer}
        </AppText>
      </View>
      {itemId !== undefined && <PreviewIcon isPlaying={isPlaying} tone={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: CARD_PADDING, paddingVertical: 9 },
  text: { flex: 1 },
});
