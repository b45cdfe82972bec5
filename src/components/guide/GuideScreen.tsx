import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { ListCard } from "@/components/common/Card";
import { CATEGORY_NAMES } from "@/components/common/categoryNames";
import { Illustration } from "@/components/common/Illustration";
import { MixedText } from "@/components/common/MixedText";
import { StackScreen } from "@/components/common/Screen";
import type { StackScreenProps } from "@/components/navigation/routes";
import { findExampleItem, GUIDES } from "@/data/guides";
import { useStopClipOnBlur } from "@/hooks/useClipPreview";
import { useInstalledCategories, usePackClips } from "@/hooks/usePacks";
import { CARD_PADDING, CARD_RADIUS } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";

import { ClockDiagram } from "./ClockDiagram";
import { ExampleRow } from "./ExampleRow";

export function GuideScreen({ route }: StackScreenProps<"Guide">) {
  const { category } = route.params;
  const tone = useColors().categories[category];
  const items = usePackClips(category).map((clip) => clip.item);
  const isInstalled = useInstalledCategories().includes(category);
  useStopClipOnBlur();

  return (
    <StackScreen title="How Germans say it">
      <View style={[styles.hero, { backgroundColor: tone.tint }]}>
        <Illustration name={category} color={tone.text} height={56} />
        <View style={styles.heroText}>
          <AppText variant="title" role="heading" maxFontSizeMultiplier={1.1}>
            {CATEGORY_NAMES[category].english}
          </AppText>
          <AppText variant="detail" maxFontSizeMultiplier={1.5}>
            {isInstalled ? "Tap an example to hear it." : "Download the pack to hear the examples."}
          </AppText>
        </View>
      </View>
      {GUIDES[category].map(({ title, body, examples, showsClock }) => (
        <ListCard key={title}>
          <View style={styles.rule}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            <MixedText variant="body" text={body} />
            {showsClock && <ClockDiagram tone={tone} />}
          </View>
          {examples.map((example) => (
            <ExampleRow
              key={example.german}
              example={example}
              category={category}
              itemId={findExampleItem(example, items)?.id}
            />
          ))}
        </ListCard>
      ))}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: "row", alignItems: "center", gap: 12, padding: CARD_PADDING, borderRadius: CARD_RADIUS },
  heroText: { flex: 1 },
  rule: { padding: CARD_PADDING, gap: 4 },
});
