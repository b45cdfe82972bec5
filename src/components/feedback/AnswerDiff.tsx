import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { diffAnswer, type DiffCell, findClosestAnswer } from "@/data/answerDiff";
import type { ClipItem } from "@/data/packSchemas";
import { useLayout } from "@/hooks/useLayout";
import { useColors } from "@/theme/useColors";

import { DigitTiles, highlightDigits, measureColumns } from "./DigitTiles";

type Props = { item: ClipItem; userAnswer: string; width: number };

const LABEL_WIDTH = 80;

/** Below this tile width, the labels move above their rows to make room. */
const MIN_INLINE_DIGIT_WIDTH = 19;

/** A missing character becomes an empty wrong tile. */
function listCells(item: ClipItem, userAnswer: string): { typed: DiffCell[]; expected: DiffCell[] } {
  if (userAnswer === "") return { typed: [], expected: highlightDigits(item.answer) };
  const { typed, expected } = diffAnswer(item, userAnswer);
  return {
    typed: typed.map((cell, index) =>
      expected[index]?.status === "mismatch" ? { ...cell, status: "mismatch" } : cell,
    ),
    expected,
  };
}

export function AnswerDiff({ item, userAnswer, width }: Props) {
  const colors = useColors();
  const { isCompact } = useLayout();
  const { typed, expected } = listCells(item, userAnswer);
  const maxDigitWidth = isCompact ? 32 : 40;
  const inlineColumns = measureColumns([expected, typed], width - LABEL_WIDTH, maxDigitWidth);
  const isStacked = inlineColumns.digitWidth < MIN_INLINE_DIGIT_WIDTH;
  const columns = isStacked ? measureColumns([expected, typed], width, maxDigitWidth) : inlineColumns;

  return (
    <View style={styles.rows}>
      <DiffRow label="You typed" value={userAnswer || "nothing"} isStacked={isStacked}>
        {userAnswer === "" ? (
          <AppText variant="strong" isSecondary maxFontSizeMultiplier={1.5}>
            No answer
          </AppText>
        ) : (
          <DigitTiles cells={typed} columns={columns} mismatchTone={colors.wrong} isWrong />
        )}
      </DiffRow>
      <DiffRow label="Correct" value={findClosestAnswer(item, userAnswer)} isStacked={isStacked}>
        <DigitTiles cells={expected} columns={columns} mismatchTone={colors.correct} />
      </DiffRow>
    </View>
  );
}

function DiffRow({
  label,
  value,
  isStacked,
  children,
}: {
  label: string;
  value: string;
  isStacked: boolean;
  children: ReactNode;
}) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={isStacked ? styles.stackedRow : styles.inlineRow}
    >
      <AppText variant="detail" isSecondary maxFontSizeMultiplier={1.15} style={!isStacked && styles.inlineLabel}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 7 },
  inlineRow: { flexDirection: "row", alignItems: "center" },
  stackedRow: { gap: 2 },
  inlineLabel: { width: LABEL_WIDTH },
});
