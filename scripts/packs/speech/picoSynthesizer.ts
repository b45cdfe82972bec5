import { readFile } from "node:fs/promises";

import { decodeAudio } from "../audio/codec";
import { runProgram } from "../runProgram";
import { withTemporaryFile } from "../withTemporaryFile";
import { getPicoNumberPhonemes, STRESSED_EIN } from "./picoNumberPhonemes";
import { findPronunciation } from "./pronunciations";
import type { SpeechSynthesizer } from "./speechSynthesizer";
import { createSpeechText } from "./speechText";

/** Matches the pace of the male voice. */
const SPEED_PERCENT = 105;

/** Pico is dull above 2.5 kHz, where -zig differs from -zehn. The negative gain is headroom for the shelf. */
const EQUALIZER = "gain -9 treble 10 2500 0.5".split(" ");

/** Raises Pico's weak fricatives by up to 10 dB: the end of "sechzig" would be lost on a phone speaker. */
const COMPRESSOR = "compand 0.003,0.02 6:-80,-80,-65,-62,-52,-42,-30,-28,0,-4 0 -90 0.005".split(" ");

/** Pico reads every "ein" as the unstressed article, but before a unit it is the number. */
const NUMERAL_EIN_PATTERN = /\bein(?= (?:Uhr|Euro|Cent)\b)/gi;

/** SVOX Pico, de-DE. */
export const picoSynthesizer: SpeechSynthesizer = {
  // pico2wave can write only to a path that ends in .wav.
  synthesize: (text) =>
    withTemporaryFile("speech.wav", async (wavPath) => {
      await runProgram("pico2wave", ["--lang=de-DE", `--wave=${wavPath}`, "--", createPicoMarkup(text)]);
      return decodeAudio("wav", await readFile(wavPath), [...EQUALIZER, ...COMPRESSOR]);
    }),
};

export function createPicoMarkup(text: string): string {
  const speechText = createSpeechText(text, (word) => {
    const phonemes = findPronunciation(word, "pico") ?? getPicoNumberPhonemes(word);
    return phonemes ? formatPhonemeTag(phonemes) : word;
  }).replace(NUMERAL_EIN_PATTERN, formatPhonemeTag(STRESSED_EIN));
  return `<speed level='${SPEED_PERCENT}'>${speechText}</speed>`;
}

function formatPhonemeTag(phonemes: string): string {
  return `<phoneme ph='${phonemes}'/>`;
}
