import { formatAnswerFields } from "../answerFields";
import { getSegmentWeight, isScaleSegment, type NumberSegment, spellSimpleNumber } from "../numberWords";
import { type ClipItem, getAnswerFormat } from "../packSchemas";
import { listSpokenAnswers, type SpokenAnswer } from "../spokenAnswers";
import { getSpokenMinutes } from "../spokenTimes";
import { createPredictionRule, type Explanation, type PredictedError } from "./errorRule";

/** A way to mishear a word for 0–99. */
type Confusion = {
  /** Returns the value that is heard in place of `segment`, or undefined if the confusion does not apply. */
  getMisheardValue: (segment: NumberSegment) => number | undefined;
  explain: (segment: NumberSegment, misheardValue: number, segmentCount: number) => Explanation;
};

type Substitution = { segment: NumberSegment; misheardValue: number; fieldIndex: number; fieldDelta: number };

/** Every subset of the substitutions is tried, so this bounds the work at 1,023 subsets. */
const MAX_SUBSTITUTION_COUNT = 10;

const INVERSION: Confusion = {
  getMisheardValue({ value }) {
    const [tens, ones] = [Math.floor(value / 10), value % 10];
    return tens >= 2 && ones !== 0 && ones !== tens ? ones * 10 + tens : undefined;
  },
  explain({ text, value }, misheardValue, segmentCount) {
    const ones = value % 10;
    return {
      title: segmentCount === 1 ? "You swapped two digits" : `You swapped ${segmentCount} pairs of digits`,
      body: `German says the ones first: “${text}” is ${ones} and ${value - ones}. That makes ${value}, not ${misheardValue}.`,
    };
  },
};

const TEEN_OR_TEN: Confusion = {
  getMisheardValue({ value }) {
    if (value >= 13 && value <= 19) return (value - 10) * 10;
    return value >= 30 && value % 10 === 0 ? value / 10 + 10 : undefined;
  },
  explain({ value }, misheardValue) {
    const tensEnding = value === 30 || misheardValue === 30 ? "-ßig" : "-zig";
    return {
      title: `You heard ${value} as ${misheardValue}`,
      body:
        `The clip says “${spellSimpleNumber(value)}” (${value}), not “${spellSimpleNumber(misheardValue)}”. ` +
        `Only the ending tells them apart: “-zehn” or “${tensEnding}”.`,
    };
  },
};

function createRhymeConfusion(spokenDigit: number, misheardDigit: number): Confusion {
  const spokenWord = spellSimpleNumber(spokenDigit);
  // Matches neither "zwo" nor "zweite" nor "dreizehn", which have no rhyming counterpart.
  const pattern = new RegExp(`^${spokenWord}($|und)`, "i");
  return {
    getMisheardValue: ({ text, value }) => (pattern.test(text) ? value - spokenDigit + misheardDigit : undefined),
    explain: ({ text, value }) => ({
      title: `You heard ${spokenDigit} as ${misheardDigit}`,
      body:
        `${value === spokenDigit ? "The clip says" : `“${text}” starts with`} “${spokenWord}” (${spokenDigit}), ` +
        `not “${spellSimpleNumber(misheardDigit)}”. They rhyme, so listen for the ts sound of “zwei”.`,
    }),
  };
}

export const digitInversionRule = createConfusionRule([INVERSION]);
export const teenTenRule = createConfusionRule([TEEN_OR_TEN]);
// One direction per answer: a 2 and a 3 that change places are more likely an error of order.
export const twoThreeRule = createConfusionRule([createRhymeConfusion(2, 3), createRhymeConfusion(3, 2)]);

function createConfusionRule(confusions: Confusion[]) {
  return createPredictionRule(function* (item) {
    for (const spokenAnswer of listSpokenAnswers(item)) {
      for (const confusion of confusions) yield* predictConfusions(item, spokenAnswer, confusion);
    }
  });
}

/** Yields one error for each non-empty subset of the words that `confusion` applies to. */
function* predictConfusions(
  item: ClipItem,
  spokenAnswer: SpokenAnswer,
  confusion: Confusion,
): Iterable<PredictedError> {
  const substitutions = listSubstitutions(spokenAnswer, confusion).slice(0, MAX_SUBSTITUTION_COUNT);
  for (let subsetMask = 1; subsetMask < 1 << substitutions.length; subsetMask++) {
    const subset = substitutions.filter((_, index) => subsetMask & (1 << index));
    const fields = spokenAnswer.fields.map((field, index) =>
      subset.reduce((sum, { fieldIndex, fieldDelta }) => (fieldIndex === index ? sum + fieldDelta : sum), field),
    );
    const [first] = subset;
    if (!first) continue;
    yield {
      answer: formatAnswerFields(getAnswerFormat(item), fields),
      explain: () => confusion.explain(first.segment, first.misheardValue, subset.length),
    };
  }
}

function listSubstitutions({ tokens, time }: SpokenAnswer, confusion: Confusion): Substitution[] {
  const substitutions: Substitution[] = [];
  tokens.forEach((token, fieldIndex) => {
    // The minutes of "zwei vor acht" count backwards.
    const sign = time && token === time.minuteToken ? Math.sign(time.offsetMinutes) : 1;
    token?.segments?.forEach((segment, index, segments) => {
      const misheardValue = isScaleSegment(segment) ? undefined : confusion.getMisheardValue(segment);
      if (misheardValue === undefined) return;
      const fieldDelta = (misheardValue - segment.value) * getSegmentWeight(segments, index) * sign;
      // "Viertel vor zwei" typed as 2:45 suggests that the learner kept the hour, not that they heard "drei".
      if (time && token === time.hourToken && fieldDelta === 1 && getSpokenMinutes(time) < time.hour * 60) return;
      substitutions.push({ segment, misheardValue, fieldIndex, fieldDelta });
    });
  });
  return substitutions;
}
