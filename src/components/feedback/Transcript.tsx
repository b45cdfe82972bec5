import { StyleSheet, type TextStyle, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import type { ClipItem } from "@/data/packSchemas";
import { splitTranscriptLine } from "@/data/transcriptParts";
import { useLayout } from "@/hooks/useLayout";
import type { Tone } from "@/theme/colors";
import { FONTS } from "@/theme/typography";
import { useColors } from "@/theme/useColors";

type Props = { item: ClipItem; isCentered?: boolean };

/** Shows the value under each part of a number word. A conversation has one block per turn. */
export function Transcript({ item, isCentered }: Props) {
  const colors = useColors();
  const { isCompact } = useLayout();
  const tone = colors.categories[item.category];
  if (item.category !== "conversation") {
    return (
      <AnnotatedLine
        line={item.transcript}
        tone={tone}
        wordStyle={isCompact ? styles.mediumWord : styles.largeWord}
        isCentered={isCentered}
      />
    );
  }
  return (
    <View style={styles.turns}>
      {item.transcript.split("\n").map((line, index) => (
        <View key={index} style={[styles.turn, { backgroundColor: index % 2 === 0 ? tone.tint : colors.control }]}>
          <AnnotatedLine line={line} tone={tone} />
        </View>
      ))}
    </View>
  );
}

type LineProps = { line: string; tone: Tone; wordStyle?: TextStyle; isCentered?: boolean };

/** Each part is its own box, so that a long number word wraps between parts. */
function AnnotatedLine({ line, tone, wordStyle, isCentered }: LineProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={line}
      accessibilityLanguage="de-DE"
      style={[styles.line, isCentered && styles.centered]}
    >
      {splitTranscriptLine(line).flatMap((parts, wordIndex) =>
        parts.map(({ text, value }, partIndex) => {
          const key = `${wordIndex}-${partIndex}`;
          const spacing = { marginRight: partIndex < parts.length - 1 ? 2 : wordStyle ? 7 : 4 };
          if (parts.every((part) => part.value === null)) {
            return (
              <AppText key={key} maxFontSizeMultiplier={MAX_FONT_SCALE} style={[wordStyle, spacing]}>
                {text}
              </AppText>
            );
          }
          return (
            <View key={key} style={[styles.part, spacing]}>
              <AppText variant="strong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={wordStyle}>
                {text}
              </AppText>
              <View style={[styles.rule, { backgroundColor: tone.fill }]} />
              <AppText variant="chip" color={tone.text} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {value}
              </AppText>
            </View>
          );
        }),
      )}
    </View>
  );
}

/** Keeps the longest part of a number word within a small phone. */
const MAX_FONT_SCALE = 1.5;

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", marginRight: -4 },
  centered: { justifyContent: "center" },
  part: { alignItems: "center", paddingBottom: 2 },
  mediumWord: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  largeWord: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  rule: { alignSelf: "stretch", height: 2, borderRadius: 1, opacity: 0.35, marginBottom: 1 },
  turns: { gap: 6 },
  turn: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: 12 },
});
