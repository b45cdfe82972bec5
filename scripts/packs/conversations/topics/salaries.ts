import type { ConversationScript } from "../conversationScript";

export const SALARY_SCRIPTS: ConversationScript[] = [
  {
    difficulty: "easy",
    promptText: "Wie viel verdient die Frau pro Stunde?",
    turns: [
      { voice: "male", text: "Du arbeitest doch jetzt samstags in der Bäckerei. Was verdienst du da?" },
      { voice: "female", text: "{answer} pro Stunde. Und das Frühstück ist kostenlos." },
      { voice: "male", text: "Das klingt gut." },
    ],
    slots: {
      answer: { form: "price", values: ["15,00", "16,50"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Wie viele Stunden pro Woche arbeitet der Mann jetzt?",
    turns: [
      { voice: "female", text: "Arbeitest du immer noch {previous} Stunden pro Woche?" },
      {
        voice: "male",
        text: "Nein, seit unser Sohn da ist, nur noch {answer}. Ich verdiene weniger, aber ich habe mehr Zeit.",
      },
    ],
    slots: {
      previous: { form: "cardinal", values: ["40", "38"] },
      answer: { form: "cardinal", values: ["32", "25"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Wie viele Urlaubstage bekommt der Mann im ersten Jahr?",
    turns: [
      { voice: "male", text: "Mit dem Gehalt bin ich einverstanden. Und wie viel Urlaub bekomme ich?" },
      { voice: "female", text: "Am Anfang {answer} Tage im Jahr. Nach {yearCount} Jahren sind es dann {later} Tage." },
    ],
    slots: {
      answer: { form: "cardinal", values: ["26", "28"] },
      yearCount: { form: "cardinal", values: ["3", "5"] },
      later: { form: "cardinal", values: ["29", "30"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Wie viel Taschengeld bekommt der Sohn im Monat?",
    turns: [
      { voice: "female", text: "Meine Tochter möchte mehr Taschengeld. Wie viel bekommt denn dein Sohn?" },
      { voice: "male", text: "{answer} im Monat. Aber das Geld ist immer schnell weg." },
      { voice: "female", text: "Das kenne ich." },
    ],
    slots: {
      answer: { form: "price", values: ["25,00", "18,00"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wie viel verdient die Frau netto?",
    turns: [
      { voice: "male", text: "Und, wie ist das Gehalt im Krankenhaus?" },
      { voice: "female", text: "Brutto sind es {gross}. Aber netto bleiben mir nur {answer}." },
      { voice: "male", text: "Ja, die Abzüge sind wirklich hoch." },
    ],
    slots: {
      gross: { form: "price", values: ["3800,00", "4200,00"] },
      answer: { form: "price", values: ["2490,00", "2710,00"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Ab wann bekommt Herr Keller mehr Gehalt?",
    turns: [
      { voice: "female", text: "Herr Keller, wir sind mit Ihrer Arbeit sehr zufrieden. Sie bekommen mehr Gehalt." },
      { voice: "male", text: "Das freut mich! Ab wann denn?" },
      { voice: "female", text: "Ab dem {answer}. So steht es auch in Ihrem neuen Vertrag." },
    ],
    slots: {
      answer: { form: "dativeDate", values: ["01.04.2027", "01.01.2028"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wie lautet die Personalnummer des Mannes?",
    turns: [
      { voice: "male", text: "Guten Tag, mein Lohn ist diesen Monat noch nicht auf dem Konto." },
      { voice: "female", text: "Das tut mir leid. Wie ist denn Ihre Personalnummer?" },
      { voice: "male", text: "{answer}." },
      { voice: "female", text: "Danke, ich kümmere mich sofort darum." },
    ],
    slots: {
      answer: { form: "singleDigits", values: ["704 318", "260 957"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Ab wie viel Uhr gibt es mehr Geld?",
    turns: [
      { voice: "male", text: "Ich habe nächste Woche Spätschicht. Gibt es da schon ab {guessed} mehr Geld?" },
      { voice: "female", text: "Nein, den Zuschlag zahlen wir erst ab {answer}. Die Schicht geht bis {shiftEnd}." },
    ],
    slots: {
      guessed: { form: "officialTime", values: ["18:00", "17:30"] },
      answer: { form: "officialTime", values: ["20:00", "21:00"] },
      shiftEnd: { form: "officialTime", values: ["22:45", "23:30"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wie viel verdient Felix jetzt im Monat?",
    turns: [
      { voice: "male", text: "Hallo, Oma, hier ist Felix. Die Ausbildung in der Tischlerei macht mir richtig Spaß." },
      {
        voice: "male",
        text: "Jetzt verdiene ich {answer} im Monat, nächstes Jahr sind es dann schon {later}. Bis bald!",
      },
    ],
    slots: {
      answer: { form: "price", values: ["860,00", "915,00"] },
      later: { form: "price", values: ["980,00", "1050,00"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Welches Jahresgehalt bietet die Firma an?",
    turns: [
      { voice: "female", text: "Welches Gehalt stellen Sie sich denn vor?" },
      { voice: "male", text: "Ich dachte an {requested} im Jahr." },
      {
        voice: "female",
        text: "So viel können wir leider nicht zahlen. Wir bieten Ihnen {answer} und ein Dienstfahrrad.",
      },
    ],
    slots: {
      requested: { form: "price", values: ["58000,00", "67000,00"] },
      answer: { form: "price", values: ["54600,00", "63500,00"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Wie viel Geld bekommt der Mann dieses Jahr zurück?",
    turns: [
      { voice: "female", text: "Hast du schon Post vom Finanzamt?" },
      { voice: "male", text: "Ja, ich bekomme {answer} Lohnsteuer zurück. Letztes Jahr waren es nur {previous}." },
      { voice: "female", text: "Dann kannst du mich ja zum Essen einladen." },
    ],
    slots: {
      answer: { form: "price", values: ["743,00", "1268,00"] },
      previous: { form: "price", values: ["390,00", "615,00"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Unter welcher Nummer ist Frau Berger heute erreichbar?",
    turns: [
      {
        voice: "female",
        text: "Guten Tag, Herr Koch, hier spricht Berger von der Personalabteilung. Für Ihr Gehalt fehlt uns noch die Bankverbindung.",
      },
      { voice: "female", text: "Sie erreichen mich heute unter {answer}." },
    ],
    slots: {
      answer: { form: "digitPairs", values: ["069 90 00 93 74", "040 66 96 92 58"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Wann hat der Mann in der Firma angefangen?",
    turns: [
      {
        voice: "female",
        text: "Für Ihr Zeugnis brauche ich noch ein Datum. Sie arbeiten seit dem {recorded} bei uns, richtig?",
      },
      { voice: "male", text: "Nein, schon länger. Angefangen habe ich am {answer}." },
    ],
    slots: {
      recorded: { form: "dativeDate", values: ["01.03.2004", "01.10.2001"] },
      answer: { form: "dativeDate", values: ["15.09.1997", "16.05.1994"] },
    },
  },
];
