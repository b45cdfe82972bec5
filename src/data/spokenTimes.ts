import { joinTokens, type SpokenToken } from "./spokenTokens";
import { getHourFractionMinutes, isOrdinalWord } from "./transcriptWords";

/** A clock time as it is spoken. "fünf vor halb acht" has hour 8, fractionMinutes 30 and offsetMinutes -5. */
export type SpokenTime = {
  hourToken: SpokenToken;
  hour: number;
  /** "halb", "dreiviertel" or the regional "viertel" directly before the hour. */
  fractionToken?: SpokenToken;
  fractionMinutes: number;
  minuteToken?: SpokenToken;
  offsetMinutes: number;
  /** The whole phrase, if it counts the minutes with "vor" or "nach". */
  relativePhrase?: string;
};

const TIME_PREFIX_PATTERN = /^(um|gegen|ab|bis|von|auf|punkt|ist)$/;

/** Returns every phrase that can be read as a clock time. Phrases may overlap. */
export function listSpokenTimes(tokens: SpokenToken[]): SpokenTime[] {
  const times: SpokenTime[] = [];
  tokens.forEach((hourToken, hourIndex) => {
    const hour = hourToken.value;
    if (hour === null || hour > 24 || isOrdinalWord(hourToken)) return;
    const fullHour = { hourToken, hour, fractionMinutes: 0, offsetMinutes: 0 };
    const time = parseColloquialTime(fullHour, tokens, hourIndex) ?? parseOfficialTime(fullHour, tokens, hourIndex);
    if (time) times.push(time);
  });
  return times;
}

/** Returns the minutes after midnight for the hour as it is spoken: 450 for "halb acht". */
export function getSpokenMinutes(time: SpokenTime): number {
  return time.hour * 60 - time.fractionMinutes + time.offsetMinutes;
}

function parseColloquialTime(fullHour: SpokenTime, tokens: SpokenToken[], hourIndex: number): SpokenTime | undefined {
  const fractionToken = tokens[hourIndex - 1];
  const fractionMinutes = getHourFractionMinutes(fractionToken);
  const fractionTime = fractionMinutes ? { ...fullHour, fractionToken, fractionMinutes } : undefined;

  const directionIndex = hourIndex - (fractionTime ? 2 : 1);
  const direction = tokens[directionIndex]?.lowercaseText;
  if (direction !== "vor" && direction !== "nach") return fractionTime;

  const minuteIndex = directionIndex - (/^minuten?$/.test(tokens[directionIndex - 1]?.lowercaseText ?? "") ? 2 : 1);
  const minuteToken = tokens[minuteIndex];
  const minutes = minuteToken?.lowercaseText === "viertel" ? 15 : minuteToken?.value;
  if (!minutes) return fractionTime;
  return {
    ...(fractionTime ?? fullHour),
    minuteToken,
    offsetMinutes: direction === "vor" ? -minutes : minutes,
    relativePhrase: joinTokens(tokens.slice(minuteIndex, hourIndex + 1)),
  };
}

function parseOfficialTime(fullHour: SpokenTime, tokens: SpokenToken[], hourIndex: number): SpokenTime | undefined {
  const hasUhr = tokens[hourIndex + 1]?.lowercaseText === "uhr";
  // Without "Uhr" or a word such as "um", the number may count anything: "drei Personen".
  if (!hasUhr && !TIME_PREFIX_PATTERN.test(tokens[hourIndex - 1]?.lowercaseText ?? "")) return undefined;
  const minuteIndex = hourIndex + (hasUhr ? 2 : 1);
  const minuteToken = tokens[minuteIndex - 1]?.trailingPunctuation ? undefined : tokens[minuteIndex];
  return minuteToken?.value ? { ...fullHour, minuteToken, offsetMinutes: minuteToken.value } : fullHour;
}
