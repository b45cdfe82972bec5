import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Chip } from "@/components/common/Chip";
import { Confetti } from "@/components/common/Confetti";
import { Icon } from "@/components/common/Icon";
import { DigitTiles, highlightDigits, measureColumns } from "@/components/feedback/DigitTiles";
import { Transcript } from "@/components/feedback/Transcript";
import { WrongAnswerDetails } from "@/components/feedback/WrongAnswerDetails";
import { SheetScroll } from "@/components/question/SheetScroll";
import { findMatchingAnswer, listAcceptedAnswers } from "@/data/answers";
import type { AnsweredItem } from "@/data/progressSchemas";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import { useLayout } from "@/hooks/useLayout";
import type { AttemptOutcome } from "@/services/sessionRecorder";

import { FADE_IN_UP, useMotion } from "@/theme/motion";
import { useColors } from "@/theme/useColors";

type Props = { answer: AnsweredItem; outcome: AttemptOutcome | undefined; onNext: () => void };

function describeAchievement(outcome: AttemptOutcome | undefined): string | null {
  if (outcome?.isMistakeCleared) return "Learned";
  return outcome?.isGoalReached ? "Goal met" : null;
}

export function FeedbackPanel({ answer, outcome, onNext }: Props) {
  const colors = useColors();
  const { contentWidth, isCompact } = useLayout();
  const entrance = useMotion(FADE_IN_UP);
  const handleNext = useDoubleTapGuard(onNext);
  const { item, userAnswer, correct } = answer;
  const tone = correct ? colors.correct : colors.wrong;
  const wrongVerdict = userAnswer === "" ? "Die Lösung" : "Nicht ganz";
  const achievement = describeAchievement(outcome);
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
      <SheetScroll>
        <Animated.View style={[styles.details, correct && styles.correctDetails, entrance]}>
          {correct ? (
            <CorrectAnswerDetails answer={answer} width={contentWidth} />
          ) : (
            <WrongAnswerDetails item={item} userAnswer={userAnswer} width={contentWidth} />
          )}
        </Animated.View>
      </SheetScroll>
      <Button label="Next" tone={tone} onPress={handleNext} />
    </>
  );
}

function CorrectAnswerDetails({ answer: { item, userAnswer }, width }: { answer: AnsweredItem; width: number }) {
  const colors = useColors();
  const matchingAnswer = findMatchingAnswer(item, userAnswer) ?? item.answer;
  const alternatives = listAcceptedAnswers(item).filter((accepted) => accepted !== matchingAnswer);
  const cells = highlightDigits(matchingAnswer);
  const columns = measureColumns([cells], width, item.category === "conversation" ? 40 : 54);
  return (
    <>
      <View accessible role="img" aria-label={`Answer: ${matchingAnswer}`} style={styles.centered}>
        <DigitTiles cells={cells} columns={columns} mismatchTone={colors.correct} />
      </View>
      <Transcript item={item} isCentered />
      {alternatives.length > 0 && (
        <AppText isSecondary isCentered>
          {alternatives.join(" or ")} is right too
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: "row", alignItems: "center", gap: 8, height: 62, paddingTop: 10, zIndex: 1 },
  compactVerdict: { height: 48, paddingTop: 6 },
  verdictText: { flex: 1, fontSize: 26, lineHeight: 32 },
  details: { flexGrow: 1, gap: 11 },
  correctDetails: { justifyContent: "center", gap: 14, paddingBottom: 16 },
  centered: { alignItems: "center" },
});
