import { formatAnswerFields, parseAnswerFields } from "../answerFields";
import type { AnswerFormat } from "../answerFormats";
import { type ClipItem, getAnswerFormat } from "../packSchemas";
import { parseSpokenTokens } from "../spokenTokens";
import { createPredictionRule, type PredictedError } from "./errorRule";

const VALUE_NOUNS: Record<AnswerFormat, string> = {
  number: "number",
  date: "date",
  time: "time",
  money: "amount",
  digits: "number",
};

export const distractorRule = createPredictionRule((item) =>
  (item.distractors ?? []).flatMap((distractor) => predictDistractorErrors(item, distractor)),
);

function predictDistractorErrors(item: ClipItem, distractor: string): PredictedError[] {
  const error = { answer: distractor, explain: () => explainDistractor(item, distractor) };
  if (getAnswerFormat(item) !== "date") return [error];

  const [day = 0, month = 0, year] = parseAnswerFields("date", distractor) ?? [];
  if (parseSpokenTokens(item.transcript).some((token) => token.value === year)) return [error];
  // A date that is spoken without its year gets the only year that the learner heard.
  const [, , answerYear = 0] = parseAnswerFields("date", item.answer) ?? [];
  return [distractor, formatAnswerFields("date", [day, month, answerYear])].map((answer) => ({
    answer,
    explain: () => explainDistractor(item, distractor.slice(0, -"YYYY".length)),
  }));
}

function explainDistractor(item: ClipItem, spokenValue: string) {
  return {
    title: `You picked the wrong ${VALUE_NOUNS[getAnswerFormat(item)]}`,
    body: `You heard ${spokenValue} correctly, but the question asks for ${item.answer}. Listen to the end before you choose.`,
  };
}
