import type { ClipItem } from "@/data/packSchemas";

import { AnswerDiff } from "./AnswerDiff";
import { ExplanationCard } from "./ExplanationCard";
import { Transcript } from "./Transcript";

type Props = { item: ClipItem; userAnswer: string; width: number };

export function WrongAnswerDetails({ item, userAnswer, width }: Props) {
  // A conversation is long enough to push the explanation out of view.
  const isTranscriptLast = item.category === "conversation";
  return (
    <>
      <AnswerDiff item={item} userAnswer={userAnswer} width={width} />
      {!isTranscriptLast && <Transcript item={item} />}
      <ExplanationCard item={item} userAnswer={userAnswer} />
      {isTranscriptLast && <Transcript item={item} />}
    </>
  );
}
