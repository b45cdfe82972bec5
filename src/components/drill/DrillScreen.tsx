import { useState } from "react";
import { useStore } from "zustand";

import { CATEGORY_NAMES } from "@/components/common/categoryNames";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import type { StackScreenProps } from "@/components/navigation/routes";
import { AnswerForm } from "@/components/question/AnswerForm";
import { NothingPlayable } from "@/components/question/NothingPlayable";
import { usePadMetrics } from "@/components/question/padMetrics";
import { PlayButton } from "@/components/question/PlayButton";
import { PlayerControls } from "@/components/question/PlayerControls";
import { PlayerScreen, PlayerSheet } from "@/components/question/PlayerScreen";
import { ERROR_CAUSE_LABELS } from "@/data/errorExplanation";
import { getAnswerFormat } from "@/data/packSchemas";
import { SPEEDS } from "@/data/settings";
import { useStopClipOnBlur } from "@/hooks/useClipPreview";
import { useIsClipPlaying } from "@/hooks/useIsClipPlaying";
import { useDrill } from "@/hooks/useRun";
import { useServices } from "@/hooks/useServices";
import type { DrillRun } from "@/services/drillRun";
import type { DrillRequest } from "@/services/runPlanning";
import { ON_PLAYER_COLORS, type Palette } from "@/theme/colors";
import { useColors } from "@/theme/useColors";
import { formatSpeed } from "@/utils/formatting";

import { FeedbackPanel } from "./FeedbackPanel";
import { SessionSummary } from "./SessionSummary";

type SessionProps = { request: DrillRequest; onRestart: () => void };

function getTitle(request: DrillRequest): string {
  if (request.type === "review") return "Review";
  return request.type === "category"
    ? CATEGORY_NAMES[request.category].english
    : ERROR_CAUSE_LABELS[request.cause].title;
}

export function DrillScreen({ route }: StackScreenProps<"Drill">) {
  const [restartCount, setRestartCount] = useState(0);
  useStopClipOnBlur();
  return (
    <DrillSession
      key={restartCount}
      request={route.params.request}
      onRestart={() => setRestartCount(restartCount + 1)}
    />
  );
}

function DrillSession({ request, onRestart }: SessionProps) {
  const colors = useColors();
  const run = useDrill(request);
  const palette = request.type === "category" ? colors.categories[request.category] : colors.brand;
  if (!run) return <PlayerScreen palette={palette} title={getTitle(request)} />;
  return <RunningDrill run={run} request={request} sessionPalette={palette} onRestart={onRestart} />;
}

function RunningDrill({
  run,
  request,
  sessionPalette,
  onRestart,
}: SessionProps & { run: DrillRun; sessionPalette: Palette }) {
  const colors = useColors();
  const { sheetHeight } = usePadMetrics();
  const state = useStore(run.state);
  const { phase, answers, queue, speed, outcomes } = state;
  const title = getTitle(request);

  if (phase.type === "unplayable") {
    return (
      <NothingPlayable title={title} categories={request.type === "category" ? [request.category] : run.categories} />
    );
  }
  if (phase.type === "finished") {
    return (
      <SessionSummary
        title={title}
        palette={sessionPalette}
        state={state}
        isReview={request.type === "review"}
        onRestart={onRestart}
      />
    );
  }

  const { item } = phase.clip;
  const palette = colors.categories[item.category];
  const position = {
    number: answers.length + Number(phase.type === "question"),
    count: answers.length + queue.remaining.length,
  };
  const { shade, text } = ON_PLAYER_COLORS;

  return (
    <PlayerScreen palette={palette} title={title} position={position}>
      <PlayerControls
        promptText={item.promptText}
        replay={{ label: "Replay", onPress: run.play }}
        center={<PlayToggle color={palette.player} onPlay={run.play} />}
        footer={
          <SegmentedControl
            label="Speed"
            values={SPEEDS}
            selectedValue={speed}
            onSelect={run.setSpeed}
            formatValue={formatSpeed}
            appearance={{ track: shade, text, selection: text, selectedText: palette.player, radius: 22 }}
          />
        }
      />
      <PlayerSheet contentHeight={sheetHeight}>
        {phase.type === "question" ? (
          <AnswerForm
            key={item.id}
            format={getAnswerFormat(item)}
            tone={palette}
            onSubmit={run.submitAnswer}
            canShowAnswer
          />
        ) : (
          <FeedbackPanel answer={phase.answer} outcome={outcomes[item.id]} onNext={run.advance} />
        )}
      </PlayerSheet>
    </PlayerScreen>
  );
}

function PlayToggle({ color, onPlay }: { color: string; onPlay: () => void }) {
  const { clipPlayer } = useServices();
  const isPlaying = useIsClipPlaying();
  return <PlayButton color={color} isPlaying={isPlaying} onPress={isPlaying ? clipPlayer.stop : onPlay} />;
}
