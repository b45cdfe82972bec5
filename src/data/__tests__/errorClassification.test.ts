import { createItem } from "../../../test/createItem";
import { canErrorOccur, classifyError } from "../errorClassification";
import { ERROR_CAUSES } from "../errorTypes";
import { createSpokenItem } from "./createSpokenItem";

const JULY_THIRD = "der dritte Juli zweitausendvierundzwanzig";

const EXAMPLES = {
  digitInversion: [
    ["numbers", "siebenundvierzig", "47", "74"],
    ["numbers", "einundzwanzig", "21", "12"],
    ["numbers", "fünfundzwanzigtausenddreihundert", "25300", "52 300"],
    ["numbers", "fünfundzwanzigtausendsiebenundvierzig", "25047", "52074"],
    ["numbers", "zwei Millionen vierunddreißigtausend", "2034000", "2043000"],
    ["dates", "am dreiundzwanzigsten Mai zweitausend", "23.05.2000", "32.05.2000"],
    ["dates", "der erste Mai neunzehnhundertneunundachtzig", "01.05.1989", "1.5.1998"],
    ["times", "acht Uhr siebenundvierzig", "8:47|20:47", "20:74"],
    ["times", "einundzwanzig Uhr fünf", "21:05", "12:05"],
    ["times", "vierundzwanzig Uhr", "0:00", "42:00"],
    ["money", "drei neunundvierzig", "3,49", "3,94"],
    ["money", "sechsundneunzig Cent", "0,96", ",69"],
    ["phone", "null drei null, dreiundzwanzig, zwölf", "030 23 12", "0303212"],
  ],
  teenTenConfusion: [
    ["numbers", "sechzehn", "16", "60"],
    ["numbers", "dreißigtausendfünf", "30005", "13005"],
    ["dates", "am dreizehnten Mai zweitausend", "13.05.2000", "30.5.2000"],
    ["times", "neun Uhr sechzehn", "9:16", "9:60"],
    ["money", "zwölf Euro fünfzehn", "12,15", "12,5"],
    ["phone", "vier, siebzehn", "4 17", "470"],
  ],
  twoThreeConfusion: [
    ["numbers", "zwei", "2", "3"],
    ["numbers", "dreihundertvier", "304", "204"],
    ["numbers", "zweiundvierzig", "42", "43"],
    ["numbers", "zwei Millionen", "2000000", "3000000"],
    ["times", "Viertel vor drei", "2:45|14:45", "13:45"],
    ["times", "zwei Minuten vor acht", "7:58", "7:57"],
    ["money", "zwei Euro", "2,00", "3"],
    ["phone", "zwei eins zwei", "212", "313"],
  ],
  halfHourOffset: [
    ["times", "halb acht", "7:30|19:30", "8:30"],
    ["times", "halb acht", "7:30|19:30", "20:30"],
    ["times", "halb zwei", "1:30|13:30", "2:30"],
    ["times", "halb zwölf nachts", "23:30", "0:30"],
    ["times", "fünf vor halb acht", "7:25|19:25", "8:25"],
    ["times", "zehn nach halb eins", "12:40|0:40", "1:40"],
    ["times", "dreiviertel sechs", "5:45|17:45", "6:45"],
    ["times", "viertel sechs", "5:15|17:15", "6:15"],
  ],
  beforeAfterSwap: [
    ["times", "Viertel vor drei", "2:45|14:45", "3:15"],
    ["times", "zehn nach zwölf nachts", "0:10", "23:50"],
    ["times", "fünf vor halb acht", "7:25|19:25", "19:35"],
  ],
  juneJulyConfusion: [
    ["dates", "der dritte Juni zweitausend", "03.06.2000", "3.7.2000"],
    ["dates", JULY_THIRD, "03.07.2024", "03.06.2024"],
  ],
  dayMonthSwap: [
    ["dates", JULY_THIRD, "03.07.2024", "7.3.2024"],
    ["dates", "am siebten Sechsten zweitausend", "07.06.2000", "6.7.2000"],
    ["dates", "der zwanzigste Mai zweitausend", "20.05.2000", "05.20.2000"],
  ],
  zeroCount: [
    ["numbers", "eintausendfünf", "1005", "105"],
    ["numbers", "einhundertdreiundzwanzig", "123", "10023"],
    ["numbers", "eine Million", "1000000", "100000"],
    ["dates", JULY_THIRD, "03.07.2024", "3.7.200024"],
    ["money", "zwölf Euro fünf", "12,05", "12,5"],
    ["money", "zwölf Euro fünf", "12,05", "12,50"],
    ["money", "neuntausend Euro", "9000,00", "900"],
    ["phone", "neun null null, null neun", "900 09", "9009"],
  ],
  invalidFormat: [
    ["numbers", "sieben", "7", "07"],
    ["dates", JULY_THIRD, "03.07.2024", "3.7.24"],
    ["dates", JULY_THIRD, "03.07.2024", "03072024"],
    ["times", "halb acht", "7:30|19:30", "730"],
    ["times", "neun Uhr vier", "9:04", "9:4"],
    ["times", "neun Uhr", "9:00", "9"],
    ["times", "null Uhr fünfzehn", "0:15", "24:15"],
    ["money", "zwölf Euro fünfzig", "12,50", "1250"],
    ["money", "zwölf Euro fünfzig", "12,50", "12,500"],
    ["money", "fünfzig Cent", "0,50", "50"],
  ],
} as const;

