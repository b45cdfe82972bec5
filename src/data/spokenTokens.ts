import { MILLION, sumSegments } from "./numberWords";
import { parseTranscriptWords, type TranscriptWord } from "./transcriptWords";

/** A word, or all words of one number: "zwei Millionen dreitausend". */
export type SpokenToken = TranscriptWord;

export function parseSpokenTokens(transcript: string): SpokenToken[] {
  const tokens: SpokenToken[] = [];
  for (const word of parseTranscriptWords(transcript)) {
    const previous = tokens[tokens.length - 1];
    const merged = previous && mergeMillions(previous, word);
    if (merged) tokens.pop();
    tokens.push(merged ?? word);
  }
  return tokens;
}

export function joinTokens(tokens: SpokenToken[]): string {
  return tokens.map((token) => token.text).join(" ");
}

/** "Million" is the only part of a number that is written as a separate word. */
function mergeMillions(first: SpokenToken, second: SpokenToken): SpokenToken | undefined {
  if (!first.segments || !second.segments || first.trailingPunctuation) return undefined;
  if (first.segments[first.segments.length - 1]?.value !== MILLION && second.value !== MILLION) return undefined;
  const text = joinTokens([first, second]);
  const segments = [...first.segments, ...second.segments];
  return { ...second, text, lowercaseText: text.toLowerCase(), segments, value: sumSegments(segments) };
}
