import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Divider } from "@/components/common/Card";
import { FigureRow } from "@/components/common/FigureRow";
import { Icon } from "@/components/common/Icon";
import { ScoreHero } from "@/components/feedback/ScoreHero";
import { useOpenPractice } from "@/components/navigation/routes";
import { PlayerScreen } from "@/components/question/PlayerScreen";
import { PlayerSheet } from "@/components/question/PlayerSheet";
import { SheetScroll } from "@/components/question/SheetScroll";
import { getAccuracy } from "@/data/statistics";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import { useLayout } from "@/hooks/useLayout";
import { useProgress, useReviewableCategories } from "@/hooks/useProgress";
import type { DrillRun } from "@/services/drillRun";
import { ON_PLAYER_COLORS, type Palette } from "@/theme/colors";
import { SCREEN_MARGIN } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";
import { formatDuration } from "@/utils/formatting";

import { MissedItemRow } from "./MissedItemRow";

type Props = { run: DrillRun; title: string; palette: Palette; isReview: boolean; onRestart: () => void };

function getVerdict(score: number): string {
  if (score === 100) return "Perfekt!";
  if (score >= 70) return "Gut gemacht!";
  return score >= 40 ? "Weiter so!" : "Dranbleiben!";
}

export function SessionSummary({ run, title, palette, isReview, onRestart }: Props) {
  const { answers, outcomes, durationMs } = useStore(run.state);
  const colors = useColors();
  const { isCompact } = useLayout();
  const streak = useProgress()?.currentStreak;
  const canReviewAgain = useReviewableCategories().length > 0;
  const handleRestart = useDoubleTapGuard(onRestart);
  const handleHome = useDoubleTapGuard(useOpenPractice());

  const missedAnswers = answers.filter(({ correct }) => !correct);
  const correctCount = answers.length - missedAnswers.length;
  const score = getAccuracy({ answered: answers.length, correct: correctCount }) ?? 0;
  const countOutcomes = (field: "isNewMistake" | "isMistakeCleared") =>
    String(Object.values(outcomes).filter((outcome) => outcome[field]).length);
  const figures = [
    { label: "Score", value: `${score}%` },
    { label: "Time", value: formatDuration(durationMs) },
    isReview
      ? { label: "Learned", value: countOutcomes("isMistakeCleared") }
      : { label: "New mistakes", value: countOutcomes("isNewMistake") },
  ];

  return (
    <PlayerScreen palette={palette}>
      <ScoreHero
        value={String(correctCount)}
        caption={`of ${answers.length}`}
        fraction={score / 100}
        verdict={getVerdict(score)}
      >
        <AppText color={ON_PLAYER_COLORS.text} maxFontSizeMultiplier={1.2}>
          {title} ·{" "}
        </AppText>
        <Icon name="flame" size={14} color={ON_PLAYER_COLORS.highlight} />
        <AppText color={ON_PLAYER_COLORS.text} maxFontSizeMultiplier={1.2}>
          {" "}
          {streak}-day streak
        </AppText>
      </ScoreHero>
      <PlayerSheet>
        <SheetScroll>
          <View style={styles.figures}>
            <FigureRow figures={figures} backgroundColor={colors.control} />
          </View>
          {missedAnswers.map((answer, index) => (
            <Fragment key={answer.item.id}>
              {index > 0 && <Divider />}
              <MissedItemRow answer={answer} />
            </Fragment>
          ))}
        </SheetScroll>
        <View style={[styles.actions, isCompact && styles.compactActions]}>
          {(!isReview || canReviewAgain) && (
            <View style={isCompact && styles.compactAction}>
              <Button label="Again" tone={palette} onPress={handleRestart} />
            </View>
          )}
          <View style={isCompact && styles.compactAction}>
            <Button label="Home" onPress={handleHome} />
          </View>
        </View>
      </PlayerSheet>
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({
  figures: { paddingTop: SCREEN_MARGIN, paddingBottom: 6 },
  actions: { gap: 10 },
  compactActions: { flexDirection: "row-reverse" },
  compactAction: { flex: 1 },
});
