import { StyleSheet, View } from "react-native";

import { CATEGORIES } from "@/data/packSchemas";
import type { CategoryTallies } from "@/data/progressSchemas";
import { getAccuracy } from "@/data/statistics";
import { useColors } from "@/theme/useColors";
import { formatInteger } from "@/utils/formatting";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { CATEGORY_NAMES } from "./categoryNames";
import { ProgressBar } from "./ProgressBar";
import { Section } from "./Section";

type Props = { tallies: CategoryTallies };

export function CategoryTable({ tallies }: Props) {
  const colors = useColors();
  return (
    <Section title="By category">
      <Card>
        {CATEGORIES.map((category) => {
          const tally = tallies[category];
          const accuracy = getAccuracy(tally);
          if (!tally || accuracy === null) return null;
          const name = CATEGORY_NAMES[category].english;
          const count = `${formatInteger(tally.correct)} of ${formatInteger(tally.answered)}`;
          const { fill, tint } = colors.categories[category];
          return (
            <View
              key={category}
              accessible
              role="group"
              aria-label={`${name}: ${accuracy}%, ${count} correct`}
              style={styles.row}
            >
              <View style={styles.line}>
                <AppText variant="strong" style={styles.name}>
                  {name}
                </AppText>
                <View style={styles.figures}>
                  <AppText variant="detail" isSecondary>
                    {count}
                  </AppText>
                  <AppText variant="strong" style={styles.accuracy}>
                    {accuracy}%
                  </AppText>
                </View>
              </View>
              <View aria-hidden>
                <ProgressBar label={`${name} accuracy`} fraction={accuracy / 100} color={fill} trackColor={tint} />
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
  name: { flexGrow: 1 },
  figures: { flexDirection: "row", alignItems: "baseline", gap: 8 },
  accuracy: { minWidth: 42, textAlign: "right" },
});