describe.each(Object.entries(EXAMPLES))("%s", (cause, examples) => {
  test.each(examples)("%s: %j (%s) typed as %s", (category, transcript, answers, userAnswer) => {
    expect(classifyError(createSpokenItem(category, transcript, answers), userAnswer)).toBe(cause);
  });
});

test.each([
  ["an empty answer", "numbers", "null", "0", ""],
  ["a correct answer", "dates", "der dritte März zweitausend", "03.03.2000", "3.3.2000"],
  ["swapped digits that are spoken one by one", "phone", "vier sieben eins", "471", "741"],
  ["swapped digits of two groups", "phone", "vierundzwanzig, siebenundfünfzig", "24 57", "25 47"],
  ["swapped hundreds and tens", "numbers", "dreihundertsiebenundvierzig", "347", "437"],
  ["a reversed teen", "numbers", "sechzehn", "16", "61"],
  ["reversed minutes that are not spoken", "times", "Viertel vor acht", "7:45", "7:54"],
  ["an inversion with a second error", "numbers", "dreihundertsiebenundvierzig", "347", "574"],
  ["two different causes", "numbers", "dreihundertsiebenundvierzig", "347", "274"],
  ["16 as 60 in single digits", "phone", "eins sechs", "16", "60"],
  ["Viertel as 50 minutes", "times", "Viertel nach acht", "8:15", "8:50"],
  ["zwölf as 20", "numbers", "zwölf", "12", "20"],
  ["zwo as 3", "phone", "zwo vier", "24", "34"],
  ["zwanzig as 30", "numbers", "zwanzig", "20", "30"],
  ["zwölf as 13", "numbers", "zwölf", "12", "13"],
  ["dreizehn as 12", "numbers", "dreizehn", "13", "12"],
  ["dritte as 2", "dates", JULY_THIRD, "03.07.2024", "2.7.2024"],
  ["Februar as 3", "dates", "der erste Februar zweitausend", "01.02.2000", "1.3.2000"],
  ["a 2 and a 3 that changed places", "phone", "zwei drei", "23", "32"],
  ["the spoken hour kept after vor", "times", "Viertel vor zwei", "1:45|13:45", "2:45"],
  ["an hour too late without halb", "times", "sieben Uhr dreißig", "7:30|19:30", "8:30"],
  ["an hour too early with halb", "times", "halb acht", "7:30|19:30", "6:30"],
  ["mirrored minutes without vor or nach", "times", "vierzehn Uhr fünfundvierzig", "14:45", "15:15"],
  ["month 7 as 6 when spoken as a number", "dates", "am ersten Siebten zweitausend", "01.07.2000", "1.6.2000"],
  ["a swapped day and month with a wrong year", "dates", JULY_THIRD, "03.07.2024", "7.3.2025"],
  ["a zero that moved", "numbers", "eintausendfünf", "1005", "1050"],
  ["Oktober as 1", "dates", "der erste Oktober zweitausend", "01.10.2000", "1.1.2000"],
  ["zwanzig Uhr as 2:00", "times", "zwanzig Uhr", "20:00", "2:00"],
  ["a missing colon with a wrong digit", "times", "halb acht", "7:30|19:30", "830"],
  ["a wrong hour without minutes", "times", "zwei Uhr", "2:00", "20"],
  ["a wrong two-digit year", "dates", JULY_THIRD, "03.07.2024", "3.7.25"],
  ["a missing year", "dates", JULY_THIRD, "03.07.2024", "3.7."],
])("%s is unclassified", (_, category, transcript, answers, userAnswer) => {
  expect(classifyError(createSpokenItem(category, transcript, answers), userAnswer)).toBe("unclassified");
});

