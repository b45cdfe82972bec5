import { readCommittedItems } from "../../../test/readCommittedItems";
import { CATEGORIES } from "../packSchemas";
import { groupUnbreakableParts, splitTranscriptLine } from "../transcriptParts";

/** Joins the parts of a word with "·" and writes each value in brackets. */
function formatLine(line: string): string {
  const formatPart = ({ text, value }) => (value === null ? text : `${text}[${value.replace(/\s/g, " ")}]`);
  return splitTranscriptLine(line)
    .map((parts) => parts.map(formatPart).join("·"))
    .join(" ");
}

test("a number word is split into parts with their values", () => {
  expect(splitTranscriptLine("dreihundertsiebenundvierzig")).toEqual([
    [
      { text: "dreihundert", value: "300" },
      { text: "sieben", value: "7" },
      { text: "und", value: null },
      { text: "vierzig", value: "40" },
    ],
  ]);
});

test("a blank line has no words", () => {
  expect(splitTranscriptLine(" ")).toEqual([]);
});

test.each([
  "zwanzigtausend[20 000]·dreißig[30]",
  "fünf[5]·und·zwanzig[20]·tausend[25 × 1000]·dreihundert[300]",
  "einhundert[100]·ein[1]·tausend[101 × 1000]",
  "dreihundert[300]·tausend[300 × 1000]",
  "tausend[1000]·hundert[100]·und·eins[1]",
  "eine[1] Million[× 1 000 000] zweitausend[2000]",
  "neunzehnhundert[1900]·neun[9]·und·achtzig[80]",
  "am dritten[3.] Juli[7]",
  "der ein[1]·und·dreißigste[30.] Erste[1.]",
  "am siebten[7.] Achten[8.]",
  "im achten[8.] Stock",
  "zum hundertsten[100.] Geburtstag",
  "zwo[2] null,[0] elf[11]",
  "„Zwei[2]·und·vierzig?“[40] – Ja.",
  "ein[1] Uhr",
  "Das kostet einen[1] Euro.",
  "fünf[5] vor halb[−30 min] acht[8]",
  "Viertel[15 min] nach eins[1]",
  "dreiviertel[−15 min] sechs[6]",
])("splits into %s", (expected) => {
  expect(formatLine(expected.replace(/\[.*?\]|·/g, ""))).toBe(expected);
});

test.each([
  "Ich suche eine Uhr und einen Ring.",
  "Wir laden Sie ein. Euro nehmen wir auch.",
  "Achtung, bitte achten Sie auf Ihr Gepäck.",
  "Das Viertel ist erst halb so teuer.",
  "Hunderte Kunden haben das Jahrhundert gefeiert.",
])("%j has no values", (line) => {
  expect(formatLine(line)).toBe(line);
});

describe.each(CATEGORIES)("in the %s pack", (category) => {
  const readLines = () => readCommittedItems(category).flatMap((item) => item.transcript.split("\n"));

  test("the parts reproduce each line", () => {
    const lines = readLines();
    expect(lines.map((line) => formatLine(line).replace(/\[.*?\]|·/g, ""))).toEqual(lines);
  });

  test("each part of a number is short enough for a narrow screen", () => {
    const parts = readLines().flatMap((line) => splitTranscriptLine(line).flat());
    expect(parts.filter(({ text, value }) => value !== null && text.length > 17)).toEqual([]);
  });
});

test("ones, und and tens form one unbreakable group", () => {
  const [parts] = splitTranscriptLine("dreihundertsiebenundvierzig");

  const groups = groupUnbreakableParts(parts).map((group) => group.map(({ text }) => text));

  expect(groups).toEqual([["dreihundert"], ["sieben", "und", "vierzig"]]);
});
