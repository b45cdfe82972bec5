import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { CategoryTable } from "@/components/common/CategoryTable";
import { EmptyState } from "@/components/common/EmptyState";
import { StackScreen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import { ScoreHero } from "@/components/feedback/ScoreHero";
import type { StackScreenProps } from "@/components/navigation/routes";
import { PASS_PERCENT } from "@/data/examState";
import type { ExamResult, Session } from "@/data/progressSchemas";
import { useStopClipOnBlur } from "@/hooks/useClipPreview";
import { useExamResult } from "@/hooks/useProgress";
import { useToday } from "@/hooks/useToday";
import { ON_PLAYER_COLORS } from "@/theme/colors";
import { CARD_PADDING, CARD_RADIUS, GRID_GAP } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";

import { summarizeExam } from "./examSummary";
import { PastExams } from "./PastExams";
import { WrongAnswerCard } from "./WrongAnswerCard";

const { text, track, highlight } = ON_PLAYER_COLORS;

export function ExamResultScreen({ route, navigation }: StackScreenProps<"ExamResult">) {
  const { sessionId } = route.params;
  const colors = useColors();
  const result = useExamResult(sessionId);
  useStopClipOnBlur();

  return (
    <StackScreen title="Exam result">
      {result === null && (
        <EmptyState illustration="problem" tone={colors.hint} message="This result couldn’t be opened.">
          <Button label="Back to exams" tone={colors.brand} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
      {result && (
        <>
          <ResultDetails result={result} />
          <PastExams
            excludedSessionId={sessionId}
            onOpen={(otherId) => navigation.replace("ExamResult", { sessionId: otherId })}
          />
        </>
      )}
    </StackScreen>
  );
}

function ResultDetails({ result: { session, tallies, wrongAnswers } }: { result: ExamResult }) {
  return (
    <>
      <ScoreCard session={session} />
      <CategoryTable tallies={tallies} />
      {wrongAnswers.length > 0 && (
        <Section title={`Wrong answers · ${wrongAnswers.length}`}>
          <View style={styles.cards}>
            {wrongAnswers.map((answer) => (
              <WrongAnswerCard key={answer.item.id} answer={answer} />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

function ScoreCard({ session }: { session: Session }) {
  const { exam } = useColors();
  const { score, isPassed, day, conditions } = summarizeExam(session, useToday());
  return (
    <View style={[styles.scoreCard, { backgroundColor: exam.player }]}>
      <ScoreHero
        value={`${score}%`}
        caption={`${session.correct} of ${session.total}`}
        fraction={score / 100}
        verdict={isPassed ? "Bestanden!" : "Noch nicht"}
      >
        <AppText variant="detail" color={text} isCentered maxFontSizeMultiplier={1.3}>
          {day} · {conditions}
        </AppText>
      </ScoreHero>
      <View aria-hidden style={styles.scale}>
        <View style={[styles.scaleFill, { width: `${score}%` }]} />
        <View style={styles.passLine} />
      </View>
      <AppText variant="chip" color={highlight} isCentered maxFontSizeMultiplier={1.4}>
        {isPassed ? "Passed" : "Not passed"} · pass mark {PASS_PERCENT}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: GRID_GAP },
  scoreCard: { borderRadius: CARD_RADIUS, paddingBottom: CARD_PADDING, overflow: "hidden" },
  scale: { height: 6, marginHorizontal: 24, marginBottom: 12, borderRadius: 3, backgroundColor: track },
  scaleFill: { height: 6, borderRadius: 3, backgroundColor: text },
  passLine: {
    position: "absolute",
    left: `${PASS_PERCENT}%`,
    top: -5,
    width: 3,
    height: 16,
    marginLeft: -1.5,
    borderRadius: 2,
    backgroundColor: highlight,
  },
});
