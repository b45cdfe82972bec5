import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import type { AnswerFormat } from "@/data/answerFormats";
import { useLayout } from "@/hooks/useLayout";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";

import { usePadMetrics } from "./padMetrics";

type Props = { format: AnswerFormat; text: string; accentColor: string; onShowAnswer?: () => void };

const FORMAT_HINTS: Record<AnswerFormat, { text: string; spokenText: string }> = {
  number: { text: "Zahl", spokenText: "a number" },
  date: { text: "TT.MM.JJJJ", spokenText: "day, dot, month, dot, four-digit year" },
  time: { text: "HH:MM", spokenText: "hour, colon, minutes" },
  money: { text: "0,00 €", spokenText: "euros, comma, cents" },
  digits: { text: "Ziffern", spokenText: "digits" },
};

/** The width of a tabular digit of the display font, in em. */
const DIGIT_WIDTH = 0.64;

/** Plain text, not a TextInput, so that the system keyboard never opens. */
export function AnswerField({ format, text, accentColor, onShowAnswer }: Props) {
  const { contentWidth, isCompact } = useLayout();
  const { fieldHeight } = usePadMetrics();
  const hint = FORMAT_HINTS[format];
  const lineHeight = isCompact ? 36 : 48;
  const font = {
    lineHeight,
    fontSize: Math.min(isCompact ? 30 : 40, contentWidth / (DIGIT_WIDTH * (text.length + 2))),
  };

  return (
    <View style={[styles.field, { height: fieldHeight }]}>
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={text === "" ? `Your answer is empty. Type ${hint.spokenText}.` : `Your answer: ${text}`}
        style={styles.value}
      >
        <View style={[styles.line, { height: lineHeight }]}>
          <AppText testID="answer" variant="display" style={font}>
            {text.replaceAll(" ", "\u00a0")}
          </AppText>
          <View style={[styles.caret, { height: lineHeight - 12, backgroundColor: accentColor }]} />
          {format === "money" && (
            <AppText variant="display" isSecondary style={font}>
              €
            </AppText>
          )}
        </View>
        <AppText variant="detail" isSecondary maxFontSizeMultiplier={1.1} style={styles.hint}>
          {hint.text}
        </AppText>
      </View>
      {onShowAnswer && (
        <Touchable label="Show answer" onPress={onShowAnswer} style={styles.showAnswer}>
          <AppText variant="chip" color={accentColor} maxFontSizeMultiplier={1.1}>
            Show answer
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "flex-end" },
  value: { alignItems: "center", paddingBottom: 6 },
  line: { flexDirection: "row", alignItems: "center", gap: 3 },
  caret: { width: 3, borderRadius: 2 },
  hint: { letterSpacing: 0.6 },
  showAnswer: {
    position: "absolute",
    right: 0,
    bottom: 0,
    height: MIN_TOUCH_SIZE,
    justifyContent: "flex-end",
    paddingBottom: 6,
    paddingHorizontal: 2,
  },
});
