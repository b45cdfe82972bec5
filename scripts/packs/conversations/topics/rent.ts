import type { ConversationScript } from "../conversationScript";

export const RENT_SCRIPTS: ConversationScript[] = [
  {
    difficulty: "easy",
    promptText: "Was kostet das Zimmer im Monat?",
    turns: [
      { voice: "male", text: "Hallo, ich habe eure Anzeige gesehen. Ist das Zimmer noch frei?" },
      { voice: "female", text: "Ja, es ist klein, aber schön hell. Es kostet {answer} im Monat." },
      { voice: "male", text: "Super, kann ich es mir morgen ansehen?" },
    ],
    slots: {
      answer: { form: "price", values: ["380,00", "450,00"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Wie viele Quadratmeter hat die neue Wohnung?",
    turns: [
      { voice: "female", text: "Wie groß ist denn deine neue Wohnung?" },
      { voice: "male", text: "Sie hat {answer} Quadratmeter. Die alte hatte nur {previous}." },
      { voice: "female", text: "Dann hast du ja endlich genug Platz." },
    ],
    slots: {
      answer: { form: "cardinal", values: ["68", "74"] },
      previous: { form: "cardinal", values: ["45", "52"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Um wie viel Uhr ist die Besichtigung?",
    turns: [
      {
        voice: "female",
        text: "Guten Tag, mein Name ist Winter. Sie interessieren sich für meine Wohnung in der Gartenstraße.",
      },
      { voice: "female", text: "Die Besichtigung ist am Donnerstag um {answer}. Bitte klingeln Sie ganz oben." },
    ],
    slots: {
      answer: { form: "officialTime", values: ["17:30", "18:45"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Was kostet der Parkplatz im Hof pro Monat?",
    turns: [
      { voice: "female", text: "Gehört zu der Wohnung auch ein Parkplatz?" },
      { voice: "male", text: "Nein, aber Sie können einen Platz im Hof mieten. Der kostet {answer} im Monat." },
      { voice: "female", text: "Gut, das überlege ich mir." },
    ],
    slots: {
      answer: { form: "price", values: ["45,00", "65,00"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wie hoch ist die Miete mit Nebenkosten?",
    turns: [
      { voice: "female", text: "In der Anzeige steht eine Miete von {baseRent}. Sind die Nebenkosten schon dabei?" },
      { voice: "male", text: "Nein, das ist die Kaltmiete. Mit Nebenkosten sind es {answer}." },
      { voice: "female", text: "Das ist leider zu teuer für mich." },
    ],
    slots: {
      baseRent: { form: "price", values: ["720,00", "890,00"] },
      answer: { form: "price", values: ["935,00", "1140,00"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Ab wann kann der Mann einziehen?",
    turns: [
      { voice: "male", text: "Die Wohnung gefällt uns sehr. Wann können wir einziehen?" },
      {
        voice: "female",
        text: "Ab dem {answer}. Die Mieter ziehen zwar am {moveOutDate} aus, aber danach renovieren wir noch.",
      },
    ],
    slots: {
      moveOutDate: { form: "dativeDayAndMonth", values: ["30.11.2027", "31.12.2027"] },
      answer: { form: "dativeDate", values: ["15.01.2028", "01.02.2028"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Welche Nummer hat der Hausmeister?",
    turns: [
      { voice: "female", text: "Bei mir tropft seit gestern der Wasserhahn. Haben Sie die Nummer vom Hausmeister?" },
      { voice: "male", text: "Ja, einen Moment. Sie lautet {answer}." },
      { voice: "female", text: "Danke, ich rufe ihn gleich an." },
    ],
    slots: {
      answer: { form: "singleDigits", values: ["0176 040 690 27", "0171 392 0095"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Ab wie viel Uhr gibt es morgen kein Wasser?",
    hasUnambiguousHours: true,
    turns: [
      {
        voice: "male",
        text: "Guten Tag, hier spricht Ihr Vermieter. Morgen Vormittag kommen die Handwerker ins Haus.",
      },
      { voice: "male", text: "Deshalb stellen wir um {answer} das Wasser ab. Ab {end} läuft es wieder." },
    ],
    slots: {
      answer: { form: "colloquialTime", values: ["8:30", "7:45"] },
      end: { form: "colloquialTime", values: ["11:15", "10:30"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wie hoch ist die Kaution?",
    turns: [
      { voice: "male", text: "Ich überweise Ihnen also jeden Monat {rent}. Und wie hoch ist die Kaution?" },
      { voice: "female", text: "{answer}. Das Geld bekommen Sie beim Auszug zurück." },
    ],
    slots: {
      rent: { form: "price", values: ["780,00", "960,00"] },
      answer: { form: "price", values: ["1800,00", "2250,00"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Wie viel müssen die beiden nachzahlen?",
    turns: [
      {
        voice: "male",
        text: "Ist das die Abrechnung für die Nebenkosten? Bekommen wir wieder {previousRefund} zurück?",
      },
      { voice: "female", text: "Leider nicht. Wir müssen {answer} nachzahlen." },
      { voice: "male", text: "So viel? Das liegt bestimmt am kalten Winter." },
    ],
    slots: {
      previousRefund: { form: "price", values: ["80,00", "120,00"] },
      answer: { form: "price", values: ["267,43", "318,76"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Wie ist der Zählerstand heute?",
    turns: [
      {
        voice: "female",
        text: "Bevor Sie die Schlüssel abgeben, lesen wir noch den Strom ab. Beim Einzug stand der Zähler auf {previous}.",
      },
      { voice: "male", text: "Moment, ich mache Licht. Jetzt steht er auf {answer}." },
    ],
    slots: {
      previous: { form: "cardinal", values: ["18400", "31250"] },
      answer: { form: "cardinal", values: ["24763", "36089"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "An welchem Tag endet der Mietvertrag?",
    turns: [
      {
        voice: "male",
        text: "Ich habe meine Wohnung am {noticeDate} gekündigt. Wie lange muss ich noch Miete zahlen?",
      },
      { voice: "female", text: "Die Frist beträgt {monthCount} Monate. Ihr Vertrag endet also am {answer}." },
    ],
    slots: {
      noticeDate: { form: "dativeDayAndMonth", values: ["26.10.2027", "22.01.2027"] },
      monthCount: { form: "cardinal", values: ["3", "3"] },
      answer: { form: "dativeNumericDate", values: ["31.01.2028", "30.04.2027"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Wie hoch ist die neue Miete?",
    turns: [
      {
        voice: "male",
        text: "Hallo, Schatz, wir haben Post von der Hausverwaltung. Die Miete steigt schon wieder.",
      },
      { voice: "male", text: "Ab Juli zahlen wir {answer} statt {previous}. Lass uns heute Abend darüber reden." },
    ],
    slots: {
      answer: { form: "price", values: ["897,50", "1064,80"] },
      previous: { form: "price", values: ["845,00", "990,00"] },
    },
  },
];
