import { MILLION, sumSegments } from "./numberWords";
import { parseTranscriptWords, type TranscriptWord } from "./transcriptWords";

/** A word, or all words of one number ("zwei Millionen dreitausend"). `value` is null for other words. */
export type SpokenToken = TranscriptWord & { value: number | null };

export function parseSpokenTokens(transcript: string): SpokenToken[] {
  const tokens: SpokenToken[] = [];
  for (const word of parseTranscriptWords(transcript)) {
    const previous = tokens[tokens.length - 1];
    if (previous?.segments && word.segments && continuesMillions(previous, word)) {
      previous.text += ` ${word.text}`;
      previous.lowercaseText += ` ${word.lowercaseText}`;
      previous.trailingPunctuation = word.trailingPunctuation;
      previous.segments = [...previous.segments, ...word.segments];
      previous.value = sumSegments(previous.segments);
    } else {
      tokens.push({ ...word, value: word.segments && sumSegments(word.segments) });
    }
  }
  return tokens;
}

export function joinTokens(tokens: SpokenToken[]): string {
  return tokens.map((token) => token.text).join(" ");
}

function continuesMillions(previous: TranscriptWord, word: TranscriptWord): boolean {
  const adjacentSegments = [previous.segments?.[previous.segments.length - 1], word.segments?.[0]];
  return !previous.trailingPunctuation && adjacentSegments.some((segment) => segment?.value === MILLION);
}
