import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { PreviewIcon } from "@/components/common/PreviewIcon";
import { Touchable } from "@/components/common/Touchable";
import type { GuideExample } from "@/data/guides";
import type { Category } from "@/data/packSchemas";
import { splitTranscriptLine } from "@/data/transcriptParts";
import { useClipPreview } from "@/hooks/useClipPreview";
import { CARD_PADDING } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";

/** `itemId` is undefined while the pack is not installed. */
type Props = { example: GuideExample; category: Category; itemId: string | undefined };

/** Lets a long number word wrap between its parts. */
function insertBreakPoints(german: string): string {
  return splitTranscriptLine(german)
    .map((parts) => parts.map(({ text }) => text).join("\u200b"))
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
        <AppText variant="strong">{insertBreakPoints(german)}</AppText>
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
