import { useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { CATEGORY_NAMES } from "@/components/common/categoryNames";
import type { StackScreenProps } from "@/components/navigation/routes";
import { AnswerForm } from "@/components/question/AnswerForm";
import { NothingPlayable } from "@/components/question/NothingPlayable";
import { PlayerScreen } from "@/components/question/PlayerScreen";
import type { DrillState } from "@/data/drillState";
import { ERROR_CAUSE_LABELS } from "@/data/errorLabels";
import { useStopClipOnBlur } from "@/hooks/useClipPreview";
import { useReviewableCategories } from "@/hooks/useProgress";
import { useDrill } from "@/hooks/useRun";
import type { DrillRun } from "@/services/drillRun";
import type { DrillRequest } from "@/services/runPlanning";
import type { Colors, Palette } from "@/theme/colors";
import { useColors } from "@/theme/useColors";

import { DrillControls } from "./DrillControls";
import { DrillSheet } from "./DrillSheet";
import { SessionSummary } from "./SessionSummary";

type SessionProps = { request: DrillRequest; onRestart: () => void };

function getTitle(request: DrillRequest): string {
  if (request.type === "review") return "Review";
  return request.type === "category"
    ? CATEGORY_NAMES[request.category].english
    : ERROR_CAUSE_LABELS[request.cause].title;
}

function getSessionPalette(request: DrillRequest, colors: Colors): Palette {
  return request.type === "category" ? colors.categories[request.category] : colors.brand;
}

/** Equal for a question and its feedback, so that Check renders only the sheet. */
function selectView({ phase, answers, queue }: DrillState) {
  if (phase.type === "finished" || phase.type === "unplayable") return { type: phase.type };
  return {
    type: "item" as const,
    item: phase.clip.item,
    number: phase.type === "question" ? answers.length + 1 : answers.length,
    count: answers.length + queue.remaining.length,
  };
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
  if (!run) return <PlayerScreen palette={getSessionPalette(request, colors)} title={getTitle(request)} />;
  return <RunningDrill run={run} request={request} onRestart={onRestart} />;
}

function RunningDrill({ run, request, onRestart }: SessionProps & { run: DrillRun }) {
  const colors = useColors();
  const view = useStore(run.state, useShallow(selectView));
  const title = getTitle(request);

  if (view.type === "unplayable") return <UnplayableDrill run={run} request={request} />;
  if (view.type !== "item") {
    return (
      <SessionSummary
        run={run}
        title={title}
        palette={getSessionPalette(request, colors)}
        isReview={request.type === "review"}
        onRestart={onRestart}
      />
    );
  }

  const { item, number, count } = view;
  const palette = colors.categories[item.category];
  return (
    <PlayerScreen palette={palette} title={title} position={{ number, count }}>
      <DrillControls run={run} playerColor={palette.player} promptText={item.promptText} />
      <DrillSheet
        run={run}
        answerForm={<AnswerForm item={item} tone={palette} onSubmit={run.submitAnswer} canShowAnswer />}
      />
    </PlayerScreen>
  );
}

/** A pack with an invalid manifest adds no clip to the run, so `run.categories` can lack it. */
function UnplayableDrill({ run, request }: { run: DrillRun; request: DrillRequest }) {
  const reviewableCategories = useReviewableCategories();
  const title = getTitle(request);

  switch (request.type) {
    case "category":
      return <NothingPlayable title={title} categories={[request.category]} />;
    case "review":
      return <NothingPlayable title={title} categories={reviewableCategories} />;
    case "cause":
      return <NothingPlayable title={title} categories={run.categories} />;
  }
}
