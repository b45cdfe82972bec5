import { getClockDistance, parseAnswerFields } from "./answerFields";
import { type AnswerFormat, SEPARATORS } from "./answerFormats";
import { listAcceptedAnswers } from "./answers";
import { alignCharacters, type AlignedColumn, type AnswerCharacter, getColumnCost } from "./characterAlignment";
import { type ClipItem, getAnswerFormat } from "./packSchemas";

/**
 * A "gap" has no character. The cell opposite it is a "mismatch" if that character is missing or extra, and a "match"
 * if it is optional: a space, the zero of "07." or the ",00" of a price.
 */
export type DiffCell = { character: string; status: "match" | "mismatch" | "gap" };

/** `separator` is the character before the field. */
type AnswerField = { separator: AnswerCharacter[]; characters: AnswerCharacter[] };

const EMPTY_FIELD: AnswerField = { separator: [], characters: [] };

/** Aligns `userAnswer` with the closest accepted answer. Both rows have the same length. */
export function diffAnswer(item: ClipItem, userAnswer: string): { typed: DiffCell[]; expected: DiffCell[] } {
  const columns = alignAnswers(getAnswerFormat(item), userAnswer, findClosestAnswer(item, userAnswer));
  return {
    typed: columns.map((column) => createCell(column, column.typed)),
    expected: columns.map((column) => createCell(column, column.expected)),
  };
}

/** Returns the accepted answer that the learner most likely meant; the canonical one on a tie. */
export function findClosestAnswer(item: ClipItem, userAnswer: string): string {
  if (userAnswer === "") return item.answer;
  const answers = listAcceptedAnswers(item);
  const distances = answers.map((answer) => getDistance(getAnswerFormat(item), userAnswer, answer));
  return answers[distances.indexOf(Math.min(...distances))] ?? item.answer;
}

function getDistance(format: AnswerFormat, userAnswer: string, answer: string): number {
  if (format === "time") {
    // By edit cost, 10:30 would be closer to 21:30 than to 9:30.
    const [typedFields, expectedFields] = [parseAnswerFields(format, userAnswer), parseAnswerFields(format, answer)];
    if (typedFields && expectedFields) return getClockDistance(typedFields, expectedFields);
  }
  return sumCosts(alignAnswers(format, userAnswer, answer));
}

function alignAnswers(format: AnswerFormat, userAnswer: string, answer: string): AlignedColumn[] {
  if (userAnswer === "") return [...answer].map((character) => ({ expected: { character, isOptional: false } }));
  const typedFields = splitFields(format, userAnswer);
  const expectedFields = splitFields(format, answer);
  const byField = Array.from({ length: Math.max(typedFields.length, expectedFields.length) }, (_, index) =>
    alignFields(format, typedFields[index], expectedFields[index]),
  ).flat();
  if (typedFields.length === expectedFields.length) return byField;

  // The fields of "730" and "7:30" do not correspond, but their characters do.
  const byCharacter = alignCharacters(joinFields(typedFields), joinFields(expectedFields));
  return sumCosts(byCharacter) < sumCosts(byField) ? byCharacter : byField;
}

function alignFields(format: AnswerFormat, typed = EMPTY_FIELD, expected = EMPTY_FIELD): AlignedColumn[] {
  const separatorColumns = alignCharacters(typed.separator, expected.separator);
  const omittedCount = expected.characters.length - typed.characters.length;
  // A two-digit field is compared by position: ",50" with ",05", and the year "24" with the end of "2024".
  const isPositional = isDigitPair(typed) && (isDigitPair(expected) || (format === "date" && omittedCount === 2));
  const characterColumns = isPositional
    ? expected.characters.map((character, index) => ({
        typed: typed.characters[index - omittedCount],
        expected: character,
      }))
    : alignCharacters(typed.characters, expected.characters);
  return [...separatorColumns, ...characterColumns];
}

function isDigitPair({ characters }: AnswerField): boolean {
  return characters.length === 2 && characters.every(({ character }) => /\d/.test(character));
}

function splitFields(format: AnswerFormat, text: string): AnswerField[] {
  const separator = format === "digits" ? null : SEPARATORS[format];
  return (separator ? text.split(separator) : [text]).map((fieldText, fieldIndex) => ({
    separator:
      separator && fieldIndex > 0
        ? [{ character: separator, isOptional: format === "money" && fieldIndex === 1 && /^0*$/.test(fieldText) }]
        : [],
    characters: [...fieldText].map((character, index) => ({
      character,
      isOptional: character === " " || isOptionalZero(format, fieldIndex, fieldText, index),
    })),
  }));
}

function isOptionalZero(format: AnswerFormat, fieldIndex: number, fieldText: string, index: number): boolean {
  if (format === "money") {
    if (fieldIndex === 0) return /^0+$/.test(fieldText.slice(0, index + 1));
    return fieldText.length <= 2 && /^0+$/.test(fieldText.slice(index));
  }
  const isPaddedField = (format === "date" && fieldIndex < 2) || (format === "time" && fieldIndex === 0);
  return isPaddedField && index === 0 && /^0\d$/.test(fieldText);
}

/** Separators become required, because "1200" differs from "12,00" by nothing else. */
function joinFields(fields: AnswerField[]): AnswerCharacter[] {
  return fields.flatMap(({ separator, characters }) => [
    ...separator.map(({ character }) => ({ character, isOptional: false })),
    ...characters,
  ]);
}

function sumCosts(columns: AlignedColumn[]): number {
  return columns.reduce((sum, column) => sum + getColumnCost(column), 0);
}

function createCell(column: AlignedColumn, side: AnswerCharacter | undefined): DiffCell {
  if (!side) return { character: "", status: "gap" };
  return { character: side.character, status: getColumnCost(column) === 0 ? "match" : "mismatch" };
}
