import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { AppText } from "@/components/common/AppText";
import type { DiffCell } from "@/data/answerDiff";
import type { Tone } from "@/theme/colors";
import { SHAKE, useMotion } from "@/theme/motion";
import { useColors } from "@/theme/useColors";

/** Separators get narrow columns. Both rows of a diff share one list, so that they line up. */
type ColumnWidths = { digitWidth: number; widths: number[] };

type Props = { cells: DiffCell[]; columns: ColumnWidths; mismatchTone: Tone; isWrong?: boolean };

const SEPARATOR_WIDTH_RATIO = 0.36;
const GAP_WIDTH_RATIO = 0.12;

/** Shrinks the tiles until `rows` fit into `availableWidth`. */
export function measureColumns(rows: DiffCell[][], availableWidth: number, maxDigitWidth: number): ColumnWidths {
  const ratios = (rows[0] ?? []).map((_, index) => {
    const cells = rows.flatMap((row) => row[index] ?? []);
    if (cells.some(({ character }) => /\d/.test(character))) return 1;
    return cells.some(({ status }) => status === "mismatch") ? 2 * SEPARATOR_WIDTH_RATIO : SEPARATOR_WIDTH_RATIO;
  });
  const totalRatio = ratios.reduce((sum, ratio) => sum + ratio + GAP_WIDTH_RATIO, -GAP_WIDTH_RATIO);
  const digitWidth = Math.min(maxDigitWidth, availableWidth / totalRatio);
  return { digitWidth, widths: ratios.map((ratio) => ratio * digitWidth) };
}

/** Returns cells that show each digit of `answer` in the mismatch tone. */
export function highlightDigits(answer: string): DiffCell[] {
  return [...answer].map((character) => ({ character, status: /\d/.test(character) ? "mismatch" : "match" }));
}

export function DigitTiles({ cells, columns: { digitWidth, widths }, mismatchTone, isWrong }: Props) {
  const colors = useColors();
  const shake = useMotion(isWrong ? SHAKE : undefined);
  const height = Math.max(30, digitWidth * 1.2);
  const font = { fontSize: Math.min(digitWidth * 1.1, height * 0.6), lineHeight: height * 0.8 };

  return (
    <View style={[styles.row, { gap: digitWidth * GAP_WIDTH_RATIO }]}>
      {cells.map(({ character, status }, index) => {
        const size = { width: widths[index], height, borderRadius: digitWidth * 0.24 };
        if (status !== "mismatch") {
          return (
            <View key={index} style={[styles.tile, size, /\d/.test(character) && { backgroundColor: colors.control }]}>
              <AppText variant="display" style={font}>
                {character}
              </AppText>
            </View>
          );
        }
        // The underline tells a wrong character apart without color.
        const underline = isWrong && { borderBottomWidth: 3, borderColor: mismatchTone.text };
        return (
          <Animated.View
            key={index}
            testID={isWrong ? "wrong-character" : undefined}
            style={[styles.tile, size, { backgroundColor: mismatchTone.tint }, underline, shake]}
          >
            <AppText variant="display" color={mismatchTone.text} style={font}>
              {character}
            </AppText>
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  tile: { alignItems: "center", justifyContent: "center" },
});
