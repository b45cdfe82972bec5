import { SectionList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card, Divider } from "@/components/common/Card";
import { CATEGORY_NAMES } from "@/components/common/categoryNames";
import { EmptyState } from "@/components/common/EmptyState";
import { SCREEN_CONTENT_STYLE, ScreenScroll, TabScreen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import { useAppNavigation, useOpenPractice } from "@/components/navigation/routes";
import { MAX_REVIEW_LENGTH } from "@/data/clipSelection";
import { CATEGORIES } from "@/data/packSchemas";
import type { Mistake } from "@/data/progressSchemas";
import { useStopClipOnBlur } from "@/hooks/useClipPreview";
import { useInstalledCategories } from "@/hooks/usePacks";
import { useOpenMistakes } from "@/hooks/useProgress";
import { useToday } from "@/hooks/useToday";
import { GRID_GAP } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";
import { formatCount } from "@/utils/formatting";

import { MistakeRow } from "./MistakeRow";

export function ReviewScreen() {
  const mistakes = useOpenMistakes();
  useStopClipOnBlur();
  return (
    <TabScreen title="Review">
      {mistakes && (mistakes.length > 0 ? <MistakeList mistakes={mistakes} /> : <NoMistakes />)}
    </TabScreen>
  );
}

function NoMistakes() {
  const colors = useColors();
  const openPractice = useOpenPractice();
  return (
    <ScreenScroll>
      <EmptyState illustration="checklist" tone={colors.correct} message="No mistakes to review — nice work.">
        <Button label="Go to Practice" tone={colors.brand} onPress={openPractice} />
      </EmptyState>
    </ScreenScroll>
  );
}

function MistakeList({ mistakes }: { mistakes: Mistake[] }) {
  const colors = useColors();
  const today = useToday();
  const installedCategories = useInstalledCategories();
  const reviewableCount = mistakes.filter(({ category }) => installedCategories.includes(category)).length;
  const sections = CATEGORIES.map((category) => ({
    key: category,
    data: mistakes.filter((mistake) => mistake.category === category),
  })).filter(({ data }) => data.length > 0);

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ itemId }) => itemId}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      ListHeaderComponent={<ReviewCard openCount={mistakes.length} reviewableCount={reviewableCount} />}
      ItemSeparatorComponent={Divider}
      renderSectionHeader={({ section: { key, data } }) => (
        <View style={styles.sectionHeader}>
          <Section title={`${CATEGORY_NAMES[key].english} · ${data.length}`} color={colors.categories[key].text} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <MistakeRow
          mistake={item}
          today={today}
          isPackInstalled={installedCategories.includes(item.category)}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        />
      )}
    />
  );
}

function describeReview(reviewableCount: number): string {
  if (reviewableCount === 0) return "Download their packs again to review them.";
  const rule = "Get one right twice and it’s learned.";
  return reviewableCount > MAX_REVIEW_LENGTH ? `${rule} A review takes the oldest ${MAX_REVIEW_LENGTH}.` : rule;
}

function ReviewCard({ openCount, reviewableCount }: { openCount: number; reviewableCount: number }) {
  const navigation = useAppNavigation();
  const { brand } = useColors();
  return (
    <Card>
      <View>
        <AppText variant="title">{formatCount(openCount, "open mistake")}</AppText>
        <AppText isSecondary>{describeReview(reviewableCount)}</AppText>
      </View>
      <Button
        label="Review all"
        icon="play"
        tone={brand}
        disabled={reviewableCount === 0}
        onPress={() => navigation.navigate("Drill", { request: { type: "review" } })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginTop: GRID_GAP },
});
