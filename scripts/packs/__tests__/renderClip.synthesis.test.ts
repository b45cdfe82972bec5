import { type Voice, VOICES } from "@/data/packSchemas";

import { decodeAudio } from "../audio/codec";
import { getDurationMs, measurePeak, measureSpeechLevel, trimSilence } from "../audio/samples";
import type { Turn } from "../itemDraft";
import { renderClip } from "../renderClip";
import { SYNTHESIZERS } from "../speech/voices";
import { countSyllables, listPauseDurations, measureFinalPitch, measureOuterSilence } from "./audioMeasurements";

const SINGLE_WORDS = ["acht", "fünf", "sechzig"];
const PHRASES = [
  "dreihundertsiebenundvierzig",
  "zwei Millionen vierhunderteintausenddreizehn",
  "am sechsten Siebten neunzehnhundertneunundachtzig",
  "einundzwanzig Uhr vierundvierzig",
  "drei Euro neunundneunzig",
];

async function renderTurns(turns: Turn[]) {
  const clip = await renderClip(turns, SYNTHESIZERS);
  return { ...clip, samples: await decodeAudio("mp3", clip.mp3) };
}

const renderText = (voice: Voice, text: string) => renderTurns([{ voice, text }]);

function expectInRange(value: number, min: number, max: number) {
  expect(value).toBeGreaterThanOrEqual(min);
  expect(value).toBeLessThanOrEqual(max);
}

describe.each(VOICES)("%s voice", (voice) => {
  describe.each([...SINGLE_WORDS, ...PHRASES])("%s", (text) => {
    let clip: Awaited<ReturnType<typeof renderText>>;

    beforeAll(async () => {
      clip = await renderText(voice, text);
    });

    it("starts with 200 to 350 ms of silence", () => {
      expectInRange(measureOuterSilence(clip.samples).leadingMs, 200, 350);
    });

    it("ends with 100 to 350 ms of silence", () => {
      expectInRange(measureOuterSilence(clip.samples).trailingMs, 100, 350);
    });

    it("is within the 3 dB range that both voices share", () => {
      expectInRange(measureSpeechLevel(clip.samples), -20, -17);
    });

    it("does not clip", () => {
      expect(measurePeak(clip.samples)).toBeLessThan(-0.5);
    });

    it("reports its duration to within one MP3 frame", () => {
      expect(Math.abs(clip.durationMs - getDurationMs(clip.samples))).toBeLessThanOrEqual(36);
    });
  });

  it.each(PHRASES)("speaks %s at 3.5 to 5.5 syllables a second", async (text) => {
    const { samples } = await renderText(voice, text);
    expectInRange((countSyllables(text) / getDurationMs(trimSilence(samples))) * 1000, 3.5, 5.5);
  });

  it("encodes mono MP3 at 16 kHz and 32 kbit/s", async () => {
    const { mp3 } = await renderText(voice, "acht");
    const [sync, format, rates, mode] = mp3;
    const header = {
      sync,
      format,
      bitRateIndex: rates >> 4,
      sampleRateIndex: (rates >> 2) & 3,
      channelMode: mode >> 6,
    };
    // The frame header of MPEG-2 Layer III.
    expect(header).toEqual({ sync: 0xff, format: 0xf3, bitRateIndex: 4, sampleRateIndex: 2, channelMode: 3 });
  });

  it("pauses between phone groups", async () => {
    const { samples } = await renderText(voice, "null drei null, dreiundzwanzig, zwölf");
    expect(listPauseDurations(samples, 200)).toHaveLength(2);
  });

  it("ends a question higher than a statement", async () => {
    const question = await renderText(voice, "Sie kommen um neun?");
    const statement = await renderText(voice, "Sie kommen um neun.");
    expect(measureFinalPitch(question.samples) / measureFinalPitch(statement.samples)).toBeGreaterThan(1.2);
  });

  it("renders the same bytes twice", async () => {
    const [first, second] = await Promise.all([renderText(voice, PHRASES[0]), renderText(voice, PHRASES[0])]);
    expect(Buffer.compare(first.mp3, second.mp3)).toBe(0);
  });
});

describe("several turns", () => {
  const turns: Turn[] = [
    { voice: "male", text: "Wann kommen Sie?" },
    { voice: "female", text: "Um halb acht." },
    { voice: "male", text: "Sehr gern." },
  ];

  it("are separated by pauses", async () => {
    expect(listPauseDurations((await renderTurns(turns)).samples, 400)).toHaveLength(2);
  });

  it("are each spoken by their own voice", async () => {
    const femaleEnding = await renderTurns([turns[0], { voice: "female", text: "Um neun?" }]);
    const maleEnding = await renderTurns([turns[1], { voice: "male", text: "Um neun?" }]);
    expect(measureFinalPitch(femaleEnding.samples) / measureFinalPitch(maleEnding.samples)).toBeGreaterThan(1.4);
  });
});
