import type { ConversationScript } from "../conversationScript";
import { renderScript } from "../renderScript";

function createScript(overrides: Partial<ConversationScript> = {}): ConversationScript {
  return {
    difficulty: "easy",
    promptText: "Wann beginnt der Kurs?",
    turns: [
      { voice: "female", text: "Beginnt der Kurs um {guessed}?" },
      { voice: "male", text: "Nein, um {answer} in Raum {room}." },
    ],
    slots: {
      guessed: { form: "officialTime", values: ["9:00", "18:00"] },
      answer: { form: "colloquialTime", values: ["9:30", "18:15"] },
      room: { form: "cardinal", values: ["12", "21"] },
    },
    ...overrides,
  };
}

function createOfficialTimeScript(time: string): ConversationScript {
  return createScript({
    turns: [{ voice: "male", text: "Um {answer}." }],
    slots: { answer: { form: "officialTime", values: [time, time] } },
  });
}

describe("renderScript", () => {
  it("spells the values of the requested variant", () => {
    expect(renderScript(createScript(), 1).turns).toEqual([
      { voice: "female", text: "Beginnt der Kurs um achtzehn Uhr?" },
      { voice: "male", text: "Nein, um Viertel nach sechs in Raum einundzwanzig." },
    ]);
  });

  it("capitalizes a value only at the start of a sentence", () => {
    const script = createScript({ turns: [{ voice: "male", text: "{answer}? {answer}, ja, {answer}." }] });
    expect(renderScript(script, 0).turns[0].text).toBe("Halb zehn? Halb zehn, ja, halb zehn.");
  });

  it("takes the voice from the turn that speaks the answer", () => {
    expect(renderScript(createScript(), 0).voice).toBe("male");
  });

  it("accepts both readings of a colloquial time", () => {
    expect(renderScript(createScript(), 1)).toMatchObject({ answer: "18:15", accepted: ["6:15"] });
  });

  it.each([
    ["0:05", []],
    ["1:05", ["13:05"]],
    ["12:05", ["0:05"]],
    ["13:05", []],
  ])("for the official time %s also accepts %j", (time, expected) => {
    expect(renderScript(createOfficialTimeScript(time), 0).accepted).toEqual(expected);
  });

  it("accepts one reading if the scene fixes the half of the day", () => {
    expect(renderScript(createScript({ hasUnambiguousHours: true }), 0).accepted).toEqual([]);
  });

  it("lists both readings of an ambiguous distractor", () => {
    expect(renderScript(createScript(), 0).distractors).toEqual(["9:00", "21:00"]);
  });

  it("omits values of another answer format from the distractors", () => {
    expect(renderScript(createScript(), 1).distractors).toEqual(["18:00"]);
  });

  it("rejects a placeholder without a slot", () => {
    const script = createScript({ turns: [{ voice: "male", text: "Um {answer} an Gleis {platform}." }] });
    expect(() => renderScript(script, 0)).toThrow('has no slot "platform"');
  });

  it("rejects a script that never speaks its answer", () => {
    const script = createScript({ turns: [{ voice: "male", text: "Um {guessed}." }] });
    expect(() => renderScript(script, 0)).toThrow("has no turn with {answer}");
  });
});
