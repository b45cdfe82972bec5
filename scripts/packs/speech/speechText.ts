import { isNumberWord } from "./numberPhonemes";

/** "U-Bahn" and "geht's" are one word each. */
const WORD_PATTERN = /\p{L}+(?:[-'’]\p{L}+)*/gu;

/**
 * Returns the text that an engine reads: each number compound is split after "hundert" and "tausend", and each word is
 * passed through `rewriteWord`. Punctuation is kept.
 */
export function createSpeechText(text: string, rewriteWord: (word: string) => string): string {
  if (/\d/.test(text)) throw new Error(`text must spell its numbers, but has a digit: "${text}"`);
  return text.replace(WORD_PATTERN, (word) => splitCompound(word).map(rewriteWord).join(" "));
}

/** Returns the words of `text` as `createSpeechText` passes them to `rewriteWord`. */
export function listSpeechWords(text: string): string[] {
  return (text.match(WORD_PATTERN) ?? []).flatMap(splitCompound);
}

function splitCompound(word: string): string[] {
  if (!isNumberWord(word)) return [word];
  return word.split(/(?<=hundert(?!tausend)|tausend)(?!ste)/i);
}
