import { ANSWER_FORMATS, normalizeAnswer } from "@/data/answerFormats";
import { clipItemSchema, DIFFICULTIES } from "@/data/packSchemas";
import { typeOnPad } from "@/data/padInput";

import { spellCardinal, spellYear } from "../../german/cardinals";
import { spellOrdinal } from "../../german/ordinals";
import type { ItemDraft } from "../../itemDraft";
import { CONVERSATION_SCRIPTS, listConversationDrafts } from "../conversationDrafts";
import type { ConversationScript } from "../conversationScript";
import { SPOKEN_FORMS } from "../spokenForms";

/** The Bundesnetzagentur's ranges for media use, which have no subscribers. */
const MEDIA_PHONE_NUMBER = /^((03023125|06990009|04066969|02214710|08999998)\d{3}|(017139200|0176040690)\d{2})$/;
const MIN_PHONE_NUMBER_LENGTH = 9;

const drafts = listConversationDrafts();

function joinTurns({ turns }: ItemDraft | ConversationScript): string {
  return turns.map((turn) => turn.text).join(" ");
}

function listTemplateWords(script: ConversationScript): string[] {
  const text = joinTurns(script).replace(/\{\w+\}/g, "");
  return text.toLowerCase().match(/\p{L}+/gu) ?? [];
}

/** Counts vowel groups, which approximates German syllables. */
function countSyllables(draft: ItemDraft): number {
  return joinTurns(draft).match(/äu|au|ei|eu|ie|aa|ee|oo|[aeiouäöüy]/gi)?.length ?? 0;
}

function calculateShare(predicate: (draft: ItemDraft) => boolean): number {
  return drafts.filter(predicate).length / drafts.length;
}

describe("conversation scripts", () => {
  it("number at least 100", () => {
    expect(CONVERSATION_SCRIPTS.length).toBeGreaterThanOrEqual(100);
  });

  it("share less than half of their vocabulary with any other script", () => {
    const vocabularies = CONVERSATION_SCRIPTS.map((script) => new Set(listTemplateWords(script)));
    const similarScripts = CONVERSATION_SCRIPTS.filter((_script, index) => {
      const words = [...vocabularies[index]];
      return vocabularies.some(
        (other, otherIndex) =>
          otherIndex !== index && words.filter((word) => other.has(word)).length >= words.length / 2,
      );
    });
    expect(similarScripts).toEqual([]);
  });

  it("have two to six turns", () => {
    expect(CONVERSATION_SCRIPTS.filter(({ turns }) => turns.length < 2 || turns.length > 6)).toEqual([]);
  });

  it("ask a question of at most 55 characters", () => {
    expect(CONVERSATION_SCRIPTS.filter(({ promptText }) => !/^\p{Lu}.{0,53}\?$/u.test(promptText))).toEqual([]);
  });

  it("have another answer in each variant", () => {
    expect(CONVERSATION_SCRIPTS.filter(({ slots }) => slots.answer.values[0] === slots.answer.values[1])).toEqual([]);
  });

  it("speak every slot", () => {
    const hasUnusedSlot = (script: ConversationScript) =>
      Object.keys(script.slots).some((name) => !joinTurns(script).includes(`{${name}}`));
    expect(CONVERSATION_SCRIPTS.filter(hasUnusedSlot)).toEqual([]);
  });

  it("speak the answer in one turn, so that it has one voice", () => {
    const countAnswerTurns = ({ turns }: ConversationScript) =>
      turns.filter((turn) => turn.text.includes("{answer}")).length;
    expect(CONVERSATION_SCRIPTS.filter((script) => countAnswerTurns(script) !== 1)).toEqual([]);
  });

  it("speak no number outside a slot, so that the distractors are complete", () => {
    const values = Array.from({ length: 100 }, (_value, index) => index + 1);
    const numberWords = new Set(
      values.flatMap((value) => [spellCardinal(value), spellOrdinal(value, "e"), spellOrdinal(value, "en")]),
    );
    const isNumberWord = (word: string) => numberWords.has(word) || /^null$|hundert|tausend|million/.test(word);
    expect(CONVERSATION_SCRIPTS.flatMap(listTemplateWords).filter(isNumberWord)).toEqual([]);
  });

  it("speak only phone numbers from the media ranges", () => {
    const phoneNumbers = CONVERSATION_SCRIPTS.flatMap((script) => Object.values(script.slots))
      .filter((slot) => SPOKEN_FORMS[slot.form].answerFormat === "digits")
      .flatMap((slot) => slot.values.map((value) => value.replaceAll(" ", "")))
      .filter((digits) => digits.length >= MIN_PHONE_NUMBER_LENGTH);
    expect(phoneNumbers).not.toEqual([]);
    expect(phoneNumbers.filter((digits) => !MEDIA_PHONE_NUMBER.test(digits))).toEqual([]);
  });
});

