import { DIFFICULTIES } from "@/data/packSchemas";
import { typeOnPad } from "@/data/padInput";

import { listDrafts } from "../listDrafts";

describe.each(["numbers", "dates", "times", "money", "phone"] as const)("listDrafts(%s)", (category) => {
  const drafts = listDrafts(category);

  it("is reproducible", () => {
    expect(listDrafts(category)).toEqual(drafts);
  });

  it("never repeats a text in the same voice", () => {
    expect(new Set(drafts.map((draft) => JSON.stringify(draft.turns))).size).toBe(drafts.length);
  });

  it("has no digits in its texts", () => {
    expect(drafts.flatMap((draft) => draft.turns).filter((turn) => /\d/.test(turn.text))).toEqual([]);
  });

  it("has only answers that can be typed on the pad", () => {
    const untypable = drafts.flatMap((draft) =>
      [draft.answer, ...draft.accepted].filter((answer) => typeOnPad(draft.answerFormat, answer) !== answer),
    );
    expect(untypable).toEqual([]);
  });

  it.each(DIFFICULTIES)("splits difficulty %s evenly between the voices", (difficulty) => {
    const voices = drafts.filter((draft) => draft.difficulty === difficulty).map((draft) => draft.voice);
    const femaleCount = voices.filter((voice) => voice === "female").length;
    expect(Math.abs(2 * femaleCount - voices.length)).toBeLessThanOrEqual(1);
  });
});
