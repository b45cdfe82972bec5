import { type AnswerFormat, MAX_ANSWER_LENGTH, SEPARATORS } from "./answerFormats";

/** A digit, the separator of the format, "backspace" or "clear". */
export type PadKey = string;

/** Matches the texts that the separator may follow. Ranges are not checked, so that "32." can be diagnosed. */
const SEPARATOR_PREFIXES: Record<AnswerFormat, RegExp | null> = {
  number: null,
  date: /^(\d{1,2}\.)?\d{1,2}$/,
  time: /^\d{1,2}$/,
  money: /^\d*$/,
  digits: /\d$/,
};

export function applyPadKey(format: AnswerFormat, text: string, key: PadKey): string {
  if (key === "clear") return "";
  if (key === "backspace") return text.slice(0, -1);
  if (text.length >= MAX_ANSWER_LENGTH) return text;
  const isValidSeparator = key === SEPARATORS[format] && SEPARATOR_PREFIXES[format]?.test(text);
  return isValidSeparator || /^\d$/.test(key) ? text + key : text;
}

/** Returns what the answer field shows after each character of `keys` is pressed on the pad of `format`. */
export function typeOnPad(format: AnswerFormat, keys: string): string {
  return [...keys].reduce((text, key) => applyPadKey(format, text, key), "");
}
