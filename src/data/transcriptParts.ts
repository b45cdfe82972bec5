import { groupDigits } from "./digitGrouping";
import { isScaleSegment, MILLION, type NumberSegment, parseNumberWord, sumSegments } from "./numberWords";
import {
  getHourFractionMinutes,
  getMonthNumber,
  isOrdinalWord,
  parseTranscriptWords,
  type TranscriptWord,
} from "./transcriptWords";

export type TranscriptPart = { text: string; value: string | null };

/** Returns the parts of each whitespace-separated word. Punctuation stays on the first or last part of its word. */
export function splitTranscriptLine(line: string): TranscriptPart[][] {
  const words = parseTranscriptWords(line);
  return words.map((word, index) => {
    const parts = word.segments
      ? splitNumber(word.segments)
      : [{ text: word.text, value: getWordValue(word, words[index + 1]) }];
    return parts.map(({ text, value }, partIndex) => {
      const prefix = partIndex === 0 ? word.leadingPunctuation : "";
      const suffix = partIndex === parts.length - 1 ? word.trailingPunctuation : "";
      return { text: prefix + text + suffix, value };
    });
  });
}

/** Groups the parts of one word so that a line never breaks within "sieben·und·vierzig". */
export function groupUnbreakableParts(parts: TranscriptPart[]): TranscriptPart[][] {
  const groups: TranscriptPart[][] = [];
  parts.forEach((part, index) => {
    const isJoined = part.text === "und" || parts[index - 1]?.text === "und";
    const previousGroup = groups.at(-1);
    if (isJoined && previousGroup) previousGroup.push(part);
    else groups.push([part]);
  });
  return groups;
}

function getWordValue(word: TranscriptWord, next: TranscriptWord | undefined): string | null {
  // Without a value under "halb", the 8 under "acht" would suggest the wrong hour.
  const fractionMinutes = getHourFractionMinutes(word);
  if (fractionMinutes && next?.segments && !isOrdinalWord(next)) return `−${fractionMinutes}\u00a0min`;
  if (word.lowercaseText === "viertel" && /^(vor|nach)$/.test(next?.lowercaseText ?? "")) return "15\u00a0min";
  return getMonthNumber(word)?.toString() ?? null;
}

function splitNumber(segments: NumberSegment[]): TranscriptPart[] {
  const parts: TranscriptPart[] = [];
  segments.forEach((segment, index) => {
    if (!isScaleSegment(segment)) {
      parts.push(...splitOnesAndTens(segment));
      return;
    }
    const multiplier = getMultiplierSegments(segments, index);
    const [first] = multiplier;
    if (!first) {
      parts.push({ text: segment.text, value: (segment.value === MILLION ? "×\u00a0" : "") + formatValue(segment) });
    } else if (multiplier.length === 1 && !first.text.includes("und")) {
      const product = { ...segment, value: first.value * segment.value };
      parts.splice(-1, 1, { text: first.text + segment.text, value: formatValue(product) });
    } else {
      // The multiplier is repeated in full: "5 · 20 · × 1000" could be read as 20 005.
      parts.push({ text: segment.text, value: `${sumSegments(multiplier)}\u00a0×\u00a0${formatValue(segment)}` });
    }
  });
  return parts;
}

/** Returns the segments that the scale word at `scaleIndex` multiplies. */
function getMultiplierSegments(segments: NumberSegment[], scaleIndex: number): NumberSegment[] {
  const preceding = segments.slice(0, scaleIndex);
  const isHundred = segments[scaleIndex]?.value === 100;
  return isHundred ? preceding.slice(-1).filter((segment) => !isScaleSegment(segment)) : preceding;
}

function splitOnesAndTens(segment: NumberSegment): TranscriptPart[] {
  if (!segment.text.includes("und")) return [{ text: segment.text, value: formatValue(segment) }];
  return segment.text
    .split(/(und)/)
    .filter((text) => text !== "")
    .map((text) => {
      const parsed = parseNumberWord(text)?.[0];
      return { text, value: parsed ? formatValue(parsed) : null };
    });
}

function formatValue({ value, isOrdinal }: NumberSegment): string {
  return groupDigits(value) + (isOrdinal ? "." : "");
}
