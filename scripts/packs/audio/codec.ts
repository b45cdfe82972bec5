import { runProgram } from "../runProgram";
import { SAMPLE_RATE, type Samples } from "./samples";

/** Constant, because players derive an exact duration from it. At 24 kbit/s the female voice is harder to recognize. */
export const BIT_RATE_KBPS = 32;

/** -R and -D make the output reproducible: a fixed random seed and no dither. */
const GLOBAL_OPTIONS = ["-R", "-D", "-V1"];
const RAW_FORMAT = ["-t", "f32", "-r", String(SAMPLE_RATE), "-c", "1"];

/** `effects` are sox effects, applied while decoding. */
export async function decodeAudio(type: "wav" | "mp3", bytes: Uint8Array, effects: string[] = []): Promise<Samples> {
  const output = await runProgram("sox", [...GLOBAL_OPTIONS, "-t", type, "-", ...RAW_FORMAT, "-", ...effects], bytes);
  // The copy starts at offset 0 of its buffer, which Float32Array needs for alignment.
  return new Float32Array(new Uint8Array(output).buffer);
}

export function encodeMp3(samples: Samples): Promise<Uint8Array> {
  // The fraction selects LAME's quality level 2.
  const mp3Format = ["-t", "mp3", "-C", `${BIT_RATE_KBPS}.2`];
  const bytes = new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
  return runProgram("sox", [...GLOBAL_OPTIONS, ...RAW_FORMAT, "-", ...mp3Format, "-"], bytes);
}

export function getMp3DurationMs(mp3: Uint8Array): number {
  return Math.round((mp3.length * 8) / BIT_RATE_KBPS);
}
