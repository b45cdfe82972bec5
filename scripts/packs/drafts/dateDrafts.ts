import { type RandomSource, shuffle } from "@/utils/random";

import { type CalendarDate, countDaysInMonth, spellDate } from "../german/dates";
import type { ItemDraft } from "../itemDraft";
import { collectUnique, listRange, sampleElement, sampleInteger } from "./sampling";
import { assignVoices, type Utterance } from "./utterances";

const ITEM_COUNT = 400;
const YEARS = listRange(1930, 2035);
const LEAP_YEAR = 2024;

const FORMS = {
  easy: (date: CalendarDate) => `der ${spellDate(date, "e")}`,
  medium: (date: CalendarDate) => `am ${spellDate(date, "en")}`,
  hard: (date: CalendarDate) => `am ${spellDate(date, "en", "ordinal")}`,
};
const FORM_DIFFICULTIES = ["easy", "medium", "hard"] as const;

export function listDateDrafts(random: RandomSource): ItemDraft[] {
  const exampleDate = { day: 3, month: 7, year: 2024 };
  const examples = FORM_DIFFICULTIES.map((difficulty) => createUtterance(exampleDate, difficulty));
  const createInAnyForm = (date: CalendarDate) => createUtterance(date, sampleElement(random, FORM_DIFFICULTIES));
  // The ordinals from 1 to 12 are the least regular ones, so they fill the remainder.
  const sampleEarlyDay = () => {
    const [day, month] = [sampleInteger(random, 1, 12), sampleInteger(random, 1, 12)];
    return [createInAnyForm({ day, month, year: sampleElement(random, YEARS) })];
  };
  const required = [...examples, ...listEveryDay(random).map(createInAnyForm)];
  const utterances = collectUnique(ITEM_COUNT, required, [sampleEarlyDay]);
  return assignVoices({ category: "dates", answerFormat: "date" }, utterances, random);
}

/** Returns all 366 days, with years that cycle through `YEARS`. */
function listEveryDay(random: RandomSource): CalendarDate[] {
  const days = listRange(1, 12).flatMap((month) =>
    listRange(1, countDaysInMonth(month, LEAP_YEAR)).map((day) => ({ day, month })),
  );
  return shuffle(days, random).map(({ day, month }, index) => {
    const year = YEARS[index % YEARS.length] ?? LEAP_YEAR;
    return { day, month, year: day > countDaysInMonth(month, year) ? LEAP_YEAR : year };
  });
}

function createUtterance(date: CalendarDate, difficulty: keyof typeof FORMS): Utterance {
  const answer = [date.day, date.month, date.year].map((field) => String(field).padStart(2, "0")).join(".");
  return { text: FORMS[difficulty](date), answer, difficulty };
}
