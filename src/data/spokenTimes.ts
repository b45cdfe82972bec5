import { joinTokens, type SpokenToken } from "./spokenTokens";
import { getHourFractionMinutes, isOrdinalWord } from "./transcriptWords";

/** A clock time as it is spoken. "fünf vor halb acht" is hour 8, fractionMinutes 30 and offsetMinutes -5. */
export type SpokenTime = {
  phrase: string;
  hourToken: SpokenToken;
  hour: number;
  /** "halb", "dreiviertel" or the regional "viertel" directly before the hour. */
  fractionToken?: SpokenToken;
  fractionMinutes: number;
  /** "vor" or "nach". */
  directionToken?: SpokenToken;
  minuteToken?: SpokenToken;
  offsetMinutes: number;
};

const TIME_PREPOSITION_PATTERN = /^(um|gegen|ab|bis|von|auf|punkt|ist)$/;

/** Returns every phrase that can be read as a clock time. Phrases may overlap. */
export function listSpokenTimes(tokens: SpokenToken[]): SpokenTime[] {
  return tokens.flatMap((hourToken, index) => {
    const hour = hourToken.value;
    if (hour === null || hour > 24 || isOrdinalWord(hourToken)) return [];
    const base = { hourToken, hour, fractionMinutes: 0, offsetMinutes: 0 };
    const fields = parseColloquialTime(tokens, index) ?? parseOfficialTime(tokens, index);
    return fields ? [{ ...base, ...fields }] : [];
  });
}

/** Returns the minutes after midnight, which are negative for "zehn vor null". */
export function getSpokenMinutes(time: SpokenTime): number {
  return time.hour * 60 - time.fractionMinutes + time.offsetMinutes;
}

type TimeFields = Pick<SpokenTime, "phrase"> & Partial<SpokenTime>;

function parseColloquialTime(tokens: SpokenToken[], hourIndex: number): TimeFields | undefined {
  const fractionMinutes = getHourFractionMinutes(tokens[hourIndex - 1]);
  const fraction = fractionMinutes ? { fractionToken: tokens[hourIndex - 1], fractionMinutes } : undefined;
  const directionIndex = hourIndex - (fraction ? 2 : 1);
  const directionToken = tokens[directionIndex];
  const minuteIndex = directionIndex - (/^minuten?$/.test(tokens[directionIndex - 1]?.lowercaseText ?? "") ? 2 : 1);
  const minuteToken = tokens[minuteIndex];
  const minutes = minuteToken?.lowercaseText === "viertel" ? 15 : minuteToken?.value;

  if (minutes && directionToken && /^(vor|nach)$/.test(directionToken.lowercaseText)) {
    const offsetMinutes = directionToken.lowercaseText === "vor" ? -minutes : minutes;
    const phrase = joinTokens(tokens.slice(minuteIndex, hourIndex + 1));
    return { ...fraction, phrase, directionToken, minuteToken, offsetMinutes };
  }
  return fraction && { ...fraction, phrase: joinTokens(tokens.slice(hourIndex - 1, hourIndex + 1)) };
}

function parseOfficialTime(tokens: SpokenToken[], hourIndex: number): TimeFields | undefined {
  const hasUhr = tokens[hourIndex + 1]?.lowercaseText === "uhr";
  // Without "Uhr" or a preposition the number may count anything: "drei Personen".
  if (!hasUhr && !TIME_PREPOSITION_PATTERN.test(tokens[hourIndex - 1]?.lowercaseText ?? "")) return undefined;
  const minuteIndex = hourIndex + (hasUhr ? 2 : 1);
  const minuteToken = tokens[minuteIndex - 1]?.trailingPunctuation ? undefined : tokens[minuteIndex];
  if (!minuteToken?.value) return { phrase: joinTokens(tokens.slice(hourIndex, minuteIndex)) };
  const phrase = joinTokens(tokens.slice(hourIndex, minuteIndex + 1));
  return { phrase, minuteToken, offsetMinutes: minuteToken.value };
}
