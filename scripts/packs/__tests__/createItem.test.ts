import { createItem, createItemId } from "../createItem";
import { createDraft } from "./createDraft";

describe("createItemId", () => {
  it("ignores the difficulty", () => {
    expect(createItemId(createDraft({ difficulty: "hard" }))).toBe(createItemId(createDraft()));
  });

  it.each([
    ["voice", { turns: [{ voice: "male", text: "sieben" }] }],
    ["text", { turns: [{ voice: "female", text: "acht" }] }],
    ["prompt", { promptText: "Wie viele?" }],
  ])("changes with the %s", (_, overrides) => {
    expect(createItemId(createDraft(overrides))).not.toBe(createItemId(createDraft()));
  });
});

describe("createItem", () => {
  it("writes one transcript line per turn", () => {
    const turns = [
      { voice: "male", text: "Wie viele?" },
      { voice: "female", text: "Sieben." },
    ] as const;
    expect(createItem(createDraft({ turns: [...turns] }), 900, 1).transcript).toBe("Wie viele?\nSieben.");
  });

  it.each([
    ["an answer that breaks the schema", { answer: "07" }, '"07" is not a valid number'],
    ["an answer that the pad cannot type", { accepted: ["7 000"] }, 'answer "7 000" cannot be typed'],
    ["a digit in the transcript", { turns: [{ voice: "female", text: "7" }] }, "transcript has a digit"],
    ["a distractor that is correct", { distractors: ["7"] }, 'distractor "7" is a correct answer'],
  ])("rejects %s", (_, overrides, expectedMessage) => {
    expect(() => createItem(createDraft(overrides), 900, 1)).toThrow(expectedMessage);
  });
});
