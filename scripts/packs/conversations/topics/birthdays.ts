import type { ConversationScript } from "../conversationScript";

export const BIRTHDAY_SCRIPTS: ConversationScript[] = [
  {
    difficulty: "easy",
    promptText: "Wie alt wird die Oma?",
    turns: [
      { voice: "male", text: "Für wen ist denn der schöne Kuchen?" },
      { voice: "female", text: "Für meine Oma. Sie wird morgen {answer}." },
      { voice: "male", text: "Wirklich? Sie sieht viel jünger aus. Grüß sie bitte von mir!" },
    ],
    slots: {
      answer: { form: "cardinal", values: ["86", "79"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Wann ist der Mann geboren?",
    turns: [
      { voice: "female", text: "Sie waren noch nie in unserer Praxis, oder? Dann brauche ich Ihr Geburtsdatum." },
      { voice: "male", text: "Ich bin am {answer} geboren." },
      { voice: "female", text: "Danke. Nehmen Sie bitte im Wartezimmer Platz." },
    ],
    slots: {
      answer: { form: "dativeDate", values: ["03.05.1990", "12.08.1985"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Um wie viel Uhr beginnt die Feier?",
    turns: [
      {
        voice: "female",
        text: "Hallo, Jonas, hier ist Lena. Ich feiere am Samstag meinen Geburtstag bei uns im Garten.",
      },
      { voice: "female", text: "Um {answer} geht es los. Bring bitte einen Salat mit!" },
    ],
    slots: {
      answer: { form: "officialTime", values: ["18:30", "19:00"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Wie viele Gäste kommen zur Feier?",
    turns: [
      { voice: "female", text: "Wie viele Leute kommen denn zu deinem Geburtstag?" },
      {
        voice: "male",
        text: "Eingeladen habe ich {invited}, aber es kommen nur {answer}. Viele sind gerade im Urlaub.",
      },
      { voice: "female", text: "Dann reichen die Stühle ja." },
    ],
    slots: {
      invited: { form: "cardinal", values: ["30", "25"] },
      answer: { form: "cardinal", values: ["23", "16"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wie viel soll der Mann für das Geschenk geben?",
    turns: [
      { voice: "male", text: "Was schenken wir Frau Lehmann zum Geburtstag?" },
      {
        voice: "female",
        text: "Eine Konzertkarte für {total}. Wir legen alle zusammen, von dir bekomme ich {answer}.",
      },
      { voice: "male", text: "Gut, das gebe ich dir nach der Mittagspause." },
    ],
    slots: {
      total: { form: "price", values: ["68,00", "72,00"] },
      answer: { form: "price", values: ["8,50", "14,40"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wann ist die Tochter geboren?",
    turns: [
      { voice: "female", text: "Ihr Sohn ist am {sonBirthDate} geboren. Und Ihre Tochter?" },
      { voice: "male", text: "Am {answer}. Sie soll jetzt auch in den Kindergarten." },
    ],
    slots: {
      sonBirthDate: { form: "dativeDate", values: ["09.02.2022", "21.06.2021"] },
      answer: { form: "dativeDate", values: ["17.10.2024", "08.03.2024"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Welche Telefonnummer hat Onkel Peter jetzt?",
    turns: [
      { voice: "male", text: "Onkel Peter hat heute Geburtstag, aber ich erreiche ihn nicht." },
      { voice: "female", text: "Er ist doch umgezogen. Seine neue Nummer ist {answer}." },
      { voice: "male", text: "Danke, ich versuche es gleich noch einmal." },
    ],
    slots: {
      answer: { form: "singleDigits", values: ["0221 4710 638", "089 99 998 152"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wann soll der Mann bei Klara sein?",
    turns: [
      {
        voice: "female",
        text: "Denk an die Überraschung für Klara! Sie kommt um {arrival} von der Arbeit nach Hause.",
      },
      { voice: "male", text: "Und wann soll ich bei ihr sein?" },
      { voice: "female", text: "Um {answer}. Dann können wir noch den Tisch decken." },
    ],
    slots: {
      arrival: { form: "colloquialTime", values: ["18:30", "19:15"] },
      answer: { form: "colloquialTime", values: ["17:45", "18:40"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wie alt wird das Möbelhaus?",
    turns: [
      { voice: "male", text: "Liebe Kunden, unser Möbelhaus feiert Geburtstag: Wir werden {answer} Jahre alt!" },
      { voice: "male", text: "Feiern Sie mit! Wir verschenken heute am Eingang {giftCount} Gutscheine." },
    ],
    slots: {
      answer: { form: "cardinal", values: ["75", "60"] },
      giftCount: { form: "cardinal", values: ["200", "150"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Wie lautet das richtige Geburtsdatum der Frau?",
    turns: [
      { voice: "male", text: "Ich lese noch einmal vor: geboren am {recorded}." },
      { voice: "female", text: "Nein, da ist ein Fehler im Formular. Richtig ist der {answer}." },
      { voice: "male", text: "Entschuldigung, das ändere ich sofort." },
    ],
    slots: {
      recorded: { form: "dativeNumericDate", values: ["06.07.1976", "02.03.1989"] },
      answer: { form: "nominativeNumericDate", values: ["07.06.1967", "03.02.1998"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Wann wurde der Maler geboren?",
    turns: [
      { voice: "female", text: "Was für ein schönes Bild! Lebt der Maler noch?" },
      {
        voice: "male",
        text: "Leider nicht. Er wurde am {answer} hier im Dorf geboren und ist am {deathDate} gestorben.",
      },
    ],
    slots: {
      answer: { form: "dativeDate", values: ["28.11.1936", "19.01.1941"] },
      deathDate: { form: "dativeDate", values: ["04.04.2009", "30.07.2018"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Wann ist die Geburtstagstorte fertig?",
    hasUnambiguousHours: true,
    turns: [
      {
        voice: "female",
        text: "Guten Tag, Herr Braun, hier ist die Bäckerei. Sie wollten die Geburtstagstorte morgen früh um {requested} abholen.",
      },
      {
        voice: "female",
        text: "Das schaffen wir leider nicht, ein Kollege ist krank. Die Torte ist erst um {answer} fertig.",
      },
    ],
    slots: {
      requested: { form: "colloquialTime", values: ["8:30", "7:45"] },
      answer: { form: "colloquialTime", values: ["9:50", "9:10"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Um wie viel Uhr ist das Kind auf die Welt gekommen?",
    hasUnambiguousHours: true,
    turns: [
      {
        voice: "male",
        text: "Hallo, Mama, du bist Oma geworden! Unsere kleine Anna ist heute Nacht um {answer} auf die Welt gekommen.",
      },
      { voice: "male", text: "Allen geht es gut. Du kannst uns ab {visitStart} besuchen." },
    ],
    slots: {
      answer: { form: "officialTime", values: ["3:47", "2:26"] },
      visitStart: { form: "officialTime", values: ["14:30", "15:00"] },
    },
  },
];
