import { findSpeechRange, getDurationMs, SAMPLE_RATE, type Samples, trimSilence } from "../audio/samples";

const PITCH_WINDOW_LENGTH = 640;
const MIN_PITCH_HZ = 60;
const MAX_PITCH_HZ = 350;
const MIN_VOICED_CORRELATION = 0.5;
const MAX_PAUSE_AMPLITUDE = 0.005;

export function measureOuterSilence(samples: Samples): { leadingMs: number; trailingMs: number } {
  const { start, end } = findSpeechRange(samples);
  return { leadingMs: getDurationMs(samples.subarray(0, start)), trailingMs: getDurationMs(samples.subarray(end)) };
}

/** Returns the durations of the silent stretches of at least `minDurationMs` inside the speech. */
export function listPauseDurations(samples: Samples, minDurationMs: number): number[] {
  const marks = Array.from(trimSilence(samples), (sample) => (Math.abs(sample) < MAX_PAUSE_AMPLITUDE ? "_" : "x"));
  const durations = (marks.join("").match(/_+/g) ?? []).map((run) => (run.length / SAMPLE_RATE) * 1000);
  return durations.filter((durationMs) => durationMs >= minDurationMs);
}

export function countSyllables(text: string): number {
  return text.toLowerCase().match(/ei|ie|io|eu|au|ai|[aeiouäöü]/g)?.length ?? 0;
}

/** Returns the pitch in Hz of the last voiced window, by autocorrelation. */
export function measureFinalPitch(samples: Samples): number {
  const speech = trimSilence(samples);
  for (let end = speech.length; end >= PITCH_WINDOW_LENGTH; end -= PITCH_WINDOW_LENGTH / 4) {
    const window = speech.subarray(end - PITCH_WINDOW_LENGTH, end);
    const correlate = (lag: number) =>
      window.reduce((sum, sample, index) => sum + sample * (window[index + lag] ?? 0), 0);
    let bestLag = Math.floor(SAMPLE_RATE / MAX_PITCH_HZ);
    for (let lag = bestLag; lag <= SAMPLE_RATE / MIN_PITCH_HZ; lag++) {
      if (correlate(lag) > correlate(bestLag)) bestLag = lag;
    }
    if (correlate(bestLag) / correlate(0) >= MIN_VOICED_CORRELATION) return SAMPLE_RATE / bestLag;
  }
  throw new Error("samples have no voiced window");
}
