import {
  concatenateSamples,
  createSilence,
  getDurationMs,
  measurePeak,
  measureSpeechLevel,
  normalizeLevel,
  trimSilence,
} from "../samples";

const createTone = (durationMs: number, amplitude: number) =>
  createSilence(durationMs).map((_, index) => amplitude * Math.sin(index / 4));

describe("trimSilence", () => {
  it("removes outer silence and keeps inner pauses", () => {
    const [pause, tone] = [createSilence(300), createTone(100, 0.1)];
    expect(getDurationMs(trimSilence(concatenateSamples([pause, tone, pause, tone, pause])))).toBe(500);
  });

  it("throws on silence, which means that an engine spoke nothing", () => {
    expect(() => trimSilence(createSilence(100))).toThrow("no frame above -50 dBFS");
  });
});

describe("measureSpeechLevel", () => {
  it("ignores pauses", () => {
    const tone = createTone(100, 0.1);
    expect(measureSpeechLevel(concatenateSamples([tone, createSilence(900)]))).toBeCloseTo(measureSpeechLevel(tone));
  });
});

describe("normalizeLevel", () => {
  it.each([0.02, 0.9])("scales amplitude %d to -18 dBFS", (amplitude) => {
    expect(measureSpeechLevel(normalizeLevel(createTone(100, amplitude)))).toBeCloseTo(-18);
  });

  it("stops at the peak limit", () => {
    const spike = Float32Array.of(0.9);
    expect(measurePeak(normalizeLevel(concatenateSamples([spike, createTone(1000, 0.02)])))).toBeCloseTo(-1.5);
  });
});
