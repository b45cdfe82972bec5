import { getClockMinutes, parseAnswerFields } from "./answerFields";
import { normalizeAnswer } from "./answerFormats";
import { listAcceptedAnswers } from "./answers";
import { type ClipItem, getAnswerFormat } from "./packSchemas";
import { getSpokenMinutes, listSpokenTimes, type SpokenTime } from "./spokenTimes";
import { parseSpokenTokens, type SpokenToken } from "./spokenTokens";
import { getMonthNumber, isOrdinalWord } from "./transcriptWords";

/** An accepted answer with the words that speak it. */
export type SpokenAnswer = {
  /** As in `parseAnswerFields`; a digit sequence has one field per spoken group. */
  fields: number[];
  /** The token that speaks each field, if one does. */
  tokens: (SpokenToken | undefined)[];
  time?: SpokenTime;
};

const MINUTES_PER_HALF_DAY = 12 * 60;

/**
 * Finds the accepted answers in the transcript. The other numbers of a conversation are left out, and so is an answer
 * that is implied but never spoken.
 */
export function listSpokenAnswers(item: ClipItem): SpokenAnswer[] {
  const format = getAnswerFormat(item);
  const tokens = parseSpokenTokens(item.transcript);
  const answers = listAcceptedAnswers(item);
  if (format === "digits") return answers.flatMap((answer) => findDigits(tokens, normalizeAnswer(format, answer)));
  return answers.flatMap((answer) => {
    const fields = parseAnswerFields(format, answer);
    return fields ? FINDERS[format](tokens, fields) : [];
  });
}

const FINDERS = { number: findNumber, date: findDate, time: findTime, money: findMoney };

function findNumber(tokens: SpokenToken[], fields: number[]): SpokenAnswer[] {
  return tokens.filter((token) => token.value === fields[0]).map((token) => ({ fields, tokens: [token] }));
}

function findDate(tokens: SpokenToken[], fields: number[]): SpokenAnswer[] {
  const [day, month, year] = fields;
  // A conversation may give the year in another turn.
  const yearToken = tokens.find((token) => token.value === year);
  return tokens.flatMap((token, index) => {
    const next = tokens[index + 1];
    if (token.value !== day || !isOrdinalWord(token)) return [];
    const isMonthNext = (isOrdinalWord(next) ? next?.value : getMonthNumber(next)) === month;
    return isMonthNext ? [{ fields, tokens: [token, next, yearToken] }] : [];
  });
}

function findTime(tokens: SpokenToken[], fields: number[]): SpokenAnswer[] {
  return listSpokenTimes(tokens)
    .filter((time) => (getClockMinutes(fields) - getSpokenMinutes(time)) % MINUTES_PER_HALF_DAY === 0)
    .map((time) => ({
      // "vierundzwanzig Uhr" is stored as 0:00, but its digits are 2 and 4.
      fields: time.hour === 24 && fields[0] === 0 ? [24, ...fields.slice(1)] : fields,
      tokens: [time.hourToken, time.minuteToken],
      time,
    }));
}

function findMoney(tokens: SpokenToken[], fields: number[]): SpokenAnswer[] {
  const [euros, cents] = fields;
  const amountTokens = tokens.filter((token) => token.lowercaseText !== "euro" && token.lowercaseText !== "und");
  return amountTokens.flatMap((token, index): SpokenAnswer[] => {
    if (euros === 0) return token.value === cents ? [{ fields, tokens: [undefined, token] }] : [];
    if (token.value !== euros) return [];
    if (cents === 0) return [{ fields, tokens: [token] }];
    const next = amountTokens[index + 1];
    return next?.value === cents ? [{ fields, tokens: [token, next] }] : [];
  });
}

function findDigits(tokens: SpokenToken[], digits: string | null): SpokenAnswer[] {
  const numberTokens = tokens.filter((token) => token.value !== null);
  return numberTokens.flatMap((_, startIndex) => {
    const fields: number[] = [];
    let spokenDigits = "";
    for (const { value } of numberTokens.slice(startIndex)) {
      fields.push(Number(value));
      spokenDigits += value;
      if (spokenDigits === digits) return [{ fields, tokens: numberTokens.slice(startIndex).slice(0, fields.length) }];
      if (!digits?.startsWith(spokenDigits)) break;
    }
    return [];
  });
}
