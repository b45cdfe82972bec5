import { StyleSheet, View } from "react-native";

import { ListCard } from "@/components/common/Card";
import { CauseRow } from "@/components/common/CauseRow";
import { IconButton } from "@/components/common/IconButton";
import { ScreenScroll, TabScreen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import { useAppNavigation } from "@/components/navigation/routes";
import { CATEGORIES } from "@/data/packSchemas";
import type { Settings } from "@/data/settings";
import { findSuggestedCause, getAccuracy } from "@/data/statistics";
import { useLayout } from "@/hooks/useLayout";
import { useIndexRefreshOnFocus, useInstalledCategories } from "@/hooks/usePacks";
import { type Progress, useProgress } from "@/hooks/useProgress";
import { useSettings } from "@/hooks/useSettings";
import { GRID_GAP } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";

import { CategoryTile } from "./CategoryTile";
import { StreakCard } from "./StreakCard";
import { WelcomeCard } from "./WelcomeCard";

const MIN_TABLET_CONTENT_WIDTH = 540;

export function PracticeScreen() {
  const navigation = useAppNavigation();
  const colors = useColors();
  const progress = useProgress();
  const settings = useSettings();
  useIndexRefreshOnFocus();

  return (
    <TabScreen
      title="Halbacht"
      action={
        <IconButton
          icon="settings"
          label="Settings"
          size={22}
          color={colors.secondaryText}
          onPress={() => navigation.navigate("Settings")}
        />
      }
    >
      {progress && settings && <PracticeContent progress={progress} settings={settings} />}
    </TabScreen>
  );
}

function PracticeContent({ progress, settings }: { progress: Progress; settings: Settings }) {
  const { contentWidth, isFontLarge } = useLayout();
  const hasPacks = useInstalledCategories().length > 0;
  const suggestion = findSuggestedCause(progress.days);
  const columnCount = isFontLarge && contentWidth < MIN_TABLET_CONTENT_WIDTH ? 1 : 2;
  const tileWidth = Math.floor((contentWidth - (columnCount - 1) * GRID_GAP) / columnCount);

  return (
    <ScreenScroll>
      {!hasPacks && progress.longestStreak === 0 ? (
        <WelcomeCard />
      ) : (
        <StreakCard progress={progress} dailyGoal={settings.dailyGoal} />
      )}
      {hasPacks && suggestion && (
        <ListCard>
          <CauseRow cause={suggestion.cause} detail="Your top mistake" />
        </ListCard>
      )}
      <Section title="Listen to">
        <View style={styles.grid}>
          {CATEGORIES.map((category) => (
            <CategoryTile
              key={category}
              category={category}
              width={tileWidth}
              accuracy={getAccuracy(progress.totals[category])}
              difficulty={category === "numbers" ? settings.numbersDifficulty : undefined}
            />
          ))}
        </View>
      </Section>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: GRID_GAP },
});
