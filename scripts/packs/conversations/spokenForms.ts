import type { AnswerFormat } from "@/data/answerFormats";

import { spellCardinal, spellYear } from "../german/cardinals";
import { spellDate } from "../german/dates";
import { spellDigitGroups } from "../german/digitGroups";
import { spellOrdinal } from "../german/ordinals";
import { spellPrice } from "../german/prices";
import { spellColloquialTime, spellOfficialTime } from "../german/times";
import { parseCents, parseDate, parseDigitGroups, parseInteger, parseTime } from "./slotValues";

type SpokenForm = { answerFormat: AnswerFormat; spell: (value: string) => string };

/** The ways to speak a slot. A dative form follows "am", "im", "dem" and "zum", and also the accusative "den". */
export const SPOKEN_FORMS = {
  /** "zweiundvierzig" */
  cardinal: { answerFormat: "number", spell: (value) => spellCardinal(parseInteger(value)) },
  /** "dritten" */
  dativeOrdinal: { answerFormat: "number", spell: (value) => spellOrdinal(parseInteger(value), "en") },
  /** "dritte Juli zweitausendvier" */
  nominativeDate: { answerFormat: "date", spell: (value) => spellDate(parseDate(value), "e") },
  /** "dritte Siebte zweitausendvier" */
  nominativeNumericDate: { answerFormat: "date", spell: (value) => spellDate(parseDate(value), "e", "ordinal") },
  /** "dritten Juli zweitausendvier" */
  dativeDate: { answerFormat: "date", spell: (value) => spellDate(parseDate(value), "en") },
  /** "dritten Siebten zweitausendvier" */
  dativeNumericDate: { answerFormat: "date", spell: (value) => spellDate(parseDate(value), "en", "ordinal") },
  /** "dritten Juli". Only for distractors, because an answer must speak its year. */
  dativeDayAndMonth: { answerFormat: "date", spell: spellDayAndMonth },
  /** "neunzehn Uhr dreißig" */
  officialTime: { answerFormat: "time", spell: (value) => spellOfficialTime(parseTime(value)) },
  /** "halb acht" */
  colloquialTime: { answerFormat: "time", spell: (value) => spellColloquialTime(parseTime(value)) },
  /** "drei Euro neunundneunzig" */
  price: { answerFormat: "money", spell: (value) => spellPrice(parseCents(value)) },
  /** "drei neunundneunzig" */
  shortPrice: { answerFormat: "money", spell: (value) => spellPrice(parseCents(value), "short") },
  /** "null drei null, zwei drei" */
  singleDigits: { answerFormat: "digits", spell: (value) => spellDigitGroups(parseDigitGroups(value, "digits")) },
  /** "null drei null, dreiundzwanzig" */
  digitPairs: { answerFormat: "digits", spell: (value) => spellDigitGroups(parseDigitGroups(value, "number")) },
} satisfies Record<string, SpokenForm>;

export type SpokenFormName = keyof typeof SPOKEN_FORMS;

function spellDayAndMonth(value: string): string {
  const date = parseDate(value);
  return spellDate(date, "en").replace(` ${spellYear(date.year)}`, "");
}
