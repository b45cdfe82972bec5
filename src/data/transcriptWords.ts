import { type NumberSegment, parseNumberWord, sumSegments } from "./numberWords";

export type TranscriptWord = {
  leadingPunctuation: string;
  text: string;
  trailingPunctuation: string;
  lowercaseText: string;
  /** `segments` and `value` are null unless the word is a number in this sentence. */
  segments: NumberSegment[] | null;
  value: number | null;
};

const MONTHS = "januar februar märz april mai juni juli august september oktober november dezember".split(" ");

/** The minutes that each word subtracts from the hour after it: "halb acht" is 7:30. */
const HOUR_FRACTION_MINUTES = new Map([
  ["viertel", 45],
  ["halb", 30],
  ["dreiviertel", 15],
]);

const WORD_PATTERN = /^([^a-zäöüß]*)(.*[a-zäöüß])?(.*)$/i;
const ARTICLE_PATTERN = /^ein(e[mnr]?)?$/;
const COUNTED_NOUN_PATTERN = /^(euro|cent|million|minute)$/;
const AMBIGUOUS_ORDINAL_PATTERN = /^achten?$/;
const DETERMINER_PATTERN = /^(de[mnrs]|die|das|[ai]m|vom|zu[mr]|beim|([mds]ein|ihr|unser)e[mnrs]?)$/;

export function parseTranscriptWords(transcript: string): TranscriptWord[] {
  const words = (transcript.match(/\S+/g) ?? []).map(parseWord);
  return words.map((word, index) => resolveAmbiguity(word, words[index - 1], words[index + 1]));
}

/** Returns 1–12 for the name of a month. */
export function getMonthNumber(word: TranscriptWord | undefined): number | undefined {
  const monthIndex = MONTHS.indexOf(word?.lowercaseText ?? "");
  return monthIndex < 0 ? undefined : monthIndex + 1;
}

export function getHourFractionMinutes(word: TranscriptWord | undefined): number | undefined {
  return word && !word.trailingPunctuation ? HOUR_FRACTION_MINUTES.get(word.lowercaseText) : undefined;
}

export function isOrdinalWord(word: TranscriptWord | undefined): boolean {
  return word?.segments?.some((segment) => segment.isOrdinal) ?? false;
}

function parseWord(token: string): TranscriptWord {
  const match = WORD_PATTERN.exec(token);
  const text = match?.[2] ?? "";
  const segments = parseNumberWord(text);
  return {
    leadingPunctuation: match?.[1] ?? "",
    text,
    trailingPunctuation: match?.[3] ?? "",
    lowercaseText: text.toLowerCase(),
    segments,
    value: segments && sumSegments(segments),
  };
}

/** "ein" is usually an article and "achten" is also a verb, so the adjacent words decide. */
function resolveAmbiguity(word: TranscriptWord, previous?: TranscriptWord, next?: TranscriptWord): TranscriptWord {
  if (ARTICLE_PATTERN.test(word.lowercaseText)) {
    const noun = next && !word.trailingPunctuation ? next.lowercaseText : "";
    const isNumber = COUNTED_NOUN_PATTERN.test(noun) || (word.lowercaseText === "ein" && noun === "uhr");
    if (!isNumber) return { ...word, segments: null, value: null };
    return { ...word, segments: [{ text: word.text, value: 1, isOrdinal: false }], value: 1 };
  }
  if (AMBIGUOUS_ORDINAL_PATTERN.test(word.lowercaseText)) {
    const isInDate = isOrdinalWord(previous) || getMonthNumber(next) !== undefined;
    const isOrdinal = isInDate || DETERMINER_PATTERN.test(previous?.lowercaseText ?? "");
    return isOrdinal ? word : { ...word, segments: null, value: null };
  }
  return word;
}
