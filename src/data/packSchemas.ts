import { z } from "zod/v3";

import { ANSWER_FORMATS, type AnswerFormat, MAX_ANSWER_LENGTH, normalizeAnswer } from "./answerFormats";

export const CATEGORIES = ["numbers", "dates", "times", "money", "phone", "conversation"] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

export const DIFFICULTIES = ["easy", "medium", "hard"] as const;
export const difficultySchema = z.enum(DIFFICULTIES);
export type Difficulty = z.infer<typeof difficultySchema>;

export const VOICES = ["female", "male"] as const;
export type Voice = (typeof VOICES)[number];

export const MANIFEST_FILE_NAME = "items.json";
export const MAX_ARCHIVE_BYTES = 100_000_000;
export const MAX_ITEM_COUNT = 20_000;

const CATEGORY_FORMATS = { numbers: "number", dates: "date", times: "time", money: "money", phone: "digits" } as const;

const answerSchema = z.string().min(1).max(MAX_ANSWER_LENGTH);

const clipItemFieldsSchema = z.object({
  id: z.string().min(1).max(64),
  category: categorySchema,
  difficulty: difficultySchema,
  answer: answerSchema,
  accepted: z.array(answerSchema).max(10),
  answerFormat: z.enum(ANSWER_FORMATS).optional(),
  distractors: z.array(answerSchema).max(10).optional(),
  promptText: z.string().max(200).nullable(),
  transcript: z.string().min(1).max(2000),
  voice: z.enum(VOICES),
  audioKey: z.string().regex(/^\w[\w.-]{0,99}$/, "audioKey must be a file name without a path separator"),
  durationMs: z.number().int().positive().max(300_000),
  packVersion: z.number().int().positive(),
});
export type ClipItem = z.infer<typeof clipItemFieldsSchema>;

export function getAnswerFormat(item: Pick<ClipItem, "category" | "answerFormat">): AnswerFormat {
  if (item.answerFormat) return item.answerFormat;
  if (item.category === "conversation") throw new Error("A conversation item must have an answerFormat");
  return CATEGORY_FORMATS[item.category];
}

export const clipItemSchema = clipItemFieldsSchema.superRefine((item, context) => {
  if (item.category === "conversation" && !item.answerFormat) {
    context.addIssue({ code: "custom", path: ["answerFormat"], message: "answerFormat is required in a conversation" });
    return;
  }
  const format = getAnswerFormat(item);
  const invalidAnswer = [item.answer, ...item.accepted].find((answer) => normalizeAnswer(format, answer) === null);
  if (invalidAnswer !== undefined) {
    context.addIssue({ code: "custom", path: ["answer"], message: `"${invalidAnswer}" is not a valid ${format}` });
  }
});

export const manifestSchema = z
  .array(clipItemSchema)
  .min(1)
  .refine((items) => new Set(items.map((item) => item.id)).size === items.length, "item ids must be unique");

export const packIndexEntrySchema = z.object({
  category: categorySchema,
  version: z.number().int().positive(),
  itemCount: z.number().int().positive(),
  sizeBytes: z.number().int().positive(),
  url: z.string().min(1),
});
export type PackIndexEntry = z.infer<typeof packIndexEntrySchema>;

/** Drops entries that this release cannot read, so that a new category does not break installed apps. */
export const packIndexSchema = z
  .array(z.unknown())
  .transform((entries) => entries.flatMap((entry) => packIndexEntrySchema.safeParse(entry).data ?? []));
