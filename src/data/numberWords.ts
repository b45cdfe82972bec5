/** A word for 0–99 ("siebenundvierzig") or a scale word ("hundert", "tausend", "Millionen") within a number. */
export type NumberSegment = { text: string; value: number; isOrdinal: boolean };

export const MILLION = 1_000_000;

const ONES = ["null", "eins", "zwei", "drei", "vier", "fünf", "sechs", "sieben", "acht", "neun"];
const TEENS = "zehn elf zwölf dreizehn vierzehn fünfzehn sechzehn siebzehn achtzehn neunzehn".split(" ");
const TENS = ["zwanzig", "dreißig", "vierzig", "fünfzig", "sechzig", "siebzig", "achtzig", "neunzig"];

const CARDINAL_VALUES = new Map<string, number>([
  ...[...ONES, ...TEENS].map((word, index) => [word, index] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
  ["ein", 1],
  ["zwo", 2],
  ["hundert", 100],
  ["tausend", 1000],
  ["million", MILLION],
  ["millionen", MILLION],
]);

const IRREGULAR_ORDINAL_STEMS = new Map([
  ["ers", 1],
  ["drit", 3],
  ["sieb", 7],
  ["ach", 8],
]);

const SCALE_PATTERN = /((?:hundert|tausend)(?:ste[mnrs]?)?)/i;
const ORDINAL_PATTERN = /^(?:(.*(?:ig|hundert|tausend))s|(.+))te[mnrs]?$/;

/** Returns the word for a `value` of 0–19 or a multiple of ten below 100. */
export function spellSimpleNumber(value: number): string | undefined {
  return value < 20 ? (ONES[value] ?? TEENS[value - 10]) : TENS[value / 10 - 2];
}

/** Returns the segments of a cardinal or ordinal `word` in its own spelling, or null if it is neither. */
export function parseNumberWord(word: string): NumberSegment[] | null {
  const segments: NumberSegment[] = [];
  for (const text of word.split(SCALE_PATTERN)) {
    if (text === "") continue;
    // A scale word may be followed by "und": "hundertundeins".
    const lowercaseText = segments.length > 0 ? text.replace(/^und/, "") : text.toLowerCase();
    const cardinalValue = parseCardinal(lowercaseText);
    const value = cardinalValue ?? parseOrdinal(lowercaseText);
    if (value === undefined) return null;
    segments.push({ text, value, isOrdinal: cardinalValue === undefined });
  }
  return segments.length > 0 ? segments : null;
}

export function isScaleSegment(segment: NumberSegment): boolean {
  return segment.value >= 100;
}

export function sumSegments(segments: NumberSegment[]): number {
  let total = 0;
  let group = 0;
  for (const { value } of segments) {
    if (value >= 1000) {
      total += (group || 1) * value;
      group = 0;
    } else {
      group = value === 100 ? (group || 1) * 100 : group + value;
    }
  }
  return total + group;
}

/** Returns the factor that the scale words after `segments[index]` apply to it. */
export function getSegmentWeight(segments: NumberSegment[], index: number): number {
  const groupScale = segments.slice(index + 1).find((segment) => segment.value >= 1000)?.value ?? 1;
  return segments[index + 1]?.value === 100 ? groupScale * 100 : groupScale;
}

function parseCardinal(text: string): number | undefined {
  const simpleValue = CARDINAL_VALUES.get(text);
  if (simpleValue !== undefined) return simpleValue;
  const separatorIndex = text.indexOf("und");
  if (separatorIndex < 0) return undefined;
  const ones = CARDINAL_VALUES.get(text.slice(0, separatorIndex));
  const tensIndex = TENS.indexOf(text.slice(separatorIndex + "und".length));
  return ones && ones < 10 && tensIndex >= 0 ? (tensIndex + 2) * 10 + ones : undefined;
}

function parseOrdinal(text: string): number | undefined {
  const match = ORDINAL_PATTERN.exec(text);
  const stem = match?.[1] ?? match?.[2];
  return stem === undefined ? undefined : (IRREGULAR_ORDINAL_STEMS.get(stem) ?? parseCardinal(stem));
}
