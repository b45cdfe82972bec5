import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useStore } from "zustand";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Chip } from "@/components/common/Chip";
import { Confetti } from "@/components/common/Confetti";
import { Icon } from "@/components/common/Icon";
import { CorrectAnswerDetails } from "@/components/feedback/CorrectAnswerDetails";
import { WrongAnswerDetails } from "@/components/feedback/WrongAnswerDetails";
import { SheetScroll } from "@/components/question/SheetScroll";
import type { AnsweredItem } from "@/data/progressSchemas";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import { useLayout } from "@/hooks/useLayout";
import type { DrillRun } from "@/services/drillRun";
import type { AttemptOutcome } from "@/services/sessionRecorder";
import { FADE_IN_UP, useMotion } from "@/theme/motion";
import { useColors } from "@/theme/useColors";

type Props = { run: DrillRun; answer: AnsweredItem };

function describeAchievement(outcome: AttemptOutcome | undefined): string | null {
  if (outcome?.isMistakeCleared) return "Learned";
  return outcome?.isGoalReached ? "Goal met" : null;
}

export function FeedbackPanel({ run, answer }: Props) {
  const colors = useColors();
  const { isCompact } = useLayout();
  const handleNext = useDoubleTapGuard(run.advance);
  // The verdict paints first; the details take longer to render and fade in anyway.
  const areDetailsShown = useDeferredValue(true, false);
  const { item, userAnswer, correct } = answer;
  const achievement = useStore(run.state, ({ outcomes }) => describeAchievement(outcomes[item.id]));
  const tone = correct ? colors.correct : colors.wrong;
  const wrongVerdict = userAnswer === "" ? "Die Lösung" : "Nicht ganz";
  useAnnouncement(correct ? "Correct" : `Wrong. The answer is ${item.answer}`);
  useAnnouncement(achievement);

  return (
    <>
      <View style={[styles.verdict, isCompact && styles.compactVerdict]}>
        <Icon name={correct ? "correct" : "wrong"} size={24} color={tone.text} />
        <AppText
          variant="title"
          role="heading"
          color={tone.text}
          isGerman
          maxFontSizeMultiplier={1.2}
          style={styles.verdictText}
        >
          {correct ? "Richtig" : wrongVerdict}
        </AppText>
        {achievement !== null && (
          <View>
            <Chip text={achievement} icon="celebration" tone={colors.hint} />
            <Confetti />
          </View>
        )}
      </View>
      {areDetailsShown && <FeedbackDetails {...answer} />}
      <View style={styles.next}>
        <Button label="Next" tone={tone} onPress={handleNext} />
      </View>
    </>
  );
}

function FeedbackDetails({ item, userAnswer, correct }: AnsweredItem) {
  const { contentWidth, isTall } = useLayout();
  const entrance = useMotion(FADE_IN_UP);
  const Details = correct ? CorrectAnswerDetails : WrongAnswerDetails;
  return (
    <SheetScroll>
      <Animated.View
        testID="feedback-details"
        style={[styles.details, (correct || isTall) && styles.centeredDetails, entrance]}
      >
        <Details item={item} userAnswer={userAnswer} width={contentWidth} />
      </Animated.View>
    </SheetScroll>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: "row", alignItems: "center", gap: 8, height: 62, paddingTop: 10, zIndex: 1 },
  compactVerdict: { height: 48, paddingTop: 6 },
  verdictText: { flex: 1, fontSize: 26, lineHeight: 32 },
  details: { flexGrow: 1, gap: 11 },
  centeredDetails: { justifyContent: "center", gap: 14, paddingBottom: 16 },
  next: { marginTop: "auto" },
});
