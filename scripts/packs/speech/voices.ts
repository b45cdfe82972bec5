import type { Voice } from "@/data/packSchemas";

import { mbrolaSynthesizer } from "./mbrolaSynthesizer";
import { picoSynthesizer } from "./picoSynthesizer";
import type { SpeechSynthesizer } from "./speechSynthesizer";

export const SYNTHESIZERS: Record<Voice, SpeechSynthesizer> = { female: picoSynthesizer, male: mbrolaSynthesizer };
