import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { BottomSheet } from "@/components/common/BottomSheet";
import { ListCard } from "@/components/common/Card";
import { ChipButton } from "@/components/common/Chip";
import { Icon } from "@/components/common/Icon";
import { ListRow } from "@/components/common/ListRow";
import { DIFFICULTIES, type Difficulty } from "@/data/packSchemas";
import { useServices } from "@/hooks/useServices";
import type { Tone } from "@/theme/colors";
import { CARD_PADDING } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";
import { capitalize } from "@/utils/formatting";

type Props = { difficulty: Difficulty; tone: Pick<Tone, "text" | "tint">; isNarrow: boolean };

const RANGES: Record<Difficulty, { full: string; short: string }> = {
  easy: { full: "0–100", short: "0–100" },
  medium: { full: "101–9,999", short: "101–9,999" },
  hard: { full: "10,000–9,999,999", short: "10,000+" },
};

export function DifficultyChip({ difficulty, tone, isNarrow }: Props) {
  const { settingsService } = useServices();
  const { brand } = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = capitalize(difficulty);

  function selectDifficulty(numbersDifficulty: Difficulty) {
    void settingsService.updateSettings({ numbersDifficulty });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ChipButton
        text={isNarrow ? name : `${name} ${RANGES[difficulty].short}`}
        label={`Difficulty: ${name} ${RANGES[difficulty].full}`}
        trailingIcon="expand"
        tone={tone}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title="Number range" onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label="Difficulty" style={styles.options}>
            <ListCard>
              {DIFFICULTIES.map((option) => (
                <ListRow
                  key={option}
                  role="radio"
                  aria-checked={option === difficulty}
                  title={capitalize(option)}
                  detail={RANGES[option].full}
                  trailing={option === difficulty && <Icon name="correct" size={22} color={brand.text} />}
                  onPress={() => selectDifficulty(option)}
                />
              ))}
            </ListCard>
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -CARD_PADDING },
});
