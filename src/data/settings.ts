import { z } from "zod/v3";

import { difficultySchema, VOICES } from "./packSchemas";

export const SPEEDS = [0.5, 0.75, 1, 1.25, 1.5];
export const DAILY_GOAL_RANGE = { min: 10, max: 200, step: 10 };

export const EXAM_OPTION_VALUES = {
  questionCount: [10, 20, 30],
  secondsPerQuestion: [15, 30, 45],
  maxReplays: [0, 1, 2, 3],
};

const examOptionsSchema = z.object({
  questionCount: z.number().int().positive(),
  secondsPerQuestion: z.number().int().positive(),
  maxReplays: z.number().int().nonnegative(),
});
export type ExamOptions = z.infer<typeof examOptionsSchema>;

export const settingsSchema = z.object({
  defaultSpeed: z.number().min(0.5).max(1.5),
  dailyGoal: z.number().int().min(DAILY_GOAL_RANGE.min).max(DAILY_GOAL_RANGE.max),
  voicePref: z.enum([...VOICES, "any"]),
  haptics: z.boolean(),
  numbersDifficulty: difficultySchema,
  examOptions: examOptionsSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  defaultSpeed: 1,
  dailyGoal: 20,
  voicePref: "any",
  haptics: true,
  numbersDifficulty: "easy",
  examOptions: { questionCount: 10, secondsPerQuestion: 30, maxReplays: 2 },
};
