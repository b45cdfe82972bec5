import type { Category, ClipItem } from "./packSchemas";

/** `german` is the transcript of a pack item. For conversations it is a phrase from one, and `answer` is its meaning. */
export type GuideExample = { german: string; answer: string };

/** Curly quotes in `title` and `body` enclose German and nothing else. */
type GuideRule = { title: string; body: string; examples: GuideExample[]; showsClock?: boolean };

export const GUIDES: Record<Category, GuideRule[]> = {
  numbers: [
    {
      title: "Ones come before tens",
      body: "From 21 to 99, German says the last digit first: seven-and-forty. When you hear “und”, wait for the tens before you type.",
      examples: [
        { german: "siebenundvierzig", answer: "47" },
        { german: "vierundsiebzig", answer: "74" },
        { german: "dreihundertsiebenundvierzig", answer: "347" },
      ],
    },
    {
      title: "“-zehn” or “-zig”?",
      body: "13 to 19 end in “-zehn”. The tens end in “-zig”, which rhymes with “ich”. Only “dreißig” is spelled differently.",
      examples: [
        { german: "sechzehn", answer: "16" },
        { german: "sechzig", answer: "60" },
        { german: "dreißig", answer: "30" },
      ],
    },
    {
      title: "“zwei” rhymes with “drei”",
      body: "Only the start differs. A German z sounds like the ts in cats, and w sounds like an English v.",
      examples: [
        { german: "zwei", answer: "2" },
        { german: "drei", answer: "3" },
      ],
    },
    {
      title: "Zeros are silent",
      body: "Two digits follow “hundert”, three follow “tausend” and six follow “Million”. Fill the places you don’t hear with zeros.",
      examples: [
        { german: "einhunderteins", answer: "101" },
        { german: "eintausendfünf", answer: "1005" },
        { german: "zwanzigtausenddreißig", answer: "20 030" },
      ],
    },
    {
      title: "Split long numbers at “tausend”",
      body: "What comes before “tausend” is an ordinary small number, with the ones before the tens. Type it, then listen to the rest.",
      examples: [
        { german: "fünfundzwanzigtausenddreihundert", answer: "25 300" },
        { german: "einhunderteintausend", answer: "101 000" },
      ],
    },
  ],
  dates: [
    {
      title: "Day, month, year",
      body: "The day always comes first, spoken and written. After “der” it ends in “-e”, and after “am” in “-en”.",
      examples: [
        { german: "der dritte Juli zweitausendvierundzwanzig", answer: "3.7.2024" },
        { german: "am dritten Juli zweitausendvierundzwanzig", answer: "3.7.2024" },
      ],
    },
    {
      title: "Days end in “-te” or “-ste”",
      body: "Up to 19, add “-te” to the number. From 20, add “-ste”. Four days are irregular: “erste”, “dritte”, “siebte” and “achte”.",
      examples: [
        { german: "der erste Juli zweitausendneun", answer: "1.7.2009" },
        { german: "der fünfundzwanzigste Mai zweitausendvierundzwanzig", answer: "25.5.2024" },
      ],
    },
    {
      title: "Months can be numbers too",
      body: "Germans often say the third of the seventh. The first number is the day and the second is the month.",
      examples: [{ german: "am dritten Siebten zweitausendvierundzwanzig", answer: "3.7.2024" }],
    },
    {
      title: "“Juni” or “Juli”?",
      body: "June and July differ in one sound. Listen for the n or the l in the middle.",
      examples: [
        { german: "der achte Juni zweitausendsechzehn", answer: "8.6.2016" },
        { german: "der achte Juli neunzehnhundertachtunddreißig", answer: "8.7.1938" },
      ],
    },
    {
      title: "Years before 2000 use hundreds",
      body: "1989 is nineteen-hundred-nine-and-eighty. From 2000 on, a year is read like any other number.",
      examples: [
        { german: "der vierte Februar neunzehnhundertneunundachtzig", answer: "4.2.1989" },
        { german: "der siebte Juni zweitausendachtzehn", answer: "7.6.2018" },
      ],
    },
  ],
  times: [
    {
      title: "“halb” looks ahead",
      body: "“halb acht” is halfway to eight, so 7:30. Quarters work as in English: “Viertel nach” is quarter past and “Viertel vor” is quarter to.",
      showsClock: true,
      examples: [
        { german: "Viertel nach sieben", answer: "7:15" },
        { german: "halb acht", answer: "7:30" },
        { german: "Viertel vor acht", answer: "7:45" },
      ],
    },
    {
      title: "“vor” is before, “nach” is after",
      body: "The minutes come first and the hour last. Near the half hour, Germans count from “halb”: work that out first, then add or subtract.",
      examples: [
        { german: "zehn nach drei", answer: "3:10" },
        { german: "fünf vor drei", answer: "2:55" },
        { german: "fünf vor halb acht", answer: "7:25" },
      ],
    },
    {
      title: "Official times use 24 hours",
      body: "Stations and offices say the hour, then “Uhr”, then the minutes. “Uhr” is your colon. The zero in 9:04 is not spoken.",
      examples: [
        { german: "neunzehn Uhr dreißig", answer: "19:30" },
        { german: "neun Uhr vier", answer: "9:04" },
      ],
    },
    {
      title: "Morning or evening?",
      body: "Everyday times use 12 hours. After “nachmittags” or “abends”, add 12. With no such hint, both readings count as right.",
      examples: [
        { german: "halb sechs morgens", answer: "5:30" },
        { german: "halb acht abends", answer: "19:30" },
      ],
    },
    {
      title: "In the east and south",
      body: "Many people there count quarters toward the next hour too: a quarter of the way to six, three quarters of the way to six.",
      examples: [
        { german: "viertel sechs", answer: "5:15" },
        { german: "dreiviertel sechs", answer: "5:45" },
      ],
    },
  ],
  money: [
    {
      title: "“Euro” is your comma",
      body: "German writes a comma between euros and cents, and says “Euro” in that spot. The word “Cent” is usually left out.",
      examples: [
        { german: "drei Euro neunundneunzig", answer: "3,99" },
        { german: "zwölf Euro fünfzig", answer: "12,50" },
      ],
    },
    {
      title: "Shops drop “Euro” too",
      body: "At the checkout you often hear just two numbers. The first is the euros and the second is the cents.",
      examples: [
        { german: "drei neunundneunzig", answer: "3,99" },
        { german: "zwölf fünfzig", answer: "12,50" },
      ],
    },
    {
      title: "Cents take two digits",
      body: "Below ten cents, write a zero that nobody says. With no euros at all, start with 0 and a comma.",
      examples: [
        { german: "zwölf Euro und fünf Cent", answer: "12,05" },
        { german: "fünf Cent", answer: "0,05" },
      ],
    },
    {
      title: "“eins” gets shorter",
      body: "Before “Euro”, “eins” becomes “ein”. It keeps its s when “Euro” is left out.",
      examples: [
        { german: "ein Euro", answer: "1,00" },
        { german: "eins fünfzig", answer: "1,50" },
      ],
    },
  ],
  phone: [
    {
      title: "Digit by digit",
      body: "Type each digit as you hear it. A pause only marks a group, and spaces never count in your answer.",
      examples: [{ german: "sechs fünf eins, acht drei", answer: "651 83" }],
    },
    {
      title: "Pairs are said backwards",
      body: "Many people read two digits as one number, with the ones first. When you hear “und”, wait for the whole pair.",
      examples: [
        { german: "drei, einundvierzig", answer: "3 41" },
        { german: "fünf, sechsundneunzig", answer: "5 96" },
      ],
    },
    {
      title: "“zwo” means 2",
      body: "On the phone, “zwei” is easy to mistake for “drei”, so many people say “zwo” instead.",
      examples: [{ german: "zwo vier eins, null drei", answer: "241 03" }],
    },
    {
      title: "Keep the first zero",
      body: "Area codes and mobile numbers start with “null”, and so do some postcodes. That zero is part of the answer.",
      examples: [
        { german: "null sechs eins, null acht", answer: "061 08" },
        { german: "null drei null, dreiundzwanzig, zwölf, fünfzig, siebenundneunzig", answer: "030 23 12 50 97" },
      ],
    },
  ],
  conversation: [
    {
      title: "Read the question first",
      body: "It tells you what kind of number to wait for. You don’t need every word, only the ones that announce your number.",
      examples: [
        { german: "Das macht zusammen", answer: "That comes to" },
        { german: "Meine Nummer ist", answer: "My number is" },
        { german: "Ab wann", answer: "From when" },
      ],
    },
    {
      title: "Wait for the correction",
      body: "The first number is often not the answer. After “nein”, “leider” or “erst”, expect a new one.",
      examples: [
        { german: "Leider nicht", answer: "I’m afraid not" },
        { german: "Richtig ist", answer: "The right one is" },
        { german: "erst um", answer: "not until" },
      ],
    },
    {
      title: "Old price or new price?",
      body: "The number after “statt” is the old one. The price you pay usually follows “nur” or “jetzt”.",
      examples: [
        { german: "jetzt für nur", answer: "now for only" },
        { german: "statt", answer: "instead of" },
      ],
    },
    {
      title: "Rent and pay come in pairs",
      body: "Rent is “kalt” without utilities and “warm” with them. Pay is “brutto” before tax and “netto” after it. Check which one the question asks for.",
      examples: [
        { german: "die Kaltmiete", answer: "the rent without utilities" },
        { german: "Mit Nebenkosten", answer: "With utilities" },
        { german: "netto bleiben mir", answer: "after tax I keep" },
      ],
    },
  ],
};

/** Returns the item that speaks `example`. `items` are those of the guide's category. */
export function findExampleItem(example: GuideExample, items: ClipItem[]): ClipItem | undefined {
  return items.find((item) =>
    item.category === "conversation"
      ? padWords(item.transcript).includes(padWords(example.german))
      : item.transcript === example.german,
  );
}

/** Puts a space on both sides of each word, so that "statt" does not match "Werkstatt". */
function padWords(text: string): string {
  return ` ${text.replace(/[\s.,:;!?]+/g, " ")} `;
}
