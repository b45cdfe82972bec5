/** Mono audio at `SAMPLE_RATE`, from -1 to 1. */
export type Samples = Float32Array;

export const SAMPLE_RATE = 16_000;

const FRAME_LENGTH = SAMPLE_RATE / 100;
const SILENCE_LEVEL_DB = -50;
const TARGET_LEVEL_DB = -18;
/** Relative to the loudest frame, so that the same frames count at any gain. */
const SPEECH_GATE_DB = -30;
/** Leaves room for the overshoot of the MP3 encoder. */
const MAX_PEAK_DB = -1.5;

export function getDurationMs(samples: Samples): number {
  return (samples.length / SAMPLE_RATE) * 1000;
}

export function createSilence(durationMs: number): Samples {
  return new Float32Array(Math.round((durationMs * SAMPLE_RATE) / 1000));
}

export function concatenateSamples(parts: readonly Samples[]): Samples {
  const result = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

/** Returns the sample range from the first to the last audible 10 ms frame. */
export function findSpeechRange(samples: Samples): { start: number; end: number } {
  const isAudibleByFrame = listFramePowers(samples).map((power) => power > 10 ** (SILENCE_LEVEL_DB / 10));
  if (!isAudibleByFrame.includes(true)) throw new Error(`samples have no frame above ${SILENCE_LEVEL_DB} dBFS`);
  return {
    start: isAudibleByFrame.indexOf(true) * FRAME_LENGTH,
    end: Math.min(samples.length, (isAudibleByFrame.lastIndexOf(true) + 1) * FRAME_LENGTH),
  };
}

export function trimSilence(samples: Samples): Samples {
  const { start, end } = findSpeechRange(samples);
  return samples.subarray(start, end);
}

/** Returns the RMS level in dBFS of the frames above the speech gate, so that pauses do not lower it. */
export function measureSpeechLevel(samples: Samples): number {
  const allPowers = listFramePowers(samples);
  const minPower = Math.max(...allPowers) * 10 ** (SPEECH_GATE_DB / 10);
  const powers = allPowers.filter((power) => power >= minPower);
  return 10 * Math.log10(powers.reduce((sum, power) => sum + power, 0) / powers.length);
}

/** Returns the largest amplitude in dBFS. */
export function measurePeak(samples: Samples): number {
  return 20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

/** Scales to the target speech level, or as close to it as the peak limit allows. */
export function normalizeLevel(samples: Samples): Samples {
  const gainDb = Math.min(TARGET_LEVEL_DB - measureSpeechLevel(samples), MAX_PEAK_DB - measurePeak(samples));
  const gain = 10 ** (gainDb / 20);
  return samples.map((sample) => sample * gain);
}

function listFramePowers(samples: Samples): number[] {
  return Array.from({ length: Math.ceil(samples.length / FRAME_LENGTH) }, (_, frameIndex) => {
    const frame = samples.subarray(frameIndex * FRAME_LENGTH, (frameIndex + 1) * FRAME_LENGTH);
    return frame.reduce((sum, sample) => sum + sample * sample, 0) / FRAME_LENGTH;
  });
}
