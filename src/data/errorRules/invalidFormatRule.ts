import { formatAnswerFields, parseAnswerFields } from "../answerFields";
import { listAcceptedAnswers } from "../answers";
import { getAnswerFormat } from "../packSchemas";
import type { ErrorRule, Explanation } from "./errorRule";

const DIAGNOSERS = { number: diagnoseNumber, date: diagnoseDate, time: diagnoseTime, money: diagnoseMoney };

/** The learner heard every value but wrote the answer in a form that is invalid or means something else. */
export const invalidFormatRule: ErrorRule = {
  diagnose(item, userAnswer) {
    const format = getAnswerFormat(item);
    if (format === "digits") return undefined;
    for (const answer of listAcceptedAnswers(item)) {
      const fields = parseAnswerFields(format, answer);
      const explanation = fields && DIAGNOSERS[format](fields, userAnswer);
      if (explanation) return explanation;
    }
    return undefined;
  },
  canOccur(item) {
    const format = getAnswerFormat(item);
    if (format === "money") return parseAnswerFields(format, item.answer)?.[1] !== 0;
    return format === "date" || format === "time";
  },
};

function diagnoseNumber([value]: number[], typed: string): Explanation | undefined {
  if (!new RegExp(`^0+${value}$`).test(typed)) return undefined;
  return { title: "Leave out the zero in front", body: `You heard it right. Write ${value}, with no zero before it.` };
}

function diagnoseDate(fields: number[], typed: string): Explanation | undefined {
  const [day, month, year] = fields;
  const shortYear = String(year).slice(-2);
  if (!new RegExp(`^0?${day}\\D?0?${month}\\D?(${year}|${shortYear})$`).test(typed)) return undefined;
  const expected = formatAnswerFields("date", fields);
  return /^\d+\.\d+\.\d\d$/.test(typed)
    ? {
        title: "Write the year in full",
        body: `The year needs all four digits, ${year}, not ${shortYear}: ${expected}.`,
      }
    : { title: "Separate the parts with dots", body: `Write day, month and full year with dots between: ${expected}.` };
}

function diagnoseTime(fields: number[], typed: string): Explanation | undefined {
  const [hour, minute] = fields;
  const hourPattern = hour === 0 ? "(0?0|24)" : `0?${hour}`;
  const expected = formatAnswerFields("time", fields);
  // For 9:04, "904" and "9:4" match, but not "94". A full hour may lack its minutes.
  const minutePattern = `(\\D?${expected.slice(-2)}|\\D${minute}${minute === 0 ? "|:?" : ""})`;
  if (!new RegExp(`^${hourPattern}${minutePattern}$`).test(typed)) return undefined;
  if (/^24:\d\d$/.test(typed)) {
    return {
      title: "After midnight the hour is 0",
      body: `You heard it right. Write it as ${expected}, not ${typed}.`,
    };
  }
  return typed.includes(":") || typed.length < 3
    ? { title: "Minutes need two digits", body: `Write the hour, a colon and two digits for the minutes: ${expected}.` }
    : {
        title: "The colon is missing",
        body: `Put a colon between the hour and the minutes: ${expected}, not ${typed}.`,
      };
}

function diagnoseMoney(fields: number[], typed: string): Explanation | undefined {
  const [euros, cents] = fields;
  const expected = formatAnswerFields("money", fields);
  const centDigits = expected.slice(-2);
  if (new RegExp(`^${euros},${centDigits}0+$`).test(typed)) {
    return { title: "Cents take only two digits", body: `You heard it right. Write ${expected}, not ${typed}.` };
  }
  if (!new RegExp(euros === 0 ? `^0*\\.?${cents}$` : `^${euros}\\.?${centDigits}$`).test(typed)) return undefined;
  const consequence = typed.includes(".") ? "" : ` Without it, you typed ${Number(typed)} euros.`;
  return { title: "The comma is missing", body: `A comma separates euros from cents: ${expected}.${consequence}` };
}
