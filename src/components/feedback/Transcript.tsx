import { StyleSheet, type TextStyle, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import type { ClipItem } from "@/data/packSchemas";
import { groupUnbreakableParts, splitTranscriptLine, type TranscriptPart } from "@/data/transcriptParts";
import { useLayout } from "@/hooks/useLayout";
import type { Tone } from "@/theme/colors";
import { FONTS } from "@/theme/typography";
import { useColors } from "@/theme/useColors";

type Props = { item: ClipItem; isCentered?: boolean };

/** A transcript of this length fits one line in the large font. */
export const SHORT_TRANSCRIPT_LENGTH = 30;

/** Keeps the longest unbreakable part of a number word within a small phone. */
const MAX_FONT_SCALE = 1.5;

/** Shows the value under each part of a number word. A conversation has one block per turn. */
export function Transcript({ item: { category, transcript }, isCentered }: Props) {
  const colors = useColors();
  const { isCompact } = useLayout();
  const tone = colors.categories[category];
  if (category !== "conversation") {
    const wordStyle = isCompact || transcript.length > SHORT_TRANSCRIPT_LENGTH ? styles.mediumWord : styles.largeWord;
    return <AnnotatedLine line={transcript} tone={tone} wordStyle={wordStyle} isCentered={isCentered} />;
  }
  return (
    <View style={styles.turns}>
      {transcript.split("\n").map((line, index) => (
        <View key={index} style={[styles.turn, { backgroundColor: index % 2 === 0 ? tone.tint : colors.control }]}>
          <AnnotatedLine line={line} tone={tone} />
        </View>
      ))}
    </View>
  );
}

type WordProps = { tone: Tone; wordStyle?: TextStyle; isCentered?: boolean };

function AnnotatedLine({ line, ...wordProps }: WordProps & { line: string }) {
  const { wordStyle, isCentered } = wordProps;
  const words = splitTranscriptLine(line);
  const valueList = words.flat().flatMap(({ text, value }) => (value === null ? [] : `${text} ${value}`));
  return (
    <View
      accessible
      role="group"
      aria-label={line}
      accessibilityHint={valueList.join(", ")}
      accessibilityLanguage="de-DE"
      style={[styles.wrappingRow, { columnGap: wordStyle ? 8 : 4 }, isCentered && styles.centered]}
    >
      {words.map((parts, index) =>
        parts.some(({ value }) => value !== null) ? (
          <NumberWord key={index} parts={parts} {...wordProps} />
        ) : (
          <AppText key={index} maxFontSizeMultiplier={MAX_FONT_SCALE} style={wordStyle}>
            {parts.map(({ text }) => text)}
          </AppText>
        ),
      )}
    </View>
  );
}

/** Moves to the next line as a whole if it fits there, and otherwise wraps between its parts. */
function NumberWord({ parts, tone, wordStyle, isCentered }: WordProps & { parts: TranscriptPart[] }) {
  return (
    <View style={[styles.wrappingRow, styles.word, isCentered && styles.centered]}>
      {groupUnbreakableParts(parts).map((group, groupIndex) => (
        <View key={groupIndex} style={styles.group}>
          {group.map(({ text, value }, index) => (
            <View key={index} style={styles.part}>
              <AppText variant="strong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={wordStyle}>
                {text}
              </AppText>
              <View style={[styles.rule, { backgroundColor: tone.fill }]} />
              {value !== null && (
                <AppText variant="chip" color={tone.text} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {value}
                </AppText>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const PART_GAP = 2;

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start" },
  centered: { justifyContent: "center" },
  word: { maxWidth: "100%", columnGap: PART_GAP },
  group: { flexDirection: "row", columnGap: PART_GAP },
  part: { alignItems: "center", paddingBottom: 2 },
  mediumWord: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  largeWord: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  rule: { alignSelf: "stretch", height: 2, borderRadius: 1, opacity: 0.35, marginBottom: 1 },
  turns: { gap: 6 },
  turn: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: 12 },
});
