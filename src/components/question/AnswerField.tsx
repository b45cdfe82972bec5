import { StyleSheet, View } from "react-native";
import { type StoreApi, useStore } from "zustand";

import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import type { AnswerFormat } from "@/data/answerFormats";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLayout } from "@/hooks/useLayout";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";

import { usePadMetrics } from "./padMetrics";

type Props = { format: AnswerFormat; typedText: StoreApi<string>; accentColor: string; onShowAnswer?: () => void };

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
export function AnswerField({ onShowAnswer, ...textProps }: Props) {
  const { fieldHeight } = usePadMetrics();
  return (
    <View style={[styles.field, { height: fieldHeight }]}>
      <TypedText {...textProps} />
      <AppText variant="detail" isSecondary isCentered maxFontSizeMultiplier={1.1} style={styles.hint}>
        {FORMAT_HINTS[textProps.format].text}
      </AppText>
      {onShowAnswer && (
        <Touchable label="Show answer" onPress={onShowAnswer} style={styles.showAnswer}>
          <AppText variant="chip" color={textProps.accentColor} maxFontSizeMultiplier={1.1}>
            Show answer
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

function TypedText({ format, typedText, accentColor }: Omit<Props, "onShowAnswer">) {
  const { contentWidth, isCompact } = useLayout();
  const text = useStore(typedText);
  useAnnouncement(text);
  const lineHeight = isCompact ? 36 : 48;
  const fontSize = Math.min(isCompact ? 30 : 40, contentWidth / (DIGIT_WIDTH * (text.length + 2)));
  const label = text === "" ? `Your answer is empty. Type ${FORMAT_HINTS[format].spokenText}.` : `Your answer: ${text}`;

  return (
    <View accessible role="group" aria-label={label} style={[styles.line, { height: lineHeight }]}>
      <AppText testID="answer" variant="display" style={{ fontSize, lineHeight }}>
        {text.replaceAll(" ", "\u00a0")}
      </AppText>
      <View style={[styles.caret, { height: lineHeight - 12, backgroundColor: accentColor }]} />
      {format === "money" && (
        <AppText variant="display" isSecondary style={{ fontSize, lineHeight }}>
          €
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "flex-end" },
  line: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 3 },
  caret: { width: 3, borderRadius: 2 },
  hint: { letterSpacing: 0.6, marginBottom: 6 },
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
