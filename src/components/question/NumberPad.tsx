import { memo, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { type AnswerFormat, SEPARATORS } from "@/data/answerFormats";
import type { PadKey } from "@/data/padInput";
import { useServices } from "@/hooks/useServices";
import { CONTROL_RADIUS } from "@/theme/metrics";
import { FONTS } from "@/theme/typography";
import { useColors } from "@/theme/useColors";

import { usePadMetrics } from "./padMetrics";

type Props = { format: AnswerFormat; onKey: (key: PadKey) => void };

const KEY_LABELS: Partial<Record<PadKey, string>> = {
  ".": "Dot",
  ":": "Colon",
  ",": "Comma",
  " ": "Space",
  backspace: "Backspace",
};
const CLEAR_ACTIONS = [{ name: "longpress", label: "Clear answer" }];

/** The onPress of a touch arrives at most this long after its end, if at all. */
const MAX_PRESS_DELAY_MS = 1000;

export const NumberPad = memo(function NumberPad({ format, onKey }: Props) {
  const { keyHeight, gap } = usePadMetrics();
  const rows = [[..."123"], [..."456"], [..."789"], [SEPARATORS[format], "0", "backspace"]];
  return (
    <View style={{ gap }}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { height: keyHeight, gap }]}>
          {row.map((key) =>
            key === null ? <View key="blank" style={styles.key} /> : <Key key={key} padKey={key} onKey={onKey} />,
          )}
        </View>
      ))}
    </View>
  );
});

function Key({ padKey, onKey }: { padKey: PadKey; onKey: Props["onKey"] }) {
  const colors = useColors();
  const { clock } = useServices();
  const ignorePressUntilMs = useRef(0);
  const isDigit = /^\d$/.test(padKey);
  const clearAnswer = () => onKey("clear");

  // A touch types at once, even while the other thumb is still down. A screen reader sends only onPress.
  function handleTouchStart() {
    ignorePressUntilMs.current = Infinity;
    onKey(padKey);
  }

  function handleTouchEnd() {
    ignorePressUntilMs.current = clock.getMonotonicMs() + MAX_PRESS_DELAY_MS;
  }

  function handlePress() {
    if (clock.getMonotonicMs() >= ignorePressUntilMs.current) onKey(padKey);
    ignorePressUntilMs.current = 0;
  }

  return (
    <Touchable
      label={KEY_LABELS[padKey] ?? padKey}
      onTouchStart={handleTouchStart}
      onTouchEnd={handleTouchEnd}
      onTouchCancel={handleTouchEnd}
      onPress={handlePress}
      {...(padKey === "backspace" && {
        onLongPress: clearAnswer,
        accessibilityActions: CLEAR_ACTIONS,
        onAccessibilityAction: clearAnswer,
      })}
      style={[styles.key, { backgroundColor: isDigit ? colors.control : colors.strongControl }]}
      pressedStyle={{ backgroundColor: isDigit ? colors.strongControl : colors.control, transform: [{ scale: 0.97 }] }}
    >
      {padKey === "backspace" && <Icon name="backspace" size={20} color={colors.text} />}
      {padKey === " " && (
        <AppText variant="strong" maxFontSizeMultiplier={1.4}>
          Space
        </AppText>
      )}
      {padKey !== "backspace" && padKey !== " " && (
        <AppText maxFontSizeMultiplier={1.3} style={[styles.character, !isDigit && styles.separator]}>
          {padKey}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  key: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: CONTROL_RADIUS },
  character: { fontFamily: FONTS.semiBold, fontSize: 26, lineHeight: 32, userSelect: "none" },
  separator: { fontFamily: FONTS.extraBold },
});
