import type { AnswerFormat } from "@/data/answerFormats";
import type { ClipItem, Voice } from "@/data/packSchemas";

/** One line of the transcript, in standard spelling and without digits. */
export type Turn = { voice: Voice; text: string };

/** An item before synthesis. Only conversations have more than one turn. */
export type ItemDraft = Omit<ClipItem, "id" | "transcript" | "audioKey" | "durationMs" | "packVersion"> & {
  answerFormat: AnswerFormat;
  turns: Turn[];
};