describe("listConversationDrafts", () => {
  it("renders each script twice", () => {
    expect(drafts).toHaveLength(2 * CONVERSATION_SCRIPTS.length);
  });

  it("yields fields that the app's schema accepts", () => {
    const builderFields = { id: "item", audioKey: "item.mp3", durationMs: 1000, packVersion: 1 };
    const isValid = (draft: ItemDraft) =>
      clipItemSchema.safeParse({ ...draft, ...builderFields, transcript: joinTurns(draft) }).success;
    expect(drafts.filter((draft) => !isValid(draft))).toEqual([]);
  });

  it("yields answers that can be typed on their pad", () => {
    expect(drafts.filter(({ answerFormat, answer }) => typeOnPad(answerFormat, answer) !== answer)).toEqual([]);
  });

  it("never accepts a distractor", () => {
    const hasAcceptedDistractor = ({ answerFormat, answer, accepted, distractors = [] }: ItemDraft) => {
      const answers = [answer, ...accepted].map((value) => normalizeAnswer(answerFormat, value));
      return distractors.some((value) => answers.includes(normalizeAnswer(answerFormat, value)));
    };
    expect(drafts.filter(hasAcceptedDistractor)).toEqual([]);
  });

  it("speaks the year of each date answer", () => {
    const dateDrafts = drafts.filter((draft) => draft.answerFormat === "date");
    const speaksYear = (draft: ItemDraft) => joinTurns(draft).includes(spellYear(Number(draft.answer.slice(-4))));
    expect(dateDrafts.filter((draft) => !speaksYear(draft))).toEqual([]);
  });

  it("writes each turn as sentences without digits or symbols", () => {
    const texts = drafts.flatMap((draft) => draft.turns.map((turn) => turn.text));
    expect(texts.filter((text) => !/^\p{Lu}[\p{L} ,.:!?]+[.!?]$/u.test(text))).toEqual([]);
  });

  it("keeps each item from 30 to 95 syllables, which is 6 to 25 seconds", () => {
    expect(drafts.filter((draft) => countSyllables(draft) < 30 || countSyllables(draft) > 95)).toEqual([]);
  });

  it("keeps the mean at 58 syllables or fewer, which bounds the archive size", () => {
    const syllableCount = drafts.reduce((sum, draft) => sum + countSyllables(draft), 0);
    expect(syllableCount / drafts.length).toBeLessThanOrEqual(58);
  });

  it("has a distractor in at least 60% of the items", () => {
    expect(calculateShare(({ distractors = [] }) => distractors.length > 0)).toBeGreaterThanOrEqual(0.6);
  });

  it("has a single speaker in about a fifth of the items", () => {
    const hasSingleSpeaker = ({ turns, voice }: ItemDraft) => turns.every((turn) => turn.voice === voice);
    expect(calculateShare(hasSingleSpeaker)).toBeCloseTo(0.2, 1);
  });

  it.each(ANSWER_FORMATS)("asks for the format %s in at least a tenth of the items", (answerFormat) => {
    expect(calculateShare((draft) => draft.answerFormat === answerFormat)).toBeGreaterThanOrEqual(0.1);
  });

  it.each(DIFFICULTIES)("splits the voices evenly at difficulty %s", (difficulty) => {
    const voices = drafts.filter((draft) => draft.difficulty === difficulty).map((draft) => draft.voice);
    expect(voices.filter((voice) => voice === "female").length / voices.length).toBe(0.5);
  });
});
