import type { Category, Difficulty } from "@/data/packSchemas";

import { listDrafts } from "../listDrafts";
import { listRange } from "../sampling";

function listItems(category: Category) {
  return listDrafts(category).map((draft) => ({ ...draft, text: draft.turns.map((turn) => turn.text).join("\n") }));
}

function listAnswersOfText(items: ReturnType<typeof listItems>, text: string) {
  return items.filter((item) => item.text === text).flatMap((item) => [item.answer, ...item.accepted]);
}

describe("numbers", () => {
  const items = listItems("numbers");
  const listValues = (difficulty: Difficulty) =>
    items.filter((item) => item.difficulty === difficulty).map((item) => Number(item.answer));

  it.each(["female", "male"])("has 0 to 100 in the %s voice", (voice) => {
    const answers = items.filter((item) => item.difficulty === "easy" && item.voice === voice);
    expect(answers.map((item) => Number(item.answer))).toEqual(listRange(0, 100));
  });

  it("has 300 medium values from 101 to 9,999", () => {
    expect(listValues("medium").filter((value) => value >= 101 && value <= 9999)).toHaveLength(300);
  });

  it.each([5, 6, 7])("has 100 hard values of %i digits", (digitCount) => {
    expect(listValues("hard").filter((value) => String(value).length === digitCount)).toHaveLength(100);
  });

  it.each([
    ["medium", [123, 347, 1005, 2068]],
    ["hard", [20_030, 25_300, 101_000, 1_000_000, 2_000_000]],
  ] as const)("has the %s examples", (difficulty, expected) => {
    expect(listValues(difficulty)).toEqual(expect.arrayContaining([...expected]));
  });

  describe.each(["medium", "hard"] as const)("%s", (difficulty) => {
    const answers = listValues(difficulty).map(String);
    const countPairs = (pattern: RegExp, replacement: string) =>
      answers.filter((answer) => pattern.test(answer) && answers.includes(answer.replace(pattern, replacement))).length;

    it.each([
      ["round values", /00$/],
      ["values with an inner zero", /0[1-9]/],
    ])("has at least 30 %s", (_, pattern) => {
      expect(answers.filter((answer) => pattern.test(answer)).length).toBeGreaterThanOrEqual(30);
    });

    it("has at least 20 pairs of -zehn and -zig", () => {
      expect(countPairs(/1([3-9])$/, "$10")).toBeGreaterThanOrEqual(20);
    });

    it("has at least 40 values whose inversion is present too", () => {
      expect(countPairs(/([2-9])(?!\1)([2-9])$/, "$2$1")).toBeGreaterThanOrEqual(40);
    });
  });
});

describe("dates", () => {
  const items = listItems("dates");

  it("has all 366 days", () => {
    expect(new Set(items.map((item) => item.answer.slice(0, 5))).size).toBe(366);
  });

  it("has every year from 1930 to 2035 and no other", () => {
    expect(new Set(items.map((item) => Number(item.answer.slice(6))))).toEqual(new Set(listRange(1930, 2035)));
  });

  it.each(["der dritte Juli", "am dritten Juli", "am dritten Siebten"])("has the form %s", (dayAndMonth) => {
    expect(listAnswersOfText(items, `${dayAndMonth} zweitausendvierundzwanzig`)).toEqual(["03.07.2024"]);
  });
});

describe("times", () => {
  const items = listItems("times");

  it("has all 1,440 minutes in official form", () => {
    const official = items.filter((item) => /Uhr(?! (nachts|morgens|\w*mittags|abends))/.test(item.text));
    expect(new Set(official.map((item) => item.answer)).size).toBe(1440);
  });

  it.each([
    ["halb acht", ["7:30", "19:30"]],
    ["halb eins", ["12:30", "0:30"]],
    ["Viertel vor drei", ["2:45", "14:45"]],
    ["Viertel nach drei", ["3:15", "15:15"]],
    ["fünf vor halb acht", ["7:25", "19:25"]],
    ["zehn vor halb acht", ["7:20", "19:20"]],
    ["dreiviertel sechs", ["5:45", "17:45"]],
    ["neun Uhr vier", ["9:04", "21:04"]],
    ["zwölf Uhr", ["12:00", "0:00"]],
    ["null Uhr fünfzehn", ["0:15"]],
    ["dreizehn Uhr", ["13:00"]],
    ["halb acht abends", ["19:30"]],
    ["halb eins nachts", ["0:30"]],
  ])("accepts for %s exactly %j", (text, expected) => {
    expect(listAnswersOfText(items, text)).toEqual(expected);
  });

  it("rates the regional forms as hard", () => {
    const regional = items.filter((item) => /^(drei)?viertel /.test(item.text));
    expect(new Set(regional.map((item) => item.difficulty))).toEqual(new Set(["hard"]));
  });
});

describe("money", () => {
  const items = listItems("money");
  const amounts = items.map((item) => Number(item.answer.replace(",", ".")));

  it("ranges from 5 cents to 999,999 euros", () => {
    expect([Math.min(...amounts), Math.max(...amounts)]).toEqual([0.05, 999_999]);
  });

  it("keeps four in five amounts at shop and rent sizes", () => {
    expect(amounts.filter((amount) => amount <= 2500).length / amounts.length).toBeGreaterThanOrEqual(0.8);
  });

  it.each([
    ["drei Euro neunundneunzig", "3,99"],
    ["drei neunundneunzig", "3,99"],
    ["zwölf Euro fünfzig", "12,50"],
    ["zwölf Euro und fünf Cent", "12,05"],
    ["fünf Cent", "0,05"],
    ["ein Euro", "1,00"],
  ])("answers %s with %s", (text, expected) => {
    expect(listAnswersOfText(items, text)).toEqual([expected]);
  });
});

describe("phone", () => {
  const items = listItems("phone");
  const phoneNumbers = items.filter((item) => item.promptText === null);

  it("takes every phone number from a media range", () => {
    const mediaRanges = /^((03023125|06990009|04066969|02214710|08999998)\d{3}|(017139200|0176040690)\d{2})$/;
    expect(phoneNumbers.filter((item) => !mediaRanges.test(item.answer.replaceAll(" ", "")))).toEqual([]);
  });

  it("keeps other digit sequences at 40% or less", () => {
    expect(phoneNumbers.length / items.length).toBeGreaterThanOrEqual(0.6);
  });

  it("writes one answer group per spoken group", () => {
    expect(items.filter((item) => item.answer.split(" ").length !== item.text.split(", ").length)).toEqual([]);
  });

  it.each([
    ["zwo", /\bzwo\b/],
    ["pairs", /zig, \S+zig/],
    ["hundreds", /hundert/],
  ])("has at least 20 items with %s", (_, pattern) => {
    expect(items.filter((item) => pattern.test(item.text)).length).toBeGreaterThanOrEqual(20);
  });
});
