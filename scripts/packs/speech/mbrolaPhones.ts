const PAUSE = "_";
const VOWEL_PATTERN = /^[aeiouyAEIOUY@269]/;
const NASAL_PATTERN = /^[mnN]$/;

/** eSpeak shortens an unstressed vowel to 14 ms, which swallows "und" and the case endings. */
const MIN_VOWEL_DURATION_MS = 50;
/** MBROLA fades a phone in after a pause, which leaves little of the [n] in "null". */
const MIN_INITIAL_NASAL_DURATION_MS = 100;
/** eSpeak's pause at a comma is too short to separate the groups of a phone number. */
const MIN_PAUSE_DURATION_MS = 260;
/** eSpeak also emits gaps shorter than this between words; they are not pauses. */
const MAX_WORD_GAP_MS = 100;
/** eSpeak drawls before a pause, so that "drei" sounds like the start of "dreizehn". */
const FINAL_DURATION_RATIO = 0.7;

type PhoneContext = { previous: string; name: string; next: string };

/** Corrects eSpeak's German in the lines of a .pho file: "name duration pitchPoints…". */
export function correctPhones(phoText: string): string {
  const phones = phoText
    .split("\n")
    .filter((line) => line.trim() !== "")
    .map((line) => line.trim().split(/\s+/));

  const lines = phones.map(([name = PAUSE, duration, ...pitchPoints], index) => {
    const context = { previous: phones[index - 1]?.[0] ?? PAUSE, name, next: phones[index + 1]?.[0] ?? PAUSE };
    return [correctName(context), correctDuration(context, Number(duration)), ...pitchPoints].join(" ");
  });
  return `${lines.join("\n")}\n`;
}

/** German vocalizes an r that ends a syllable ("vier", "Uhr"), where eSpeak keeps the consonant. */
function correctName({ previous, name, next }: PhoneContext): string {
  return name === "R" && VOWEL_PATTERN.test(previous) && !VOWEL_PATTERN.test(next) ? "6" : name;
}

function correctDuration({ previous, name, next }: PhoneContext, durationMs: number): number {
  if (name === PAUSE) return durationMs > MAX_WORD_GAP_MS ? Math.max(durationMs, MIN_PAUSE_DURATION_MS) : durationMs;
  const sonorantDurationMs = next === PAUSE ? Math.round(durationMs * FINAL_DURATION_RATIO) : durationMs;
  if (VOWEL_PATTERN.test(name)) return Math.max(sonorantDurationMs, MIN_VOWEL_DURATION_MS);
  if (!NASAL_PATTERN.test(name)) return durationMs;
  return previous === PAUSE ? Math.max(durationMs, MIN_INITIAL_NASAL_DURATION_MS) : sonorantDurationMs;
}
