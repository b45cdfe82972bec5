import { z } from "zod/v3";

import { ANSWER_FORMATS } from "./answerFormats";
import { ERROR_CAUSES } from "./errorTypes";
import { categorySchema, clipItemSchema } from "./packSchemas";

const countSchema = z.number().int().nonnegative();
const localDateSchema = z.string().regex(/^\d{4}-\d\d-\d\d$/);
const timestampSchema = z.string().regex(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);

const modeSchema = z.enum(["practice", "review", "exam"]);
export type Mode = z.infer<typeof modeSchema>;

export const attemptSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  category: categorySchema,
  mode: modeSchema,
  sessionId: z.string(),
  userAnswer: z.string(),
  correct: z.boolean(),
  /** Null for a correct answer. */
  errorType: z.enum([...ERROR_CAUSES, "unclassified"]).nullable(),
  replays: countSchema,
  speed: z.number(),
  /** From the end of the first play to the answer; 0 for an answer during that play. */
  responseMs: countSchema,
  createdAt: timestampSchema,
  localDate: localDateSchema,
});
export type Attempt = z.infer<typeof attemptSchema>;

export const mistakeSchema = z.object({
  itemId: z.string(),
  category: categorySchema,
  /** Copied from the item, so that the mistake stays listed after its pack is deleted. */
  answer: z.string(),
  answerFormat: z.enum(ANSWER_FORMATS),
  missCount: countSchema,
  correctStreak: countSchema,
  status: z.enum(["open", "cleared"]),
  lastMissedAt: timestampSchema,
  clearedAt: timestampSchema.nullable(),
});
export type Mistake = z.infer<typeof mistakeSchema>;

export const sessionSchema = z.object({
  id: z.string(),
  mode: modeSchema,
  categories: z.array(categorySchema),
  /** The number of answered items. */
  total: countSchema,
  correct: countSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  status: z.enum(["active", "completed", "abandoned"]),
  examSecondsPerQ: countSchema.nullable(),
  examMaxReplays: countSchema.nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

const tallySchema = z.object({ answered: countSchema, correct: countSchema });
export type Tally = z.infer<typeof tallySchema>;

export const categoryTalliesSchema = z.record(categorySchema, tallySchema);
export type CategoryTallies = z.infer<typeof categoryTalliesSchema>;

export const dailyStatSchema = tallySchema.extend({
  localDate: localDateSchema,
  goalMet: z.boolean(),
  errorCounts: z.record(z.enum(ERROR_CAUSES), countSchema),
});
export type DailyStat = z.infer<typeof dailyStatSchema>;

export const streakSchema = z.object({
  current: countSchema,
  longest: countSchema,
  lastActiveDate: localDateSchema.nullable(),
});
export type Streak = z.infer<typeof streakSchema>;

const answeredItemSchema = z.object({ item: clipItemSchema, userAnswer: z.string(), correct: z.boolean() });
export type AnsweredItem = z.infer<typeof answeredItemSchema>;

/** Holds copies of the wrong items, so that a result opens after its packs are updated or deleted. */
export const examResultSchema = z.object({
  session: sessionSchema,
  tallies: categoryTalliesSchema,
  wrongAnswers: z.array(answeredItemSchema),
});
export type ExamResult = z.infer<typeof examResultSchema>;
