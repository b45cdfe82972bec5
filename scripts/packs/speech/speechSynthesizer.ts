import type { Samples } from "../audio/samples";

/** One voice. The builder trims and levels the result, so an implementation does neither. */
export interface SpeechSynthesizer {
  /** `text` is standard German without digits. A comma is a pause, and a question mark sets question intonation. */
  synthesize(text: string): Promise<Samples>;
}
