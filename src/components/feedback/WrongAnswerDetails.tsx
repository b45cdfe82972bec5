import { diagnoseError } from "@/data/errorClassification";
import type { ClipItem } from "@/data/packSchemas";
import { useLayout } from "@/hooks/useLayout";

import { AnswerDiff } from "./AnswerDiff";
import { ExplanationCard } from "./ExplanationCard";
import { SHORT_TRANSCRIPT_LENGTH, Transcript } from "./Transcript";

type Props = { item: ClipItem; userAnswer: string; width: number };

export function WrongAnswerDetails({ item, userAnswer, width }: Props) {
  const { isCompact } = useLayout();
  const diagnosis = diagnoseError(item, userAnswer);
  // The transcript must not push the explanation out of view.
  const isExplanationFirst = diagnosis !== null && (isCompact || item.transcript.length > SHORT_TRANSCRIPT_LENGTH);
  const explanation = <ExplanationCard item={item} diagnosis={diagnosis} />;
  return (
    <>
      <AnswerDiff item={item} userAnswer={userAnswer} width={width} />
      {isExplanationFirst && explanation}
      <Transcript item={item} />
      {!isExplanationFirst && explanation}
    </>
  );
}
