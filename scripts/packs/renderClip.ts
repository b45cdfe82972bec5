import type { Voice } from "@/data/packSchemas";

import { encodeMp3, getMp3DurationMs } from "./audio/codec";
import { concatenateSamples, createSilence, normalizeLevel, type Samples, trimSilence } from "./audio/samples";
import type { Turn } from "./itemDraft";
import type { SpeechSynthesizer } from "./speech/speechSynthesizer";

/** Bluetooth output swallows the onset of a clip. The encoder adds about 70 ms. */
const LEADING_SILENCE_MS = 200;
/** The ending separates -zehn from -zig, so playback must not cut it. A decoder may drop the last 36 ms frame. */
const TRAILING_SILENCE_MS = 150;
const TURN_PAUSE_MS = 450;

export type Clip = { mp3: Uint8Array; durationMs: number };

export async function renderClip(
  turns: readonly Turn[],
  synthesizers: Record<Voice, SpeechSynthesizer>,
): Promise<Clip> {
  const parts: Samples[] = [];
  for (const [index, { voice, text }] of turns.entries()) {
    const speech = await synthesizers[voice].synthesize(text);
    parts.push(createSilence(index === 0 ? LEADING_SILENCE_MS : TURN_PAUSE_MS), trimSilence(normalizeLevel(speech)));
  }
  const mp3 = await encodeMp3(concatenateSamples([...parts, createSilence(TRAILING_SILENCE_MS)]));
  return { mp3, durationMs: getMp3DurationMs(mp3) };
}