describe("in a conversation", () => {
  const createConversation = (fields) => createItem({ category: "conversation", ...fields });
  const rent = createConversation({
    answerFormat: "money",
    answer: "935,00",
    distractors: ["720,00"],
    transcript: "Siebenhundertzwanzig Euro?\nNein, warm sind es neunhundertfünfunddreißig Euro.",
  });

  test("another spoken value is a distractor in any spelling", () => {
    expect(classifyError(rent, "720")).toBe("distractor");
  });

  test("the answer is found among other numbers", () => {
    expect(classifyError(rent, "953")).toBe("digitInversion");
  });

  test("a spoken value outranks an inversion", () => {
    const transcript = "Zimmer sechsundsiebzig?\nNein, siebenundsechzig.";
    const item = createConversation({ answerFormat: "number", answer: "67", distractors: ["76"], transcript });
    expect(classifyError(item, "76")).toBe("distractor");
  });

  test("a distractor date without a year is recognized with the year of the answer", () => {
    const item = createConversation({
      answerFormat: "date",
      answer: "15.01.2028",
      distractors: ["01.12.2027"],
      transcript: "Am ersten Dezember?\nNein, am fünfzehnten Januar zweitausendachtundzwanzig.",
    });
    expect(classifyError(item, "1.12.2028")).toBe("distractor");
  });

  test("halb in another time does not explain an hour's difference", () => {
    const transcript = "Um halb fünf?\nNein, um neunzehn Uhr dreißig.";
    const item = createConversation({ answerFormat: "time", answer: "19:30", transcript });
    expect(classifyError(item, "20:30")).toBe("unclassified");
  });

  test("a number that counts people is not read as the hour", () => {
    const transcript = "Ein Tisch für drei Personen, um fünfzehn Uhr.";
    const item = createConversation({ answerFormat: "time", answer: "15:00", transcript });
    expect(classifyError(item, "14:00")).toBe("unclassified");
  });
});

test.each([
  ["numbers", "sieben", "7", []],
  ["numbers", "vierundvierzig", "44", []],
  ["numbers", "sechzehn", "16", ["teenTenConfusion"]],
  ["numbers", "dreihundertsiebenundvierzig", "347", ["digitInversion", "twoThreeConfusion", "zeroCount"]],
  ["dates", JULY_THIRD, "03.07.2024", ["digitInversion", "juneJulyConfusion", "dayMonthSwap", "invalidFormat"]],
  ["dates", "der dreiundzwanzigste Mai zweitausendelf", "23.05.2011", ["twoThreeConfusion", "invalidFormat"]],
  ["times", "fünf vor halb acht", "7:25|19:25", ["halfHourOffset", "beforeAfterSwap", "invalidFormat"]],
  ["times", "acht Uhr siebenundvierzig", "8:47|20:47", ["invalidFormat"]],
  ["money", "zwölf Euro fünf", "12,05", ["zeroCount", "invalidFormat"]],
  ["money", "elf Euro", "11,00", []],
  ["phone", "zwo vier sieben", "247", []],
])("%s: %j (%s) suits drills on %j", (category, transcript, answers, expectedCauses) => {
  const item = createSpokenItem(category, transcript, answers);
  expect(ERROR_CAUSES.filter((cause) => canErrorOccur(item, cause))).toEqual(expectedCauses);
});
