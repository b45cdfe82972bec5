export const ANSWER_FORMATS = ["number", "date", "time", "money", "digits"] as const;
export type AnswerFormat = (typeof ANSWER_FORMATS)[number];

export const MAX_ANSWER_LENGTH = 20;

/** The extra key of each format's pad. */
export const SEPARATORS = { number: null, date: ".", time: ":", money: ",", digits: " " } as const;

const NORMALIZERS: Record<AnswerFormat, (text: string) => string | null> = {
  number: (text) => (/^(0|[1-9]\d*)$/.test(text) ? text : null),
  date: normalizeDate,
  time: normalizeTime,
  money: normalizeMoney,
  digits: (text) => text.replace(/\D/g, "") || null,
};

/**
 * Returns the one spelling that all equal answers share ("3.7.2024", "0:15", "12,50", "030123"),
 * or null if `text` is invalid in `format`.
 */
export function normalizeAnswer(format: AnswerFormat, text: string): string | null {
  return NORMALIZERS[format](text.replace(/\s/g, ""));
}

function normalizeDate(text: string): string | null {
  const match = /^(\d{1,2})\.(\d{1,2})\.(\d{4})$/.exec(text);
  if (!match) return null;
  const day = Number(match[1]);
  const month = Number(match[2]);
  return day >= 1 && day <= 31 && month >= 1 && month <= 12 ? `${day}.${month}.${match[3]}` : null;
}

function normalizeTime(text: string): string | null {
  if (text === "24:00") return "0:00";
  const match = /^([01]?\d|2[0-3]):([0-5]\d)$/.exec(text);
  return match ? `${Number(match[1])}:${match[2]}` : null;
}

function normalizeMoney(text: string): string | null {
  if (!/^\d*(,\d{0,2})?$/.test(text) || !/\d/.test(text)) return null;
  // Text operations, because a 20-digit amount does not fit a float.
  const [euros = "", cents = ""] = text.split(",");
  return `${euros.replace(/^0+/, "") || "0"},${cents.padEnd(2, "0")}`;
}
