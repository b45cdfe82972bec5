import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";

import { decodeAudio } from "../audio/codec";
import { runProgram } from "../runProgram";
import { withTemporaryFile } from "../withTemporaryFile";
import { correctPhones } from "./mbrolaPhones";
import { getNumberPhonemes } from "./numberPhonemes";
import { findPronunciation } from "./pronunciations";
import type { SpeechSynthesizer } from "./speechSynthesizer";
import { createSpeechText } from "./speechText";

const DATABASE_PATH = "/usr/share/mbrola/de6/de6";
const WORDS_PER_MINUTE = "175";
/** At full volume MBROLA clips loud vowels. */
const VOLUME_RATIO = "0.5";

/** eSpeak NG chooses the phones and their prosody, and MBROLA speaks them with the de6 diphones. */
export const mbrolaSynthesizer: SpeechSynthesizer = {
  async synthesize(text) {
    const phones = await createPhones(text);
    return withTemporaryFile("speech.wav", async (wavPath) => {
      await runProgram("mbrola", ["-v", VOLUME_RATIO, DATABASE_PATH, "-", wavPath], phones);
      return decodeAudio("wav", await readFile(wavPath));
    });
  },
};

/** Returns MBROLA's input for `text`: one phone per line, with its duration and pitch points. */
export async function createPhones(text: string): Promise<string> {
  if (!existsSync(DATABASE_PATH)) throw new Error(`${DATABASE_PATH} is missing. On Debian, install mbrola-de6.`);
  const speechText = createSpeechText(text, (word) => {
    const phonemes = findPronunciation(word, "espeak") ?? getNumberPhonemes(word);
    return phonemes ? `[[${phonemes}]]` : word;
  });
  const output = await runProgram("espeak-ng", [
    "-v",
    "mb-de6",
    "-s",
    WORDS_PER_MINUTE,
    "-q",
    "--pho",
    "--",
    speechText,
  ]);
  return correctPhones(output.toString());
}
