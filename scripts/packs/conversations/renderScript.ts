import type { Voice } from "@/data/packSchemas";

import { capitalize } from "../german/capitalize";
import type { ItemDraft } from "../itemDraft";
import type { ConversationScript, Slot, VariantIndex } from "./conversationScript";
import { parseTime } from "./slotValues";
import { SPOKEN_FORMS } from "./spokenForms";

const PLACEHOLDER = /\{(\w+)\}/g;
const SENTENCE_BOUNDARY = /(^|[.!?] )$/;

export function renderScript(script: ConversationScript, variantIndex: VariantIndex): ItemDraft {
  const { answer, ...otherSlots } = script.slots;
  const { answerFormat } = SPOKEN_FORMS[answer.form];
  const distractors = Object.values(otherSlots)
    .filter((slot) => SPOKEN_FORMS[slot.form].answerFormat === answerFormat)
    .flatMap((slot) => [slot.values[variantIndex], ...listAlternativeReadings(script, slot, variantIndex)]);

  return {
    category: "conversation",
    difficulty: script.difficulty,
    promptText: script.promptText,
    answerFormat,
    answer: answer.values[variantIndex],
    accepted: listAlternativeReadings(script, answer, variantIndex),
    distractors,
    voice: findAnswerVoice(script),
    turns: script.turns.map(({ voice, text }) => ({ voice, text: fillSlots(text, script, variantIndex) })),
  };
}

function fillSlots(text: string, script: ConversationScript, variantIndex: VariantIndex): string {
  return text.replace(PLACEHOLDER, (_placeholder, name: string, offset: number) => {
    const slot = script.slots[name];
    if (!slot) throw new Error(`script "${script.promptText}" has no slot "${name}"`);
    const spelledValue = SPOKEN_FORMS[slot.form].spell(slot.values[variantIndex]);
    return SENTENCE_BOUNDARY.test(text.slice(0, offset)) ? capitalize(spelledValue) : spelledValue;
  });
}

/** Returns the time in the other half of the day if the slot speaks an hour of 1 to 12 that the scene leaves open. */
function listAlternativeReadings(script: ConversationScript, slot: Slot, variantIndex: VariantIndex): string[] {
  if (SPOKEN_FORMS[slot.form].answerFormat !== "time" || script.hasUnambiguousHours) return [];
  const { hour, minute } = parseTime(slot.values[variantIndex]);
  const isAmbiguous = slot.form === "colloquialTime" || (hour >= 1 && hour <= 12);
  return isAmbiguous ? [`${(hour + 12) % 24}:${String(minute).padStart(2, "0")}`] : [];
}

function findAnswerVoice(script: ConversationScript): Voice {
  const answerTurn = script.turns.find((turn) => turn.text.includes("{answer}"));
  if (!answerTurn) throw new Error(`script "${script.promptText}" has no turn with {answer}`);
  return answerTurn.voice;
}
