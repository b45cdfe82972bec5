import { formatAnswerFields } from "../answerFields";
import { type ClipItem, getAnswerFormat } from "../packSchemas";
import { listSpokenAnswers } from "../spokenAnswers";
import { createPredictionRule } from "./errorRule";

type SpokenDate = { day: number; month: number; year: number; dayWord: string; monthWord: string };

export const juneJulyRule = createPredictionRule((item) =>
  listSpokenDates(item)
    .filter(({ monthWord }) => monthWord === "Juni" || monthWord === "Juli")
    .map(({ day, month, year, monthWord }) => {
      const [misheardWord, misheardMonth] = monthWord === "Juni" ? ["Juli", 7] : ["Juni", 6];
      return {
        answer: formatAnswerFields("date", [day, misheardMonth, year]),
        explain: () => ({
          title: `You heard “${monthWord}” as “${misheardWord}”`,
          body: `“${monthWord}” is month ${month} and “${misheardWord}” is month ${misheardMonth}. Only one sound differs, so listen for n or l in the middle.`,
        }),
      };
    }),
);

export const dayMonthRule = createPredictionRule((item) =>
  listSpokenDates(item).map(({ day, month, year, dayWord, monthWord }) => ({
    answer: formatAnswerFields("date", [month, day, year]),
    explain: () => ({
      title: "The day comes before the month",
      body: `“${dayWord}” is day ${day} and “${monthWord}” is month ${month}. Write them in that order: ${day}.${month}.${year}.`,
    }),
  })),
);

function listSpokenDates(item: ClipItem): SpokenDate[] {
  if (getAnswerFormat(item) !== "date") return [];
  return listSpokenAnswers(item).flatMap(({ fields: [day, month, year], tokens: [dayToken, monthToken] }) =>
    day && month && year && dayToken && monthToken
      ? [{ day, month, year, dayWord: dayToken.text, monthWord: monthToken.text }]
      : [],
  );
}
