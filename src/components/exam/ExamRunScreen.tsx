import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { BottomSheet } from "@/components/common/BottomSheet";
import { Button } from "@/components/common/Button";
import { type StackScreenProps, useAppNavigation } from "@/components/navigation/routes";
import { AnswerForm } from "@/components/question/AnswerForm";
import { NothingPlayable } from "@/components/question/NothingPlayable";
import { usePadMetrics } from "@/components/question/padMetrics";
import { PlayButton } from "@/components/question/PlayButton";
import { PlayerControls } from "@/components/question/PlayerControls";
import { PlayerScreen } from "@/components/question/PlayerScreen";
import { PlayerSheet } from "@/components/question/PlayerSheet";

import { useInstalledCategories } from "@/hooks/usePacks";
import { useExam } from "@/hooks/useRun";
import type { ExamRun } from "@/services/examRun";
import { useColors } from "@/theme/useColors";

import { Countdown } from "./Countdown";

const TITLE = "Exam";

export function ExamRunScreen({ route }: StackScreenProps<"ExamRun">) {
  const { exam } = useColors();
  const run = useExam(route.params.options);
  return run ? <RunningExam run={run} /> : <PlayerScreen palette={exam} title={TITLE} />;
}

function RunningExam({ run }: { run: ExamRun }) {
  const navigation = useAppNavigation();
  const { exam } = useColors();
  const { sheetHeight } = usePadMetrics();
  const installedCategories = useInstalledCategories();
  const { phase, answers, queue, options, isResultSaved } = useStore(run.state);
  const position = { number: answers.length + 1, count: answers.length + queue.remaining.length };

  useEffect(() => {
    if (isResultSaved) navigation.replace("ExamResult", { sessionId: run.sessionId });
  }, [isResultSaved, navigation, run]);

  if (phase.type === "unplayable") return <NothingPlayable title={TITLE} categories={installedCategories} />;
  if (phase.type === "finished") return <PlayerScreen palette={exam} title={TITLE} />;

  const { timer, replaysLeft } = phase;
  const { item } = phase.clip;
  return (
    <PlayerScreen palette={exam} title={TITLE} position={position}>
      <PlayerControls
        promptText={item.promptText}
        replay={{
          label: `Replays left: ${replaysLeft}`,
          onPress: run.replay,
          disabled: replaysLeft === 0 || timer.type !== "counting",
        }}
        center={
          timer.type === "waiting" ? (
            <PlayButton color={exam.player} onPress={run.play} />
          ) : (
            <Countdown key={item.id} deadline={timer.deadline} limitSeconds={options.secondsPerQuestion} />
          )
        }
      />
      <PlayerSheet contentHeight={sheetHeight}>
        <AnswerForm item={item} tone={exam} onSubmit={(userAnswer) => run.submitAnswer(item.id, userAnswer)} />
      </PlayerSheet>
      <AbandonGuard />
    </PlayerScreen>
  );
}

/** While mounted, asks before the close button, Android Back or the iOS back gesture leaves the screen. */
function AbandonGuard() {
  const navigation = useAppNavigation();
  const { wrong } = useColors();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setPendingAction(data.action));
  if (!pendingAction) return null;

  const closeSheet = () => setPendingAction(null);
  return (
    <BottomSheet
      title="Abandon exam?"
      message="Your answers so far count in your statistics, but you won’t get a result. The countdown is still running."
      onClose={closeSheet}
    >
      <Button label="Abandon" tone={wrong} onPress={() => navigation.dispatch(pendingAction)} />
      <Button label="Keep going" onPress={closeSheet} />
    </BottomSheet>
  );
}
